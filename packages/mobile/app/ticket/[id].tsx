import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { TicketDetailView } from "@/features/wallet/components/TicketDetailView";

export default function TicketRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TicketDetailView id={id} />;
}
