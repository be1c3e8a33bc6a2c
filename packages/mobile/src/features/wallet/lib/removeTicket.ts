import { getNowMs } from "@/store/clockStore";
import { showUndoToast } from "@/store/toastStore";
import { deleteWalletEntry, getWalletEntry, putWalletEntry } from "@/store/wallet";

import { strings } from "../strings";
import { getWalletItem, isRemovable } from "./walletItem";

/** Removes a used, expired or refunded ticket, and offers to undo that. Any other is kept. */
export function removeTicket(id: string): void {
  const entry = getWalletEntry(id);
  const item = entry && getWalletItem(entry, getNowMs());
  if (!item || !isRemovable(item)) return;
  void deleteWalletEntry(id);
  showUndoToast(strings.removed, () => void putWalletEntry(entry));
}
