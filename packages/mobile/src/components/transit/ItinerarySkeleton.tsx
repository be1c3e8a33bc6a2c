import type { ReactNode } from "react";

import { Skeleton, SkeletonList } from "@/components/ui";

export function ItinerarySkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={168} />
      <SkeletonList />
    </>
  );
}
