import { readFile } from "node:fs/promises";
import { join } from "node:path";

import { Command } from "commander";
import { expect, it, onTestFinished, vi } from "vitest";

import { createTemporaryDirectory } from "../../../../test/support/createTemporaryDirectory";
import { createClientAccount } from "./clientAccounts";
import { createClientCommand } from "./clientCommands";

const REQUIRED_ARGUMENTS = "--project demo-test --role operator --name Relay --api-key k".split(
  " ",
);

const fakeAuth = {
  createUser: async () => ({ uid: "relay" }),
  setCustomUserClaims: async () => {},
  createCustomToken: async () => "custom-token",
};

/** Parses the options of `create-client` without its action, which connects the Admin SDK. */
function parseOptions(urlArguments) {
  const command = new Command().exitOverride().configureOutput({ writeErr() {} });
  for (const option of createClientCommand.options) command.addOption(option);
  const outputPath = join(createTemporaryDirectory(), "credentials.json");
  return command
    .parse([...REQUIRED_ARGUMENTS, "--output", outputPath, ...urlArguments], { from: "user" })
    .opts();
}

/** Creates a client, and returns the URL of its sign-in and those in its credentials file. */
async function getClientUrls(urlArguments) {
  const fetchSpy = vi
    .spyOn(globalThis, "fetch")
    .mockResolvedValue(Response.json({ refreshToken: "refresh-token" }));
  onTestFinished(() => fetchSpy.mockRestore());
  const options = parseOptions(urlArguments);
  await createClientAccount(fakeAuth, options);
  const { functionsUrl, tokenUrl } = JSON.parse(await readFile(options.output, "utf8"));
  return { signInUrl: fetchSpy.mock.lastCall[0], functionsUrl, tokenUrl };
}

it("defaults to the project's functions and to Google's token APIs", async () => {
  expect(await getClientUrls([])).toEqual({
    signInUrl: "https://identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=k",
    functionsUrl: "https://europe-west2-demo-test.cloudfunctions.net",
    tokenUrl: "https://securetoken.googleapis.com/v1/token?key=k",
  });
});

it.each(["", "/", "//", "/ "])(
  "keeps the path of each base URL that ends in %j",
  async (suffix) => {
    const urls = await getClientUrls([
      `--functions-url=http://functions.example:5001/demo-test/europe-west2${suffix}`,
      `--identity-toolkit-url=https://auth.example/identity${suffix}`,
      `--secure-token-url=https://auth.example/token${suffix}`,
    ]);
    expect(urls).toEqual({
      signInUrl: "https://auth.example/identity/v1/accounts:signInWithCustomToken?key=k",
      functionsUrl: "http://functions.example:5001/demo-test/europe-west2",
      tokenUrl: "https://auth.example/token/v1/token?key=k",
    });
  },
);

it.each([
  ["--functions-url", "functions.example:5001"],
  ["--functions-url", "ftp://functions.example"],
  ["--functions-url", "https://functions.example/#plan"],
  ["--identity-toolkit-url", ""],
  ["--secure-token-url", "https://auth.example?key=k"],
])("refuses %s %j while it parses the options", (option, url) => {
  expect(() => parseOptions([option, url])).toThrow("Expected an HTTP or HTTPS URL");
});
