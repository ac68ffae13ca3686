import { expect, test } from "vitest";

import { parseCaptureTime, sortByCaptureTime } from "./capture-time";

function sortNames(tagsByName) {
  const photos = Object.entries(tagsByName).map(([name, tags]) => ({
    name,
    captureTime: parseCaptureTime(...tags),
  }));
  return sortByCaptureTime(photos).map(photo => photo.name);
}

const NOON = "2026:05:01 12:00:00";

test("sub-seconds are decimal fractions", () => {
  expect(sortNames({ a: [NOON, "5"], b: [NOON, "054"] })).toEqual(["b", "a"]);
});

test("equal times sort by natural filename", () => {
  expect(sortNames({ a10: [NOON], a9: [NOON] })).toEqual(["a9", "a10"]);
});

test("a time without an offset takes its neighbors' offset", () => {
  expect(
    sortNames({
      third: ["2026:05:01 12:00:20", "", "-05:00"],
      second: ["2026:05:01 12:00:10"],
      first: [NOON, "", "-05:00"],
    }),
  ).toEqual(["first", "second", "third"]);
});

test("times with different offsets sort by instant", () => {
  expect(
    sortNames({ chicago: [NOON, "", "-05:00"], paris: [NOON, "", "+02:00"] }),
  ).toEqual(["paris", "chicago"]);
});

test("photos without a time come last", () => {
  expect(sortNames({ a: [], b: [NOON] })).toEqual(["b", "a"]);
});

test("an unset camera clock gives no time", () => {
  expect(parseCaptureTime("0000:00:00 00:00:00")).toBeNull();
});
