import type { Ticket } from "@thonder/domain";

import { listTickets } from "./walletEntry";
import { useWalletStore } from "./walletStore";

export function useWalletTickets(): Ticket[] {
  return listTickets(useWalletStore(({ entries }) => entries));
}
