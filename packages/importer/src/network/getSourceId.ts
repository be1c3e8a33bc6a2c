/** Returns the `<source id>` of an id of the form `<source id>:<id in the source>`. */
export function getSourceId(id: string): string {
  return id.slice(0, id.indexOf(":"));
}
