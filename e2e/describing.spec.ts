import sharp from "sharp";

import {
  DEFAULT_MODEL_ANSWER,
  listRequestImages,
} from "@lotwright/dev/testing/model-server";
import {
  createJpeg,
  createTestLot,
  uploadTestPhoto,
} from "@lotwright/dev/testing/test-catalog";

import { getField, getLotPath, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

test("AI describe sends the instructions and four 1024 px photos, and fills the lot", async ({
  admin,
  model,
  openDevice,
}) => {
  await admin.api.company.update({ aiInstructions: "Use American spelling" });
  const auction = await admin.api.auction.create({
    title: "Sale",
    aiInstructions: "mention condition",
  });
  const lot = await createTestLot(admin, { auctionId: auction.id });
  const jpeg = await createJpeg("red", 2000, 1500);
  for (let count = 0; count < 5; count += 1)
    await uploadTestPhoto(admin, lot.id, jpeg);
  const page = await openDevice(admin, getLotPath(lot));

  await pressButton(page, "AI describe");

  await expect(getField(page, "Title")).toHaveValue(DEFAULT_MODEL_ANSWER.title);
  await expect(getField(page, "Description")).toHaveValue(/condition/i);
  expect((await admin.api.lot.get({ id: lot.id })).aiStatus).toBe("done");

  const [request] = model.requests;
  expect(request.messages[0].content).toMatch(
    /^Use American spelling\s+mention condition\s+.*80 characters/s,
  );
  const images = await Promise.all(
    listRequestImages(request).map(image => sharp(image).metadata()),
  );
  expect(images).toMatchObject(
    Array(4).fill({ format: "jpeg", width: 1024, height: 768 }),
  );
});

test("a failed description can be retried", { tag: "@phone" }, async ({
  admin,
  model,
  openDevice,
}) => {
  const lot = await createTestLot(admin);
  await uploadTestPhoto(admin, lot.id);
  model.handleRequest = () => new Response("", { status: 400 });
  const page = await openDevice(admin, getLotPath(lot));
  await pressButton(page, "AI describe");
  await expect(page.getByRole("alert")).toContainText("AI server");

  model.reset();
  await pressButton(page, "Retry");

  await expect(getField(page, "Title")).toHaveValue(DEFAULT_MODEL_ANSWER.title);
});

test("AI describe asks before it overwrites a typed title", {
  tag: "@desktop",
}, async ({ admin, openDevice }) => {
  const lot = await createTestLot(admin);
  await uploadTestPhoto(admin, lot.id);
  const page = await openDevice(admin, `/auction/${lot.auctionId}`);
  await getField(page, "Title").fill("My title");

  await pressButton(page, "AI describe");
  await pressButton(page, "Keep mine and fill the rest");

  await expect(getField(page, "Description")).toHaveValue(
    DEFAULT_MODEL_ANSWER.description,
  );
  await expect(getField(page, "Title")).toHaveValue("My title");
});

test("an auction with only photos offers to describe them", {
  tag: "@phone",
}, async ({ admin, openDevice }) => {
  const lot = await createTestLot(admin);
  await uploadTestPhoto(admin, lot.id);
  const page = await openDevice(admin, `/auction/${lot.auctionId}`);
  await pressButton(page, "Describe 1 lot");
  await expect(page.getByText(DEFAULT_MODEL_ANSWER.title)).toBeVisible();
});
