import { parseFunctionRequest } from "./parseFunctionRequest";

/**
 * Answers each request with `handlers[functionName](input)` as JSON. A function with no handler
 * fails like a lost connection.
 */
export function mockFunctions(handlers = {}) {
  globalThis.fetch = jest.fn(async (url, request) => {
    const { name, input } = parseFunctionRequest(url, request);
    const handler = handlers[name];
    if (!handler) throw new TypeError("Network request failed");
    const result = await handler(input);
    return { status: 200, headers: new Map(), text: async () => JSON.stringify(result) };
  });
}
