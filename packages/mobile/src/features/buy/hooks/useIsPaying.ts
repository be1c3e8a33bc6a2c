import { useWalletStore } from "@/store/wallet";

export function useIsPaying(): boolean {
  return useWalletStore(({ openPurchaseId }) => openPurchaseId !== null);
}
