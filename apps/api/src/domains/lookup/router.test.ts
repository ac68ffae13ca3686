import { afterAll, expect, test } from "vitest";

import { parseBarcode } from "@lotwright/core/barcode";
import {
  LOOKUP_CODES,
  startLookupServer,
} from "@lotwright/dev/testing/lookup-server";
import { renderBarcodePhoto } from "@lotwright/dev/testing/test-barcodes";
import { createTestLot } from "@lotwright/dev/testing/test-catalog";
import { startTestServer } from "@lotwright/dev/testing/test-server";
import { createAdmin } from "@lotwright/dev/testing/test-users";
import { rateLimits } from "@/api/db/schema/accounts";

const source = await startLookupServer();
const server = await startTestServer({
  environment: { ...source.environment, LOOKUP_TIMEOUT_SECONDS: "3" },
});
const admin = await createAdmin(server);
const lookUpCode = code => admin.api.lookup.find({ code });
afterAll(() => server.close().then(source.close));

test("an ISBN-10 finds the book by its ISBN-13", async () => {
  expect((await lookUpCode("0-14-143951-3")).item).toMatchObject({
    title: "Pride and Prejudice",
    description: expect.stringContaining("Author: Jane Austen"),
  });
});

test("a repeated lookup is answered from the cache", async () => {
  await lookUpCode(LOOKUP_CODES.book);
  const requestCount = source.requests.length;
  await lookUpCode(LOOKUP_CODES.book);
  expect(source.requests).toHaveLength(requestCount);
});

test.each([
  ["an unknown book", "9780804429573", "notFound"],
  ["an unknown product", "4006381333931", "notFound"],
  ["a source error", LOOKUP_CODES.failing, "unavailable"],
  ["a timeout", LOOKUP_CODES.unresponsive, "unavailable"],
])("%s (%s) gives %s", async (_name, code, status) => {
  expect(await lookUpCode(code)).toMatchObject({ status });
});

test("a saved lot with the same UPC is offered beside the product", async () => {
  const lot = await createTestLot(admin, {
    title: "Our oven",
    barcode: "012345678905",
  });
  await admin.api.savedLot.save({ lotId: lot.id });
  expect(await lookUpCode(LOOKUP_CODES.product)).toMatchObject({
    item: { title: "Dutch Oven" },
    alternatives: [{ title: "Our oven", source: "savedLot" }],
  });
});

test("a custom code finds only the company's own lots", async () => {
  await createTestLot(admin, { title: "Ours", barcode: "INV-7" });
  await createTestLot(await createAdmin(server), {
    title: "Theirs",
    barcode: "INV-7",
  });
  expect(await lookUpCode("inv-7")).toMatchObject({
    item: { title: "Ours" },
    alternatives: [],
  });
});

test("the product source gets at most 15 requests a minute", async () => {
  await server.context.database.delete(rateLimits);
  const codes = Array.from({ length: 200 }, (_item, index) =>
    String(5e12 + index),
  );
  const requestCount = source.requests.length;
  await Promise.all(
    codes.filter(code => parseBarcode(code).gtin).map(lookUpCode),
  );
  expect(source.requests).toHaveLength(requestCount + 15);
});

test("the server reads a barcode from a photo", async () => {
  const file = new File(
    [await renderBarcodePhoto("INV-7", "Code128")],
    "label.jpg",
  );
  expect(await admin.api.lookup.readPhoto({ file })).toEqual({ code: "INV-7" });
});
