import { expect, it } from "vitest";

import { parseBuyLink } from "./parseBuyLink";

const NOW_MS = Date.parse("2027-06-30T23:30:00Z");

it.each(["2027-06-30", "2030-01-01", "soon", undefined])(
  "replaces the travel date %s and keeps the valid fields",
  (travelDate) => {
    expect(
      parseBuyLink(
        {
          originStationId: "a",
          destStationId: ["b"],
          type: "season",
          passenger: "child",
          travelDate,
        },
        NOW_MS,
      ),
    ).toEqual({
      originStationId: "a",
      destStationId: "",
      type: "single",
      passenger: "child",
      travelDate: "2027-07-01",
    });
  },
);
