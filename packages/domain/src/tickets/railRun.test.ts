import { describe, expect, it } from "vitest";

import { buildTestTicket } from "../../../../test/tickets/buildTestTicket";
import { findCoveringTicket, listRailRuns } from "./railRun";

/** Returns the runs of legs written as `mode:from-to`, as `firstLegIndex:from-to`. */
function describeRuns(text, isTicketed) {
  const legs = text.split(" ").map((leg) => {
    const [mode, fromPlaceId, toPlaceId] = leg.split(/[:-]/);
    return { mode, fromPlaceId, toPlaceId };
  });
  return listRailRuns(legs, isTicketed).map(
    (run) => `${run.firstLegIndex}:${run.originStationId}-${run.destStationId}`,
  );
}

describe("listRailRuns", () => {
  it("joins trains that connect at one station", () => {
    expect(describeRuns("walk rail:A-B walk rail:B-C bus:C-D")).toEqual(["1:A-C"]);
  });

  it("separates trains that share no station", () => {
    expect(describeRuns("rail:A-B bus:B-C rail:C-D")).toEqual(["0:A-B", "2:C-D"]);
  });

  it("ends a run before a train that is not ticketed", () => {
    expect(describeRuns("rail:A-B rail:B-Dublin", (leg) => leg.toPlaceId !== "Dublin")).toEqual([
      "0:A-B",
    ]);
  });
});

describe("findCoveringTicket", () => {
  it.each([
    [{ type: "single" }, "botanic", "bangor", "13", true],
    [{ type: "single" }, "bangor", "botanic", "13", false],
    [{ type: "dayReturn" }, "bangor", "botanic", "13", true],
    [{ type: "dayReturn" }, "botanic", "bangor", "14", false],
    [{ type: "threeDaySelect" }, "bangor", "botanic", "15", true],
    [{ type: "dayReturn" }, "botanic", "lisburn", "13", false],
    [{ status: "pending" }, "botanic", "bangor", "13", true],
    [{ status: "used" }, "botanic", "bangor", "13", false],
    [{ status: "refunded" }, "botanic", "bangor", "13", false],
  ])("%o covers %s to %s on day %s: %s", (fields, origin, destination, day, expected) => {
    const ticket = buildTestTicket(fields);
    const run = {
      originStationId: `sample:${origin}`,
      destStationId: `sample:${destination}`,
      depart: `2027-01-${day}T09:00:00Z`,
    };
    expect(findCoveringTicket([ticket], run)).toBe(expected ? ticket : undefined);
  });
});
