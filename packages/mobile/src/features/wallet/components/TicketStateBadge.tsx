import type { ReactNode } from "react";

import { Badge } from "@/components/ui";
import type { Tone } from "@/theme";

import type { WalletItem } from "../lib/walletItem";
import { strings } from "../strings";

const TONE_BY_STATE: Record<WalletItem["state"], Tone> = {
  checking: "warning",
  pending: "warning",
  upcoming: "primary",
  active: "success",
  used: "neutral",
  expired: "neutral",
  refunded: "neutral",
};

export function TicketStateBadge({ state }: Pick<WalletItem, "state">): ReactNode {
  return <Badge label={strings.states[state]} tone={TONE_BY_STATE[state]} />;
}
