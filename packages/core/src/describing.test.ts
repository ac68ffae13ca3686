import { expect, test } from "vitest";

import { getBatchProgress, getReviewStatus } from "./describing";
import { LOT_DEFAULTS } from "./entities/lot";

test.each([
  [{ aiFields: [] }, "none"],
  [{ aiFields: ["title"] }, "checkWording"],
  [{ aiFields: ["title"], aiHint: "it is antique" }, "aiDraft"],
  [{ isLibraryCopy: true }, "libraryCopy"],
  [{ isLibraryCopy: true, isApproved: true }, "approved"],
  [{ aiFields: ["title"], isApproved: true }, "approved"],
])("an Antique Chair with %j has review status %s", (fields, expected) => {
  expect(
    getReviewStatus({ ...LOT_DEFAULTS, title: "Antique Chair", ...fields }),
  ).toBe(expected);
});

test("the remaining time follows the batch's rate so far", () => {
  const batch = { id: "batch", startedAt: "2030-01-01T00:00:00Z" };
  const lots = ["done", "running", "queued"].map(aiStatus => ({
    aiStatus,
    aiBatchId: "batch",
    updatedAt: "2030-01-01T00:00:10Z",
  }));
  expect(getBatchProgress(batch, lots).remainingMs).toBe(20_000);
});
