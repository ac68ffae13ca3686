import { expect, test } from "vitest";

import { getDragPosition, getScrollVelocity } from "./strip-drag";

const STRIDE = 100;
const VIEWPORT = { startOffset: 500, width: 350 };

test.each([
  ["into the right edge zone", 6, 180, 1],
  ["into the left edge zone", 6, -100, -1],
  ["within the viewport", 6, 40, 0],
  ["away from the edge that clips it", 8, -10, 0],
])(
  "scroll direction for an item dragged %s",
  (_name, sourceIndex, translation, expectedSign) => {
    const drag = { sourceIndex, translation, scrollDistance: 0 };
    expect(Math.sign(getScrollVelocity(drag, STRIDE, VIEWPORT))).toBe(
      expectedSign,
    );
  },
);

test("the target index includes the auto-scrolled distance", () => {
  const drag = { sourceIndex: 0, translation: 200, scrollDistance: 1500 };
  expect(getDragPosition(drag, 20, STRIDE).targetIndex).toBe(17);
});
