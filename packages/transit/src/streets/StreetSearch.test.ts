import fc from "fast-check";
import { expect, it } from "vitest";

import { getTestPosition } from "../../../../test/datasets/buildTestNetwork";
import { buildStreetDataset } from "../../../../test/streets/buildStreetDataset";
import { findCostByDijkstra } from "../../../../test/streets/findCostByDijkstra";
import { getTraversalMetres, projectOntoEdge } from "./edgeGeometry";
import { getCostPerMetre } from "./streetCosts";
import { STREET_MODES } from "./streetMode";
import { StreetSearch } from "./StreetSearch";
import { streetGraphSection } from "./streetSections";

const gridPoint = fc
  .tuple(fc.nat(3), fc.nat(3))
  .map(([column, row]) => `${column * 170},${row * 130}`);
const way = fc
  .tuple(
    fc.uniqueArray(gridPoint, { minLength: 2, maxLength: 4 }),
    fc.constantFrom("residential", "residential", "primary", "footway", "steps", "motorway"),
    fc.constantFrom("no", "no", "yes", "-1"),
  )
  .map(([points, highway, oneway]) => `${points.join(" ")} highway=${highway} oneway=${oneway}`);
const bollard = gridPoint.map((point) => `${point} barrier=bollard`);
const snapChoice = fc.tuple(
  fc.nat(),
  fc.integer({ min: -50, max: 560 }),
  fc.integer({ min: -50, max: 440 }),
);
const query = fc.record({
  mode: fc.constantFrom(...STREET_MODES),
  direction: fc.constantFrom("access", "egress"),
  hasGoal: fc.boolean(),
  maxCost: fc.constantFrom(300, 1000, Infinity),
  origins: fc.array(snapChoice, { minLength: 1, maxLength: 2 }),
  targets: fc.array(snapChoice, { minLength: 1, maxLength: 5 }),
});

it("agrees with a plain Dijkstra on random graphs, and traces a route of that cost", () => {
  fc.assert(
    fc.property(
      fc.array(way, { minLength: 6, maxLength: 16 }),
      fc.array(bollard, { maxLength: 3 }),
      fc.array(query, { minLength: 8 }),
      (ways, bollards, queries) => {
        const graph = buildStreetDataset([...ways, ...bollards].join("\n")).getSection(
          streetGraphSection,
        );
        const search = new StreetSearch(graph);
        const edgeIndexes = [...graph.edgeLengthsMetres.keys()].filter(
          (index) => graph.edgeLengthsMetres[index] > 0,
        );
        const createSnap = ([edgeChoice, east, north]: number[]) =>
          projectOntoEdge(
            graph,
            edgeIndexes[edgeChoice % edgeIndexes.length],
            getTestPosition(east, north),
          );

        for (const { mode, direction, hasGoal, maxCost, ...snapChoices } of queries) {
          const origins = snapChoices.origins.map(createSnap);
          const targets = snapChoices.targets.map(createSnap);
          search.start(origins, { mode, direction, goal: hasGoal ? targets[0] : undefined });
          for (const target of targets) {
            const expectedCost = Math.min(
              ...origins.map((origin) =>
                direction === "access"
                  ? findCostByDijkstra(graph, mode, origin, target)
                  : findCostByDijkstra(graph, mode, target, origin),
              ),
            );
            const cost = search.findCost(target, maxCost);
            expect(cost).toBeCloseTo(expectedCost <= maxCost ? expectedCost : Infinity, 6);
            if (cost === Infinity) continue;

            const { origin, traversals } = search.traceRoute(target);
            const tracedCost = traversals.reduce(
              (total, traversal) =>
                total +
                getTraversalMetres(traversal) * getCostPerMetre(graph, mode, traversal.arcIndex),
              origin.connectorMetres + target.connectorMetres,
            );
            expect(tracedCost).toBeCloseTo(cost, 6);
          }
        }
      },
    ),
  );
});
