import fc from "fast-check";
import { expect, it } from "vitest";

import { createNameCleaner, toOrdinaryCase } from "./letterCase";

it.each([
  ["MCILWAINE'S LANE", "McIlwaine's Lane"],
  ["O'NEILL RD", "O'Neill Rd"],
  ["ARD-NA-GRANN", "Ard-na-Grann"],
  ["THE CHURCH OF IRELAND", "The Church of Ireland"],
  ["JOHN PAUL II PS", "John Paul II PS"],
  ["M2 ONSLIP STOP A", "M2 Onslip Stop A"],
  ["22ND STREET", "22nd Street"],
  ["BBC CAFÉ", "BBC Café"],
  ["main street", "Main Street"],
  ["JFK/UMass", "JFK/UMass"],
])("converts %s to %s", (name, expected) => {
  expect(toOrdinaryCase(name)).toBe(expected);
});

it("changes nothing but letter case", () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      expect(toOrdinaryCase(text.toUpperCase()).toUpperCase()).toBe(text.toUpperCase());
    }),
  );
});

it("treats a short upper-case name as an acronym only among mixed-case names", () => {
  expect(createNameCleaner(["IKEA", "Tesco", "Boots"])("IKEA")).toBe("IKEA");
  expect(createNameCleaner(["MOY", "OMAGH"])("MOY")).toBe("Moy");
});
