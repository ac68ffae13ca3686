import { expect, test } from "vitest";

import { getReorderPatches } from "./photo";

const createItems = sortKeys =>
  sortKeys.map((sortKey, index) => ({ id: "abc"[index], sortKey }));

test.each([
  ["c", 0, 0],
  ["c", 1, 1.5],
  ["a", 2, 4],
])("moving %s to index %i writes one sortKey, %d", (id, index, sortKey) => {
  expect(getReorderPatches(createItems([1, 2, 3]), id, index)).toEqual([
    { id, sortKey },
  ]);
});

test("a move between equal keys renumbers the list", () => {
  expect(getReorderPatches(createItems([1, 1, 3]), "c", 1)).toEqual([
    { id: "a", sortKey: 1 },
    { id: "c", sortKey: 2 },
    { id: "b", sortKey: 3 },
  ]);
});
