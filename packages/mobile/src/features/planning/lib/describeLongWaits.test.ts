import { expect, it } from "vitest";

import { describeLongWaits } from "./describeLongWaits";

it("names an overnight wait, but not an ordinary change", () => {
  const legs = [
    { arrive: "2027-01-13T21:40:00Z" },
    { fromName: "Belfast", depart: "2027-01-13T22:10:00Z", arrive: "2027-01-13T23:20:00Z" },
    { fromName: "Ballygawley", depart: "2027-01-14T07:05:00Z" },
  ];
  expect(describeLongWaits(legs)).toEqual(["Long wait at Ballygawley: 7 h 45 min"]);
});
