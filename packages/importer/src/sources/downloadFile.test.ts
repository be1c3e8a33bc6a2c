import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";

import { expect, it, onTestFinished } from "vitest";

import { createTemporaryDirectory } from "../../../../test/support/createTemporaryDirectory";
import { downloadFile, type DownloadOptions } from "./downloadFile";

async function startServer(handleRequest: RequestListener) {
  const server = createServer(handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  const stopServer = () => void server.close().closeAllConnections();
  onTestFinished(stopServer);

  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/feed.zip`;
  const directory = createTemporaryDirectory();
  async function downloadText(options: Partial<DownloadOptions> = {}) {
    const outputPath = join(directory, "feed.zip");
    await downloadFile(`${url}?key=secret`, outputPath, {
      cacheDirectory: join(directory, "cache"),
      retryCount: 0,
      ...options,
    });
    return readFile(outputPath, "utf8");
  }
  return { url, downloadText, stopServer };
}

it("revalidates its cached copy on every build, and downloads only a changed file", async () => {
  let version = "week 1";
  const statusCodes: number[] = [];
  const { downloadText } = await startServer((request, response) => {
    const etag = `"${version}"`;
    const statusCode = request.headers["if-none-match"] === etag ? 304 : 200;
    statusCodes.push(statusCode);
    response.writeHead(statusCode, { etag, "cache-control": "max-age=86400" }).end(version);
  });
  expect([await downloadText(), await downloadText()]).toEqual(["week 1", "week 1"]);
  version = "week 2";
  expect(await downloadText()).toBe("week 2");
  expect(statusCodes).toEqual([200, 304, 200]);
});

it("follows a redirect and reports progress", async () => {
  const { downloadText } = await startServer((request, response) => {
    if (request.url === "/dated.zip") response.end("x".repeat(2 ** 21));
    else response.writeHead(302, { location: "/dated.zip" }).end();
  });
  const details: unknown[] = [];
  expect(await downloadText({ onProgress: ({ detail }) => details.push(detail) })).toHaveLength(
    2 ** 21,
  );
  expect(details.length).toBeGreaterThan(2);
  expect(details.at(-1)).toBe("2 MiB of 2 MiB");
});

it("uses the cached copy of an unreachable server only when offline", async () => {
  const { downloadText, stopServer } = await startServer((_request, response) =>
    response.writeHead(200, { etag: '"1"' }).end("week 1"),
  );
  await expect(downloadText({ offline: true })).rejects.toThrow("no cached response");
  await downloadText();
  stopServer();
  await expect(downloadText()).rejects.toThrow("--offline builds from the cached copy");
  expect(await downloadText({ offline: true })).toBe("week 1");
});

it("names the status of a refusal, and the URL without its query", async () => {
  const { url, downloadText } = await startServer((_request, response) =>
    response.writeHead(404).end(),
  );
  await expect(downloadText()).rejects.toThrow(`${url}: download failed: HTTP 404 Not Found`);
});

it.each<[string, RequestListener]>([
  ["closes the connection", (request) => request.socket.destroy()],
  ["never responds", () => {}],
  [
    "stalls in the body",
    (_request, response) => response.writeHead(200, { "content-length": 9 }).write("x"),
  ],
  [
    "truncates the body",
    (request, response) =>
      response.writeHead(200, { "content-length": 9 }).write("x", () => request.socket.destroy()),
  ],
])("fails, without printing the query, when the server %s", async (_label, handleRequest) => {
  const { downloadText } = await startServer(handleRequest);
  const error = await downloadText({ idleTimeoutMs: 200 }).catch((reason) => reason);
  expect(error.message).toContain("download failed");
  expect(error.message).not.toContain("secret");
});

it.each([{ "content-length": 2 ** 40 }, {}])(
  "refuses an oversized body with headers %j, and disconnects",
  async (headers) => {
    let disconnection: Promise<unknown> | undefined;
    const { downloadText } = await startServer((_request, response) => {
      disconnection = once(response, "close");
      response.writeHead(200, headers).write("x".repeat(4096));
    });
    await expect(downloadText({ maxByteCount: 1024, idleTimeoutMs: 600_000 })).rejects.toThrow(
      "exceeds the limit of 1 KiB",
    );
    await disconnection;
  },
);
