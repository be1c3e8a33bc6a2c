import { toOrdinaryCase } from "../../naming/letterCase";
import { toOfficialTownName } from "./regionalTowns";

export interface LocalityName {
  /** One name per settlement: a census joins neighbours, as in "KELLS / CONNOR". */
  names: string[];
  /** True for the built-up area of several towns. */
  isConurbation: boolean;
}

/** Removes the qualifiers of statistical names, such as "DROMORE (OMAGH LGD)". */
export function parseLocalityName(sourceName: string): LocalityName {
  const name = sourceName.replace(/"| ?\([^()]*\)| including .*|^metropolitan /gi, "");
  const bareName = name.replace(/ urban area$/i, "");
  const names = toOfficialTownName(bareName)
    .split(/ \/ | AND /)
    .map((part) => toOrdinaryCase(part.trim()))
    .filter((part) => part !== "");
  return { names: names.length > 0 ? names : [sourceName], isConurbation: bareName !== name };
}
