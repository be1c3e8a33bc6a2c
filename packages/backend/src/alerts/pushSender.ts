import type { AlertMessage } from "@thonder/domain";

export interface PushRecipient {
  uid: string;
  pushToken: string;
}

/** `invalidToken` deletes the subscription. `refused` drops only this alert. */
export type PushResult = "sent" | "invalidToken" | "refused";

export interface PushSender {
  /** The function secrets that `send` reads. */
  secretNames?: string[];
  /**
   * Rejects on a failure that a retry may fix. A call can repeat after a success, so `alert.id`
   * must be the vendor's collapse key.
   */
  send(recipient: PushRecipient, alert: AlertMessage): Promise<PushResult>;
}

export const noVendorPushSender: PushSender = { send: () => Promise.resolve("refused") };
