import { createDatasetHandlers } from "@thonder/backend/handlers";
import { RealtimeState } from "@thonder/transit";
import { expect, it } from "vitest";

import { buildTestDataset } from "../../../../test/datasets/buildTestDataset";
import { answerQueryLine } from "./answerQueryLine";

const dataset = buildTestDataset("X1 A 08:10 B 08:30");
const state = new RealtimeState(dataset);
const handlers = createDatasetHandlers({
  dataset,
  getOverlay: async (nowMs) => state.getOverlay(nowMs),
});

it("answers at the time that the line gives", async () => {
  const line =
    '{"function":"departures","now":"2027-01-13T08:00:00Z","request":{"stopId":"test:A"}}';
  const { status, body, elapsedMs } = JSON.parse(await answerQueryLine(handlers, line));
  expect([status, body.departures[0].scheduled, elapsedMs]).toEqual([
    200,
    "2027-01-13T08:10:00.000Z",
    expect.any(Number),
  ]);
});

it.each([
  ["{", "not valid JSON"],
  ['{"function":"toString"}', "function must be one of"],
  ['{"function":"plan","now":"noon"}', "now: "],
  ['{"function":"places","request":{"q":"a"}}', "q: "],
])("answers %s with a 400 that names the cause", async (line, expected) => {
  expect(JSON.parse(await answerQueryLine(handlers, line))).toMatchObject({
    status: 400,
    body: { code: "invalid_request", message: expect.stringContaining(expected) },
  });
});
