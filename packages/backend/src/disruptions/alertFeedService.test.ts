import { ApiError, endpoints, HOUR_MS, MINUTE_MS } from "@thonder/domain";
import fc from "fast-check";
import { expect, it } from "vitest";

import { encodeFeedMessage } from "../../../../dev/simulator/encodeFeedMessage";
import { createDamagedBytesArbitrary } from "../../../../test/support/createDamagedBytesArbitrary";
import { buildFeedAlert, buildTranslation } from "../../../../test/updates/buildFeedAlert";
import { createUpdatesBackend } from "../../../../test/updates/createUpdatesBackend";

const NOW_MS = Date.parse("2027-01-13T08:00:00Z");

it("ends the alerts that a message omits, and leaves directly published ones", async () => {
  const backend = createUpdatesBackend();
  await backend.publishDisruption();
  await backend.publishFeed([buildFeedAlert("a/1"), buildFeedAlert("b/2")]);
  await backend.publishFeed([buildFeedAlert("b/2")]);
  expect((await backend.listDisruptions()).map(({ title }) => title)).toEqual(["Roadworks", "b/2"]);
});

it("alerts once, however often a feed repeats or briefly drops an alert", async () => {
  const backend = createUpdatesBackend();
  await backend.updateSubscription("ann");
  const alert = buildFeedAlert("a");
  for (const entities of [[alert], [alert], [], [alert], [alert], [alert]]) {
    await backend.publishFeed(entities);
    await backend.runTriggers();
    backend.advanceBy(30 * MINUTE_MS);
  }
  expect(backend.listSends()).toEqual(["ann minor"]);
});

it("refuses an older message, and clears reportedServiceTypes when the feed goes stale", async () => {
  const backend = createUpdatesBackend();
  await backend.publishFeed([]);
  await expect(
    backend.publishFeed([buildFeedAlert("a")], NOW_MS - MINUTE_MS),
  ).rejects.toMatchObject({ code: "feed_out_of_order" });
  expect((await backend.callEndpoint("disruptions")).reportedServiceTypes).toContain("cityBus");
  backend.advanceBy(HOUR_MS);
  expect(await backend.callEndpoint("disruptions")).toMatchObject({
    disruptions: [],
    reportedServiceTypes: [],
  });
});

it("refuses a damaged message or serves a valid list from it", async () => {
  const intactMessage = encodeFeedMessage(NOW_MS, [
    buildFeedAlert("a", {
      activePeriod: [{ start: NOW_MS / 1000, end: NOW_MS / 1000 + 3600 }],
      informedEntity: [
        { agencyId: "MET" },
        { routeType: 2, stopId: "B" },
        { trip: { tripId: "8A-1", startDate: "20270113" } },
      ],
      descriptionText: buildTranslation("<p>Late &amp; busy</p>"),
      url: buildTranslation("https://example.org"),
      severityLevel: 4,
    }),
  ]);
  await fc.assert(
    fc.asyncProperty(createDamagedBytesArbitrary(intactMessage), async (message) => {
      const backend = createUpdatesBackend();
      await backend
        .callEndpoint("publishRealtimeFeed", { sourceId: "test", feed: "alerts", message })
        .catch((error) => expect(error).toBeInstanceOf(ApiError));
      const response = await backend.callEndpoint("disruptions");
      expect(endpoints.disruptions.response.parse(response)).toEqual(response);
    }),
    { numRuns: 400 },
  );
});
