import type { PushRecipient, PushResult, PushSender } from "@thonder/backend/handlers";
import type { AlertMessage } from "@thonder/domain";
import type { CollectionReference, Firestore } from "firebase-admin/firestore";

/** Records each push in Firestore, so every emulator worker shares the record. */
export class RecordingPushSender implements PushSender {
  private readonly collection: CollectionReference;

  constructor(firestore: Firestore) {
    this.collection = firestore.collection("dev/push/messages");
  }

  async send(recipient: PushRecipient, alert: AlertMessage): Promise<PushResult> {
    await this.collection.add({ ...recipient, alert, isReceived: false });
    return "sent";
  }

  async listSentAlerts(uid: string): Promise<AlertMessage[]> {
    const { docs } = await this.collection.where("uid", "==", uid).get();
    return docs.map((document) => document.get("alert"));
  }

  /** Returns the alerts for `uid` that no earlier call returned. */
  async receiveAlerts(uid: string): Promise<AlertMessage[]> {
    const query = this.collection.where("uid", "==", uid).where("isReceived", "==", false);
    const { docs } = await query.get();
    await Promise.all(docs.map(({ ref }) => ref.update({ isReceived: true })));
    return docs.map((document) => document.get("alert"));
  }
}
