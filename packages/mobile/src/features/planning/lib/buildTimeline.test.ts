import { formatRegionalTime } from "@thonder/domain";
import { expect, it } from "vitest";

import { buildTimeline } from "./buildTimeline";

const toInstant = (time) => `2027-01-${time < "04:00" ? 14 : 13}T${time}:00Z`;

function buildLeg(text, overrides = {}) {
  const [mode, fromName, depart, toName, arrive] = text.split(" ");
  return {
    mode,
    fromName,
    toName,
    fromPlaceId: fromName,
    toPlaceId: toName,
    depart: toInstant(depart),
    arrive: toInstant(arrive),
    line: mode === "walk" ? null : "1",
    fromPlatform: null,
    toPlatform: null,
    ...overrides,
  };
}

function describeSteps(...legs) {
  return buildTimeline(legs).map(({ point, kind, minutes, waitMinutes }) =>
    [formatRegionalTime(point.time), point.name, kind, minutes ?? waitMinutes]
      .filter(Boolean)
      .join(" "),
  );
}

it("measures a change from the live arrival", () => {
  expect(
    describeSteps(
      buildLeg("bus A 08:00 B 08:10", { expectedArrive: toInstant("08:13") }),
      buildLeg("rail B 08:20 C 08:50"),
    ),
  ).toEqual(["08:00 A leg", "08:13 B change 7", "08:20 B leg", "08:50 C end"]);
});

it("adds the wait to a walk between two rides", () => {
  expect(
    describeSteps(
      buildLeg("bus A 08:00 B 08:10"),
      buildLeg("walk B 08:10 C 08:14"),
      buildLeg("rail C 08:20 D 08:50"),
    ),
  ).toEqual(["08:00 A leg", "08:10 B leg 6", "08:20 C leg", "08:50 D end"]);
});

it.each([
  ["rail", null, [null, "Bus station", "Rail station", null]],
  ["rail", "2", [null, "Bus station", "Platform 2", null]],
  ["coach", null, [null, null, null, null]],
])("labels a change from a bus to %s at platform %s", (mode, fromPlatform, expected) => {
  const steps = buildTimeline([
    buildLeg("bus A 08:00 B 08:10"),
    buildLeg("walk B 08:10 B 08:12"),
    buildLeg(`${mode} B 08:20 C 08:50`, { fromPlatform }),
  ]);
  expect(steps.map(({ point }) => point.platform)).toEqual(expected);
});

it("shows no change where the traveller stays on board", () => {
  expect(
    describeSteps(
      buildLeg("bus A 08:00 B 08:10"),
      buildLeg("bus B 08:12 C 08:30", { staysOnBoard: true }),
    ),
  ).toEqual(["08:00 A leg", "08:12 B leg", "08:30 C end"]);
});

it("marks the first point after midnight", () => {
  const steps = buildTimeline([buildLeg("bus A 23:40 B 00:10"), buildLeg("walk B 00:10 C 00:15")]);
  expect(steps.map(({ startsNewDay }) => startsNewDay)).toEqual([false, true, false]);
});
