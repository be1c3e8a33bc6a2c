import { randomUUID } from "node:crypto";

import {
  createSigningIssuer,
  generateSigningKeyPair,
  invokeHandler,
} from "@thonder/backend/handlers";

import { settleUnfinishedOrders } from "../../packages/backend/src/tickets/settlementService";
import { createTicketHandlers } from "../../packages/backend/src/tickets/ticketHandlers";
import { createMemoryRepository } from "../fakes/createMemoryRepository";
import { FakePaymentProcessor } from "../fakes/FakePaymentProcessor";
import { TEST_PAYMENT_TOKENS } from "../fakes/testPaymentTokens";
import { buildFaresDataset, FARES_HEADER } from "./buildFaresDataset";
import { TEST_NOW_MS } from "./buildTestTicket";

const { privateKey } = generateSigningKeyPair();
const defaultDataset = await buildFaresDataset(`${FARES_HEADER}\nA,C,7.50,12,30,3.75,6,`);

/**
 * Runs the ticket handlers in memory. Every call to a repository, the processor or the issuer goes
 * through `interceptStep(runStep)`, which may inject a fault or a delay.
 */
export function createTicketBackend({
  dataset = defaultDataset,
  interceptStep = (runStep) => runStep(),
} = {}) {
  const installId = randomUUID();
  const clock = { nowMs: TEST_NOW_MS, getNowMs: async () => clock.nowMs };
  const [charges, quotes, orders, tickets, references] = Array.from(
    { length: 5 },
    createMemoryRepository,
  );
  const ports = {
    quotes,
    orders,
    tickets,
    references,
    paymentProcessor: new FakePaymentProcessor(charges, clock),
    ticketIssuer: createSigningIssuer(() => privateKey),
  };
  const context = { logger: { info() {}, warn() {}, error() {} } };
  for (const [name, port] of Object.entries(ports)) {
    context[name] = new Proxy(port, {
      get:
        (target, method) =>
        (...args) =>
          interceptStep(() => target[method](...args)),
    });
  }
  const handlers = createTicketHandlers(context, dataset);

  async function callEndpoint(name, input, claimedInstallId = input.installId ?? installId) {
    const caller = { uid: "uid", claims: { installId: claimedInstallId } };
    const result = await invokeHandler(
      name,
      handlers[name],
      { installId, ...input },
      { caller, nowMs: clock.nowMs },
    );
    return result.body;
  }
  const getQuote = (fields = {}) =>
    callEndpoint("quote", {
      originStationId: "test:A",
      destStationId: "test:C",
      type: "dayReturn",
      passenger: "adult",
      travelDate: "2027-01-13",
      ...fields,
    });
  const payQuote = ({ quoteId }, paymentToken = TEST_PAYMENT_TOKENS.approved) =>
    callEndpoint("pay", { quoteId, paymentToken });
  const getTicket = ({ quoteId }) => callEndpoint("ticket", { id: quoteId });

  return {
    clock,
    context,
    ports,
    callEndpoint,
    getQuote,
    payQuote,
    getTicket,
    buyTicket: async (fields) => getTicket(await payQuote(await getQuote(fields))),
    settleOrders: () => settleUnfinishedOrders(context, clock.nowMs),
    listTickets: () => [...tickets.values.values()],
    listApprovedCharges: () =>
      [...charges.values.values()].filter(
        ({ scenario }) => scenario !== TEST_PAYMENT_TOKENS.declined,
      ),
  };
}
