import { SERVICE_TYPES, type ServiceType } from "@thonder/domain";

import { isRailService } from "../network/isRailService";
import { ImportError, quoteValue, type ServiceTypeAssignment } from "../report";
import { normalizeLabel } from "../table";
import type { GtfsFeed } from "./GtfsFeed";
import type { GtfsSource } from "./gtfsSourceSchema";
import type { Agency } from "./readAgencies";

/** Inclusive ranges of basic and extended route types. */
const ROUTE_TYPE_RANGES: [first: number, last: number, serviceType: ServiceType][] = [
  [0, 2, "nationalRail"], // tram, metro, rail
  [3, 3, "cityBus"],
  [5, 5, "nationalRail"], // cable tram
  [7, 7, "nationalRail"], // funicular
  [11, 11, "cityBus"], // trolleybus
  [12, 12, "nationalRail"], // monorail
  [100, 199, "nationalRail"],
  [200, 299, "expressCoach"],
  [300, 699, "nationalRail"], // suburban and urban rail, metro, underground
  [700, 899, "cityBus"], // bus, trolleybus
  [900, 999, "nationalRail"], // tram
  [1400, 1499, "nationalRail"], // funicular
];

type Setting = ServiceType | "skip";

export interface RouteIdentity {
  id: string;
  shortName: string;
  longName: string;
  routeType: number;
  agency: Agency;
}

interface Assignment {
  /** Undefined for a mode that is not planned, such as a ferry. */
  setting: Setting | undefined;
  origin: ServiceTypeAssignment["origin"];
}

/** One map of `serviceTypes`, whose keys are exact ids or loosely spelled names. */
class SettingLookup {
  readonly unusedKeys: Set<string>;
  private readonly settings: Map<string, Setting>;
  private readonly keysByLabel: Map<string, string>;

  constructor(settings: Record<string, Setting> = {}) {
    this.settings = new Map(Object.entries(settings));
    this.unusedKeys = new Set(this.settings.keys());
    this.keysByLabel = new Map(Object.keys(settings).map((key) => [normalizeLabel(key), key]));
    this.keysByLabel.delete("");
  }

  findSetting(id: string, names: string[]): Setting | undefined {
    const key = this.settings.has(id)
      ? id
      : names.map((name) => this.keysByLabel.get(normalizeLabel(name))).find(Boolean);
    if (key === undefined) return undefined;
    this.unusedKeys.delete(key);
    return this.settings.get(key);
  }
}

function getDefaultServiceType({ routeType }: RouteIdentity): ServiceType | undefined {
  return ROUTE_TYPE_RANGES.find(([first, last]) => routeType >= first && routeType <= last)?.[2];
}

/** Returns the agencies that run both rail and road routes. */
function findMultimodalAgencies(routes: readonly RouteIdentity[]): Set<Agency> {
  const railAgencies = new Set<Agency>();
  const roadAgencies = new Set<Agency>();
  for (const route of routes) {
    const serviceType = getDefaultServiceType(route);
    if (serviceType) (isRailService(serviceType) ? railAgencies : roadAgencies).add(route.agency);
  }
  return new Set([...railAgencies].filter((agency) => roadAgencies.has(agency)));
}

function createUnlistedAgenciesError(
  feed: GtfsFeed,
  suggestions: Map<string, ServiceType>,
): ImportError {
  const lines = [...suggestions].map(
    ([name, serviceType]) => `  ${JSON.stringify(name)}: "${serviceType}"`,
  );
  return new ImportError({
    fileName: feed.getFileName("agency.txt"),
    reason:
      `serviceTypes of source "${feed.sourceId}" does not list every agency. Add to serviceTypes.agencies:\n` +
      `${lines.join(",\n")}\nEach value is one of: ${SERVICE_TYPES.join(", ")}, skip`,
  });
}

/** Returns one assignment per route: by route, else by agency, else by `route_type`. */
export function assignServiceTypes(
  feed: GtfsFeed,
  routes: readonly RouteIdentity[],
  serviceTypes: GtfsSource["serviceTypes"],
): Assignment[] {
  const routeLookup = new SettingLookup(serviceTypes?.routes);
  const agencyLookup = new SettingLookup(serviceTypes?.agencies);
  const multimodalAgencies = findMultimodalAgencies(routes);
  const suggestions = new Map<string, ServiceType>();

  const assignments = routes.map((route): Assignment => {
    const { id, shortName, longName, agency } = route;
    const agencySetting = agencyLookup.findSetting(agency.id, [agency.name]);
    const routeSetting = routeLookup.findSetting(id, [shortName, longName]);
    if (routeSetting) return { setting: routeSetting, origin: "serviceTypes.routes" };
    if (agencySetting === "skip")
      return { setting: agencySetting, origin: "serviceTypes.agencies" };

    const defaultType = getDefaultServiceType(route);
    if (defaultType && agencySetting) {
      // One setting cannot describe both the buses and the trains of an agency.
      if (
        !multimodalAgencies.has(agency) ||
        isRailService(agencySetting) === isRailService(defaultType)
      )
        return { setting: agencySetting, origin: "serviceTypes.agencies" };
    } else if (defaultType && serviceTypes && !suggestions.has(agency.name))
      suggestions.set(agency.name, defaultType);
    return { setting: defaultType, origin: "route_type" };
  });

  if (suggestions.size > 0) throw createUnlistedAgenciesError(feed, suggestions);
  const unusedKeys = [
    ...Array.from(agencyLookup.unusedKeys, (key) => `agency ${quoteValue(key)}`),
    ...Array.from(routeLookup.unusedKeys, (key) => `route ${quoteValue(key)}`),
  ];
  if (unusedKeys.length > 0)
    feed.report.addWarning(
      `serviceTypes of source "${feed.sourceId}" has unused keys: ${unusedKeys.join(", ")}`,
    );
  return assignments;
}
