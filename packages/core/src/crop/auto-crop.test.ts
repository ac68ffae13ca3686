import { expect, test } from "vitest";

import { detectObjectCrop } from "./auto-crop";

const WIDTH = 160;
const HEIGHT = 120;

function detectInScene(getGray) {
  const data = Array.from({ length: WIDTH * HEIGHT * 4 }, (_value, offset) => {
    const index = Math.floor(offset / 4);
    return getGray(index % WIDTH, Math.floor(index / WIDTH));
  });
  return detectObjectCrop({ width: WIDTH, height: HEIGHT, data });
}

const isOnObject = (x, y) => x >= 40 && x < 80 && y >= 30 && y < 90;

const EXPECTED_CROP = {
  x: expect.closeTo(0.213),
  y: expect.closeTo(0.2),
  w: expect.closeTo(0.325),
  h: expect.closeTo(0.6),
};

test.each([
  ["a plain backdrop", () => 230],
  ["an unevenly lit backdrop", (x, y) => 250 - x / 2 - y / 3],
  ["a table against a wall", (_x, y) => (y > 70 ? 150 : 230)],
  [
    "a backdrop with a speck of dust",
    (x, y) => (x === 140 && y === 20 ? 0 : 230),
  ],
])("frames an object on %s, with a margin", (_name, getBackdropGray) => {
  expect(
    detectInScene((x, y) => (isOnObject(x, y) ? 40 : getBackdropGray(x, y))),
  ).toEqual(EXPECTED_CROP);
});

test("frames both objects of a pair", () => {
  const crop = detectInScene((x, y) =>
    isOnObject(x, y) || isOnObject(x - 60, y) ? 40 : 230,
  );
  expect(crop.x).toBeLessThan(40 / WIDTH);
  expect(crop.x + crop.w).toBeGreaterThan(140 / WIDTH);
});

test("leaves a busy scene alone", () => {
  expect(detectInScene((x, y) => (x * 37 + y * y * 11) % 256)).toBeNull();
});

test("leaves an empty backdrop alone", () => {
  expect(detectInScene(() => 230)).toBeNull();
});
