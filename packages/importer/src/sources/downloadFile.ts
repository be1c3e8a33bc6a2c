import { createWriteStream } from "node:fs";
import { PassThrough } from "node:stream";
import { pipeline } from "node:stream/promises";

import { ImportError, toImportError } from "../report";
import { assertByteLimit, formatByteCount, LIMITS } from "./limits";
import type { ProgressListener } from "./progress";

export interface DownloadOptions {
  cacheDirectory: string;
  /** Uses the cached copy without contacting the server. */
  offline?: boolean;
  idleTimeoutMs?: number;
  retryCount?: number;
  maxByteCount?: number;
  onProgress?: ProgressListener;
}

/** Returns `url` without the credentials and query, which may hold an API key. */
export function redactUrl(url: string): string {
  const { origin, pathname } = new URL(url);
  return origin + pathname;
}

async function requestBody(
  url: string,
  options: DownloadOptions,
  signal: AbortSignal,
): Promise<{ body: NodeJS.ReadableStream; byteCount: number; isCached: boolean }> {
  const { cacheDirectory, offline = false, idleTimeoutMs = 30_000, retryCount = 2 } = options;
  // Loaded on demand: it is slow to load, and most builds download nothing.
  const { default: fetchWithCache } = await import("make-fetch-happen");
  const fetchOptions = {
    cachePath: cacheDirectory,
    cache: offline ? "only-if-cached" : "no-cache",
    compress: false,
    timeout: idleTimeoutMs,
    retry: retryCount,
    signal,
  } as const;
  const response = await fetchWithCache(url, fetchOptions);
  // Aborting a body that nothing reads emits an error, which must not end the process.
  response.body.on("error", () => {});
  if (!response.ok) throw new Error(`HTTP ${response.status} ${response.statusText}`);
  const cacheStatus = response.headers.get("x-local-cache-status");
  // The library answers a failed revalidation from its cache, which would ship an old timetable.
  if (cacheStatus === "stale" && !offline)
    throw new Error("the server is unreachable; --offline builds from the cached copy");
  return {
    body: response.body,
    byteCount: Number(response.headers.get("content-length")),
    isCached: offline || cacheStatus === "revalidated",
  };
}

/** Saves `url` at `outputPath`. A cached copy is used if the server confirms that it is current. */
export async function downloadFile(
  url: string,
  outputPath: string,
  options: DownloadOptions,
): Promise<void> {
  const { maxByteCount = LIMITS.fileBytes, onProgress } = options;
  const name = redactUrl(url);
  const step = `Downloading ${name}`;
  onProgress?.({ step });
  const abortController = new AbortController();
  try {
    const { body, byteCount, isCached } = await requestBody(url, options, abortController.signal);
    assertByteLimit(name, byteCount, maxByteCount);
    const total = byteCount > 0 ? ` of ${formatByteCount(byteCount)}` : "";

    async function* countBytes(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
      let receivedByteCount = 0;
      for await (const chunk of chunks) {
        receivedByteCount += chunk.length;
        assertByteLimit(name, receivedByteCount, maxByteCount);
        onProgress?.({
          step,
          detail: isCached ? "cached" : formatByteCount(receivedByteCount) + total,
        });
        yield chunk;
      }
    }

    // The body's own async iterator leaks a listener per chunk, so a Node stream is iterated.
    await pipeline(body, new PassThrough(), countBytes, createWriteStream(outputPath));
  } catch (error) {
    abortController.abort();
    const { issue } = toImportError(error, name, "download failed");
    throw new ImportError({ ...issue, reason: issue.reason.replaceAll(new URL(url).href, name) });
  }
}
