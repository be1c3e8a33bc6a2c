import type { Library } from "./libraries";

export interface LibraryGroup {
  initial: string;
  libraries: Library[];
}

/** Keeps the order of `libraries`. The "@" of an npm scope is not an initial. */
export function groupByInitial(libraries: Library[]): LibraryGroup[] {
  const groups: LibraryGroup[] = [];
  for (const library of libraries) {
    const initial = library.name.replace(/^@/, "")[0].toUpperCase();
    const lastGroup = groups.at(-1);
    if (lastGroup?.initial === initial) lastGroup.libraries.push(library);
    else groups.push({ initial, libraries: [library] });
  }
  return groups;
}
