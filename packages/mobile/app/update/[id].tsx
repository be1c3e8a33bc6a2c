import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { DisruptionView } from "@/features/updates/components/DisruptionView";

export default function UpdateRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DisruptionView key={id} disruptionId={id} />;
}
