import { screen, userEvent } from "@testing-library/react-native";

import { buildRecord } from "@/testing/fixtures";
import { renderApp } from "@/testing/render-app";

test("a lot is marked as picked offline", async () => {
  const item = buildRecord("pickListItem", {
    id: "item-1",
    auctionId: "auction-1",
    lotId: "lot-1",
    lotNumber: "1",
    bidderNumber: "007",
    bidderName: "",
    quantity: 1,
  });
  await renderApp("auction/auction-1/pick", { records: [item] });
  await userEvent.press(await screen.findByRole("checkbox"));
  expect(await screen.findByText("1 of 1 picked")).toBeOnTheScreen();
});
