import { expect, test } from "vitest";

import { consignerFieldsSchema } from "./consigner";

const { commissionPct } = consignerFieldsSchema.shape;

test.each(["12.5", "12,5", "12.5 %"])("reads the commission %j", text => {
  expect(commissionPct.parse(text)).toBe("12.5");
});

test.each(["101", "1,000", "%"])("rejects the commission %j", text => {
  expect(commissionPct.safeParse(text).success).toBe(false);
});
