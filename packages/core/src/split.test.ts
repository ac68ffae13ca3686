import { expect, test } from "vitest";

import { getSplitLotNumbers } from "./split";

test.each([
  ["12", [], ["12A", "12B", "12C"]],
  ["12", ["12A", "12C"], ["12B", "12D", "12E"]],
  ["12A", ["12A", "12B"], ["12A", "12C", "12D"]],
  ["12Y", [], ["12Y", "12Z", "12ZA"]],
  ["1234567890", [], null],
])("splitting %s beside %j gives %j", (lotNumber, usedNumbers, expected) => {
  expect(getSplitLotNumbers(lotNumber, 3, usedNumbers)).toEqual(expected);
});
