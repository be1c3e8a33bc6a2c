import { onDocumentCreated } from "firebase-functions/firestore";
import type { HttpsOptions } from "firebase-functions/https";
import { onSchedule } from "firebase-functions/scheduler";

import { BASE_FUNCTION_OPTIONS, type FunctionContext } from "../firebase/functionContext";
import { createInstallHandlers } from "../installs/installHandlers";
import { createInstallRepository } from "../installs/installRepository";
import { createFareHandlers } from "./fareHandlers";
import { resolvePendingTicket } from "./issueService";
import { settleUnfinishedOrders } from "./settlementService";
import type { TicketContext, TicketPorts } from "./ticketContext";
import { createTicketHandlers } from "./ticketHandlers";
import { createTicketRepository } from "./ticketRepository";

export interface TicketDependencies extends TicketPorts {
  /** The function secrets that `ticketIssuer` and `paymentProcessor` read. */
  ticketSecrets: HttpsOptions["secrets"];
}

export function createTicketFunctions(
  { auth, firestore, clock, dataset, logger, defineEndpoints }: FunctionContext,
  { paymentProcessor, ticketIssuer, ticketSecrets: secrets }: TicketDependencies,
): Record<string, unknown> {
  const context: TicketContext = {
    ...createTicketRepository(firestore),
    paymentProcessor,
    ticketIssuer,
    logger,
  };
  const { quote, redeemTicket, ...handlersWithSecrets } = createTicketHandlers(context, dataset);
  const options = { ...BASE_FUNCTION_OPTIONS, secrets };

  return {
    ...defineEndpoints(createInstallHandlers(createInstallRepository(firestore, auth))),
    ...defineEndpoints({ ...createFareHandlers(dataset), quote, redeemTicket }),
    ...defineEndpoints(handlersWithSecrets, { secrets }),
    issueTicket: onDocumentCreated(
      { ...options, document: "tickets/{ticketId}", retry: true },
      async ({ params }) => {
        const ticket = await context.tickets.get(params.ticketId);
        if (ticket) await resolvePendingTicket(context, ticket.value, await clock.getNowMs());
      },
    ),
    settleOrders: onSchedule(
      { ...options, schedule: "every 5 minutes", timeoutSeconds: 240, maxInstances: 1 },
      async () => settleUnfinishedOrders(context, await clock.getNowMs()),
    ),
  };
}
