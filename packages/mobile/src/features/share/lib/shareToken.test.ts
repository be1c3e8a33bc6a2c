import fc from "fast-check";
import { expect, it } from "vitest";

import { decodeShareToken, encodeShareToken } from "./shareToken";

const VERSION_1_TOKEN =
  "WzEseyJmcm9tIjoiW1wiQm90YW5pY1wiLDU0LjU4ODQsLTUuOTMzMSxcInN0YXRpb25cIixcInNhbXBsZTpib3RhbmljXCIsbnVsbCxudWxsXSIsInRvIjoiW1wiQmFuZ29yXCIsNTQuNjU4NiwtNS42NzIyLFwic3RhdGlvblwiLFwic2FtcGxlOmJhbmdvclwiLG51bGwsbnVsbF0iLCJtb2RlcyI6InJhaWwiLCJ0aW1lIjoiMjAyNy0wMS0xM1QwODowNzowMC4wMDBaIn0sNC44LFtbIk5JUjpCYW5nb3IiLCJzYW1wbGU6Ym90YW5pYyIsInNhbXBsZTpiYW5nb3IiLCIyMDI3LTAxLTEzVDA4OjA3OjAwLjAwMFoiLCIyMDI3LTAxLTEzVDA4OjM4OjAwLjAwMFoiXV1d";

it("opens a version 1 link", () => {
  expect(decodeShareToken(VERSION_1_TOKEN)).toMatchObject({
    search: { from: { name: "Botanic" }, to: { name: "Bangor" }, modes: ["rail"] },
    walkSpeedKph: 4.8,
    rides: [
      {
        lineId: "NIR:Bangor",
        fromPlaceId: "sample:botanic",
        toPlaceId: "sample:bangor",
        depart: "2027-01-13T08:07:00.000Z",
      },
    ],
  });
});

it("carries any place name in URL-safe characters", () => {
  const journey = decodeShareToken(VERSION_1_TOKEN);
  const nameArbitrary = fc.oneof(
    fc.constant("Park & Ride #2, 100% Café"),
    fc.string({ unit: "grapheme", minLength: 1 }),
  );
  fc.assert(
    fc.property(nameArbitrary, (name) => {
      const token = encodeShareToken({
        ...journey,
        search: { ...journey.search, to: { ...journey.search.to, name } },
      });
      expect(token).toMatch(/^[\w-]+$/);
      expect(decodeShareToken(token).search.to.name).toBe(name);
    }),
  );
});

it("rejects a truncated or foreign token without throwing", () => {
  for (let length = 0; length < VERSION_1_TOKEN.length; length++)
    expect(decodeShareToken(VERSION_1_TOKEN.slice(0, length))).toBeNull();
  const randomBytes = fc.uint8Array().map((bytes) => Buffer.from(bytes).toString("base64url"));
  fc.assert(
    fc.property(fc.oneof(fc.anything(), randomBytes), (token) => {
      expect(decodeShareToken(token)).toBeNull();
    }),
  );
});
