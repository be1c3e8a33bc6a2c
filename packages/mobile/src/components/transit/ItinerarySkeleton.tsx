import type { ReactNode } from "react";

import { Skeleton, SkeletonList } from "@/components/ui";
import { radius } from "@/theme";

export function ItinerarySkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={168} borderRadius={radius.card} />
      <SkeletonList />
    </>
  );
}
