import { Permission } from "@thonder/transit";
import { expect, it } from "vitest";

import { parseOsmTags } from "../../../../test/streets/buildOsmBlock";
import { getBlockedPermissions } from "./getBlockedPermissions";
import { getWayAttributes } from "./getWayAttributes";

function formatPermissions(permissions = 0) {
  return Object.entries(Permission)
    .flatMap(([name, bit]) => (permissions & bit ? name : []))
    .join(" ");
}

it.each([
  ["highway=residential", "walk stepFreeWalk bike car bus ride"],
  ["highway=motorway", "car bus"],
  ["highway=trunk motorroad=yes", "car bus"],
  ["highway=trunk foot=use_sidepath bicycle=no", "car bus"],
  ["highway=footway", "walk stepFreeWalk bike"],
  ["highway=footway access=yes", "walk stepFreeWalk bike"],
  ["highway=footway wheelchair=no bicycle=designated", "walk bike ride"],
  ["highway=cycleway bicycle=dismount", "walk stepFreeWalk bike"],
  ["highway=steps", "walk"],
  ["highway=service access=private", "bus"],
  ["highway=service access=no foot=yes psv=no", "walk stepFreeWalk bike"],
  ["highway=pedestrian bus=yes", "walk stepFreeWalk bike bus"],
  ["railway=platform", "walk stepFreeWalk bike"],
  ["railway=rail", "rail"],
  ["railway=abandoned", ""],
  ["highway=construction", ""],
  ["highway=constructor", ""],
])("opens %s to: %s", (tags, expected) => {
  expect(formatPermissions(getWayAttributes(parseOsmTags(tags))?.forwardPermissions)).toBe(
    expected,
  );
});

it.each([
  ["oneway=yes", "car bus ride"],
  ["junction=roundabout", "car bus ride"],
  ["junction=roundabout oneway=no", ""],
  ["oneway=yes oneway:bicycle=no", "car bus"],
  ["oneway=yes cycleway:right=opposite_lane", "car bus"],
  ["oneway=yes lanes:psv:backward=1", "car ride"],
])("with %s, closes the backward direction to: %s", (tags, expected) => {
  const { forwardPermissions, backwardPermissions } = getWayAttributes(
    parseOsmTags(`highway=tertiary ${tags}`),
  )!;
  expect(formatPermissions(forwardPermissions & ~backwardPermissions)).toBe(expected);
});

it("closes the forward direction with oneway=-1", () => {
  const { forwardPermissions, backwardPermissions } = getWayAttributes(
    parseOsmTags("highway=tertiary oneway=-1"),
  )!;
  expect(formatPermissions(backwardPermissions & ~forwardPermissions)).toBe("car bus ride");
});

it.each([
  ["", 80],
  ["maxspeed=30+mph", 36],
  ["maxspeed=60", 45],
  ["maxspeed=0", 5],
  ["maxspeed=999", 80],
  ["maxspeed=signals", 80],
])("drives a trunk road with '%s' at %i km/h", (tags, expected) => {
  expect(getWayAttributes(parseOsmTags(`highway=trunk ${tags}`))?.speedKph).toBe(expected);
});

it.each([
  ["barrier=gate", ""],
  ["barrier=gate access=private", "walk stepFreeWalk bike car"],
  ["barrier=gate locked=yes foot=yes", "car"],
  ["barrier=bollard", "car bus"],
  ["barrier=kerb kerb=raised", "stepFreeWalk"],
  ["barrier=stile", "stepFreeWalk bike car bus"],
  ["barrier=kissing_gate wheelchair=yes", "bike car bus"],
])("at a node with %s, stops: %s", (tags, expected) => {
  expect(formatPermissions(getBlockedPermissions(parseOsmTags(tags)))).toBe(expected);
});
