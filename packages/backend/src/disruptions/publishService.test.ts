import { DAY_MS, HOUR_MS } from "@thonder/domain";
import { expect, it } from "vitest";

import { createUpdatesBackend, WORKS_INPUT } from "../../../../test/updates/createUpdatesBackend";

it("publishes, changes and ends a disruption", async () => {
  const backend = createUpdatesBackend();
  expect(await backend.publishDisruption()).toEqual({ changedIds: ["works"] });
  backend.advanceBy(HOUR_MS);
  expect(await backend.publishDisruption()).toEqual({ changedIds: [] });
  await backend.publishDisruption({ body: "<p>Now <b>longer</b></p>" });
  expect(await backend.listDisruptions()).toMatchObject([
    {
      body: "Now longer",
      operators: ["Metro"],
      lines: ["MET:8A"],
      validFrom: "2027-01-13T08:00:00.000Z",
      validTo: null,
      updatedAt: "2027-01-13T09:00:00.000Z",
    },
  ]);

  const endWorks = () => backend.callEndpoint("publishDisruptions", { endIds: ["works"] });
  expect([await endWorks(), await endWorks()]).toEqual([
    { changedIds: ["works"] },
    { changedIds: [] },
  ]);
  expect(await backend.listDisruptions()).toEqual([]);
});

it("keeps concurrent publications, lists the most severe first, and omits expired ones", async () => {
  const backend = createUpdatesBackend();
  await Promise.all([
    backend.publishDisruption({ id: "upcoming", validFrom: "2027-02-01T00:00:00Z" }),
    backend.publishDisruption({ id: "brief", validTo: "2027-01-13T09:00:00Z" }),
    backend.publishDisruption({ id: "severe", severity: "severe" }),
  ]);
  backend.advanceBy(HOUR_MS);
  expect((await backend.listDisruptions()).map(({ id }) => id)).toEqual(["severe", "upcoming"]);
});

it.each([
  [{ operators: ["Foyle"], lines: ["1A"] }, { lines: ["FY:1A"] }],
  [
    { operators: ["MET"], lines: [] },
    { lines: [], operators: ["Metro"], serviceTypes: ["cityBus"] },
  ],
  [
    { stops: ["test:P1"], lines: [] },
    { lines: ["NIR:Larne"], stops: [{ id: "test:Central" }] },
  ],
])("resolves the scope %j", async (fields, expected) => {
  const backend = createUpdatesBackend();
  await backend.publishDisruption(fields);
  expect(await backend.listDisruptions()).toMatchObject([expected]);
});

it.each([
  [{ lines: ["MET:8A", "MET:99"] }, 'lines.1: "MET:99" is not a known line'],
  [{ lines: ["1A"] }, 'lines.0: "1A" is ambiguous; expected one of [FY:1A, MET:1A]'],
  [{ lines: [] }, "lines: expected at least one"],
  [{ stops: ["nowhere"] }, "stops.0"],
  [{ operators: ["nobody"] }, "operators.0"],
  [{ validFrom: "2027-02-02T00:00:00Z", validTo: "2027-02-01T00:00:00Z" }, "validTo"],
  [{ validTo: "2027-01-01T00:00:00Z" }, "validTo"],
  [{ body: "x".repeat(10_001) }, "body"],
  [{ title: "<p> </p>" }, "title"],
  [{ url: "file:///notice" }, "url"],
  [{ id: "a/b" }, "id"],
  [{ id: "works" }, "id"],
])("names the field of invalid input %#, and publishes nothing", async (fields, expected) => {
  const backend = createUpdatesBackend();
  const disruptions = [WORKS_INPUT, { ...WORKS_INPUT, id: "second", ...fields }];
  await expect(backend.callEndpoint("publishDisruptions", { disruptions })).rejects.toThrow(
    `disruptions.1.${expected}`,
  );
  expect(await backend.listDisruptions()).toEqual([]);
});

it("publishes nothing when an id to end is unknown, or the list would be too large", async () => {
  const backend = createUpdatesBackend();
  await expect(
    backend.callEndpoint("publishDisruptions", { disruptions: [WORKS_INPUT], endIds: ["typo"] }),
  ).rejects.toThrow("endIds.0");
  const disruptions = Array.from({ length: 80 }, (_, index) => ({
    ...WORKS_INPUT,
    id: `d${index}`,
    body: "x".repeat(10_000),
  }));
  await expect(backend.callEndpoint("publishDisruptions", { disruptions })).rejects.toMatchObject({
    code: "payload_too_large",
  });
  expect(await backend.listDisruptions()).toEqual([]);
});

it("lists in reportedServiceTypes only what an operator reported in the last day", async () => {
  const backend = createUpdatesBackend();
  const listReportedTypes = async () =>
    (await backend.callEndpoint("disruptions")).reportedServiceTypes;
  expect(await listReportedTypes()).toEqual([]);
  await backend.publishDisruption();
  await backend.callEndpoint("publishDisruptions", { reportedServiceTypes: ["nationalRail"] });
  expect(await listReportedTypes()).toEqual(["cityBus", "nationalRail"]);
  backend.advanceBy(DAY_MS);
  expect(await listReportedTypes()).toEqual([]);
});
