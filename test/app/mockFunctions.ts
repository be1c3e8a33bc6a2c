/**
 * Answers each request with `handlers[functionName](input)` as JSON. A function with no handler
 * fails like a lost connection.
 */
export function mockFunctions(handlers = {}) {
  globalThis.fetch = jest.fn(async (url, { body }) => {
    const { pathname, searchParams } = new URL(url);
    const handler = handlers[pathname.split("/")[1]];
    if (!handler) throw new TypeError("Network request failed");
    const result = await handler(body ? JSON.parse(body) : Object.fromEntries(searchParams));
    return { status: 200, headers: new Map(), text: async () => JSON.stringify(result) };
  });
}
