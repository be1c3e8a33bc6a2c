import { mkdtemp, readFile, rm, stat, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { createSigningIssuer } from "@thonder/backend/handlers";
import { getRegionalDate } from "@thonder/domain";
import { afterAll, beforeAll, expect, it, vi } from "vitest";

import { buildTestTicket } from "../../../../test/tickets/buildTestTicket";
import { createSigningKeyCommand, verifyTicketCommand } from "./ticketCommands";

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
