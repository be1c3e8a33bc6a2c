import { resolveItinerary } from "@thonder/transit";
import { expect, it, vi } from "vitest";

import { createCurrentLocationPlace } from "@/lib/currentLocation";

import { buildTestJourney } from "../../../../../../test/assistance/buildTestJourney";
import { formatShareText } from "./formatShareText";
import { redactJourney } from "./redactJourney";
import { decodeShareToken, encodeShareToken } from "./shareToken";

vi.mock("@react-native-async-storage/async-storage", async () => ({
  default: (await import("../../../../../../test/fakes/memoryAsyncStorage")).memoryAsyncStorage,
}));

const { dataset, request, itinerary } = buildTestJourney();

it("keeps public ends, and writes each leg as a line of text", () => {
  expect(
    formatShareText(redactJourney(request, itinerary, [null, null]), "thonder://link", false).split(
      "\n",
    ),
  ).toEqual([
    "1 Elm Street to Museum",
    "Wednesday 13 January",
    "",
    "• Walk 5 min to A",
    "• 08:00 8A bus from A to C, arriving 08:10",
    "• Walk 2 min to D",
    "• 08:16 train from D to G, arriving 08:40",
    "• Walk 5 min to Museum",
    "",
    "Open in Thonder for live times:",
    "thonder://link",
  ]);
});

it.each([
  ["Home and Work", request, [request.from, request.to]],
  [
    "the current location and Home",
    { ...request, from: createCurrentLocationPlace(request.from) },
    [request.to],
  ],
])(
  "replaces %s with stops in the text and in the link, which still resolves",
  (_description, sharedRequest, privatePlaces) => {
    const journey = redactJourney(sharedRequest, itinerary, privatePlaces);
    const token = encodeShareToken(journey);
    const disclosedText = formatShareText(
      journey,
      Buffer.from(token, "base64url").toString(),
      false,
    );
    expect(disclosedText).toMatch(/^A to G\n/);
    expect(disclosedText).not.toMatch(/Elm|Museum|location|07:55|Walk 5/i);
    expect(disclosedText).not.toContain(String(request.from.lat).slice(0, 6));

    const { search, rides } = decodeShareToken(token);
    expect(resolveItinerary(dataset, { ...request, ...search, rides }).legs).toEqual(
      itinerary.legs.slice(1, -1),
    );
  },
);
