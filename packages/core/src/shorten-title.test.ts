import { expect, test } from "vitest";

import { shortenTitle } from "./shorten-title";

test.each([
  ["Oak Chair", "Oak Chair"],
  [
    "Carved Oak Dining Room Chair with Upholstered Seat",
    "Carved Oak Dining Room Chair",
  ],
  [
    "Mahogany Side Chair with Claw Feet, Chippendale Style",
    "Mahogany Side Chair Chippendale Style",
  ],
  [
    "Landscape with River and Cattle, Attributed to John Smith",
    "Landscape Attributed to John Smith",
  ],
  [
    "Large Oval Serving Tray with Handles, Silver Plated",
    "Large Oval Serving Tray Silver Plated",
  ],
  ["x".repeat(50), "x".repeat(40)],
])("shortens %j to 40 characters", (title, expected) => {
  expect(shortenTitle(title, 40)).toBe(expected);
});
