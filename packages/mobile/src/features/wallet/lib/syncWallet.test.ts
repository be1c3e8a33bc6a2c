import { beforeEach, expect, it } from "vitest";

import { buildTicketEntry } from "../../../../../../test/app/buildTicketEntry";
import { buildTestTicket } from "../../../../../../test/tickets/buildTestTicket";
import { resetDevice } from "../../../../../../test/tickets/ticketDevice";
import { RequestError } from "../../../api/RequestError";
import { useToastStore } from "../../../store/toastStore";
import { getWalletEntry, putWalletEntry } from "../../../store/wallet";
import { syncWallet } from "./syncWallet";

function createApi(getTicket) {
  return {
    refreshToken: async () => {},
    call: async (name, { id }) => (name === "ticket" ? getTicket(id) : {}),
  };
}

beforeEach(resetDevice);

it("refreshes the other tickets when one gets a 5xx, and reports the error", async () => {
  const tickets = [buildTestTicket(), buildTestTicket()];
  for (const [updatedAtMs, ticket] of tickets.entries())
    await putWalletEntry(buildTicketEntry(ticket, { updatedAtMs }));
  const api = createApi((id) => {
    if (id === tickets[0].id) throw new RequestError("server", "HTTP status 500");
    return { ...tickets[1], status: "refunded" };
  });

  await expect(syncWallet(api)).rejects.toMatchObject({ kind: "server" });
  expect(tickets.map(({ id }) => getWalletEntry(id).ticket.status)).toEqual(["active", "refunded"]);
});

it("reports an unreadable ticket whose install identity is lost", async () => {
  const { id } = buildTestTicket();
  await putWalletEntry({ kind: "unreadable", id });
  await syncWallet(
    createApi(() => Promise.reject(new RequestError("refused", "", { code: "ticket_not_owned" }))),
  );
  expect(getWalletEntry(id)).toBeUndefined();
  expect(useToastStore.getState().toast.message).toMatch(/couldn't be restored/);
});
