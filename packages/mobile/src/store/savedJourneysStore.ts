import { itinerarySchema, planRequestSchema, rideUpdateSchema, toEpochMs } from "@thonder/domain";
import { z } from "zod";

import { hasRide } from "@/lib/rides";

import { createPersistedStore, type UpdateOptions } from "./persistence/createPersistedStore";

const savedJourneySchema = z.object({
  request: planRequestSchema,
  /** As it was when saved. Its id identifies the record. */
  itinerary: itinerarySchema.refine(hasRide, "expected a transit leg"),
  /** The latest state of each transit leg; empty before the first refresh. */
  updates: z.array(rideUpdateSchema),
  updatedAtMs: z.number(),
  /** When the leave reminder is scheduled for; null without one. */
  remindAtMs: z.number().nullable(),
});
export type SavedJourney = z.infer<typeof savedJourneySchema>;

const store = createPersistedStore<{ journeys: SavedJourney[]; hasRequestedExactAlarms: boolean }>({
  name: "savedJourneys",
  formatVersion: 1,
  schema: z.object({ journeys: z.array(savedJourneySchema), hasRequestedExactAlarms: z.boolean() }),
  initialState: { journeys: [], hasRequestedExactAlarms: false },
});

/** `journeys` is in order of departure. */
export const useSavedJourneysStore = store.useStore;
export const loadSavedJourneys = store.load;

function omitJourney(journeys: SavedJourney[], id: string): SavedJourney[] {
  return journeys.filter(({ itinerary }) => itinerary.id !== id);
}

/** Resolves to whether `journey` reached the device's storage. */
export function addSavedJourney(journey: SavedJourney): Promise<boolean> {
  return store.update(({ journeys }) => ({
    journeys: [...omitJourney(journeys, journey.itinerary.id), journey].sort(
      (first, second) => toEpochMs(first.itinerary.departAt) - toEpochMs(second.itinerary.departAt),
    ),
  }));
}

export function removeSavedJourney(id: string): void {
  void store.update(({ journeys }) => ({ journeys: omitJourney(journeys, id) }));
}

/** Ignores an unknown `id`, so that a late response cannot restore a removed journey. */
export function updateSavedJourney(
  id: string,
  changes: Partial<SavedJourney>,
  options?: UpdateOptions,
): void {
  void store.update(
    ({ journeys }) => ({
      journeys: journeys.map((journey) =>
        journey.itinerary.id === id ? { ...journey, ...changes } : journey,
      ),
    }),
    options,
  );
}

export function markExactAlarmsRequested(): void {
  void store.update(() => ({ hasRequestedExactAlarms: true }));
}

export function useSavedJourney(id: string): SavedJourney | undefined {
  return useSavedJourneysStore(({ journeys }) =>
    journeys.find(({ itinerary }) => itinerary.id === id),
  );
}
