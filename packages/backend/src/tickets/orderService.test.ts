import { randomUUID } from "node:crypto";

import { MINUTE_MS } from "@thonder/domain";
import { beforeEach, expect, it, onTestFinished, vi } from "vitest";

import { PROCESSOR_OUTAGE_MS } from "../../../../test/fakes/testPaymentTokens";
import { createTicketBackend } from "../../../../test/tickets/createTicketBackend";
import { PORT_TIMEOUT_MS } from "./ticketContext";

let backend;
let quote;
beforeEach(async () => {
  backend = createTicketBackend();
  quote = await backend.getQuote();
});

it("returns a pending ticket with no barcode and no internal field", async () => {
  const ticket = await backend.payQuote(quote);
  expect(ticket).toMatchObject({
    id: quote.quoteId,
    status: "pending",
    barcodePayload: "",
    validTo: "2027-01-13T23:59:59.999Z",
  });
  expect(ticket).not.toHaveProperty("chargeId");
  expect(ticket).not.toHaveProperty("installId");
  expect(backend.listApprovedCharges()).toMatchObject([{ amountMinor: 1200 }]);
});

it("returns the same ticket for a repeated call, even after the quote is deleted", async () => {
  const ticket = await backend.payQuote(quote);
  backend.clock.nowMs += 60 * MINUTE_MS;
  backend.ports.quotes.values.clear();
  expect(await backend.payQuote(quote)).toEqual(ticket);
  expect(backend.listApprovedCharges()).toHaveLength(1);
});

it("makes no charge for an expired quote", async () => {
  backend.clock.nowMs += 10 * MINUTE_MS;
  await expect(backend.payQuote(quote)).rejects.toMatchObject({ code: "quote_expired" });
  await expect(backend.getTicket(quote)).rejects.toMatchObject({ code: "ticket_not_found" });
  expect(backend.listApprovedCharges()).toEqual([]);
});

it("makes no charge after midnight for a quote of the day before", async () => {
  backend.clock.nowMs = Date.parse("2027-01-13T23:58:00Z");
  const lateQuote = await backend.getQuote();
  backend.clock.nowMs += 3 * MINUTE_MS;
  await expect(backend.payQuote(lateQuote)).rejects.toMatchObject({ code: "quote_expired" });
  expect(backend.listApprovedCharges()).toEqual([]);
});

it("starts a new attempt after a decline", async () => {
  await expect(backend.payQuote(quote, "test-declined")).rejects.toMatchObject({
    code: "payment_declined",
  });
  await expect(backend.getTicket(quote)).rejects.toMatchObject({ code: "payment_declined" });
  await backend.payQuote(quote);
  expect(backend.listTickets()).toMatchObject([{ chargeId: `${quote.quoteId}:2` }]);
});

it("does not report an earlier decline to a poll that overlaps a successful attempt", async () => {
  const { paymentProcessor } = backend.ports;
  vi.spyOn(paymentProcessor, "findCharge").mockRejectedValueOnce(new Error("lost response"));
  await expect(backend.payQuote(quote, "test-declined")).rejects.toMatchObject({
    code: "payment_pending",
  });

  paymentProcessor.findCharge.mockImplementationOnce(async () => {
    await expect(backend.payQuote(quote)).rejects.toMatchObject({ code: "payment_declined" });
    await backend.payQuote(quote);
    return { status: "declined" };
  });
  expect(await backend.getTicket(quote)).toMatchObject({ status: "active" });
});

it("answers payment_pending when the processor does not respond", async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  vi.spyOn(backend.ports.paymentProcessor, "createCharge").mockReturnValue(new Promise(() => {}));
  const errorCode = backend.payQuote(quote).catch(({ code }) => code);
  await vi.advanceTimersByTimeAsync(PORT_TIMEOUT_MS);
  expect(await errorCode).toBe("payment_pending");
});

it("logs an error once an outcome is still unknown after the charge window", async () => {
  const logError = vi.spyOn(backend.context.logger, "error");
  vi.spyOn(backend.ports.paymentProcessor, "findCharge").mockRejectedValue(new Error("outage"));
  await expect(backend.payQuote(quote)).rejects.toMatchObject({ code: "payment_pending" });
  expect(logError).not.toHaveBeenCalled();
  backend.clock.nowMs += 15 * MINUTE_MS;
  await backend.settleOrders();
  expect(logError.mock.calls).toMatchObject([
    ["charge outcome is unknown", { quoteId: quote.quoteId }],
  ]);
});

it("checks expiry again after a decline", async () => {
  await expect(backend.payQuote(quote, "test-declined")).rejects.toMatchObject({
    code: "payment_declined",
  });
  backend.clock.nowMs += 10 * MINUTE_MS;
  await expect(backend.payQuote(quote)).rejects.toMatchObject({ code: "quote_expired" });
});

it("starts no new attempt after a processor timeout, and finds the charge on a later poll", async () => {
  await expect(backend.payQuote(quote, "test-timeout")).rejects.toMatchObject({
    code: "payment_pending",
  });
  await expect(backend.payQuote(quote)).rejects.toMatchObject({ code: "payment_pending" });
  backend.clock.nowMs += PROCESSOR_OUTAGE_MS;
  expect(await backend.getTicket(quote)).toMatchObject({ status: "active" });
  expect(backend.listApprovedCharges()).toHaveLength(1);
});

it("closes an attempt that never reached the processor, without charging after expiry", async () => {
  vi.spyOn(backend.ports.paymentProcessor, "createCharge").mockRejectedValueOnce(
    new Error("reset"),
  );
  await expect(backend.payQuote(quote)).rejects.toMatchObject({ code: "payment_pending" });
  backend.clock.nowMs += 11 * MINUTE_MS;
  await expect(backend.payQuote(quote)).rejects.toMatchObject({ code: "payment_pending" });
  backend.clock.nowMs += 4 * MINUTE_MS;
  await expect(backend.getTicket(quote)).rejects.toMatchObject({ code: "payment_declined" });
  expect(backend.listApprovedCharges()).toEqual([]);
});

it("refuses the quote, order and ticket of another install", async () => {
  const request = {
    installId: randomUUID(),
    id: quote.quoteId,
    quoteId: quote.quoteId,
    paymentToken: "test-approved",
  };
  await expect(backend.callEndpoint("pay", request)).rejects.toMatchObject({
    code: "quote_not_owned",
  });
  await backend.payQuote(quote);
  await expect(backend.callEndpoint("pay", request)).rejects.toMatchObject({
    code: "quote_not_owned",
  });
  await expect(backend.callEndpoint("ticket", request)).rejects.toMatchObject({
    code: "ticket_not_owned",
  });
});

it.each(["quote", "pay", "ticket"])(
  "%s refuses an installId that is not the claim's",
  async (name) => {
    const request = { ...quote, id: quote.quoteId, paymentToken: "test-approved" };
    await expect(backend.callEndpoint(name, request, randomUUID())).rejects.toMatchObject({
      code: "install_mismatch",
    });
  },
);

it("refuses an unknown quote", async () => {
  await expect(backend.payQuote({ quoteId: randomUUID() })).rejects.toMatchObject({
    code: "quote_not_found",
  });
});

it("records no order without a processor", async () => {
  backend.context.paymentProcessor = null;
  await expect(backend.payQuote(quote)).rejects.toMatchObject({ code: "payment_unavailable" });
  expect(backend.ports.orders.values.size).toBe(0);
});

it("draws another reference when one is taken", async () => {
  const createReference = vi.spyOn(backend.ports.references, "create").mockResolvedValueOnce(false);
  expect((await backend.payQuote(quote)).orderRef).toBe(createReference.mock.calls[1][0]);
});
