import type { Clock } from "@thonder/backend/handlers";
import { type DocumentReference, FieldValue, type Firestore } from "firebase-admin/firestore";

/** System time plus an offset. The offset is in Firestore, so every emulator worker shares it. */
export class AdjustableClock implements Clock {
  private readonly document: DocumentReference;

  constructor(firestore: Firestore) {
    this.document = firestore.doc("dev/clock");
  }

  async getNowMs(): Promise<number> {
    const offsetMs: number = (await this.document.get()).get("offsetMs") ?? 0;
    return Date.now() + offsetMs;
  }

  async setNowMs(nowMs: number): Promise<void> {
    await this.document.set({ offsetMs: nowMs - Date.now() });
  }

  async advanceBy(durationMs: number): Promise<void> {
    await this.document.set({ offsetMs: FieldValue.increment(durationMs) }, { merge: true });
  }
}
