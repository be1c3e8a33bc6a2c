import { EMPTY_OVERLAY } from "@thonder/transit";
import { beforeEach, expect, it, vi } from "vitest";

import { buildPlacesDataset } from "../../../../test/datasets/buildPlacesDataset";
import { createPlaceHandlers } from "./placeHandlers";

const bikeAvailability = { freeBikes: 1, emptyDocks: 15, updatedAt: "2027-01-13T08:00:00Z" };
const getOverlay = vi.fn(async () => ({
  ...EMPTY_OVERLAY,
  findBikeAvailability: () => bikeAvailability,
}));
const handlers = createPlaceHandlers({ dataset: await buildPlacesDataset(), getOverlay });
const context = { nowMs: Date.parse(bikeAvailability.updatedAt) };

beforeEach(() => void getOverlay.mockClear());

it("gives a found or resolved bike station its live counts", async () => {
  const { places } = await handlers.places({ q: "waterfront" }, context);
  expect(places).toMatchObject([{ kind: "bikeStation", bikeAvailability }]);
  const place = { ...places[0], bikeAvailability: undefined };
  expect(await handlers.resolvePlace({ place }, context)).toMatchObject({
    place: { bikeAvailability },
  });
});

it("reads no feed for results without a bike station", async () => {
  const { places } = await handlers.places({ q: "bangor" }, context);
  expect(places).not.toHaveLength(0);
  expect(getOverlay).not.toHaveBeenCalled();
});
