import { inspect } from "node:util";

import { expect, test } from "vitest";

import { redactError } from "./redact-error";

test.each([
  new Error("No member maya@example.com"),
  new Error("Invalid title:\n    at the Oak dresser (1890)"),
  new Error("Request failed", { cause: "Oak dresser" }),
  "maya@example.com",
])("a report holds no user text from %s", thrown => {
  expect(inspect(redactError(thrown))).not.toMatch(/maya|Oak/);
});

test("a report keeps the error's type and stack frames", () => {
  expect(redactError(new TypeError("Oak dresser")).stack).toMatch(
    /^TypeError\n.*redact-error\.test\.ts/,
  );
});
