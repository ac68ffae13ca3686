import { expect, test } from "vitest";

import { createHistory, pushEdit, redoEdit, undoEdit } from "./edit-history";

const createRotation = rotation => ({ rotation, crop: null });

function buildHistory(source) {
  return [90, 180].reduce(
    (history, rotation) => pushEdit(history, createRotation(rotation), source),
    createHistory(createRotation(0)),
  );
}

test("undo steps back one command", () => {
  expect(undoEdit(buildHistory("command")).present.rotation).toBe(90);
});

test("undo steps back a whole run of nudges", () => {
  expect(undoEdit(buildHistory("nudge")).present.rotation).toBe(0);
});

test("redo restores an undone edit", () => {
  expect(redoEdit(undoEdit(buildHistory("command"))).present.rotation).toBe(
    180,
  );
});

test("a new edit clears the redo stack", () => {
  expect(
    pushEdit(undoEdit(buildHistory("command")), createRotation(270), "command")
      .future,
  ).toEqual([]);
});
