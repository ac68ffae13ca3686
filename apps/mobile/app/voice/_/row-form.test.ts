import { expect, test } from "vitest";

import { applyUtterance, createDictation } from "@lotwright/core/dictation";

import { applyFormValues, getFormValues } from "./row-form";

test("saving the form retains what was dictated while it was open", () => {
  const opened = applyUtterance(createDictation(1), { text: "Lot 3, sled" });
  const [row] = opened.rows;
  const continued = applyUtterance(opened, { text: "with runners" });

  const saved = applyFormValues(continued, row, {
    ...getFormValues(row),
    quantity: "2",
  });

  expect(saved.rows[0].fields).toEqual({
    title: "sled with runners",
    quantity: 2,
  });
});
