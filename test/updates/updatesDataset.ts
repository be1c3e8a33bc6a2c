import { buildTestDataset } from "../datasets/buildTestDataset";

const METRO = { operatorCode: "MET", operatorName: "Metro" };
const COACH = {
  operatorCode: "GLE",
  operatorName: "Goldliner",
  serviceType: "expressCoach",
} as const;

export const updatesDataset = buildTestDataset(
  `
    Larne   P1 08:00 B 08:10 C 08:30
    8A      B 08:00 D 08:10
    metro1A D 08:00 E 08:10
    foyle1A F 08:00 G 08:10 days=sat
    261     S1 08:00 H 10:00
    261a    I 08:00 H 09:00
    X261    S1 09:00 H 10:30
    2610    I 08:00 G 09:00
  `,
  {
    stops: { P1: { station: "Central" }, S1: { station: "Central" } },
    lines: {
      Larne: { operatorCode: "NIR", operatorName: "NI Railways", serviceType: "nationalRail" },
      "8A": { ...METRO, longName: "Stranmillis Road" },
      metro1A: { ...METRO, shortName: "1A" },
      foyle1A: { operatorCode: "FY", operatorName: "Foyle", shortName: "1A" },
      261: { ...COACH, longName: "Belfast - Enniskillen" },
      "261a": { ...COACH, operatorCode: "ULB", operatorName: "Ulsterbus" },
      X261: COACH,
      2610: COACH,
    },
  },
);
