import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";

import type { RequestListener } from "@thonder/backend/handlers";

import { LOOPBACK_HOST } from "../../dev/emulatorConfig";

/** Serves `listeners` from this process, each under `/<name>`, as the Functions runtime does. */
export async function serveListeners(
  listeners: Record<string, RequestListener>,
): Promise<{ url: string; close: () => void }> {
  const server = createServer(async (request, response) => {
    const [, name = "", url] = /^\/(\w+)(.*)/.exec(request.url ?? "") ?? [];
    if (!Object.hasOwn(listeners, name)) return void response.writeHead(404).end();
    await listeners[name](
      Object.assign(request, { url, rawBody: await buffer(request) }),
      response,
    );
  });
  await once(server.listen(0, LOOPBACK_HOST), "listening");
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
