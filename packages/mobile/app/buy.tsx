import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { BuyTicketView } from "@/features/buy/components/BuyTicketView";

export default function BuyRoute(): ReactNode {
  return <BuyTicketView params={useLocalSearchParams()} />;
}
