import { expect, test } from "vitest";

import { isSameBarcode, parseBarcode } from "./barcode";

test.each([
  ["978-0-14-143951-8", "isbn", "9780141439518"],
  ["ISBN 0141439513", "isbn", "9780141439518"],
  ["080442957x", "isbn", "9780804429573"],
  ["9780141439518 51299", "isbn", "9780141439518"],
  ["012345678905", "upc", "0012345678905"],
  ["0012345678905", "upc", "0012345678905"],
  ["4006381333931", "ean", "4006381333931"],
  ["INV-0042", "custom", null],
])("%s is classified as %s", (text, type, gtin) => {
  expect(parseBarcode(text)).toMatchObject({
    type,
    gtin,
    hasInvalidCheckDigit: false,
  });
});

test.each(["9780141439519", "012345678906", "0141439514"])(
  "%s has an invalid check digit",
  text => {
    expect(parseBarcode(text)).toMatchObject({
      type: "custom",
      hasInvalidCheckDigit: true,
    });
  },
);

test.each([
  ["0-14-143951-3", "9780141439518", true],
  ["inv-7", "INV-7", true],
  ["INV-7", "INV-8", false],
])("isSameBarcode(%j, %j) is %s", (left, right, expected) => {
  expect(isSameBarcode(left, right)).toBe(expected);
});
