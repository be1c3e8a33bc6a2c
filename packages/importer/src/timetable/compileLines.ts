import { SERVICE_TYPES, TRANSIT_MODE_BY_SERVICE_TYPE } from "@thonder/domain";
import { buildSortOrder, type EncodedSection, encodeSection, linesSection } from "@thonder/transit";

import type { Network, NetworkRoute } from "../network/network";

interface LineTable {
  /** Each line has the fields of its busiest route, and its own `id`. */
  lines: NetworkRoute[];
  routeLineIndexes: Int32Array;
}

/** Merges the routes that share an operator, a name and a mode into lines. */
export function buildLines({ routes, trips }: Network): LineTable {
  const tripCounts = new Int32Array(routes.length);
  for (const { routeIndex } of trips) tripCounts[routeIndex]++;

  const lines: NetworkRoute[] = [];
  const routeLineIndexes = new Int32Array(routes.length);
  const lineIndexesByKey = new Map<string, number>();
  const usedIds = new Set<string>();
  for (const routeIndex of [...routes.keys()].sort((a, b) => tripCounts[b] - tripCounts[a])) {
    const route = routes[routeIndex];
    const shortName = route.shortName || route.longName;
    const id = `${route.operatorCode}:${shortName}`;
    const key = `${id}:${TRANSIT_MODE_BY_SERVICE_TYPE[route.serviceType]}`;
    let lineIndex = lineIndexesByKey.get(key);
    if (lineIndex === undefined) {
      // A rail replacement bus can carry the name of its rail line.
      lineIndex = lines.push({ ...route, shortName, id: usedIds.has(id) ? key : id }) - 1;
      lineIndexesByKey.set(key, lineIndex);
      usedIds.add(id);
    }
    routeLineIndexes[routeIndex] = lineIndex;
  }
  return { lines, routeLineIndexes };
}

export function compileLines(
  routes: readonly NetworkRoute[],
  { lines, routeLineIndexes }: LineTable,
): EncodedSection {
  const ids = lines.map(({ id }) => id);
  const routeIds = routes.map(({ id }) => id);
  return encodeSection(linesSection, {
    ids,
    idSortOrder: buildSortOrder(ids),
    names: lines.map(({ shortName }) => shortName),
    descriptions: lines.map(({ longName }) => longName),
    operatorCodes: lines.map(({ operatorCode }) => operatorCode),
    operatorNames: lines.map(({ operatorName }) => operatorName),
    colours: lines.map(({ colour }) => colour ?? ""),
    serviceTypes: lines.map(({ serviceType }) => SERVICE_TYPES.indexOf(serviceType)),
    routeIds,
    routeIdSortOrder: buildSortOrder(routeIds),
    routeLineIndexes,
  });
}
