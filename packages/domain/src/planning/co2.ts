import type { Leg } from "./itinerary";

export const CAR_GRAMS_PER_KM = 170;

/** Only transit and bike legs count towards the saving. */
const GRAMS_PER_KM: Partial<Record<Leg["mode"], number>> = {
  bus: 100,
  coach: 80,
  rail: 40,
  bike: 0,
};

/** Returns the CO2 saved against driving the same distance, to the nearest 10 g. */
export function calculateCo2SavedGrams(legs: readonly Pick<Leg, "mode" | "distanceKm">[]): number {
  let savedGrams = 0;
  for (const { mode, distanceKm } of legs) {
    savedGrams += distanceKm * (CAR_GRAMS_PER_KM - (GRAMS_PER_KM[mode] ?? CAR_GRAMS_PER_KM));
  }
  return Math.max(0, Math.round(savedGrams / 10) * 10);
}
