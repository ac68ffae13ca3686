import { expect, test } from "vitest";

import { LOT_DEFAULTS } from "../entities/lot";
import { getSuggestionPatch } from "./suggestion";

const savedLot = {
  ...LOT_DEFAULTS,
  title: "Oak chair",
  description: "Turned legs.",
  dimensions: "36 in",
  estimateHigh: "20.00",
};

test("fills an empty lot's dimensions and prices", () => {
  expect(getSuggestionPatch(LOT_DEFAULTS, savedLot)).toMatchObject({
    dimensions: "36 in",
    estimateHigh: "20.00",
  });
});

test("keeps the dimensions and prices that a lot has", () => {
  const lot = { ...LOT_DEFAULTS, dimensions: "40 in", estimateLow: "50.00" };
  expect(getSuggestionPatch(lot, savedLot)).toEqual({
    title: "Oak chair",
    description: "Turned legs.",
  });
});
