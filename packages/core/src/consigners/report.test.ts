import { expect, test } from "vitest";

import { LOT_DEFAULTS } from "../entities/lot";
import { buildConsignerReport } from "./report";
import { buildStatementDocument } from "./statement";

function buildSoldLot(hammerPrice, fields = {}) {
  return {
    ...LOT_DEFAULTS,
    lotNumber: "1",
    saleResult: "sold",
    hammerPrice,
    ...fields,
  };
}

test("half a cent of commission rounds up", () => {
  expect(buildConsignerReport([buildSoldLot("10.05")], "10")).toMatchObject({
    commission: "1.01",
    netDue: "9.04",
  });
});

test("only sold lots count toward the total", () => {
  const lots = [
    buildSoldLot("0.10"),
    buildSoldLot("0.20"),
    buildSoldLot("50.00", { saleResult: "unsold" }),
  ];
  expect(buildConsignerReport(lots, null)).toMatchObject({
    lotCount: 3,
    soldCount: 2,
    hammerTotal: "0.30",
  });
});

test("a per-item lot's hammer price is already its total", () => {
  const lot = buildSoldLot("75.00", { isPricedPerItem: true, quantity: 6 });
  expect(buildConsignerReport([lot], null).hammerTotal).toBe("75.00");
});

function buildStatementMarkup(fields) {
  return buildStatementDocument({
    companyName: "Test Auctions",
    currency: "USD",
    auctionTitle: "Spring Sale",
    saleDate: null,
    consigner: { name: "Mill House", code: "MIL", commissionPct: null },
    lots: [],
    ...fields,
  }).markup;
}

test("a printed statement escapes lot titles", () => {
  const lots = [buildSoldLot("5.00", { title: "<b>Vase" })];
  expect(buildStatementMarkup({ lots })).toContain("&lt;b&gt;Vase");
});

test("a printed statement gives the sale date", () => {
  expect(buildStatementMarkup({ saleDate: "2030-03-01" })).toContain(
    "Spring Sale · March 1, 2030",
  );
});
