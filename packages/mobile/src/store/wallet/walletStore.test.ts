import { beforeEach, expect, it } from "vitest";

import { buildTicketEntry } from "../../../../../test/app/buildTicketEntry";
import { storedItems } from "../../../../../test/fakes/memoryAsyncStorage";
import { buildTestTicket } from "../../../../../test/tickets/buildTestTicket";
import { failStep, relaunchApp, resetDevice } from "../../../../../test/tickets/ticketDevice";
import fixture from "../fixtures/wallet.v1.json";
import { listTickets } from "./walletEntry";
import {
  deleteWalletEntry,
  loadWallet,
  putWalletEntry,
  receiveTicket,
  retryUnsavedEntries,
  setTicketUsed,
  useWalletStore,
} from "./walletStore";

const ticket = buildTestTicket();
const getTickets = () => listTickets(useWalletStore.getState().entries);
const storeTicket = (value) => putWalletEntry(buildTicketEntry(value, { updatedAtMs: 0 }));

beforeEach(resetDevice);

it("opens version 1 records", async () => {
  const { "thonder:install": install, ...records } = fixture;
  for (const [key, record] of Object.entries(fixture)) storedItems.set(key, JSON.stringify(record));
  await relaunchApp();
  expect(useWalletStore.getState().entries).toEqual(Object.values(records).map(({ data }) => data));
  const { getInstall } = await import("../installStore");
  expect(await getInstall()).toEqual(install.data);
});

it("quarantines a damaged record, opens the rest, and accepts the ticket again", async () => {
  const otherTicket = buildTestTicket();
  await storeTicket(otherTicket);
  storedItems.set(`thonder:ticket:${ticket.id}`, '{"formatVer');
  await relaunchApp();
  expect(getTickets()).toEqual([otherTicket]);
  await receiveTicket(ticket);
  expect(getTickets()).toEqual([otherTicket, ticket]);
  expect([...storedItems.values()]).toContain('{"formatVer');
});

it("reports a failed read, and opens on a retry", async () => {
  await storeTicket(ticket);
  useWalletStore.setState(useWalletStore.getInitialState());
  failStep("multiGet");
  expect(await loadWallet()).toBe(false);
  failStep(null);
  expect([await loadWallet(), getTickets()]).toEqual([true, [ticket]]);
});

it("keeps and flags a ticket that a full store refuses, and saves it later", async () => {
  failStep("setItem");
  expect(await storeTicket(ticket)).toBe(false);
  expect([getTickets(), useWalletStore.getState().unsavedIds]).toEqual([[ticket], [ticket.id]]);
  failStep(null);
  await retryUnsavedEntries();
  await relaunchApp();
  expect(getTickets()).toEqual([ticket]);
});

it("ignores a late pending response, and never stores expiry", async () => {
  await storeTicket(ticket);
  await receiveTicket({ ...ticket, status: "pending", barcodePayload: "" });
  expect(getTickets()).toEqual([ticket]);
  await receiveTicket({ ...ticket, status: "expired" });
  expect(getTickets()).toEqual([ticket]);
});

it("keeps the traveller's mark over a refresh, but not over a refund", async () => {
  await storeTicket(ticket);
  await setTicketUsed(ticket.id, true);
  await receiveTicket(ticket);
  expect(getTickets()).toMatchObject([{ status: "used" }]);
  await receiveTicket({ ...ticket, status: "refunded" });
  expect(getTickets()).toMatchObject([{ status: "refunded" }]);
});

it("does not bring a removed ticket back", async () => {
  await storeTicket(ticket);
  await deleteWalletEntry(ticket.id);
  await receiveTicket(ticket);
  await relaunchApp();
  expect(getTickets()).toEqual([]);
});
