import type { UpdatePreference } from "@thonder/domain";

import type { Clock } from "../clock/clock";
import type { DisruptionRepository } from "../disruptions/disruptionRecords";
import type { Logger } from "../http/logger";
import type { DocumentRepository } from "../storage/documentRepository";
import type { OutboxEntry } from "./alertRecords";
import type { PushSender } from "./pushSender";

/** Bounds the documents in memory and the concurrent calls to the push vendor. */
export const ALERT_PAGE_SIZE = 100;

export interface Subscription {
  uid: string;
  preference: UpdatePreference;
}

export interface SubscriptionRepository {
  get(uid: string): Promise<UpdatePreference | null>;
  set(uid: string, preference: UpdatePreference): Promise<void>;
  delete(uid: string): Promise<void>;
  /** Leaves a subscription that has since got another token. */
  deleteIfTokenMatches(uid: string, pushToken: string): Promise<void>;
  /** Yields at least the followers of `lineIds`; null yields every subscription. */
  listPages(lineIds: readonly string[] | null): AsyncIterable<Subscription[]>;
}

export interface OutboxRepository extends DocumentRepository<OutboxEntry> {
  /** Returns one page of the entries that are due, the longest overdue first. */
  listDueIds(nowMs: number): Promise<string[]>;
  listHeldIds(uid: string): Promise<string[]>;
}

export interface AlertRepository {
  subscriptions: SubscriptionRepository;
  outbox: OutboxRepository;
}

export interface AlertContext extends AlertRepository {
  disruptions: DisruptionRepository;
  pushSender: PushSender;
  clock: Clock;
  logger: Logger;
}
