import { DrizzleQueryError } from "drizzle-orm";
import { expect, test } from "vitest";

import { createLogger } from "./logger";

test("a logged query error omits parameters and row values", () => {
  const lines = [];
  const logger = createLogger("error", { write: line => lines.push(line) });
  const cause = Object.assign(new Error("violates check constraint"), {
    detail: "Failing row contains (secret)",
  });

  logger.error(
    { err: new DrizzleQueryError("insert", ["secret"], cause) },
    "Job failed",
  );

  expect(lines[0]).toContain("violates check constraint");
  expect(lines[0]).not.toContain("secret");
});
