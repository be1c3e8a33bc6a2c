import fc from "fast-check";
import { expect, it } from "vitest";

import { getTestPosition } from "../../../../test/datasets/buildTestNetwork";
import { buildStreetDataset } from "../../../../test/streets/buildStreetDataset";
import { STREET_MODES } from "./streetMode";
import { findStreetRoutes } from "./streetQueries";

const GRID_INDEXES = [...Array(8).keys()];

/** The offsets make the grid irregular, so that the best route is unique. */
function formatJunction(column: number, row: number): string {
  const index = column * GRID_INDEXES.length + row;
  return `${column * 200 + (index ** 2 % 97)},${row * 200 + (index ** 3 % 89)}`;
}

const dataset = buildStreetDataset(
  GRID_INDEXES.flatMap((index) => [
    `${GRID_INDEXES.map((row) => formatJunction(index, row)).join(" ")} highway=residential`,
    `${GRID_INDEXES.map((column) => formatJunction(column, index)).join(" ")} highway=primary oneway=${index % 2 === 0 ? "yes" : "-1"}`,
  ]).join("\n"),
);
const positionArbitrary = fc
  .tuple(fc.nat(1500), fc.nat(1500))
  .map(([east, north]) => getTestPosition(east, north));
const optionsArbitrary = fc.record({
  mode: fc.constantFrom(...STREET_MODES),
  direction: fc.constantFrom("access", "egress"),
  maxDistanceMetres: fc.constantFrom(800, 10_000),
});

it("finds the same routes in one search as in one search for each target", () => {
  let streetRouteCount = 0;
  fc.assert(
    fc.property(
      positionArbitrary,
      fc.array(positionArbitrary, { minLength: 2 }),
      optionsArbitrary,
      (origin, targets, options) => {
        const routes = findStreetRoutes(dataset, origin, targets, options);
        expect(routes).toEqual(
          targets.flatMap((target) => findStreetRoutes(dataset, origin, [target], options)),
        );
        streetRouteCount += routes.filter((route) => route?.estimated === false).length;
      },
    ),
  );
  expect(streetRouteCount).toBeGreaterThan(0);
});
