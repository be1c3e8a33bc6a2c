import { mkdtemp, readFile, rm, stat, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { createErrorResult, createSigningIssuer, invokeHandler } from "@thonder/backend/handlers";
import { getRegionalDate } from "@thonder/domain";
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from "vitest";

import { buildTestTicket } from "../../../../test/tickets/buildTestTicket";
import {
  createSigningKeyCommand,
  redeemTicketCommand,
  verifyTicketCommand,
} from "./ticketCommands";

const directory = await mkdtemp(join(tmpdir(), "ticket-keys-"));
const [privatePath, publicPath] = ["private.pem", "public.pem"].map((name) =>
  join(directory, name),
);
const createKey = () =>
  createSigningKeyCommand.parseAsync(["--output", privatePath], { from: "user" });
const verifyTicket = (barcode) =>
  verifyTicketCommand.parseAsync([barcode, "--key", publicPath], { from: "user" });

async function issueBarcode(travelDate) {
  const privateKey = await readFile(privatePath, "utf8");
  return createSigningIssuer(() => privateKey).issueBarcode(buildTestTicket({ travelDate }));
}

/** Runs `redeem-ticket` against the function's own request validation, followed by `handler`. */
function redeemTicket(text, handler) {
  const fetchSpy = vi.spyOn(globalThis, "fetch").mockImplementation(async (url, request) => {
    if (!url.endsWith("/redeemTicket")) return Response.json({ id_token: "id", expires_in: 3600 });
    const { status, body } = await invokeHandler(
      "redeemTicket",
      handler,
      JSON.parse(request.body),
      {},
    ).catch(createErrorResult);
    return Response.json(body, { status });
  });
  onTestFinished(() => fetchSpy.mockRestore());
  const commandArguments = [text, "--credentials", "test/fixtures/credentials.v1.json"];
  return redeemTicketCommand.parseAsync(commandArguments, { from: "user" });
}

beforeAll(async () => {
  vi.spyOn(console, "log").mockReturnValue();
  vi.spyOn(console, "error").mockReturnValue();
  const writeOutput = vi.spyOn(process.stdout, "write").mockReturnValue(true);
  await createKey();
  await writeFile(publicPath, writeOutput.mock.calls[0][0]);
  writeOutput.mockRestore();
});
afterAll(() => rm(directory, { recursive: true }));

it("keeps the private key from other users, and never overwrites it", async () => {
  expect((await stat(privatePath)).mode & 0o777).toBe(0o600);
  expect(await readFile(publicPath, "utf8")).toMatch(/^-----BEGIN PUBLIC KEY/);
  await expect(createKey()).rejects.toMatchObject({ code: "EEXIST" });
});

it("verifies a barcode with the printed public key", async () => {
  await verifyTicket(await issueBarcode(getRegionalDate(Date.now())));
  expect(JSON.parse(console.log.mock.lastCall[0])).toMatchObject({ orderRef: "7K2M9QXD" });
});

it("refuses an altered barcode and an expired one", async () => {
  const barcode = await issueBarcode("2020-01-01");
  await expect(verifyTicket(barcode.replace("|A|", "|C|"))).rejects.toThrow("signature");
  await expect(verifyTicket(barcode)).rejects.toThrow("ticket is valid only from 2020-01-01");
});

it.each(["7K2M01XD", " 7k2m 01xd\n", "7K2M-OLXD", "7 K 2 M o i X D"])(
  "redeems the reference that %j stands for",
  async (text) => {
    const handler = vi.fn(() => buildTestTicket({ orderRef: "7K2M01XD" }));
    await redeemTicket(text, handler);
    expect(handler.mock.lastCall[0]).toEqual({ reference: "7K2M01XD" });
    expect(console.log).toHaveBeenLastCalledWith(
      "Collected 7K2M01XD: adult dayReturn, Botanic to Bangor, 2027-01-13, £12.00",
    );
  },
);

it.each(["7K2M9QX", "7K2M 9QXDD", "7K2M9QXU", ""])(
  "refuses the mistyped reference %j as a reference, not as a barcode",
  async (text) => {
    const handler = vi.fn();
    await expect(redeemTicket(text, handler)).rejects.toThrow(
      /400: .*reference.* 8 Crockford base-32 characters/,
    );
    expect(handler).not.toHaveBeenCalled();
  },
);

it("redeems a scanned barcode without its line ending", async () => {
  const barcodePayload = await issueBarcode("2027-01-13");
  const handler = vi.fn(() => buildTestTicket());
  await redeemTicket(`${barcodePayload}\r\n`, handler);
  expect(handler.mock.lastCall[0]).toEqual({ barcodePayload });
});
