import { expect, test } from "vitest";

import { createLibrarySearch } from "./search";

const searchLibrary = createLibrarySearch([
  {
    id: "table",
    title: "Café Table",
    description: "With a brass rim",
    barcode: "036000291452",
  },
  { id: "lamp", title: "Banker’s Brass Lamp", description: "", barcode: null },
  {
    id: "typewriter",
    title: "Portable Typewriter",
    description: "",
    barcode: null,
  },
]);

test.each([
  ["case and accents", "CAFE", ["table"]],
  ["word order", "lamp brass", ["lamp"]],
  ["apostrophes", "bankers", ["lamp"]],
  ["a prefix", "typew", ["typewriter"]],
  ["a barcode", "036000291452", ["table"]],
  ["a substitution", "tipewriter", ["typewriter"]],
  ["an omission", "typwriter", ["typewriter"]],
  ["an insertion", "typewritter", ["typewriter"]],
  ["a transposition", "portable typerwiter", ["typewriter"]],
])("handles %s", (_name, query, expectedIds) => {
  expect(searchLibrary(query).map(({ id }) => id)).toEqual(expectedIds);
});

test("ranks title matches first", () => {
  expect(searchLibrary("brass").map(({ id }) => id)).toEqual(["lamp", "table"]);
});

test("does not tolerate a wrong digit", () => {
  expect(searchLibrary("036000291453")).toEqual([]);
});

test("treats regular expression syntax as text", () => {
  expect(searchLibrary("(.*lamp")).toEqual([]);
});
