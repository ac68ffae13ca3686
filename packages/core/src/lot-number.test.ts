import { expect, test } from "vitest";

import {
  advanceNextLotNumber,
  compareLotNumbers,
  findFreeLotNumber,
  lotNumberSchema,
} from "./lot-number";

test("lot numbers sort naturally", () => {
  const expectedOrder = ["2", "10", "12", "12A", "12B", "13", "A2", "A10"];
  expect(expectedOrder.toReversed().sort(compareLotNumbers)).toEqual(
    expectedOrder,
  );
});

test.each(["", "../1", "1_2", "1 2", "12345678901"])(
  "rejects the lot number %j",
  text => {
    expect(lotNumberSchema.safeParse(text).success).toBe(false);
  },
);

test("a number with suffixed parts is not free", () => {
  expect(findFreeLotNumber(12, ["12A", "13"])).toBe("14");
});

test("an inventory code does not advance the sequence", () => {
  expect(advanceNextLotNumber(5, "20270108")).toBe(5);
});
