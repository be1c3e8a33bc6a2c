import { focusManager } from "@tanstack/react-query";
import { act, screen } from "expo-router/testing-library";

import { loadWallet, putWalletEntry } from "@/store/wallet";

import { buildTicketEntry } from "../../../../../../test/app/buildTicketEntry";
import { renderWithServices } from "../../../../../../test/app/renderWithServices";
import { buildTestTicket } from "../../../../../../test/tickets/buildTestTicket";
import { TicketDetailView } from "./TicketDetailView";

async function renderTicket(fields) {
  const ticket = buildTestTicket(fields);
  const display = { setScanMode: jest.fn() };
  await loadWallet();
  await putWalletEntry(buildTicketEntry(ticket));
  await renderWithServices(<TicketDetailView id={ticket.id} />, { display });
  return display;
}

it("leaves scan mode in the background and enters it again in the foreground", async () => {
  const { setScanMode } = await renderTicket();
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
  expect(setScanMode.mock.calls.flat()).toEqual([true, false, true]);
});

it.each([
  ["Upcoming", 1, { travelDate: "2099-01-01" }],
  ["Expired", 1, { travelDate: "2020-01-01" }],
  ["Confirming", 0, { status: "pending" }],
  ["Refunded", 0, { status: "refunded" }],
])("a ticket that is %s has %d barcode", async (stateText, barcodeCount, fields) => {
  await renderTicket(fields);
  expect(screen.getByText(stateText)).toBeVisible();
  expect(screen.queryAllByLabelText("Ticket barcode")).toHaveLength(barcodeCount);
});
