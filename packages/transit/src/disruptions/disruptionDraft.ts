import type { Disruption, DisruptionScope } from "@thonder/domain";

/** A null bound is open. */
export interface DraftPeriod {
  validFrom: string | null;
  validTo: string | null;
}

/** A disruption that is matched against the dataset. Its text is still as the operator wrote it. */
export interface DisruptionDraft extends Pick<
  Disruption,
  "id" | "title" | "body" | "url" | "severity"
> {
  scope: DisruptionScope;
  /** Never empty. */
  periods: DraftPeriod[];
}
