import { expect, it } from "vitest";

import { buildDisruption } from "../../../../test/updates/buildDisruption";
import { buildAlertMessage, decideAlert } from "./alertRule";

const NIGHT_MS = Date.parse("2027-01-13T23:00:00Z");
const PREFERENCE = {
  followedLines: ["MET:8A"],
  pushEnabled: true,
  quietStart: "22:00",
  quietEnd: "07:00",
  pushToken: null,
};

it.each([
  ["hold", "a minor disruption", {}, {}],
  ["hold", "information", { severity: "info" }, {}],
  ["send", "a severe disruption", { severity: "severe" }, {}],
  ["send", "a traveller without quiet hours", {}, { quietStart: null, quietEnd: null }],
  ["skip", "a line that is not followed", { severity: "severe", lines: ["FY:8A"] }, {}],
  ["skip", "a traveller with push off", { severity: "severe" }, { pushEnabled: false }],
  ["skip", "an ended disruption", { validTo: "2027-01-13T23:00:00Z" }, {}],
])("decides to %s at night for %s", (expected, _description, disruption, preference) => {
  expect(
    decideAlert(buildDisruption(disruption), { ...PREFERENCE, ...preference }, NIGHT_MS).action,
  ).toBe(expected);
});

it("builds a short message that links to the disruption", () => {
  const message = buildAlertMessage(buildDisruption({ id: "feed:1", body: "🚧".repeat(200) }));
  expect(message).toMatchObject({ href: "/update/feed%3A1", body: `${"🚧".repeat(119)}…` });
});
