import type { ReactNode } from "react";

import { HomeView } from "@/features/home/components/HomeView";

export default function HomeRoute(): ReactNode {
  return <HomeView />;
}
