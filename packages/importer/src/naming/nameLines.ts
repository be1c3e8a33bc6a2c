import { groupBy } from "@thonder/transit";

import type { Network, NetworkRoute } from "../network/network";
import { toOfficialTownName } from "../places/localities/regionalTowns";

const LINE_SUFFIX_PATTERN = / line$/i;

/** "Bangor Line" gives "Bangor", and "Belfast - Dublin (Enterprise)" gives "Enterprise". */
function shortenLongName(longName: string): string {
  const brand = / (?:-|–|to) [^()]+\((\p{Lu}[^()]*)\)$/u.exec(longName)?.[1];
  if (brand !== undefined && !/^via /i.test(brand)) return brand;
  return toOfficialTownName(longName.replace(LINE_SUFFIX_PATTERN, ""));
}

function getLineKey({ operatorCode }: NetworkRoute, name: string): string {
  return `${operatorCode}\n${name}`;
}

/** Gives each route without a short name one that no other line of its operator has. */
export function nameLines({ routes, trips }: Network): void {
  for (const route of routes)
    if (LINE_SUFFIX_PATTERN.test(route.shortName))
      route.shortName = shortenLongName(route.shortName);
  const headsigns = new Map<NetworkRoute, string>();
  for (const { routeIndex, headsign } of trips) headsigns.set(routes[routeIndex], headsign);
  const getFullName = (route: NetworkRoute): string =>
    route.longName || headsigns.get(route) || route.operatorName;
  const getShortName = (route: NetworkRoute): string =>
    route.shortName || shortenLongName(getFullName(route));
  for (const group of groupBy(routes, (route) => getLineKey(route, getShortName(route))).values()) {
    const isAmbiguous = new Set(group.map(getFullName)).size > 1;
    for (const route of group)
      route.shortName ||= isAmbiguous ? getFullName(route) : getShortName(route);
  }
}
