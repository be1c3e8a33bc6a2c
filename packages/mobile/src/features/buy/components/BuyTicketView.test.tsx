import { screen } from "expo-router/testing-library";

import { mockFunctions } from "../../../../../../test/app/mockFunctions";
import { renderWithServices } from "../../../../../../test/app/renderWithServices";
import { BuyTicketView } from "./BuyTicketView";

const stamp = { datasetVersion: "test", sample: false };
const stations = [
  { id: "a", name: "Botanic" },
  { id: "b", name: "Bangor" },
];
const prices = { single: 750, dayReturn: 1200, threeDaySelect: null };

it("offers Retry when the stations cannot be loaded", async () => {
  await renderWithServices(<BuyTicketView params={{}} />);
  expect(await screen.findByText("You're offline")).toBeVisible();
  expect(screen.getByRole("button", { name: "Retry" })).toBeVisible();
});

it("shows fares but no Pay button without a payment gateway", async () => {
  mockFunctions({
    fareStations: () => ({ ...stamp, stations }),
    fare: () => ({
      ...stamp,
      fare: {
        origin: stations[0],
        destination: stations[1],
        prices: { adult: prices, child: prices },
      },
    }),
  });
  await renderWithServices(
    <BuyTicketView params={{ originStationId: "a", destStationId: "b" }} />,
    { paymentGateway: null },
  );
  expect(await screen.findByText("£12.00")).toBeVisible();
  expect(screen.getByText("Not sold for this journey")).toBeVisible();
  expect(screen.getByText("Payment isn't available yet")).toBeVisible();
  expect(screen.queryByRole("button", { name: /^Pay/ })).toBeNull();
});
