/** Returns the source of a `<source id>:<id in the source>` id. */
export function getSourceId(id: string): string {
  return id.slice(0, id.indexOf(":"));
}

/** Returns the id by which a source's own feeds name the entity `id`. */
export function getIdInSource(id: string): string {
  return id.slice(id.indexOf(":") + 1);
}
