import sharp from "sharp";
import { afterAll, beforeEach, expect, test } from "vitest";

import {
  createCompletion,
  DEFAULT_MODEL_ANSWER,
  listRequestImages,
  startModelServer,
} from "@lotwright/dev/testing/model-server";
import {
  createJpeg,
  createTestLot,
  uploadTestPhoto,
} from "@lotwright/dev/testing/test-catalog";
import { startTestServer } from "@lotwright/dev/testing/test-server";
import { createAdmin } from "@lotwright/dev/testing/test-users";

const model = await startModelServer();
const server = await startTestServer({ environment: model.environment });
afterAll(() => server.close().then(model.close));
beforeEach(model.reset);
const admin = await createAdmin(server);

async function createLotWithPhoto(fields) {
  const lot = await createTestLot(admin, fields);
  await uploadTestPhoto(admin, lot.id);
  return lot;
}

async function describeAndWait({ id }, overwrite) {
  await admin.api.describing.describeLot({ id, overwrite });
  await expect
    .poll(async () => (await admin.api.lot.get({ id })).aiStatus)
    .toMatch(/done|failed/);
  return admin.api.lot.get({ id });
}

test("of more than four photos, the first three and the last are sent", async () => {
  const lot = await createTestLot(admin);
  for (const width of [10, 20, 30, 40, 50, 60])
    await uploadTestPhoto(admin, lot.id, await createJpeg("red", width));
  await describeAndWait(lot);

  const images = await Promise.all(
    listRequestImages(model.requests[0]).map(image => sharp(image).metadata()),
  );
  expect(images.map(image => image.width)).toEqual([10, 20, 30, 60]);
});

test("private notes are not sent to the model", async () => {
  await describeAndWait(
    await createLotWithPhoto({ privateNotes: "owes us money" }),
  );
  expect(JSON.stringify(model.requests[0])).not.toContain("owes us money");
});

test("a person's title is kept by default", async () => {
  const lot = await describeAndWait(
    await createLotWithPhoto({ title: "My title" }),
  );
  expect(lot).toMatchObject({
    title: "My title",
    description: DEFAULT_MODEL_ANSWER.description,
    aiFields: ["description"],
  });
});

test("overwrite replaces a person's title", async () => {
  expect(
    await describeAndWait(
      await createLotWithPhoto({ title: "My title" }),
      true,
    ),
  ).toMatchObject(DEFAULT_MODEL_ANSWER);
});

test("an answer for a lot that was edited meanwhile becomes a suggestion", async () => {
  const lot = await createLotWithPhoto();
  model.handleRequest = async () => {
    await admin.api.lot.update({
      id: lot.id,
      baseVersion: lot.version,
      title: "Typed meanwhile",
    });
    return createCompletion();
  };
  expect(await describeAndWait(lot, true)).toMatchObject({
    title: "Typed meanwhile",
    description: "",
    aiSuggestion: DEFAULT_MODEL_ANSWER,
  });
});

test("a model error fails the lot with a reason", async () => {
  model.handleRequest = () => new Response("bad request", { status: 400 });
  expect(await describeAndWait(await createLotWithPhoto())).toMatchObject({
    aiStatus: "failed",
    aiError: expect.stringContaining("AI server"),
  });
});

test("a hint reaches the model as a known fact", async () => {
  const { id } = await createLotWithPhoto();
  await admin.api.describing.describeLot({ id, hint: "walnut, not oak" });
  await expect
    .poll(() => JSON.stringify(model.requests))
    .toContain("correction: walnut, not oak");
});

test("the text before an AI write is restored with its authorship", async () => {
  const { id } = await describeAndWait(
    await createLotWithPhoto({ title: "My title" }),
    true,
  );
  expect(await admin.api.describing.restoreLotText({ id })).toMatchObject({
    title: "My title",
    description: "",
    aiFields: [],
  });
});

test("a preview uses unsaved instructions", async () => {
  const { id } = await createLotWithPhoto();
  await admin.api.describing.previewLotText({
    id,
    auctionInstructions: "Be brief",
  });
  expect(model.requests[0].messages[0].content).toMatch(/^Be brief/);
});

test("a preview leaves the lot unchanged", async () => {
  const lot = await createLotWithPhoto();
  await admin.api.describing.previewLotText({ id: lot.id });
  expect(await admin.api.lot.get({ id: lot.id })).toEqual(lot);
});

test("auction text is generated from the first 200 lot titles", async () => {
  const { id } = await admin.api.auction.create({ title: "Sale" });
  for (let number = 1; number <= 201; number += 1)
    await createTestLot(admin, { auctionId: id, title: `Item ${number}` });
  await admin.api.describing.generateAuctionText({ id });
  expect(model.requests[0].messages[1].content[0].text).toMatch(
    /^Lot titles:\nItem 1\n.*Item 200$/s,
  );
});

test("the auction's platform sets the title length in the prompt", async () => {
  const { id } = await admin.api.auction.create({
    title: "Sale",
    platform: "hibid",
  });
  await describeAndWait(await createLotWithPhoto({ auctionId: id }));
  expect(JSON.stringify(model.requests[0])).toContain("at most 50 characters");
});
