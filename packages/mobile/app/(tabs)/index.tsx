import type { ReactNode } from "react";

import { Screen } from "@/components/layout";

export default function HomeRoute(): ReactNode {
  return <Screen title="Where to?">{null}</Screen>;
}
