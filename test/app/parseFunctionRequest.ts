/** Returns the function name and the input that a call of `fetch` carries. */
export function parseFunctionRequest(url: string | URL, { body }: RequestInit) {
  const { pathname, searchParams } = new URL(url);
  return {
    name: pathname.split("/")[1],
    input: typeof body === "string" ? JSON.parse(body) : Object.fromEntries(searchParams),
  };
}
