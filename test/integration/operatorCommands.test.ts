import { mkdtemp, readFile, rm, stat, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { execaNode } from "execa";
import { afterAll, expect, it, onTestFinished } from "vitest";

import {
  EMULATOR_ENVIRONMENT,
  getAuthUrl,
  getFunctionsUrl,
  PROJECT_ID,
} from "../../dev/emulatorConfig";
import { resolveProjectPath } from "../../dev/launcher/resolveProjectPath";
import { encodeFeedMessage } from "../../dev/simulator/encodeFeedMessage";
import { connectClient } from "../../packages/cli/src/operator/clientCredentials";
import { serveListeners } from "../support/serveListeners";
import { advanceToNextTestDay } from "../support/serverClock";

const directory = await mkdtemp(join(tmpdir(), "thonder-operator-"));
const credentialsPath = join(directory, "credentials.json");
const feedPath = join(directory, "feed.pb");

afterAll(() => rm(directory, { recursive: true }));

function runOperator(command: string[], options: Record<string, string>) {
  const optionArguments = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return execaNode(
    resolveProjectPath("packages/cli/src/bin/operator.ts"),
    [...command, ...optionArguments],
    { nodeOptions: ["--import", "tsx"], env: EMULATOR_ENVIRONMENT, reject: false },
  );
}

it("creates a client that posts feeds until it is revoked", async () => {
  const message = encodeFeedMessage(await advanceToNextTestDay(), [
    { tripUpdate: { trip: { tripId: "unknown" } } },
  ]);
  const feedOptions = { credentials: credentialsPath, source: "sample", feed: "tripUpdates" };

  const creation = await runOperator(["create-client"], {
    project: PROJECT_ID,
    role: "operator",
    name: "Feed relay",
    output: credentialsPath,
    "api-key": "emulator",
    "functions-url": getFunctionsUrl(),
    "identity-toolkit-url": `${getAuthUrl()}/identitytoolkit.googleapis.com`,
    "secure-token-url": `${getAuthUrl()}/securetoken.googleapis.com`,
  });
  const { uid } = JSON.parse(await readFile(credentialsPath, "utf8"));
  expect(creation.stdout).toContain(uid);
  expect((await stat(credentialsPath)).mode & 0o077).toBe(0);

  // The feed's server fails once; posting on an interval carries on.
  const apiKeys: unknown[] = [];
  const feedServer = await serveListeners({
    async feed(request, response) {
      apiKeys.push(request.headers["x-api-key"]);
      if (apiKeys.length === 1) response.writeHead(503).end("maintenance");
      else response.end(message);
    },
  });
  onTestFinished(feedServer.close);
  const relay = runOperator(["publish-feed", `${feedServer.url}/feed`], {
    ...feedOptions,
    header: "X-Api-Key: secret",
    interval: "1",
  });
  relay.stdout.once("data", () => relay.kill());
  onTestFinished(() => void relay.kill());
  const { stdout, stderr } = await relay;
  expect(stderr).toContain("answered 503: maintenance");
  expect(JSON.parse(stdout)).toMatchObject({ acceptedCount: 0, skippedCounts: { unknownTrip: 1 } });
  expect(apiKeys[1]).toBe("secret");

  const client = await connectClient(credentialsPath);
  const request = { sourceId: "sample", feed: "tripUpdates", message } as const;
  await client.call("publishRealtimeFeed", request);
  await runOperator(["revoke-client"], { project: PROJECT_ID, uid });

  await expect(client.call("publishRealtimeFeed", request)).rejects.toThrow("answered 401");
  await writeFile(feedPath, message);
  expect(await runOperator(["publish-feed", feedPath], feedOptions)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^error: .*USER_DISABLED.*$/),
  });
});
