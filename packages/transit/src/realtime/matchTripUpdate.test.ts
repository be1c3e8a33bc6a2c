import { describe, expect, it } from "vitest";

import { buildTestDataset, compileTestNetwork } from "../../../../test/datasets/buildTestDataset";
import { buildTestNetwork } from "../../../../test/datasets/buildTestNetwork";
import { buildFeedOverlay, buildTripFeed } from "../../../../test/realtime/buildFeedOverlay";
import { NO_DATA, SKIPPED } from "../../../../test/realtime/feedEnums";
import { formatTestTime, parseTestTime, TEST_DATE } from "../../../../test/support/testTime";
import { getTrip } from "../departures";
import type { FeedStopTimeUpdate } from "./decodeFeedMessage";

const TIMETABLE = "X A 08:00 B 08:10 C 08:20 D 08:30 E 08:40";
const defaultDataset = buildTestDataset(TIMETABLE);

/** Returns the expected departure from each stop, "-" without a prediction. */
function predictDepartures(
  stopTimeUpdate: FeedStopTimeUpdate[],
  dataset = defaultDataset,
  fields = {},
) {
  const nowMs = parseTestTime("08:00");
  const feed = buildTripFeed(dataset, "08:00", [
    { trip: { tripId: "X-1" }, stopTimeUpdate, ...fields },
  ]);
  const request = { tripId: "test:X-1", serviceDate: TEST_DATE };
  const { stops } = getTrip(dataset, request, buildFeedOverlay(dataset, [feed], nowMs), nowMs)!;
  return stops
    .map((stop) => (stop.skipped ? "skipped" : (formatTestTime(stop.expectedDepart) ?? "-")))
    .join(" ");
}

describe("delay propagation", () => {
  it("carries a delay to later stops until the next update, and not to earlier stops", () => {
    expect(
      predictDepartures([
        { stopSequence: 3, arrival: { delay: 300 } },
        { stopSequence: 5, arrival: { delay: 60 } },
      ]),
    ).toBe("- - 08:25 08:35 08:41");
  });

  it("treats a delay of zero as a prediction", () => {
    expect(predictDepartures([{ stopSequence: 4, departure: { delay: 0 } }])).toBe(
      "- - - 08:30 08:40",
    );
  });

  it("carries a delay past a skipped stop, and ends it at NO_DATA", () => {
    expect(
      predictDepartures([
        { stopSequence: 1, departure: { delay: 120 } },
        { stopSequence: 2, scheduleRelationship: SKIPPED },
        { stopSequence: 4, scheduleRelationship: NO_DATA },
      ]),
    ).toBe("08:02 skipped 08:22 - -");
  });

  it("carries the departure delay, not the arrival delay", () => {
    expect(
      predictDepartures([{ stopSequence: 4, arrival: { delay: 60 }, departure: { delay: 180 } }]),
    ).toBe("- - - 08:33 08:43");
  });

  it("prefers an absolute time to a delay, unless the time is 0", () => {
    const time = parseTestTime("08:37") / 1000;
    expect(predictDepartures([{ stopId: "D", arrival: { time, delay: 60 } }])).toBe(
      "- - - 08:37 08:47",
    );
    expect(predictDepartures([{ stopId: "D", arrival: { time: 0, delay: 60 } }])).toBe(
      "- - - 08:31 08:41",
    );
  });

  it("applies the trip's delay up to the first stop update", () => {
    expect(
      predictDepartures([{ stopSequence: 3, arrival: { delay: 0 } }], defaultDataset, {
        delay: 60,
      }),
    ).toBe("08:01 08:11 08:20 08:30 08:40");
  });

  it("keeps an early report that precedes the timetable of an earlier stop", () => {
    expect(predictDepartures([{ stopSequence: 4, arrival: { delay: -720 } }])).toBe(
      "- - - 08:18 08:28",
    );
  });

  it("drops a prediction by its own timestamp, though the message is new", () => {
    const timestamp = parseTestTime("07:55") / 1000;
    expect(predictDepartures([], defaultDataset, { delay: 60, timestamp })).toBe("- - - - -");
  });
});

describe("stop matching", () => {
  it("uses the feed's own stop_sequence values", () => {
    const network = buildTestNetwork(TIMETABLE);
    network.trips[0].stopSequences = Int32Array.of(0, 10, 20, 30, 40);
    expect(
      predictDepartures(
        [{ stopSequence: 30, arrival: { delay: 60 } }],
        compileTestNetwork(network),
      ),
    ).toBe("- - - 08:31 08:41");
  });

  it("tells two visits to one stop apart by sequence, or by the order of updates", () => {
    const dataset = buildTestDataset("X A 08:00 B 08:10 A 08:20 C 08:30");
    const arrival = { delay: 60 };
    expect(predictDepartures([{ stopId: "A", stopSequence: 3, arrival }], dataset)).toBe(
      "- - 08:21 08:31",
    );
    expect(
      predictDepartures(
        [
          { stopId: "B", arrival: { delay: 0 } },
          { stopId: "A", arrival },
        ],
        dataset,
      ),
    ).toBe("- 08:10 08:21 08:31");
  });

  it("prefers stop_id to a stop_sequence that contradicts it", () => {
    expect(predictDepartures([{ stopId: "E", stopSequence: 2, arrival: { delay: 60 } }])).toBe(
      "- - - - 08:41",
    );
  });

  it("accepts another platform of the same station", () => {
    const stops = { D: { station: "S" }, D2: { station: "S" } };
    expect(
      predictDepartures(
        [{ stopId: "D2", arrival: { delay: 60 } }],
        buildTestDataset(TIMETABLE, { stops }),
      ),
    ).toBe("- - - 08:31 08:41");
  });

  it("leaves out an unknown stop and keeps the rest", () => {
    const arrival = { delay: 60 };
    expect(
      predictDepartures([
        { stopId: "Z", arrival },
        { stopId: "E", arrival },
      ]),
    ).toBe("- - - - 08:41");
  });
});
