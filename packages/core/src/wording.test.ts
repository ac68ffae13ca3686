import { expect, test } from "vitest";

import { deriveAuthorshipPatch } from "./authorship";
import { LOT_DEFAULTS } from "./entities/lot";
import { findLotClaims, findUnsupportedClaims } from "./wording";

function listFlaggedWords(aiText, statedText) {
  return findUnsupportedClaims(aiText, statedText).map(claim => claim.words);
}

test.each([
  ["Sterling Silver Spoon", "Sterling Silver"],
  ["14k ring", "14k"],
  ["Carved ivory figure", "ivory"],
  ["An authentic print", "authentic"],
  ["Antique chair", "Antique"],
  ["In working order", "working"],
  ["About 12 x 8 inches", "12 x 8 inches"],
])("flags %j", (aiText, expected) => {
  expect(listFlaggedWords(aiText)).toEqual([expected]);
});

test.each([
  "Spoon marked sterling",
  'Stamped "Gorham Sterling"',
  "Gold-tone brooch",
  "Silver plated tray",
  "Ivory-colored shade",
  "Victorian style chair",
  "Untested; working order unknown",
  "Not tested",
  "35mm camera",
  "Set of 4 in a box",
])("passes %j", aiText => {
  expect(listFlaggedWords(aiText)).toEqual([]);
});

test.each([
  ["Sterling silver spoon", "sterling spoon"],
  ["14K gold ring", "14 karat ring"],
  ["12 inches tall", '12" high'],
])("passes %j when a person stated %j", (aiText, statedText) => {
  expect(listFlaggedWords(aiText, statedText)).toEqual([]);
});

test.each([
  ["ivory", "bone, not ivory"],
  ["gold", "gold-tone ring"],
  ["14 inches", "12 inches"],
])("flags %j although a person stated %j", (aiText, statedText) => {
  expect(listFlaggedWords(aiText, statedText)).toEqual([aiText]);
});

/** Applies `titles` in order as a person's edits of an AI-written title. */
function listFlaggedWordsAfterEdits(...titles) {
  let lot = {
    ...LOT_DEFAULTS,
    title: "Antique Ivory Fgure",
    aiFields: ["title"],
  };
  for (const title of titles)
    lot = { ...lot, title, ...deriveAuthorshipPatch(lot, { title }) };
  return findLotClaims(lot).map(claim => claim.words);
}

test("the model's claims stay flagged through edits to other words", () => {
  expect(
    listFlaggedWordsAfterEdits(
      "Antique Ivory Figure",
      "Antique Ivory Figurine",
    ),
  ).toEqual(["Ivory", "Antique"]);
});

test("qualifying one claim leaves the other flagged", () => {
  expect(listFlaggedWordsAfterEdits("Antique Faux Ivory Figure")).toEqual([
    "Antique",
  ]);
});

test("a claim that a person adds to the model's text passes", () => {
  expect(listFlaggedWordsAfterEdits("Jade Figure")).toEqual([]);
});
