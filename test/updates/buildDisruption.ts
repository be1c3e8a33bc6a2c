import type { Disruption, Line } from "@thonder/domain";

export function buildLine(lineId: string, overrides: Partial<Line> = {}): Line {
  const [operator, line] = lineId.split(":");
  return { lineId, line, operator, serviceType: "cityBus", lineColour: null, ...overrides };
}

/** By default a minor disruption of the whole of line `MET:8A`, with no end. */
export function buildDisruption(overrides: Partial<Disruption> = {}): Disruption {
  const {
    id = "works",
    lines = ["MET:8A"],
    validFrom = "2020-01-01T00:00:00Z",
    validTo = null,
  } = overrides;
  const lineDetails = lines.map((lineId) => buildLine(lineId));
  return {
    id,
    title: `Title of ${id}`,
    body: "Allow extra time.",
    url: null,
    severity: "minor",
    operators: lineDetails.map(({ operator }) => operator),
    lines,
    lineDetails,
    stops: [],
    serviceTypes: ["cityBus"],
    selectors: [{ lineIds: lines }],
    validFrom,
    validTo,
    periods: [{ validFrom, validTo }],
    alertId: `alert-${id}`,
    updatedAt: validFrom,
    ...overrides,
  };
}
