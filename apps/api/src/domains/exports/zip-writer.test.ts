import JSZip from "jszip";
import { expect, test } from "vitest";

import { generateZip } from "./zip-writer";

test("an archive past the 16-bit entry count is readable as Zip64", async () => {
  const entries = Array.from({ length: 65_536 }, (_item, index) => ({
    filename: `${index}.jpg`,
    chunks: [],
  }));
  const chunks = [];
  for await (const chunk of generateZip(entries)) chunks.push(chunk);
  const zip = await JSZip.loadAsync(Buffer.concat(chunks));
  expect(Object.keys(zip.files)).toHaveLength(entries.length);
});
