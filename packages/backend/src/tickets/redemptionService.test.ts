import { randomUUID } from "node:crypto";

import { DAY_MS } from "@thonder/domain";
import { beforeEach, expect, it, vi } from "vitest";

import { createTicketBackend } from "../../../../test/tickets/createTicketBackend";

let backend;
let ticket;
beforeEach(async () => {
  backend = createTicketBackend();
  ticket = await backend.buyTicket();
});

/** Returns the ticket's status, or the code of the refusal. */
function redeemTicket(request) {
  return backend.callEndpoint("redeemTicket", request).then(
    ({ status }) => status,
    ({ code }) => code,
  );
}

it("collects a ticket exactly once among concurrent machines", async () => {
  const results = await Promise.all([
    redeemTicket({ barcodePayload: ticket.barcodePayload }),
    redeemTicket({ reference: ticket.orderRef.toLowerCase() }),
  ]);
  expect(results.sort()).toEqual(["ticket_already_used", "used"]);
  expect(await backend.getTicket(ticket)).toMatchObject({
    status: "used",
    usedAt: "2027-01-13T08:00:00.000Z",
  });
});

it("lets a machine repeat its own request after a lost response", async () => {
  const request = { reference: ticket.orderRef, collectionId: randomUUID() };
  expect([await redeemTicket(request), await redeemTicket(request)]).toEqual(["used", "used"]);
  expect(await redeemTicket({ ...request, collectionId: randomUUID() })).toBe(
    "ticket_already_used",
  );
});

it("succeeds when a retried write conflicts with its own first attempt", async () => {
  const document = await backend.ports.tickets.get(ticket.id);
  vi.spyOn(backend.ports.tickets, "get")
    .mockResolvedValueOnce(document)
    .mockResolvedValueOnce({
      ...document,
      replace: (value) => document.replace(value).then(() => document.replace(value)),
    });
  expect(await redeemTicket({ reference: ticket.orderRef })).toBe("used");
});

it("refuses an altered or empty barcode, and an unknown reference", async () => {
  expect(await redeemTicket({ barcodePayload: ticket.barcodePayload.replace("|R|", "|3|") })).toBe(
    "invalid_barcode",
  );
  expect(await redeemTicket({ barcodePayload: "" })).toBe("invalid_barcode");
  expect(await redeemTicket({ reference: "00000000" })).toBe("ticket_not_found");
});

it("refuses collection outside the validity window", async () => {
  const upcomingTicket = await backend.buyTicket({ travelDate: "2027-01-14" });
  expect(await redeemTicket({ reference: upcomingTicket.orderRef })).toBe("ticket_not_yet_valid");
  backend.clock.nowMs += DAY_MS;
  expect(await redeemTicket({ reference: ticket.orderRef })).toBe("ticket_expired");
  expect(await backend.getTicket(ticket)).toEqual({ ...ticket, status: "expired" });
});

it("refuses a pending ticket and a refunded ticket", async () => {
  const pendingTicket = await backend.payQuote(await backend.getQuote());
  expect(await redeemTicket({ reference: pendingTicket.orderRef })).toBe("ticket_pending");
  await backend.callEndpoint("refundTicket", { ticketId: ticket.id });
  expect(await redeemTicket({ barcodePayload: ticket.barcodePayload })).toBe("ticket_refunded");
});

it("does not refund a collected ticket", async () => {
  await redeemTicket({ reference: ticket.orderRef });
  await expect(backend.callEndpoint("refundTicket", { ticketId: ticket.id })).rejects.toMatchObject(
    { code: "ticket_already_used" },
  );
  expect(backend.listApprovedCharges()).toMatchObject([{ refunded: false }]);
});
