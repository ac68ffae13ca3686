import { expect, test } from "vitest";

import { LOT_DEFAULTS } from "../entities/lot";
import { applyUtterance, createDictation } from ".";
import { convertToAppendPatch, findConsigner } from "./lot-patch";
import { reviewRows } from "./review";

const CONSIGNERS = [
  { id: "hale", code: "HE", name: "Hale Estate" },
  { id: "ortiz", code: "ORT", name: "Ortiz Estate" },
];

function reviewText(text, lots = []) {
  return reviewRows(
    applyUtterance(createDictation(1), { text }).rows,
    lots,
    CONSIGNERS,
  );
}

test.each([
  ["the Hale estate", "hale"],
  ["O-R-T", "ortiz"],
  ["ortiz", "ortiz"],
  ["estate", undefined],
])("the consigner %j resolves to %j", (spokenText, expectedId) => {
  expect(findConsigner(spokenText, CONSIGNERS)?.id).toBe(expectedId);
});

test("an unknown consigner blocks the row", () => {
  expect(reviewText("sled, consigner Webb")[0].error).toBe(
    "Which consigner is “Webb”?",
  );
});

test("a repeated number blocks the second row", () => {
  expect(reviewText("Lot 3, gate. Lot 3, sled.").map(row => row.error)).toEqual(
    [undefined, "Lot 3 is already in this list"],
  );
});

test("a provisional number that a colleague took is deselected", () => {
  expect(reviewText("sled", [{ lotNumber: "1" }])[0].isSelected).toBe(false);
});

test("appending retains both the existing and the dictated text", () => {
  const lot = {
    ...LOT_DEFAULTS,
    title: "Sled",
    description: "Red.",
    condition: "Worn",
  };
  expect(
    convertToAppendPatch(lot, { title: "Flyer", condition: "rust" }),
  ).toEqual({
    description: "Red.\nFlyer",
    condition: "Worn; rust",
  });
});

test("rows counted from a doubtful number are deselected", () => {
  const rows = reviewText(
    "lot thirty four stools next sled next gate lot 9 sign",
  );
  expect(rows.map(row => row.isSelected)).toEqual([false, false, false, true]);
});
