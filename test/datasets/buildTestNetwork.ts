import {
  type Geometry,
  getMetresPerLongitudeDegree,
  METRES_PER_LATITUDE_DEGREE,
  type Position,
  REGION_CENTRE,
  REGION_TIME_ZONE,
  type ServiceType,
  toEpochDay,
} from "@thonder/domain";
import type {
  Network,
  NetworkRoute,
  NetworkService,
  NetworkStop,
  NetworkTrip,
  TransferRule,
} from "@thonder/importer";

import { parseTestTimetable, type TestTrip } from "./parseTestTimetable";

export interface TestStopOptions extends Partial<Omit<NetworkStop, "id" | "parentIndex">> {
  /** `[east, north]` in metres from Belfast City Hall; an alternative to `lat` and `lon`. */
  at?: [number, number];
  /** The key of the parent station, which is created if no other option defines it. */
  station?: string;
}

export interface TestNetworkOptions {
  /** By default stops lie 3 km apart from west to east, in order of first mention. */
  stops?: Record<string, TestStopOptions>;
  /** By default a line is a `cityBus` without a shape. */
  lines?: Record<string, Partial<Omit<NetworkRoute, "id">> & { shape?: Geometry }>;
  transfers?: { from: string; to: string; type?: TransferRule["type"]; minutes?: number }[];
  /** The feed's validity; by default all of 2027. */
  firstDate?: string;
  lastDate?: string;
}

const DEFAULT_STOP_SPACING_METRES = 3000;
/** In the order of days since 1970-01-01, which was a Thursday. */
const WEEKDAY_NAMES = ["thu", "fri", "sat", "sun", "mon", "tue", "wed"];

/** Returns the position `eastMetres` and `northMetres` from Belfast City Hall. */
export function getTestPosition(eastMetres: number, northMetres = 0): Position {
  return {
    lat: REGION_CENTRE.lat + northMetres / METRES_PER_LATITUDE_DEGREE,
    lon: REGION_CENTRE.lon + eastMetres / getMetresPerLongitudeDegree(REGION_CENTRE.lat),
  };
}

function buildStops(keys: string[], options: Record<string, TestStopOptions>): NetworkStop[] {
  const stops: NetworkStop[] = [];
  for (const [index, key] of keys.entries()) {
    const { at, station, ...fields } = options[key] ?? {};
    const firstChild = stops.find(({ parentIndex }) => parentIndex === index);
    const { lat, lon } = at
      ? getTestPosition(...at)
      : (firstChild ?? getTestPosition(index * DEFAULT_STOP_SPACING_METRES));
    stops.push({
      id: `test:${key}`,
      name: key,
      lat,
      lon,
      isStation: Object.values(options).some((stop) => stop.station === key),
      parentIndex: station === undefined ? -1 : keys.indexOf(station),
      platform: null,
      stepFree: null,
      locality: null,
      towards: null,
      ...fields,
    });
  }
  return stops;
}

function buildService(days: string, firstDay: number, lastDay: number): NetworkService {
  const entries = days.replace("weekdays", "mon,tue,wed,thu,fri").split(",");
  const epochDays = entries.filter((entry) => /^\d/.test(entry)).map(toEpochDay);
  const activeDays = Uint8Array.from({ length: lastDay - firstDay + 1 }, (_value, index) => {
    const day = firstDay + index;
    return Number(
      days === "daily" || entries.includes(WEEKDAY_NAMES[day % 7]) || epochDays.includes(day),
    );
  });
  return { firstDay, activeDays };
}

function parseTristate(text: string | undefined): boolean | null {
  return text === undefined ? null : text === "yes";
}

function getDays({ attributes }: TestTrip): string {
  return attributes.days ?? "daily";
}

/** Builds a network from the notation that `parseTestTimetable` describes. Ids are `test:<key>`. */
export function buildTestNetwork(text: string, options: TestNetworkOptions = {}): Network {
  const { stops = {}, lines = {}, firstDate = "2027-01-01", lastDate = "2027-12-31" } = options;
  const testTrips = parseTestTimetable(text);
  const stopKeys = [
    ...new Set([
      ...testTrips.flatMap(({ stopTimes }) => stopTimes.map(({ stopKey }) => stopKey)),
      ...Object.keys(stops),
      ...Object.values(stops).flatMap(({ station }) => station ?? []),
    ]),
  ];
  const lineKeys = [...new Set(testTrips.map(({ lineKey }) => lineKey))];
  const shapeKeys = lineKeys.filter((key) => lines[key]?.shape !== undefined);
  const serviceKeys = [...new Set(testTrips.map(getDays))];

  const routes = lineKeys.map((key): NetworkRoute => {
    const { shape: _shape, ...fields } = lines[key] ?? {};
    return {
      id: `test:${key}`,
      operatorCode: "test",
      operatorName: "Test Transit",
      shortName: key,
      longName: "",
      serviceType: "cityBus",
      colour: null,
      ...fields,
    };
  });
  const trips = testTrips.map((trip): NetworkTrip => {
    const { id, lineKey, attributes, stopTimes } = trip;
    return {
      id: `test:${id}`,
      routeIndex: lineKeys.indexOf(lineKey),
      serviceIndex: serviceKeys.indexOf(getDays(trip)),
      shapeIndex: shapeKeys.indexOf(lineKey),
      headsign: attributes.headsign ?? stopTimes.at(-1)!.stopKey,
      blockId: attributes.block === undefined ? null : `test:${attributes.block}`,
      wheelchairAccessible: parseTristate(attributes.wheelchair),
      bikesAllowed: parseTristate(attributes.bikes),
      stopIndexes: Int32Array.from(stopTimes, ({ stopKey }) => stopKeys.indexOf(stopKey)),
      arrivalSeconds: Int32Array.from(stopTimes, ({ arrivalSeconds }) => arrivalSeconds),
      departureSeconds: Int32Array.from(stopTimes, ({ departureSeconds }) => departureSeconds),
      stopTimeFlags: Uint8Array.from(stopTimes, ({ flags }) => flags),
    };
  });
  const serviceTypes: ServiceType[] = [...new Set(routes.map(({ serviceType }) => serviceType))];
  return {
    timeZone: REGION_TIME_ZONE,
    feeds: [{ sourceId: "test", firstDate, lastDate, serviceTypes }],
    stops: buildStops(stopKeys, stops),
    entrances: [],
    routes,
    services: serviceKeys.map((days) =>
      buildService(days, toEpochDay(firstDate), toEpochDay(lastDate)),
    ),
    trips,
    shapes: shapeKeys.map((key) => lines[key].shape!),
    transferRules: (options.transfers ?? []).map(({ from, to, type, minutes = 0 }) => ({
      fromStopIndex: stopKeys.indexOf(from),
      toStopIndex: stopKeys.indexOf(to),
      type: type ?? "minimumTime",
      minTransferSeconds: minutes * 60,
    })),
  };
}
