import type { ReactNode } from "react";

import { LineSearchView } from "@/features/updates/components/LineSearchView";

export default function FindLineRoute(): ReactNode {
  return <LineSearchView />;
}
