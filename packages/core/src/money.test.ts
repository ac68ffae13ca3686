import fc from "fast-check";
import { expect, test } from "vitest";

import { formatAmount, parseAmount } from "./money";

test.each([
  ["$1,200", "1200.00"],
  ["1200.5", "1200.50"],
  [" 007 ", "7.00"],
  [".5", "0.50"],
  ["€12,50", "12.50"],
])("parses %s as %s", (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

test.each(["", "$", "-5", "1,2", "1,200,50", "1.234", "1e3", "1234567890"])(
  "rejects the invalid or ambiguous amount %j",
  text => {
    expect(parseAmount(text)).toBeNull();
  },
);

test("a formatted amount parses back to itself", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 99_999_999_999 }), cents => {
      const amount = (cents / 100).toFixed(2);
      expect(parseAmount(formatAmount(amount, "GBP"))).toBe(amount);
    }),
    { seed: 1 },
  );
});
