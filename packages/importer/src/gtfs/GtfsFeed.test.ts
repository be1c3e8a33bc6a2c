import { describe, expect, it } from "vitest";

import {
  appendRows,
  joinLines,
  readTestFeed,
  replaceText,
} from "../../../../test/datasets/testFeed";

describe("a record that cannot be used", () => {
  it.each([
    [
      'stop_times.txt line 3: stop_id "X" is not defined in stops.txt',
      replaceText("stop_times.txt", ",B,", ",X,"),
    ],
    [
      'stop_times.txt line 4: arrival_time "07:20:00" is before the previous stop',
      replaceText("stop_times.txt", "08:20", "07:20"),
    ],
    [
      'stop_times.txt line 3: departure_time "08:10:00" is before arrival_time',
      replaceText("stop_times.txt", "08:10", "08:11"),
    ],
    [
      'stop_times.txt line 3: stop_sequence "1" is repeated in its trip',
      replaceText("stop_times.txt", "B,2", "B,1"),
    ],
    [
      "stop_times.txt line 2: arrival_time is empty at a first or last stop",
      replaceText("stop_times.txt", "08:00:00,08:00:00", ","),
    ],
    [
      'trips.txt line 2: route_id "r9" is not defined in routes.txt',
      replaceText("trips.txt", "r1", "r9"),
    ],
    [
      'trips.txt line 2: service_id "x" is not defined in calendar.txt or calendar_dates.txt',
      replaceText("trips.txt", "weekday", "x"),
    ],
  ])("skips only its trip: %s", async (expectedSkip, changes) => {
    const { network, skips } = await readTestFeed(changes);
    expect(skips).toEqual([`feed/${expectedSkip}`]);
    expect(network.trips.map(({ id }) => id)).toEqual(["test:t2"]);
  });

  it.each([
    [
      'stops.txt line 5: stop_id "A" is already defined on an earlier line',
      appendRows("stops.txt", "A,Again,54,-6"),
    ],
    ["stops.txt line 5: stop_lat is empty", appendRows("stops.txt", "D,Unplaced,,")],
    [
      'stops.txt line 5: stop_id "D" has the placeholder position 0, 0',
      appendRows("stops.txt", "D,Unplaced,0,0"),
    ],
    [
      'routes.txt line 3: route_type "4" is not a bus, coach or rail mode',
      appendRows("routes.txt", "f,MET,F,Ferry,4"),
    ],
    [
      'trips.txt line 4: trip_id "t3" does not have 2 to 2000 rows in stop_times.txt',
      appendRows("trips.txt", "r1,weekday,t3"),
    ],
    [
      'stop_times.txt line 7: trip_id "t9" is not defined in trips.txt',
      appendRows("stop_times.txt", "t9,08:00:00,08:00:00,A,1"),
    ],
    [
      'routes.txt line 2: route_color "pink" is not a six-digit hexadecimal colour',
      { "routes.txt": joinLines("route_id,route_type,route_color", "r1,3,pink") },
    ],
  ])("keeps every trip: %s", async (expectedSkip, changes) => {
    const { network, skips } = await readTestFeed(changes);
    expect(skips).toEqual([`feed/${expectedSkip}`]);
    expect(network.trips).toHaveLength(2);
  });
});

describe("a broken feed", () => {
  const frequenciesHeader = "trip_id,start_time,end_time,headway_secs";

  it.each([
    ["feed: has no stops.txt", { "stops.txt": undefined }],
    ["feed: has no calendar.txt or calendar_dates.txt", { "calendar.txt": undefined }],
    [
      'is separated by ";"; expected commas',
      { "stops.txt": "stop_id;stop_name;stop_lat;stop_lon" },
    ],
    ["has CR line endings", { "stops.txt": "stop_id,stop_name,stop_lat,stop_lon\rA,A,54,-6\r" }],
    ["agency.txt: has no rows", { "agency.txt": "" }],
    [
      'stops.txt line 1: header "stop_id,stop_name,y,stop_lon" has no column "stop_lat"',
      replaceText("stops.txt", "stop_lat", "y"),
    ],
    [
      'stops.txt line 3: stop_lat "154.61" is not a latitude',
      replaceText("stops.txt", "54.61", "154.61"),
    ],
    [
      'stops.txt line 4: stop_name "Caf\uFFFD Hill" is not UTF-8 text',
      replaceText("stops.txt", "Cave", "Caf\uFFFD"),
    ],
    ["has 6 values but the header has 4", replaceText("stops.txt", "54.61,-5.9", "54,61,-5,9")],
    ["has an unbalanced quotation mark", replaceText("stops.txt", "Botanic", '"Botanic')],
    [
      'stop_times.txt line 3: arrival_time "08:61:00" is not a time',
      replaceText("stop_times.txt", "08:10", "08:61"),
    ],
    [
      'calendar.txt line 2: end_date "20270230" is not a date',
      replaceText("calendar.txt", "20270117", "20270230"),
    ],
    [
      'agency.txt line 2: agency_timezone "Europe/Lisburn" is not an IANA',
      replaceText("agency.txt", "London", "Lisburn"),
    ],
    [
      '"Europe/Paris" differs on 2027-01-04 from "Europe/London"',
      appendRows("agency.txt", "X,Other,Europe/Paris"),
    ],
    [
      'no usable trip\n  feed/trips.txt line 2: service_id "weekday" runs on no date',
      replaceText("calendar.txt", "1,1,1,1,1", "0,0,0,0,0"),
    ],
    [
      'frequencies.txt line 2: headway_secs "0" is not positive',
      { "frequencies.txt": joinLines(frequenciesHeader, "t1,06:00:00,07:00:00,0") },
    ],
    [
      "frequencies.txt: exceeds the limit of 5000000 trips",
      {
        "frequencies.txt": joinLines(
          frequenciesHeader,
          ...Array(20).fill("t1,00:00:00,99:00:00,1"),
        ),
      },
    ],
    [
      "stops.txt: exceeds the limit of 5000000 rows",
      appendRows("stops.txt", "x,\n".repeat(5_000_000)),
    ],
  ])("is refused: %s", async (expectedMessage, changes) => {
    await expect(readTestFeed(changes)).rejects.toMatchObject({
      name: "ImportError",
      message: expect.stringContaining(expectedMessage),
    });
  });
});
