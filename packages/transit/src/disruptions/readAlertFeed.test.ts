import bindings from "gtfs-realtime-bindings";
import { expect, it } from "vitest";

import { encodeFeedMessage } from "../../../../dev/simulator/encodeFeedMessage";
import { buildFeedAlert, buildTranslation } from "../../../../test/updates/buildFeedAlert";
import { updatesDataset } from "../../../../test/updates/updatesDataset";
import { readAlertFeed } from "./readAlertFeed";

const { Effect, SeverityLevel } = bindings.transit_realtime.Alert;
const NOW_MS = Date.parse("2027-01-13T08:00:00Z");

const readEntities = (entities) =>
  readAlertFeed(updatesDataset, "test", encodeFeedMessage(NOW_MS, entities));
const readAlert = (fields) => readEntities([buildFeedAlert("a", fields)]).items[0];

it.each([
  [{ routeId: "foyle1A" }, { lineIds: ["FY:1A"] }],
  [{ trip: { routeId: "8A" } }, { lineIds: ["MET:8A"] }],
  [{ agencyId: "MET" }, { operatorCode: "MET" }],
  [{ routeType: 2 }, { lineIds: ["NIR:Larne"] }],
  [
    { routeId: "8A", stopId: "B" },
    { lineIds: ["MET:8A"], stopIds: ["test:B"] },
  ],
  [{ stopId: "B" }, { lineIds: ["NIR:Larne", "MET:8A"], stopIds: ["test:B"] }],
  [
    { agencyId: "NIR", stopId: "Central" },
    { lineIds: ["NIR:Larne"], stopIds: ["test:Central", "test:P1", "test:S1"] },
  ],
  [
    { trip: { tripId: "8A-1", startDate: "20270114" } },
    { lineIds: ["MET:8A"], tripId: "test:8A-1", serviceDate: "2027-01-14" },
  ],
  [{ trip: { tripId: "foyle1A-1" } }, { lineIds: ["FY:1A"], tripId: "test:foyle1A-1" }],
])("matches the informed entity %j", (entity, expected) => {
  const { scope } = readAlert({ informedEntity: [entity, entity, { routeId: "unknown" }] });
  expect(scope.selectors).toStrictEqual([expected]);
});

it.each([
  [{}, "minor"],
  [{ effect: Effect.SIGNIFICANT_DELAYS }, "severe"],
  [{ effect: Effect.ADDITIONAL_SERVICE }, "info"],
  [{ effect: Effect.NO_SERVICE, severityLevel: SeverityLevel.INFO }, "info"],
  [{ effect: Effect.NO_SERVICE, informedEntity: [{ stopId: "B" }] }, "minor"],
])("rates %j as %s", (fields, expected) => {
  expect(readAlert(fields).severity).toBe(expected);
});

it("prefers English text, and keeps only a web address", () => {
  const translation = [
    { text: "Moill", language: "ga" },
    { text: "Delay ", language: "en-GB" },
  ];
  expect(
    readAlert({ headerText: { translation }, url: buildTranslation("tel:999") }),
  ).toMatchObject({ title: "Delay", url: null });
});

it("reads open periods, and drops one that ends before it starts", () => {
  const activePeriod = [{ end: 60 }, { start: 120 }, { start: 90, end: 80 }];
  expect(readAlert({ activePeriod }).periods).toEqual([
    { validFrom: null, validTo: "1970-01-01T00:01:00.000Z" },
    { validFrom: "1970-01-01T00:02:00.000Z", validTo: null },
  ]);
});

it("counts the alerts that it skips, by reason", () => {
  const { items, skippedCounts } = readEntities([
    buildFeedAlert("kept"),
    buildFeedAlert("kept"),
    buildFeedAlert("empty selector", { informedEntity: [{}] }),
    buildFeedAlert("other agency", { informedEntity: [{ agencyId: "other" }] }),
    buildFeedAlert("no text", { headerText: null }),
    buildFeedAlert("milliseconds", { activePeriod: [{ start: NOW_MS }] }),
  ]);
  expect(items).toHaveLength(1);
  expect(skippedCounts).toEqual({
    duplicate: 1,
    unknownEntity: 2,
    missingText: 1,
    implausibleTime: 1,
  });
});

it("refuses a message with too many alerts", () => {
  expect(() => readEntities(Array(501).fill(buildFeedAlert("a")))).toThrow(
    "501 alerts, the limit is 500",
  );
});
