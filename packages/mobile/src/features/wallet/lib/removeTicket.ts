import { getNowMs } from "@/store/clockStore";
import { showToast } from "@/store/toastStore";
import { deleteWalletEntry, getWalletEntry, putWalletEntry } from "@/store/wallet";

import { strings } from "../strings";
import { getWalletItem, isRemovable } from "./walletItem";

/** Removes a used, expired or refunded ticket, and offers to undo that. Any other is kept. */
export function removeTicket(id: string): void {
  const entry = getWalletEntry(id);
  const item = entry && getWalletItem(entry, getNowMs());
  if (!item || !isRemovable(item)) return;
  void deleteWalletEntry(id);
  showToast({
    message: strings.removed,
    action: { label: strings.undo, onPress: () => void putWalletEntry(entry) },
  });
}
