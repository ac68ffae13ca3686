import { screen } from "@testing-library/react-native";

import { buildRecord } from "@/testing/fixtures";
import { renderApp } from "@/testing/render-app";

const auctionId = "auction-1";
const deletedAt = new Date().toISOString();
const records = [
  buildRecord("auction", { id: "auction-2", title: "Fall Sale", lotCount: 4 }),
  buildRecord("auction", { id: "auction-3", title: "Old Sale", deletedAt }),
  buildRecord("consigner", {
    id: "mil",
    auctionId,
    name: "Mill House",
    code: "MIL",
    commissionPct: "10.00",
  }),
  buildRecord("lot", {
    id: "lot-2",
    auctionId,
    lotNumber: "2",
    consignerId: "mil",
    saleResult: "sold",
    hammerPrice: "50.00",
  }),
  buildRecord("lot", { id: "lot-3", auctionId, lotNumber: "3", deletedAt }),
];

test.each([
  ["auction/auction-1", "Sold 1"],
  ["auction/auction-1/consigners", "MIL · 1 lot · 1 sold for $50"],
  ["auction/auction-1/consigner/mil", "$45.00"],
  ["auction/auction-1/deleted", "30 days left"],
  ["auction/auction-1/export", "Before you upload"],
  ["deleted", "Old Sale"],
  ["merge/auction-1,auction-2", "4 lots"],
])("%s shows %s", async (path, expectedText) => {
  await renderApp(path, { records });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
