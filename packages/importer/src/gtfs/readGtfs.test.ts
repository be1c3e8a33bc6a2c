import { formatEpochDay } from "@thonder/domain";
import { StopTimeFlag } from "@thonder/transit";
import { describe, expect, it } from "vitest";

import {
  appendRows,
  describeTrips,
  joinLines,
  readTestFeed,
  replaceText,
} from "../../../../test/datasets/testFeed";
import type { NetworkService } from "../network/network";

const STOP_TIMES_HEADER = "trip_id,arrival_time,departure_time,stop_id,stop_sequence";

function listActiveDates({ firstDay, activeDays }: NetworkService) {
  return [...activeDays.keys()]
    .filter((index) => activeDays[index])
    .map((index) => formatEpochDay(firstDay + index).slice(5))
    .join(" ");
}

describe("stop times", () => {
  it("reads a feed that has only the required files and columns", async () => {
    const { network, skips } = await readTestFeed();
    expect(describeTrips(network)).toEqual([
      "t1 A 08:00:00 B 08:10:00 C 08:20:00",
      "t2 C 09:00:00 A 09:20:00",
    ]);
    expect(network.timeZone).toBe("Europe/London");
    expect(skips).toEqual([]);
  });

  it("sorts interleaved rows by stop_sequence, and keeps the feed's numbering", async () => {
    const { network } = await readTestFeed({
      "stop_times.txt": joinLines(
        STOP_TIMES_HEADER,
        "t2,24:30:00,24:30:00,A,2",
        "t1,8:10:00,8:10:00,B,10",
        "t2,23:50,,C,1",
        "t1,,8:00:00,A,9",
      ),
    });
    expect(describeTrips(network)).toEqual([
      "t1 A 08:00:00 B 08:10:00",
      "t2 C 23:50:00 A 24:30:00",
    ]);
    expect(network.trips.map((trip) => trip.stopSequences)).toEqual([
      Int32Array.of(9, 10),
      undefined,
    ]);
  });

  it.each([
    ["the distance between stops", ["", "", ""], "08:05:00"],
    ["shape_dist_traveled", ["1", "4", "5"], "08:15:00"],
  ])("interpolates a blank time by %s", async (_label, [a, b, c], expectedTime) => {
    const { network } = await readTestFeed({
      "stop_times.txt": joinLines(
        `${STOP_TIMES_HEADER},shape_dist_traveled`,
        `t1,08:00:00,08:00:00,A,1,${a}`,
        `t1,,,B,2,${b}`,
        `t1,08:20:00,08:20:00,C,3,${c}`,
      ),
    });
    expect(describeTrips(network)).toEqual([`t1 A 08:00:00 B ${expectedTime} C 08:20:00`]);
  });

  it("reads pickup and drop-off rules", async () => {
    const { network } = await readTestFeed({
      "stop_times.txt": joinLines(
        `${STOP_TIMES_HEADER},pickup_type,drop_off_type`,
        "t1,08:00:00,08:00:00,A,1,,1",
        "t1,08:10:00,08:10:00,B,2,1.0,0.0",
        "t1,08:20:00,08:20:00,C,3,3,2",
      ),
    });
    const { canBoard, canAlight } = StopTimeFlag;
    expect([...network.trips[0].stopTimeFlags]).toEqual([
      canBoard,
      canAlight,
      canBoard | canAlight,
    ]);
  });

  it("expands frequencies up to, but not including, end_time", async () => {
    const { network } = await readTestFeed({
      "frequencies.txt": joinLines(
        "trip_id,start_time,end_time,headway_secs",
        "t2,06:00:00,07:00:00,1800",
        "t2,06:30:00,06:31:00,600",
        "t2,23:50:00,23:50:00,600",
      ),
    });
    expect(describeTrips(network).slice(1)).toEqual([
      "t2@06:00:00 C 06:00:00 A 06:20:00",
      "t2@06:30:00 C 06:30:00 A 06:50:00",
      "t2@23:50:00 C 23:50:00 A 24:10:00",
    ]);
  });
});

describe("trips", () => {
  it("reads headsigns, blocks, flags and sorted shapes", async () => {
    const { network } = await readTestFeed({
      "trips.txt": joinLines(
        "route_id,service_id,trip_id,trip_headsign,block_id,shape_id,wheelchair_accessible,bikes_allowed",
        'r1,weekday,t1,"Cave Hill, Zoo",b1,s1,2,1',
        "r1,weekday,t2,,,,0,",
      ),
      "shapes.txt": joinLines(
        "shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence",
        "unused,1,1,1",
        "unused,2,2,2",
        "s1,54.64,-5.9,10",
        "s1,54.6,-5.9,2",
      ),
    });
    expect(network.trips).toMatchObject([
      {
        headsign: "Cave Hill, Zoo",
        blockId: "test:b1",
        shapeIndex: 0,
        wheelchairAccessible: false,
        bikesAllowed: true,
      },
      {
        headsign: "",
        blockId: null,
        shapeIndex: -1,
        wheelchairAccessible: null,
        bikesAllowed: null,
      },
    ]);
    expect(network.shapes.map((shape) => shape.flat())).toEqual([[54.6, -5.9, 54.64, -5.9]]);
  });

  it("uses the source id as the operator code of an agency without an id", async () => {
    const { network } = await readTestFeed({
      "agency.txt": joinLines("agency_name,agency_timezone", "Metro,Europe/London"),
      "routes.txt": joinLines("route_id,route_short_name,route_type,route_color", "r1,1A,3,e6007e"),
    });
    expect(network.routes).toMatchObject([
      { operatorCode: "test", operatorName: "Metro", colour: "#E6007E" },
    ]);
  });
});

describe("calendars", () => {
  const exceptions = {
    "calendar_dates.txt": joinLines(
      "service_id,date,exception_type",
      "weekday,20270105,2",
      "weekday,20270123,1",
      "weekday,20270102,1",
      "weekday,20260101,2",
    ),
  };

  it("applies added and removed dates to the weekly pattern", async () => {
    const { network } = await readTestFeed(exceptions);
    expect(listActiveDates(network.services[0])).toBe(
      "01-02 01-04 01-06 01-07 01-08 01-11 01-12 01-13 01-14 01-15 01-23",
    );
    expect(network.feeds).toEqual([
      {
        sourceId: "test",
        firstDate: "2027-01-02",
        lastDate: "2027-01-23",
        serviceTypes: ["cityBus"],
      },
    ]);
  });

  it("reads calendar_dates.txt alone", async () => {
    const { network } = await readTestFeed({ ...exceptions, "calendar.txt": undefined });
    expect(listActiveDates(network.services[0])).toBe("01-02 01-23");
  });

  it("limits the calendars to the dates of feed_info.txt", async () => {
    const { network, skips } = await readTestFeed({
      ...exceptions,
      "feed_info.txt": joinLines("feed_lang,feed_start_date,feed_end_date", "en,20270106,20270111"),
    });
    expect(listActiveDates(network.services[0])).toBe("01-06 01-07 01-08 01-11");
    expect(network.feeds).toMatchObject([{ firstDate: "2027-01-06", lastDate: "2027-01-11" }]);
    expect(skips).toEqual([expect.stringContaining("feed_info.txt: excludes")]);
  });

  it("bounds an open-ended calendar", async () => {
    const { network } = await readTestFeed(replaceText("calendar.txt", "20270117", "99991231"));
    expect(network.feeds[0].lastDate).toBe("2099-12-31");
  });

  it("gives a mode whose calendar ends early its own validity", async () => {
    const { network } = await readTestFeed({
      ...appendRows("routes.txt", "r2,MET,,Bangor Line,2"),
      ...appendRows("calendar.txt", "autumn,1,1,1,1,1,1,1,20260910,20261213"),
      ...replaceText("trips.txt", "r1,weekday,t2", "r2,autumn,t2"),
    });
    expect(network.feeds).toMatchObject([
      { lastDate: "2027-01-17", serviceTypes: ["cityBus"] },
      { lastDate: "2026-12-13", serviceTypes: ["nationalRail"] },
    ]);
  });
});

describe("stations", () => {
  it("links platforms and entrances to a station that is defined after them", async () => {
    const { network, skips } = await readTestFeed({
      "stops.txt": joinLines(
        "stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station,platform_code,wheelchair_boarding",
        "A,Platform,54.6,-5.9,0,S,4,",
        "E,Entrance,54.601,-5.9,2,S,,1",
        "N,,,,3,S,,",
        "BA,,,,4,A,,",
        "S,Station,54.6,-5.9,1,,,2",
        "B,Halt,54.61,-5.9",
        "C,Terminus,54.64,-5.9",
      ),
      ...replaceText("routes.txt", ",3", ",2"),
    });
    expect(network.stops).toMatchObject([
      { id: "test:A", isStation: false, parentIndex: 1, platform: "4", stepFree: null },
      { id: "test:S", isStation: true, parentIndex: -1, stepFree: false },
      { id: "test:B", isStation: true },
      { id: "test:C", isStation: true },
    ]);
    expect(network.entrances).toEqual([
      { lat: 54.601, lon: -5.9, stationIndex: 1, stepFree: true },
    ]);
    expect(skips).toEqual([]);
  });
});

describe("transfers", () => {
  it("reads rules for stops and for routes", async () => {
    const { network, skips } = await readTestFeed({
      "transfers.txt": joinLines(
        "from_stop_id,to_stop_id,transfer_type,min_transfer_time,from_route_id",
        "A,B,,,",
        "B,A,1,,",
        "C,C,2,300,",
        "A,C,3,,",
        "B,C,3,,r1",
      ),
    });
    expect(network.transferRules.map((rule) => Object.values(rule).slice(0, 4).join(" "))).toEqual([
      "0 1 recommended 0",
      "1 0 timed 0",
      "2 2 minimumTime 300",
      "0 2 forbidden 0",
      "1 2 forbidden 0",
    ]);
    expect(network.transferRules[4].fromScope).toEqual({ routeId: "test:r1" });
    expect(skips).toEqual([]);
  });

  it.each([
    { transferType: 4, blockId: "", expected: true },
    { transferType: 5, blockId: "b1", expected: false },
  ])("applies in-seat transfer_type $transferType", async ({ transferType, blockId, expected }) => {
    const { network } = await readTestFeed({
      "trips.txt": joinLines(
        "route_id,service_id,trip_id,block_id",
        `r1,weekday,t1,${blockId}`,
        `r1,weekday,t2,${blockId}`,
      ),
      "transfers.txt": joinLines("from_trip_id,to_trip_id,transfer_type", `t1,t2,${transferType}`),
    });
    const [first, second] = network.trips;
    expect(first.blockId !== null && first.blockId === second.blockId).toBe(expected);
  });
});
