import { expect, test } from "vitest";

import { findCardLotNumber } from "./card-text";
import { cardRangeSchema } from "./marker-cards";
import { parseMarkerText } from "./marker-text";

function readLines(...texts) {
  const lines = texts.map(text => ({ text, height: 60, confidence: 0.99 }));
  return findCardLotNumber(lines, { width: 640, height: 480 });
}

test.each([
  ["LOT 12", "12"],
  ["lot #007", "7"],
  ["Lot 12a", "12A"],
  ["12", null],
  ["https://example.com/lot12", null],
  ["LOT 12 EXP 2027", null],
])("parses the marker text %s as %s", (text, expected) => {
  expect(parseMarkerText(text)).toBe(expected);
});

test("reads a card written on two lines", () => {
  expect(readLines("LOT", "31")).toBe("31");
});

test("ignores a label with other prominent text", () => {
  expect(readLines("ASPIRIN", "LOT 4471")).toBeNull();
});

test("rejects a suffix that may be a misread digit", () => {
  expect(readLines("LOT 1O")).toBeNull();
});

test.each([
  ["5", "4"],
  ["1", "1001"],
  ["1.5", "3"],
])("rejects the card range %s to %s", (first, last) => {
  expect(cardRangeSchema.safeParse({ first, last }).success).toBe(false);
});
