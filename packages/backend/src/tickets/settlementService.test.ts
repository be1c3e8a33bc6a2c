import { ApiError, HOUR_MS, MINUTE_MS } from "@thonder/domain";
import fc from "fast-check";
import { expect, it, vi } from "vitest";

import {
  createFaultInjector,
  createFaultsArbitrary,
  InjectedFault,
} from "../../../../test/tickets/createFaultInjector";
import { createTicketBackend } from "../../../../test/tickets/createTicketBackend";

function ignoreExpectedError(error) {
  if (!(error instanceof ApiError || error instanceof InjectedFault)) throw error;
}

/** Settles what is left, then expects one paid ticket, one refunded ticket, or neither charge nor ticket. */
async function expectOneTicketOrNoCharge(backend) {
  backend.clock.nowMs += 20 * MINUTE_MS;
  await backend.settleOrders();
  const outcome = {
    statuses: backend.listTickets().map(({ status }) => status),
    refunds: backend.listApprovedCharges().map(({ refunded }) => refunded),
  };
  expect([
    { statuses: [], refunds: [] },
    { statuses: ["active"], refunds: [false] },
    { statuses: ["used"], refunds: [false] },
    { statuses: ["refunded"], refunds: [true] },
  ]).toContainEqual(outcome);
  expect(await backend.ports.orders.listIds("status", "charging")).toEqual([]);
}

it.each([
  ["24 hours", "2027-01-20", 23 * HOUR_MS],
  ["validTo", "2027-01-13", 15 * HOUR_MS],
])("refunds a ticket that is not issued by %s", async (_limit, travelDate, durationMs) => {
  const backend = createTicketBackend();
  const issueBarcode = vi
    .spyOn(backend.ports.ticketIssuer, "issueBarcode")
    .mockRejectedValue(new Error("outage"));
  expect(await backend.buyTicket({ travelDate })).toMatchObject({
    status: "pending",
    barcodePayload: "",
  });
  backend.clock.nowMs += durationMs;
  await backend.settleOrders();
  expect(backend.listTickets()).toMatchObject([{ status: "pending" }]);

  issueBarcode.mockRestore();
  backend.clock.nowMs += 2 * HOUR_MS;
  await backend.settleOrders();
  expect(backend.listTickets()).toMatchObject([
    { status: "refunded", barcodePayload: "", refundDue: false },
  ]);
  expect(backend.listApprovedCharges()).toMatchObject([{ refunded: true }]);
});

it.each(["before", "after"])(
  "recovers from a fault %s each step of a purchase and refund",
  async (fault) => {
    const faults = [];
    let stepIndex = 0;
    // An unconsumed fault means that `stepIndex` has passed the last step.
    for (; !faults.includes(fault); stepIndex++) {
      const backend = createTicketBackend({ interceptStep: createFaultInjector(faults) });
      const quote = await backend.getQuote();
      faults.push(...Array(stepIndex).fill("none"), fault);
      await backend
        .payQuote(quote)
        .then(backend.getTicket)
        .then(({ id }) => backend.callEndpoint("refundTicket", { ticketId: id }))
        .catch(ignoreExpectedError);
      if (faults.length === 0) await expectOneTicketOrNoCharge(backend);
    }
    expect(stepIndex).toBeGreaterThan(10);
  },
);

const ACTIONS = {
  approve: (backend, quote) => backend.payQuote(quote),
  decline: (backend, quote) => backend.payQuote(quote, "test-declined"),
  timeOut: (backend, quote) => backend.payQuote(quote, "test-timeout"),
  poll: (backend, quote) => backend.getTicket(quote),
  settle: (backend) => backend.settleOrders(),
  refund: (backend, quote) => backend.callEndpoint("refundTicket", { ticketId: quote.quoteId }),
  redeem: (backend) =>
    backend.callEndpoint("redeemTicket", { reference: backend.listTickets()[0]?.orderRef }),
};

const roundArbitrary = fc.record({
  concurrentActions: fc.array(fc.constantFrom(...Object.keys(ACTIONS)), {
    minLength: 1,
    maxLength: 5,
  }),
  delayMs: fc.constantFrom(0, 0, MINUTE_MS, 11 * MINUTE_MS, 25 * HOUR_MS),
});

it("ends in one ticket or no charge under any faults and any interleaving", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.scheduler(),
      fc.array(roundArbitrary, { minLength: 1, maxLength: 5 }),
      createFaultsArbitrary(60),
      async (scheduler, rounds, faults) => {
        const injectFault = createFaultInjector([...faults]);
        let isFaulty = false;
        const backend = createTicketBackend({
          interceptStep: (runStep) =>
            isFaulty
              ? scheduler.schedule(Promise.resolve()).then(() => injectFault(runStep))
              : runStep(),
        });
        const quote = await backend.getQuote();

        isFaulty = true;
        for (const { concurrentActions, delayMs } of rounds) {
          await scheduler.waitFor(
            Promise.all(
              concurrentActions.map((name) =>
                ACTIONS[name](backend, quote).catch(ignoreExpectedError),
              ),
            ),
          );
          backend.clock.nowMs += delayMs;
        }
        isFaulty = false;
        await expectOneTicketOrNoCharge(backend);
      },
    ),
    { numRuns: 500 },
  );
});
