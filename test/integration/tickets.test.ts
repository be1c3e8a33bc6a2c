import { randomUUID } from "node:crypto";

import { getRegionalDate, MINUTE_MS } from "@thonder/domain";
import { beforeAll, beforeEach, describe, expect, it } from "vitest";

import { getFunctionsUrl } from "../../dev/emulatorConfig";
import { createTestLogin } from "../../dev/emulators/createTestLogin";
import { createTicketStandIns } from "../../dev/functions/createTicketStandIns";
import { createTicketHandlers } from "../../packages/backend/src/tickets/ticketHandlers";
import { createTicketRepository } from "../../packages/backend/src/tickets/ticketRepository";
import { callFunction } from "../support/callFunction";
import { advanceToNextTestDay, firestore, serverClock } from "../support/serverClock";
import { listApprovedCharges } from "../tickets/listApprovedCharges";

const install = { installId: randomUUID(), installSecret: randomUUID() };
const { installId } = install;
let traveller;
let startMs;

async function registerUser(user) {
  expect((await callFunction(user, "registerInstall", install)).status).toBe(200);
  await user.getIdToken(true);
  return user;
}

async function createPayRequest(paymentToken = "test-approved") {
  const { body } = await callFunction(traveller, "quote", {
    installId,
    originStationId: "sample:grand-central",
    destStationId: "sample:bangor",
    type: "dayReturn",
    passenger: "adult",
    travelDate: getRegionalDate(startMs),
  });
  expect(body).toMatchObject({ amountMinor: 1140, sample: true });
  return { installId, quoteId: body.quoteId, paymentToken };
}

function waitUntilIssued(ticketId) {
  return expect
    .poll(async () => (await firestore.doc(`tickets/${ticketId}`).get()).get("status"), {
      timeout: 30_000,
    })
    .toBe("active");
}

beforeAll(async () => {
  traveller = await registerUser(await createTestLogin());
});
beforeEach(async () => {
  startMs = await advanceToNextTestDay();
});

describe("registerInstall", () => {
  it("binds a new user that has the secret, keeping its other claims, and stores only a hash", async () => {
    const user = await registerUser(await createTestLogin("operator"));
    expect((await user.getIdTokenResult()).claims).toMatchObject({ installId, operator: true });
    const record = await firestore.doc(`installs/${installId}`).get();
    expect(JSON.stringify(record.data())).not.toContain(install.installSecret);
  });

  it("refuses a bound install ID with another secret", async () => {
    const user = await createTestLogin();
    const response = await callFunction(user, "registerInstall", {
      installId,
      installSecret: randomUUID(),
    });
    expect(response).toMatchObject({ status: 403, body: { code: "install_secret_mismatch" } });
    expect((await user.getIdTokenResult(true)).claims.installId).toBeUndefined();
  });
});

it("issues a paid ticket through the trigger, and lets only an operator refund it", async () => {
  const { body: ticket } = await callFunction(traveller, "pay", await createPayRequest());
  expect(ticket).toMatchObject({ status: "pending", barcodePayload: "", sample: true });
  await waitUntilIssued(ticket.id);

  const request = { reference: ticket.orderRef };
  expect((await callFunction(traveller, "refundTicket", request)).status).toBe(403);
  expect((await callFunction(traveller, "redeemTicket", request)).status).toBe(403);
  await callFunction(await createTestLogin("operator"), "refundTicket", request);
  expect((await callFunction(traveller, "ticket", { installId, id: ticket.id })).body.status).toBe(
    "refunded",
  );
  expect(await listApprovedCharges(startMs)).toMatchObject([{ refunded: true }]);
});

it("settles an unknown outcome in the scheduled job", async () => {
  const request = await createPayRequest("test-timeout");
  expect((await callFunction(traveller, "pay", request)).body.code).toBe("payment_pending");
  await serverClock.advanceBy(5 * MINUTE_MS);
  await fetch(`${getFunctionsUrl()}/settleOrders-0`, { method: "POST" });
  await waitUntilIssued(request.quoteId);
});

it("gives quotes and unpaid orders a TTL, and clears it when the order is paid", async () => {
  const request = await createPayRequest("test-declined");
  const getDeleteAt = async (collection) =>
    (await firestore.doc(`${collection}/${request.quoteId}`).get()).get("deleteAt");
  await callFunction(traveller, "pay", request);
  expect((await getDeleteAt("quotes")).toMillis()).toBeGreaterThan(startMs);
  expect((await getDeleteAt("orders")).toMillis()).toBeGreaterThan(startMs);
  await callFunction(traveller, "pay", { ...request, paymentToken: "test-approved" });
  expect(await getDeleteAt("orders")).toBeNull();
});

// The Functions emulator starts a process per concurrent request, so the handler runs in this one.
it("makes one charge and one ticket for twenty concurrent pay calls", async () => {
  const request = await createPayRequest();
  const { pay } = createTicketHandlers({
    ...createTicketRepository(firestore),
    ...createTicketStandIns(firestore, serverClock),
    logger: console,
  });
  const requestContext = { caller: { uid: traveller.uid, claims: { installId } }, nowMs: startMs };
  const tickets = await Promise.all(Array.from({ length: 20 }, () => pay(request, requestContext)));

  expect(new Set(tickets.map(({ id, orderRef }) => `${id} ${orderRef}`)).size).toBe(1);
  expect(await listApprovedCharges(startMs)).toHaveLength(1);
  expect(
    (await firestore.collection("tickets").where("quoteId", "==", request.quoteId).get()).size,
  ).toBe(1);
});
