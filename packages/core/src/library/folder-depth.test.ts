import { expect, test } from "vitest";

import { getFolderError } from "./folders";

function buildChain(prefix, length) {
  return Array.from({ length }, (_folder, index) => ({
    id: `${prefix}${index + 1}`,
    name: prefix,
    parentId: index === 0 ? null : `${prefix}${index}`,
  }));
}

test("a folder can be created at depth 20", () => {
  expect(
    getFolderError(buildChain("a", 19), { name: "New", parentId: "a19" }),
  ).toBeNull();
});

test("a move that takes a descendant to depth 21 is rejected", () => {
  const folders = [...buildChain("a", 19), ...buildChain("b", 2)];
  expect(
    getFolderError(folders, { id: "b1", name: "b", parentId: "a19" }),
  ).toBe("Folders can nest up to 20 deep");
});
