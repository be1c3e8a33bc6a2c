/** Returns the query string of a link, with `%20` for a space. */
export function formatQuery(params: Record<string, string>) {
  return new URLSearchParams(params).toString().replaceAll("+", "%20");
}
