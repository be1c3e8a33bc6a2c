import {
  affectsAnyLine,
  type Disruption,
  hasPeriodEnded,
  isDisruptionActive,
  type ServiceType,
  toEpochMs,
} from "@thonder/domain";

export interface UpdateFilter {
  serviceType?: ServiceType;
  operator?: string;
  lineId?: string;
}

type SectionName = "followed" | "current" | "upcoming";
export type UpdateRow = SectionName | Disruption;

export function filterDisruptions(
  disruptions: readonly Disruption[],
  { serviceType, operator, lineId }: UpdateFilter,
  nowMs: number,
): Disruption[] {
  return disruptions.filter(
    (disruption) =>
      !hasPeriodEnded(disruption, nowMs) &&
      (!serviceType || disruption.serviceTypes.includes(serviceType)) &&
      (!operator || disruption.operators.includes(operator)) &&
      (!lineId || affectsAnyLine(disruption, [lineId])),
  );
}

function toSectionRows(name: SectionName, disruptions: Disruption[]): UpdateRow[] {
  return disruptions.length > 0 ? [name, ...disruptions] : [];
}

/** Returns section names, each followed by its disruptions. Current ones keep the server's order. */
export function listUpdateRows(
  disruptions: readonly Disruption[],
  followedLineIds: readonly string[],
  nowMs: number,
): UpdateRow[] {
  const current = disruptions.filter((disruption) => isDisruptionActive(disruption, nowMs));
  const upcoming = disruptions
    .filter((disruption) => !isDisruptionActive(disruption, nowMs))
    .sort((first, second) => toEpochMs(first.validFrom) - toEpochMs(second.validFrom));
  const isFollowed = (disruption: Disruption): boolean =>
    affectsAnyLine(disruption, followedLineIds);
  const isOther = (disruption: Disruption): boolean => !isFollowed(disruption);
  return [
    ...toSectionRows("followed", [...current, ...upcoming].filter(isFollowed)),
    ...toSectionRows("current", current.filter(isOther)),
    ...toSectionRows("upcoming", upcoming.filter(isOther)),
  ];
}
