import fc from "fast-check";
import { expect, test } from "vitest";

import { groupPhotos, suggestGroupingMode } from "./grouping";

/** Groups photos given as `{ name: seconds }`. Each name is also the id. */
function buildGroups(secondsByName, options) {
  const photos = Object.entries(secondsByName).map(([name, seconds]) => ({
    id: name,
    name,
    capturedAtMs: seconds === null ? null : seconds * 1000,
  }));
  return groupPhotos(photos, {
    mode: "gap",
    gapSeconds: 60,
    untimedGroupSize: 1,
    detectedMarkers: {},
    adjustments: {},
    nextLotNumber: 1,
    existingPhotoCounts: new Map(),
    ...options,
  });
}

function describeLots(secondsByName, options) {
  return buildGroups(secondsByName, options).map(
    ({ lotNumber, photos }) =>
      `${lotNumber}: ${photos
        .filter(photo => photo.isIncluded)
        .map(photo => photo.name)
        .join(" ")}`,
  );
}

const MARKER_OPTIONS = { mode: "markers", detectedMarkers: { card: "7" } };

test("a gap of exactly 60 s does not start a lot", () => {
  expect(describeLots({ a: 0, b: 60, c: 120.001 })).toEqual(["1: a b", "2: c"]);
});

test("a photo without a time does not join a timed one", () => {
  expect(describeLots({ a: 0, b: null }, { untimedGroupSize: 2 })).toEqual([
    "1: a",
    "2: b",
  ]);
});

test("photos without a time are grouped by untimedGroupSize", () => {
  expect(
    describeLots({ a: null, b: null, c: null }, { untimedGroupSize: 2 }),
  ).toEqual(["1: a b", "2: c"]);
});

test("a marker's lot ignores untimedGroupSize", () => {
  expect(
    describeLots({ card: null, a: null, b: null }, MARKER_OPTIONS),
  ).toEqual(["7: a b"]);
});

test("a marker's lot spans time gaps", () => {
  expect(describeLots({ a: 0, card: 1, b: 2, c: 500 }, MARKER_OPTIONS)).toEqual(
    ["1: a", "7: b c"],
  );
});

test("a kept marker stays in its lot", () => {
  const adjustments = { card: { isMarkerKept: true } };
  expect(
    describeLots({ card: 0, a: 1 }, { ...MARKER_OPTIONS, adjustments }),
  ).toEqual(["7: card a"]);
});

test("an unmarked marker is an ordinary photo", () => {
  const adjustments = { card: { marker: null } };
  expect(
    describeLots({ a: 0, card: 1 }, { ...MARKER_OPTIONS, adjustments }),
  ).toEqual(["1: a card"]);
});

test("a manual split survives a detected marker", () => {
  const adjustments = { b: { startsGroup: true } };
  expect(
    describeLots({ card: 0, a: 1, b: 2 }, { ...MARKER_OPTIONS, adjustments }),
  ).toEqual(["7: a", "8: b"]);
});

test("an automatic number skips a later marker's number", () => {
  expect(
    describeLots(
      { a: 0, card: 1, b: 2 },
      { ...MARKER_OPTIONS, nextLotNumber: 7 },
    ),
  ).toEqual(["8: a", "7: b"]);
});

test("filenames decide the lot and the position", () => {
  expect(
    describeLots(
      { "12A (2).jpg": 0, "12-10.jpg": 1, "12_2.jpg": 900 },
      { mode: "filenames" },
    ),
  ).toEqual(["12: 12_2.jpg 12-10.jpg", "12A: 12A (2).jpg"]);
});

test("removing a photo opens no gap", () => {
  expect(
    describeLots(
      { a: 0, b: 50, c: 100 },
      { adjustments: { b: { isRemoved: true } } },
    ),
  ).toEqual(["1: a c"]);
});

test("a moved photo goes last in its target lot", () => {
  expect(
    describeLots(
      { a: 0, b: 1, c: 100 },
      { adjustments: { a: { targetPhotoId: "c" } } },
    ),
  ).toEqual(["1: b", "2: c a"]);
});

test("the photo limit counts an existing lot's photos", () => {
  const existingPhotoCounts = new Map([["7", 23]]);
  expect(
    buildGroups(
      { card: 0, a: 1, b: 2 },
      { ...MARKER_OPTIONS, existingPhotoCounts },
    ),
  ).toMatchObject([{ isAddition: true, excessCount: 1 }]);
});

test("no adjustment loses or repeats a photo", () => {
  const secondsByName = { a: 0, b: 10, c: 100, d: 110, e: null };
  const names = Object.keys(secondsByName);
  const name = fc.constantFrom(...names);
  const adjustment = fc.record(
    {
      startsGroup: fc.boolean(),
      targetPhotoId: name,
      marker: fc.constantFrom("3", null),
    },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(fc.dictionary(name, adjustment), adjustments => {
      const photos = buildGroups(secondsByName, { adjustments }).flatMap(
        group => group.photos,
      );
      expect(photos.map(photo => photo.name).sort()).toEqual(names);
    }),
    { seed: 7 },
  );
});

test("descriptive filenames group by item under sequential lot numbers", () => {
  const secondsByName = {
    "folding-camera_1.jpg": null,
    "red-vase_1.jpg": null,
    "red-vase_2.jpg": null,
  };
  expect(describeLots(secondsByName, { mode: "filenames" })).toEqual([
    "1: folding-camera_1.jpg",
    "2: red-vase_1.jpg red-vase_2.jpg",
  ]);
});

test("a filename without digits adds to the existing lot of that number", () => {
  const existingPhotoCounts = new Map([["BOX", 1]]);
  expect(
    describeLots(
      { "BOX_2.jpg": null },
      { mode: "filenames", existingPhotoCounts },
    ),
  ).toEqual(["BOX: BOX_2.jpg"]);
});

test.each([
  [0, "gap"],
  [null, "filenames"],
])(
  "a descriptive filename with capture time %j suggests %s mode",
  (capturedAtMs, expected) => {
    expect(
      suggestGroupingMode([{ name: "estate_1.jpg", capturedAtMs }], false),
    ).toBe(expected);
  },
);
