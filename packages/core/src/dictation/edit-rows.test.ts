import { expect, test } from "vitest";

import { applyUtterance, createDictation } from ".";
import { editRow, joinRow, removeRows, resolveDoubt } from "./edit-rows";
import { formatQuestion, listVisibleRows } from "./rows";

function dictateText(text, dictation = createDictation(1)) {
  return applyUtterance(dictation, { text });
}

function summarizeRows(dictation) {
  return listVisibleRows(dictation).map(
    row => `${row.lotNumber} ${row.fields.title}`,
  );
}

function createEditedDictation() {
  return editRow(dictateText("Lot 3, gait"), 1, {
    lotNumber: "3",
    fields: { title: "gate" },
    doubts: [],
  });
}

test("a later utterance appends to an edited title", () => {
  expect(
    summarizeRows(dictateText("with posts", createEditedDictation())),
  ).toEqual(["3 gate with posts"]);
});

test("scratch that does not revert an edit", () => {
  expect(
    summarizeRows(dictateText("Scratch that", createEditedDictation())),
  ).toEqual(["3 gate"]);
});

test("the alternative number renumbers the rows that follow by next", () => {
  const resolved = resolveDoubt(
    dictateText("lot thirty four stools next sled"),
    1,
    "alternative",
  );
  expect(summarizeRows(dictateText("next gate", resolved))).toEqual([
    "30 four stools",
    "31 sled",
    "32 gate",
  ]);
});

test("the alternative of a doubtful next restores the word", () => {
  const dictation = dictateText("lot 3 gate from next door");
  expect(summarizeRows(resolveDoubt(dictation, 2, "alternative"))).toEqual([
    "3 gate from next door",
  ]);
});

test("joining a row closes the gap in the numbers", () => {
  const dictation = dictateText("lot 3 gate next with posts next sled");
  expect(summarizeRows(joinRow(dictation, 2))).toEqual([
    "3 gate with posts",
    "4 sled",
  ]);
});

test("numbering continues after all rows are removed", () => {
  const emptied = removeRows(dictateText("lot 3 gate"), [1]);
  expect(summarizeRows(dictateText("next sled", emptied))).toEqual(["4 sled"]);
});

test("a detail spoken after its row is removed raises a doubt", () => {
  const emptied = removeRows(dictateText("lot 3 gate"), [1]);
  const [row] = dictateText("quantity two", emptied).rows;
  expect(formatQuestion(row, row.doubts[0])).toBe("Lot 4, or lot 3?");
});
