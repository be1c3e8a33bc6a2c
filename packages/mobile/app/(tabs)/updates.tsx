import type { ReactNode } from "react";

import { UpdatesView } from "@/features/updates/components/UpdatesView";

export default function UpdatesRoute(): ReactNode {
  return <UpdatesView />;
}
