import type { Dataset, RealtimeOverlay } from "@thonder/transit";
import fc from "fast-check";

import { buildTestDataset } from "./buildTestDataset";
import type { TestNetworkOptions } from "./buildTestNetwork";
import { buildTestOverlay, type TestTripUpdate } from "./buildTestOverlay";

export const RANDOM_STOP_KEYS = [..."ABCDEFGHIJKL"];

interface RandomTimetable {
  text: string;
  options: TestNetworkOptions;
  /** The date of the updates; the clocks change in the night after two of the three. */
  date: string;
  updates: TestTripUpdate[];
}

/** Trips start late in the evening, so that many run past midnight. */
const FIRST_START_MINUTES = 22 * 60 + 30;
const DAY_MINUTES = 24 * 60;
const MAX_STOP_COUNT = 5;

const createListArbitrary = <Value>(
  item: fc.Arbitrary<Value>,
  minLength: number,
  maxLength = minLength,
) => fc.array(item, { minLength, maxLength });
const stopKey = fc.constantFrom(...RANDOM_STOP_KEYS);

const update = fc.record({
  cancelled: fc.constantFrom(false, false, false, true),
  delayMinutes: createListArbitrary(fc.integer({ min: -3, max: 25 }), 1, 3),
  skippedIndexes: createListArbitrary(fc.nat(2 * MAX_STOP_COUNT), 0, 1),
});
const trip = fc.record({
  startMinutes: fc.nat(150),
  rideMinutes: createListArbitrary(fc.nat(12), MAX_STOP_COUNT),
  dwellMinutes: fc.constantFrom(0, 0, 2),
  /** Whether a start after midnight is written as 00:30 or as 24:30. */
  wrapsAtMidnight: fc.boolean(),
  attributes: fc.constantFrom("", "", "", "", "days=weekdays", "days=sat", "wheelchair=no"),
  /** The trip is split at this stop into two trips of one block, when it is an inner stop. */
  splitIndex: fc.nat(MAX_STOP_COUNT),
  update: fc.option(update, { freq: 2 }),
});
const line = fc.record({
  stopKeys: createListArbitrary(stopKey, 2, MAX_STOP_COUNT),
  rules: createListArbitrary(
    fc.constantFrom("", "", "", "", "", "", "(board)", "(alight)"),
    MAX_STOP_COUNT,
  ),
  serviceType: fc.constantFrom("cityBus", "expressCoach", "nationalRail"),
  trips: createListArbitrary(trip, 1, 6),
});
const scatteredCell = fc.tuple(fc.nat(40), fc.nat(10));

/** A cell in one of four small clusters, since scattered stops are rarely within walking distance. */
const clusteredCell = fc
  .tuple(fc.nat(3), fc.nat(2), fc.nat(1))
  .map(([clusterIndex, east, north]) => [clusterIndex * 12 + east, north]);

const stop = fc.record({
  at: fc
    .oneof(scatteredCell, { arbitrary: clusteredCell, weight: 2 })
    .map(([east, north]): [number, number] => [east * 150, north * 150]),
  stepFree: fc.constantFrom(null, null, true, true, true, false),
});
const transfer = fc.record({
  from: stopKey,
  to: stopKey,
  type: fc.constantFrom("minimumTime", "forbidden"),
  minutes: fc.nat(15),
});

type Generated<Generator> = Generator extends fc.Arbitrary<infer Value> ? Value : never;

function formatMinutes(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, "0")}`;
}

function formatTrip(
  lineKey: string,
  id: string,
  { stopKeys, rules }: Generated<typeof line>,
  values: Generated<typeof trip>,
): string[] {
  const { splitIndex, attributes } = values;
  let minutes =
    (FIRST_START_MINUTES + values.startMinutes) % (values.wrapsAtMidnight ? DAY_MINUTES : Infinity);
  const calls = stopKeys.map((key, index) => {
    const times = `${formatMinutes(minutes)}-${formatMinutes(minutes + values.dwellMinutes)}`;
    minutes += values.dwellMinutes + values.rideMinutes[index];
    return `${key} ${times}${rules[index]}`;
  });
  if (splitIndex === 0 || splitIndex >= calls.length - 1)
    return [`${lineKey} ${calls.join(" ")} ${attributes} id=${id}`];
  return [
    `${lineKey} ${calls.slice(0, splitIndex + 1).join(" ")} ${attributes} block=${id} id=${id}`,
    `${lineKey} ${calls.slice(splitIndex).join(" ")} block=${id} id=${id}b`,
  ];
}

/** Small networks with loops, overtaking, boarding rules, blocks, transfer rules and live updates. */
export const randomTimetable: fc.Arbitrary<RandomTimetable> = fc
  .noBias(
    fc.record({
      lines: createListArbitrary(line, 3, 12),
      stops: createListArbitrary(stop, RANDOM_STOP_KEYS.length),
      transfers: createListArbitrary(transfer, 0, 8),
      date: fc.constantFrom("2027-01-15", "2027-03-27", "2027-10-30"),
    }),
  )
  .map(({ lines, stops, transfers, date }) => {
    const trips = lines.flatMap((lineValues, lineIndex) =>
      lineValues.trips.map((values, index) => {
        const id = `L${lineIndex}-${index}`;
        return {
          rows: formatTrip(`L${lineIndex}`, id, lineValues, values),
          updates: values.update === null ? [] : [{ ...values.update, trip: id, date }],
        };
      }),
    );
    return {
      text: trips.flatMap(({ rows }) => rows).join("\n"),
      options: {
        stops: Object.fromEntries(stops.map((values, index) => [RANDOM_STOP_KEYS[index], values])),
        lines: Object.fromEntries(
          lines.map(({ serviceType }, index) => [`L${index}`, { serviceType }]),
        ),
        transfers,
      },
      date,
      updates: trips.flatMap(({ updates }) => updates),
    };
  });

export function compileRandomTimetable({ text, options, updates }: RandomTimetable): {
  dataset: Dataset;
  overlay: RealtimeOverlay;
} {
  const dataset = buildTestDataset(text, options);
  return { dataset, overlay: buildTestOverlay(dataset, updates) };
}
