import { screen } from "@testing-library/react-native";

import { buildRecord } from "@/testing/fixtures";
import { pressButton, renderApp } from "@/testing/render-app";

test("a screen that throws offers a way back to Auctions", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const corruptLot = buildRecord("lot", {
    id: "lot-2",
    auctionId: "auction-1",
    lotNumber: "2",
    title: null,
  });
  await renderApp("auction/auction-1/lot/lot-2", { records: [corruptLot] });
  await pressButton("Back to Auctions");
  expect(await screen.findByText("Spring Sale")).toBeOnTheScreen();
});
