import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { spellNumber } from "@lotwright/dev/testing/number-words";

import {
  applyPausedUtterances,
  applyUtterance,
  createDictation,
  parseDictation,
} from ".";

/** `transcript` separates utterances with "|". */
function parseTranscript(transcript) {
  return parseDictation(transcript.split("|"), { nextLotNumber: 50 });
}

/** Formats each row as "number title", with "?" after the number of a doubtful one. */
function summarizeRows(transcript) {
  return parseTranscript(transcript).map(row =>
    `${row.lotNumber}${row.doubt ? "?" : ""} ${row.title}`.trim(),
  );
}

test.each([
  ["lot 7 oak dresser, next, brass lamp", ["7 oak dresser", "8 brass lamp"]],
  ["lot three iron gate next tin sign", ["3 iron gate", "4 tin sign"]],
  ["Lot 3.|Iron gate|with posts.|Next.", ["3 Iron gate with posts"]],
  [
    "Lot 3, gate.|Next lot, sign.|Next item, sled.",
    ["3 gate", "4 sign", "5 sled"],
  ],
  ["Lot 3, gate. Okay, the next lot is a sled.", ["3 gate", "4 a sled"]],
  ["Lot 3, gate. Next, lot 9, sled.", ["3 gate", "9 sled"]],
  ["Lot 3, gate. Next lot is 9, sled.", ["3 gate", "9 sled"]],
  ["Lot 6C, ladle. Next, tureen.", ["6C ladle", "7 tureen"]],
  [
    "Lot 3, gate. Next, sign. Lot 3, quantity 2. Next, sled.",
    ["3 gate", "4 sign", "5 sled"],
  ],
  ["Lot3, gate.|With posts.", ["3 gate with posts"]],
  ["Lot 3.|Winchester 94 rifle.", ["3 Winchester 94 rifle"]],
  ["lot 3 gate pause|hello|resume next sled", ["3 gate", "4 sled"]],
  ["Lot 3, gate|#9 sled", ["3 gate", "9 sled"]],
  ["Lot 3, gate|New lot, sled", ["3 gate", "4 sled"]],
  ["Sled.", ["50 Sled"]],
  ["Next, sled.", ["50 sled"]],
  ["Lot number.|Nine, sled.", ["9 sled"]],
  ["| |...", []],
])("numbers the rows of %j", (transcript, expected) => {
  expect(summarizeRows(transcript)).toEqual(expected);
});

test.each([
  ["#18", "18"],
  ["No. 18", "18"],
  ["sixty-one", "61"],
  ["a hundred and two", "102"],
  ["three oh nine", "309"],
  ["four twenty five", "425"],
  ["twelve fifty", "1250"],
  ["one two three", "123"],
  ["fifteen hundred", "1500"],
  ["2,400", "2400"],
  ["007", "7"],
  ["nine D", "9D"],
  ["9-A", "9A"],
])("parses the lot number %j", (spokenNumber, expected) => {
  expect(summarizeRows(`Lot ${spokenNumber}, sled`)).toEqual([
    `${expected} sled`,
  ]);
});

test.each([
  "two stools",
  "a sled",
  "1960s toaster",
  "lot of 9 forks",
  "tray lot of keys",
  "bench next to the stove",
  "The Next Whole Earth Catalog",
  "small quantity of nails",
  "quantity of 45 records",
  "sled in very rusty condition",
  "mint condition comic",
  "8 by 10 photograph",
  "9 by 12 foot rug",
  "deck with pause button",
  "truck with clean title",
  "grand piano",
  "bakery sign, est. 1895",
  "generator, electric start 5000 watt",
  "Federal Reserve 1934 note",
  ".22 caliber rifle",
  "5-gallon crock (cracked)",
])("retains %j as a title", title => {
  expect(parseTranscript(`Lot 30, ${title}`)).toEqual([
    { lotNumber: "30", title },
  ]);
});

test.each([
  ["lot 9 T-shirts", "9 T-shirts"],
  ["lot nine grand piano", "9 grand piano"],
  ["lot nine nineteen sixties toaster", "9 nineteen sixties toaster"],
  ["lot twelve six stools", "12 six stools"],
])("ends the number without punctuation in %j", (transcript, expected) => {
  expect(summarizeRows(transcript)).toEqual([expected]);
});

test.each([
  ["lot thirty four stools", ["34? stools"]],
  ["lot 3 gate|black four sled", ["3 gate", "4? sled"]],
  ["lot 3 gate|lots of red sled", ["3? gate lots of red sled"]],
  ["Lot 3, gate, estimate 40.|To 60.", ["3? gate to 60"]],
  ["Lot 3, gate, quantity 2, make that 4", ["3? gate make that 4"]],
  ["Lot ate, sled", ["8? sled"]],
  ["lot thirty for, sled", ["34? sled"]],
  ["lot 9 a sled", ["9? a sled"]],
  ["Lot 3, gate.|Lock 4, sled.", ["3 gate", "4? sled"]],
  ["Lot 3, gate.|4, sled.", ["3 gate", "4? sled"]],
  ["lot 3 tool box lot 4 sled", ["3 tool box", "4? sled"]],
  ["lot 3 gate next door knocker", ["3 gate", "4? door knocker"]],
  ["Lot 3, gate. Next lot two stools.", ["3 gate", "4? two stools"]],
  ["Lot 3, gate. Next. Next, sled.", ["3 gate", "5? sled"]],
  ["Lot 3, gate. Lot 3, sled.", ["3 gate", "3? sled"]],
  ["Lot 13, gate. Lot 40, sled.", ["13 gate", "40? sled"]],
  ["Lot 6, gate. Lot 72 stools.", ["6 gate", "72? stools"]],
  ["Lot 3, gate. Lot 90, sign. Lot 5, sled.", ["3 gate", "90? sign", "5 sled"]],
  ["Lot 3, gate, estimate 90 to 30", ["3? gate"]],
  ["Lot 3, gate, estimate unknown", ["3? gate estimate unknown"]],
  [
    "Lot 3, gate, deep scratch that runs across",
    ["3? gate, deep scratch that runs across"],
  ],
])("raises a doubt for %j", (transcript, expected) => {
  expect(summarizeRows(transcript)).toEqual(expected);
});

test("a doubt states both readings", () => {
  expect(parseTranscript("lot thirty four stools")[0].doubt).toBe(
    "Lot 34, or lot 30 with four stools?",
  );
});

test.each([
  ["reserve 500", { reserve: "500" }],
  ["start $25", { startingBid: "25" }],
  ["start the bidding at fifty", { startingBid: "50" }],
  ["est. $100-$150", { estimateLow: "100", estimateHigh: "150" }],
  [
    "low estimate 100, high estimate 200",
    { estimateLow: "100", estimateHigh: "200" },
  ],
  ["8' x 10'", { dimensions: "8 ft by 10 ft" }],
  ["dims 60W x 30D x 29H", { dimensions: "60W by 30D by 29H" }],
  ["42 inches wide, 18 deep", { dimensions: "42 inches wide by 18 deep" }],
  ["measures 12 inches across", { dimensions: "12 inches across" }],
  ["cond good, loc barn", { condition: "good", location: "barn" }],
  ["quantity of twelve", { quantity: 12 }],
  ["estimate $2,000-$2,500", { estimateLow: "2000", estimateHigh: "2500" }],
  [
    "estimate four to six thousand dollars",
    { estimateLow: "4000", estimateHigh: "6000" },
  ],
  [
    "estimated between fifty and a hundred",
    { estimateLow: "50", estimateHigh: "100" },
  ],
  [
    "estimate one fifty to two fifty",
    { estimateLow: "150", estimateHigh: "250" },
  ],
  ["estimate.|30 to 50.", { estimateLow: "30", estimateHigh: "50" }],
  ["opening bid twelve dollars and fifty cents", { startingBid: "12.50" }],
  [
    "forty two by 18 by 34 and a half inches",
    { dimensions: "42 by 18 by 34.5 inches" },
  ],
  ["42x18x34 inches", { dimensions: "42 by 18 by 34 inches" }],
  ["dimensions, 3 feet long", { dimensions: "3 feet long" }],
  [
    "consignor Hale, location north loft",
    { consigner: "Hale", location: "north loft" },
  ],
  ["condition good location shed", { condition: "good", location: "shed" }],
  ["condition okay, quantity 2", { condition: "okay", quantity: 2 }],
  [
    "description, red paint, steel runners",
    { description: "red paint, steel runners" },
  ],
])("parses the details in %j", (details, expected) => {
  expect(parseTranscript(`Lot 3, sled, ${details}`)).toEqual([
    { lotNumber: "3", title: "sled", ...expected },
  ]);
});

test("a long title ends at a clause and continues in the description", () => {
  const clause = "cherry corner cupboard with twelve original glass panes";
  const text = `${clause}, two lower doors and a carved crown`;
  expect(parseTranscript(text)).toEqual([
    { lotNumber: "50", title: clause, description: text },
  ]);
});

test.each([
  ["Lot 3, gate.|Next, sign.|Scratch that.|Next, sled.", ["3 gate", "4 sled"]],
  ["Lot 3, gate, scratch that, sled.", ["3 sled"]],
  ["Lot 3, gate.|Lot 9.|Scratch that.|Next, sled.", ["3 gate", "4 sled"]],
  ["Scratch that.", []],
])("reverts the last phrase in %j", (transcript, expected) => {
  expect(summarizeRows(transcript)).toEqual(expected);
});

test("speech between pause and resume creates no rows", () => {
  expect(
    summarizeRows(
      "Lot 3, gate. Pause.|Move lot 9 next.|Okay, resume. Next, sled.",
    ),
  ).toEqual(["3 gate", "4 sled"]);
});

test("speech during a pause can be applied later", () => {
  const paused = applyUtterance(createDictation(1), {
    text: "Pause. Lot 9, sled.",
  });
  expect(applyPausedUtterances(paused).rows).toMatchObject([
    { lotNumber: "9", fields: { title: "sled" } },
  ]);
});

describe("properties", () => {
  const options = { seed: 5, numRuns: 500 };

  test("every number up to 9,999 in words parses back", () => {
    for (let value = 1; value <= 9999; value += 1)
      expect(summarizeRows(`lot ${spellNumber(value)}, sled`)).toEqual([
        `${value} sled`,
      ]);
  });

  test("any input yields titles within the length limit", () => {
    const utterances = fc.array(
      fc.oneof(
        fc.string({ unit: "binary" }),
        fc.string({ maxLength: 300, size: "max" }),
      ),
    );
    fc.assert(
      fc.property(utterances, texts =>
        parseDictation(texts, { nextLotNumber: 1 }).every(
          row => row.title.length <= 80,
        ),
      ),
      options,
    );
  });

  test("no word outside the command vocabulary is lost", () => {
    const vocabulary =
      "lot next quantity estimate condition description location consigner dimensions to by of a the and twenty two hundred 7 12B inches , . |".split(
        " ",
      );
    const wordLists = fc.array(
      fc.option(fc.constantFrom(...vocabulary), { freq: 3 }),
      { maxLength: 60, size: "max" },
    );
    fc.assert(
      fc.property(wordLists, wordList => {
        const words = wordList.map((word, index) => word ?? `noun${index}x`);
        const output = JSON.stringify(
          parseTranscript(words.join(" ")).map(row => ({
            ...row,
            doubt: undefined,
          })),
        );
        return words.every(
          word => !word.startsWith("noun") || output.includes(word),
        );
      }),
      options,
    );
  });
});
