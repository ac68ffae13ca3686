import fc from "fast-check";
import { expect, test } from "vitest";

import {
  areEditsEqual,
  cropSchema,
  FULL_CROP,
  getCropRectangle,
  IDENTITY_EDIT,
  rotateEdit,
} from "../photo-geometry";
import {
  findCropHandle,
  MIN_CROP_EXTENT,
  moveCrop,
  resizeCrop,
  scaleCrop,
} from "./frame";
import {
  CROP_SHAPES,
  encloseInShape,
  expandToShape,
  getShapeRatio,
  resolveShape,
} from "./shapes";
import {
  createViewport,
  dragViewport,
  getFrameRectangle,
  zoomViewport,
} from "./viewport";

fc.configureGlobal({ seed: 4, numRuns: 300 });

const SIZE = { width: 4000, height: 3000 };
const STAGE_SIZE = { width: 350, height: 480 };

const createRange = (min, max) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map(value => value / 1000);
const spans = fc.tuple(createRange(0, 1), createRange(MIN_CROP_EXTENT, 1));
const crops = fc
  .tuple(spans, spans)
  .map(([[x, w], [y, h]]) => ({ x: x * (1 - w), y: y * (1 - h), w, h }));
const edits = fc.record({
  rotation: fc.constantFrom(0, 90, 180, 270),
  crop: crops,
});
const deltas = fc.record({ x: createRange(-2, 2), y: createRange(-2, 2) });
const sides = fc.constantFrom(-1, 0, 1);
const handles = fc
  .record({ x: sides, y: sides })
  .filter(({ x, y }) => x !== 0 || y !== 0);
const lockedShapes = fc.constantFrom(...CROP_SHAPES.slice(1));
const zoomFactors = createRange(0.1, 10);

function assertProperty(...parameters) {
  fc.assert(fc.property(...parameters));
}

function expectValidCrop(crop) {
  expect(cropSchema.safeParse(crop).success).toBe(true);
  expect(Math.min(crop.w, crop.h)).toBeGreaterThan(MIN_CROP_EXTENT - 1e-9);
}

test("four turns are the identity", () => {
  assertProperty(edits, fc.constantFrom(90, -90), (edit, degrees) =>
    areEditsEqual(
      [1, 2, 3, 4].reduce(current => rotateEdit(current, degrees), edit),
      edit,
    ),
  );
});

test("a crop covers the same pixels after a turn", () => {
  assertProperty(edits, edit => {
    const before = getCropRectangle(SIZE, edit);
    const imageHeight = getCropRectangle(SIZE, { ...edit, crop: null }).height;
    const expected = {
      left: imageHeight - before.top - before.height,
      top: before.left,
      width: before.height,
      height: before.width,
    };
    const actual = getCropRectangle(SIZE, rotateEdit(edit, 90));
    return Object.keys(expected).every(
      key => Math.abs(actual[key] - expected[key]) <= 1,
    );
  });
});

test("a moved crop stays in bounds", () => {
  assertProperty(crops, deltas, (crop, delta) =>
    expectValidCrop(moveCrop(crop, delta)),
  );
});

test("a resized crop stays in bounds and never collapses", () => {
  assertProperty(
    edits,
    handles,
    deltas,
    fc.constantFrom(...CROP_SHAPES),
    ({ crop, rotation }, handle, delta, shape) =>
      expectValidCrop(
        resizeCrop(crop, handle, delta, getShapeRatio(shape, SIZE, rotation)),
      ),
  );
});

test("a resized crop keeps its locked shape", () => {
  assertProperty(
    edits,
    handles,
    deltas,
    lockedShapes,
    ({ crop, rotation }, handle, delta, shape) => {
      const ratio = getShapeRatio(shape, SIZE, rotation);
      const { w, h } = resizeCrop(crop, handle, delta, ratio);
      expect(w / h).toBeCloseTo(ratio, 6);
    },
  );
});

test("a scaled crop keeps its shape", () => {
  assertProperty(crops, zoomFactors, (crop, factor) => {
    const { w, h } = scaleCrop(crop, factor);
    expect(w / h).toBeCloseTo(crop.w / crop.h, 6);
  });
});

test("choosing a shape gives a valid crop of that shape", () => {
  assertProperty(edits, lockedShapes, (edit, shape) => {
    const crop = expandToShape(edit, shape, SIZE).crop ?? FULL_CROP;
    expectValidCrop(crop);
    expect(crop.w / crop.h).toBeCloseTo(
      getShapeRatio(shape, SIZE, edit.rotation),
      6,
    );
  });
});

test("the frame stays on the stage through any drags and zooms", () => {
  const steps = fc.array(fc.tuple(zoomFactors, fc.option(handles), deltas));
  assertProperty(edits, steps, (edit, gestureSteps) => {
    let viewport = createViewport(SIZE, edit, STAGE_SIZE);
    for (const [factor, handle, { x, y }] of gestureSteps)
      viewport = dragViewport(
        zoomViewport(viewport, factor),
        handle,
        { x: x * 200, y: y * 200 },
        null,
      );
    const { left, top, width, height } = getFrameRectangle(viewport);
    expectValidCrop(viewport.crop);
    expect(Math.max(-left, left + width)).toBeLessThan(
      STAGE_SIZE.width / 2 + 0.01,
    );
    expect(Math.max(-top, top + height)).toBeLessThan(
      STAGE_SIZE.height / 2 + 0.01,
    );
  });
});

test("1:1 on an uncropped photo is its centered square", () => {
  expect(
    getCropRectangle(SIZE, expandToShape(IDENTITY_EDIT, "1:1", SIZE)),
  ).toEqual({ left: 500, top: 0, width: 3000, height: 3000 });
});

test("a shape that would cut the object is not applied to an auto crop", () => {
  const edit = { rotation: 0, crop: { x: 0.05, y: 0.4, w: 0.9, h: 0.2 } };
  expect(encloseInShape(edit, "1:1", SIZE)).toBe(edit);
});

test("a 4:3 crop becomes 3:4 after a turn", () => {
  const edit = { rotation: 0, crop: { x: 0, y: 0, w: 0.4, h: 0.3 } };
  expect(
    resolveShape(rotateEdit(edit, 90), "4:3", { width: 100, height: 100 }),
  ).toBe("3:4");
});

test.each([
  [
    { x: -10, y: 5 },
    { x: -1, y: -1 },
  ],
  [
    { x: 100, y: 110 },
    { x: 0, y: 1 },
  ],
  [{ x: 100, y: 50 }, null],
  [{ x: 300, y: 0 }, null],
])("a touch at %o grabs handle %o", (point, expected) => {
  expect(
    findCropHandle({ left: 0, top: 0, width: 200, height: 100 }, point, 22),
  ).toEqual(expected);
});

test("moving a crop keeps its size in pixels", () => {
  assertProperty(edits, deltas, (edit, delta) => {
    const { width, height } = getCropRectangle(SIZE, edit);
    expect(
      getCropRectangle(SIZE, { ...edit, crop: moveCrop(edit.crop, delta) }),
    ).toMatchObject({ width, height });
  });
});
