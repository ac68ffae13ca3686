import { expect, test } from "vitest";

import { formatCsv } from "./csv";

test("quotes, commas and newlines follow RFC 4180", () => {
  expect(formatCsv([['12" bowl, blue', "a\nb", null, 3]])).toBe(
    '"12"" bowl, blue","a\nb",,3\r\n',
  );
});

test.each(["=1+1", "@SUM(A1)", "+1+1", "-A1", " =1", "- cmd|' /C calc'!A0"])(
  "the formula %j is escaped",
  cell => {
    expect(formatCsv([[cell]])).toBe(`"'${cell}"\r\n`);
  },
);

test("a bullet point is not escaped", () => {
  expect(formatCsv([["- chip on rim"]])).toBe("- chip on rim\r\n");
});
