import { assertSameLocalTime } from "./assertSameLocalTime";
import type { Network, NetworkRoute } from "./network";

function offsetIndex(index: number, offset: number): number {
  return index < 0 ? index : index + offset;
}

/** Agency ids such as "1" recur across feeds; a code that names another operator gets a prefix. */
function disambiguateOperators(base: Network, { routes, feeds }: Network): NetworkRoute[] {
  const namesByCode = new Map(base.routes.map((route) => [route.operatorCode, route.operatorName]));
  return routes.map((route) =>
    (namesByCode.get(route.operatorCode) ?? route.operatorName) === route.operatorName
      ? route
      : { ...route, operatorCode: `${feeds[0].sourceId}-${route.operatorCode}` },
  );
}

function appendNetwork(base: Network, added: Network): Network {
  assertSameLocalTime(added, base.timeZone);
  const stopOffset = base.stops.length;
  return {
    timeZone: base.timeZone,
    feeds: base.feeds.concat(added.feeds),
    stops: base.stops.concat(
      added.stops.map((stop) => ({
        ...stop,
        parentIndex: offsetIndex(stop.parentIndex, stopOffset),
      })),
    ),
    entrances: base.entrances.concat(
      added.entrances.map((entrance) => ({
        ...entrance,
        stationIndex: entrance.stationIndex + stopOffset,
      })),
    ),
    routes: base.routes.concat(disambiguateOperators(base, added)),
    services: base.services.concat(added.services),
    trips: base.trips.concat(
      added.trips.map((trip) => ({
        ...trip,
        routeIndex: trip.routeIndex + base.routes.length,
        serviceIndex: trip.serviceIndex + base.services.length,
        shapeIndex: offsetIndex(trip.shapeIndex, base.shapes.length),
        stopIndexes: trip.stopIndexes.map((stopIndex) => stopIndex + stopOffset),
      })),
    ),
    shapes: base.shapes.concat(added.shapes),
    transferRules: base.transferRules.concat(
      added.transferRules.map((rule) => ({
        ...rule,
        fromStopIndex: rule.fromStopIndex + stopOffset,
        toStopIndex: rule.toStopIndex + stopOffset,
      })),
    ),
  };
}

/** Combines the networks of one or more feeds, in the time zone of the first. */
export function mergeNetworks(networks: readonly Network[]): Network {
  return networks.reduce(appendNetwork);
}
