import { MINUTE_MS } from "@thonder/domain";
import fc from "fast-check";
import { expect, it, vi } from "vitest";

import { storedItems } from "../fakes/memoryAsyncStorage";
import { createFaultInjector, createFaultsArbitrary } from "./createFaultInjector";
import { createTicketBackend } from "./createTicketBackend";
import { connectApi, device, failStep, relaunchApp, resetDevice } from "./ticketDevice";

const { callAsInstall } = await import("@/api/callAsInstall");
const { purchaseTicket } = await import("@/features/buy/lib/purchaseTicket");
const { syncWallet } = await import("@/features/wallet/lib/syncWallet");
const { PaymentCancelledError } = await import("@/services/paymentGateway");
const { listPurchases, listTickets, useWalletStore } = await import("@/store/wallet");

const SELECTION = {
  originStationId: "test:A",
  destStationId: "test:C",
  type: "single",
  passenger: "adult",
  travelDate: "2027-01-13",
};
const getEntries = () => useWalletStore.getState().entries;

async function preparePurchase(sheetResponse = "test-approved") {
  await resetDevice();
  const serverFaults = [];
  const backend = createTicketBackend({ interceptStep: createFaultInjector(serverFaults) });
  vi.spyOn(Date, "now").mockImplementation(() => backend.clock.nowMs);
  const api = connectApi(backend);
  const quote = await callAsInstall(api, "quote", SELECTION);
  const gateway = {
    pay: vi.fn(() =>
      device.interceptStep(
        () =>
          sheetResponse === "cancel" ? Promise.reject(new PaymentCancelledError()) : sheetResponse,
        "sheet",
      ),
    ),
  };
  return {
    backend,
    api,
    gateway,
    serverFaults,
    startPurchase: () => purchaseTicket(api, gateway, quote),
  };
}

it("opens one payment sheet for a double tap, and none for a paid quote", async () => {
  const { gateway, startPurchase } = await preparePurchase();
  expect(await Promise.all([startPurchase(), startPurchase()])).toEqual(["submitted", "cancelled"]);
  expect(await startPurchase()).toBe("submitted");
  expect(gateway.pay).toHaveBeenCalledOnce();
  expect(listTickets(getEntries())).toHaveLength(1);
});

it.each([
  ["cancel", null, "cancelled"],
  ["test-declined", null, "declined"],
  ["test-approved", "sheet", "sheetFailed"],
  ["test-approved", "setItem", "storageFailed"],
])(
  "a sheet response of %s with a fault in %s is %s, with no charge",
  async (sheetResponse, stepName, expected) => {
    const { backend, startPurchase } = await preparePurchase(sheetResponse);
    failStep(stepName);
    expect([await startPurchase(), getEntries(), backend.listApprovedCharges()]).toEqual([
      expected,
      [],
      [],
    ]);
  },
);

it("keeps checking a lost request until a charge is impossible", async () => {
  const { backend, api, startPurchase } = await preparePurchase();
  failStep("pay");
  await startPurchase();
  backend.clock.nowMs += 14 * MINUTE_MS;
  await syncWallet(api);
  expect(getEntries()).toMatchObject([{ status: "checking" }]);
  backend.clock.nowMs += MINUTE_MS;
  await syncWallet(api);
  expect(getEntries()).toMatchObject([{ status: "unpaid" }]);
});

it("keeps a ticket that a refresh delivered before pay timed out", async () => {
  const { api, startPurchase } = await preparePurchase();
  device.interceptStep = async (runStep, name) => {
    const result = await runStep();
    if (name !== "pay") return result;
    await syncWallet(api);
    throw new Error("timeout");
  };
  await startPurchase();
  expect(listTickets(getEntries())).toMatchObject([{ status: "active" }]);
});

it("keeps a ticket that the server no longer knows", async () => {
  const { backend, api, startPurchase } = await preparePurchase();
  await startPurchase();
  await syncWallet(api);
  backend.ports.tickets.values.clear();
  backend.clock.nowMs += 60 * MINUTE_MS;
  await syncWallet(api);
  expect(listTickets(getEntries())).toMatchObject([{ status: "active" }]);
});

it("has one ticket or no charge after any fault or crash in the app, network or server", async () => {
  const chargeCounts = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom("test-approved", "test-approved", "test-timeout", "test-declined", "cancel"),
      createFaultsArbitrary(8, ["before", "after", "crash"]),
      createFaultsArbitrary(8),
      async (sheetResponse, appFaults, faults) => {
        const { backend, api, serverFaults, startPurchase } = await preparePurchase(sheetResponse);
        serverFaults.push(...faults);
        const remainingFaults = [...appFaults];
        const injectFault = createFaultInjector(remainingFaults);
        await new Promise((resolve, reject) => {
          // After a crash the step never settles, so none of the app's error handling runs.
          device.interceptStep = (runStep) =>
            remainingFaults[0] === "crash" ? new Promise(() => resolve()) : injectFault(runStep);
          startPurchase().then(resolve, reject);
        });

        serverFaults.length = 0;
        backend.clock.nowMs += 15 * MINUTE_MS;
        await relaunchApp();
        await syncWallet(api);
        const outcome = {
          chargeCount: backend.listApprovedCharges().length,
          statuses: listTickets(getEntries()).map(({ status }) => status),
          hasIdentity: storedItems.has("thonder:install"),
        };
        expect([
          { chargeCount: 0, statuses: [], hasIdentity: outcome.hasIdentity },
          { chargeCount: 1, statuses: ["active"], hasIdentity: true },
        ]).toContainEqual(outcome);
        expect(listPurchases(getEntries(), "checking")).toEqual([]);
        chargeCounts.add(outcome.chargeCount);
      },
    ),
    { numRuns: 500 },
  );
  expect(chargeCounts).toEqual(new Set([0, 1]));
});
