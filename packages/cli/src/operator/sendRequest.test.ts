import { expect, it, onTestFinished } from "vitest";
import * as z from "zod";

import { serveListeners } from "../../../../test/support/serveListeners";
import { fetchJson, sendRequest } from "./sendRequest";

it.each([
  [
    404,
    '{"code":"stop_not_found","message":"no \\"A\\""}',
    'answered 404: no "A" (stop_not_found)',
  ],
  [400, '{"error":{"code":400,"message":"USER_DISABLED"}}', "answered 400: USER_DISABLED"],
  [503, "down\n\u001B for repairs", "answered 503: down for repairs"],
  [200, "<html>", "did not answer with JSON"],
  [200, "{}", "answered with unexpected JSON: count: "],
])(
  "reports status %i with body %j in one line, without the query string",
  async (status, body, expected) => {
    const server = await serveListeners({
      api: (_request, response) => response.writeHead(status).end(body),
    });
    onTestFinished(server.close);
    await expect(
      fetchJson(`${server.url}/api?key=secret`, z.object({ count: z.int() }), {}),
    ).rejects.toThrow(`${server.url}/api ${expected}`);
  },
);

it("refuses a URL with credentials without printing them", async () => {
  const { message } = await sendRequest("https://relay:secret@feed.example/?key=secret", {}).catch(
    (error) => error,
  );
  expect(message).toContain("includes credentials");
  expect(message).not.toContain("secret");
});
