import { expect, test } from "vitest";
import writeXlsxFile from "write-excel-file/node";

import { getMappingError } from "./headers";
import { parseNumberCell } from "./numbers";
import { readTable } from "./table";

function readContent(content, options = {}) {
  return readTable(Buffer.from(content), {
    platform: "hibid",
    type: "auction",
    ...options,
  });
}

test.each([
  ["commas", "Lot Number,Title\n1,Anvil\n2,Vise"],
  ["tabs", "LotNum\tTitle\r\n1\tAnvil\r\n2\tVise\r\n"],
  [
    "a title row and empty rows",
    "\ufeffSale, May\n;\n LOT # ;lead\n1;Anvil\n;\n2;Vise",
  ],
  ["mixed line endings", 'Lot No.,TITLE\r\n1,"Anvil"\r\n2,Vise\n'],
])("a file with %s reads like a clean one", async (_name, content) => {
  const { mapping, rows } = await readContent(content);
  expect([mapping, ...rows.map(row => row.cells)]).toEqual([
    ["lotNumber", "title"],
    ["1", "Anvil"],
    ["2", "Vise"],
  ]);
});

test("an XLSX number is read without floating-point noise", async () => {
  const workbook = await writeXlsxFile([
    ["Lot", "LowEst"],
    ["007", 0.1 + 0.2],
  ]).toBuffer();
  expect((await readContent(workbook)).rows).toEqual([
    { rowNumber: 2, cells: ["007", "0.3"] },
  ]);
});

test("a file with no header keeps its first row", async () => {
  expect((await readContent("1,SOLD\n2,PASSED")).rows).toHaveLength(2);
});

test("the chosen encoding is used", async () => {
  const bytes = Buffer.from("Lot,Title\n1,\x93S\xe8vres\x94", "latin1");
  const { rows } = await readContent(bytes, { encoding: "windows-1252" });
  expect(rows[0].cells[1]).toBe("“Sèvres”");
});

test.each([
  ["not valid UTF-8", Buffer.from("Lot,Title\n1,S\xe8vres", "latin1")],
  ["Row 2 has a quotation mark", 'Lot,Title\n1,"Anvil\n2,Vise'],
  ["10,000 rows", `Lot\n${"1\n".repeat(10_001)}`],
  ["no rows", "Lot,Title\n"],
])("a file is refused with %j", async (message, content) => {
  await expect(readContent(content)).rejects.toThrow(message);
});

test("two columns for one field are a mapping error", () => {
  expect(getMappingError(["lotNumber", "title", "title"], "auction")).toContain(
    "Two columns",
  );
});

test.each([
  ["$1,200.00", false, { amount: "1200.00" }],
  ["1,200", false, { amount: "1200.00" }],
  ["1.200,50", true, { amount: "1200.50" }],
  ["1 200,5 €", true, { amount: "1200.50" }],
  ["1.200", true, { amount: "1200.00" }],
  ["1.200", false, { error: "ambiguous" }],
  ["1,200", true, { error: "ambiguous" }],
  ["-5", false, { error: "invalid" }],
])(
  "%j with usesDecimalComma=%s parses to %j",
  (cell, usesDecimalComma, expected) => {
    expect(parseNumberCell(cell, usesDecimalComma)).toEqual(expected);
  },
);
