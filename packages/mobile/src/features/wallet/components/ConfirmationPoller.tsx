import { useConfirmationPolling } from "../hooks/useWalletSync";

/** Mounted once at the root, so that a purchase resolves whichever screen is open. */
export function ConfirmationPoller(): null {
  useConfirmationPolling();
  return null;
}
