// `npm install` generates this file; `npm run build:licences` does so again.
import catalogue from "../licenceCatalogue.generated.json";

export interface Library {
  name: string;
  /** An SPDX expression, or null for a proprietary library. */
  licence: string | null;
  /** The home page, or the terms of a proprietary library. */
  url: string;
  paragraphIndexes: number[];
}

/** In name order. */
export const LIBRARIES: Library[] = catalogue.libraries;

/** Returns the copyright notices and licence texts of `library`. */
export function listLicenceParagraphs({ paragraphIndexes }: Library): string[] {
  return paragraphIndexes.map((index) => catalogue.paragraphs[index]);
}
