import {
  blockReplies,
  createCompletion,
  DEFAULT_MODEL_ANSWER,
} from "@lotwright/dev/testing/model-server";
import {
  createPhotographedAuction,
  listAiStatuses,
} from "@lotwright/dev/testing/test-auction";

import {
  chooseMenuItem,
  getButton,
  getField,
  getLotPath,
  getVisibleText,
  pressButton,
} from "./support/actions";
import { expect, test } from "./support/fixtures";

async function listFieldValues(admin, id, field) {
  return (await admin.api.lot.list({ id })).items.map(lot => lot[field]);
}

async function createDescribedAuction(admin, lotCount) {
  const auction = await createPhotographedAuction(admin, lotCount);
  await admin.api.describing.describeAll({ id: auction.id });
  await expect
    .poll(() => listAiStatuses(admin, auction.id))
    .toEqual(Array(lotCount).fill("done"));
  return auction;
}

test("Describe all shows its progress until Stop", { tag: "@phone" }, async ({
  admin,
  model,
  openDevice,
}) => {
  const { id } = await createPhotographedAuction(admin, 4);
  blockReplies(model);
  const page = await openDevice(admin, `/auction/${id}`);

  await pressButton(page, "Describe all");
  await expect(page.getByText("Describing 1 of 4")).toBeVisible();
  await pressButton(page, "Stop");

  await expect(page.getByText("Describing 1 of 4")).toBeHidden();
  expect(await listAiStatuses(admin, id)).toEqual(Array(4).fill("none"));
});

test("Retry failed finishes a batch after an outage", {
  tag: "@phone",
}, async ({ admin, model, openDevice }) => {
  const { id } = await createPhotographedAuction(admin, 4);
  model.handleRequest = () => new Response("", { status: 404 });
  const page = await openDevice(admin, `/auction/${id}`);
  await pressButton(page, "Describe all");
  await expect(page.getByRole("alert")).toContainText("4 lots left");

  model.reset();
  await pressButton(page, "Retry failed");

  await expect(page.getByRole("radio", { name: "To review 4" })).toBeVisible();
});

test("a filter's lots are approved by keyboard at full size", {
  tag: "@desktop",
}, async ({ admin, openDevice }) => {
  const { id, lots } = await createDescribedAuction(admin, 3);
  await admin.api.lot.update({
    id: lots[1].id,
    baseVersion: 0,
    isApproved: true,
  });
  const page = await openDevice(admin, `/auction/${id}`);
  await page.getByRole("radio", { name: "To review 2" }).press("Enter");

  await page.keyboard.press("f");
  await expect(page.getByText("Photo 1 of 1")).toBeVisible();
  await page.keyboard.press("Control+Enter");
  await expect(page).toHaveURL(new RegExp(lots[2].id));
  await page.keyboard.press("Control+Enter");

  await expect
    .poll(() => listFieldValues(admin, id, "isApproved"))
    .toEqual([true, true, true]);
});

test("a hint supports a claim that was flagged", { tag: "@phone" }, async ({
  admin,
  model,
  openDevice,
}) => {
  model.handleRequest = () =>
    createCompletion({ title: "Sterling Spoon", description: "A spoon." });
  const { lots } = await createDescribedAuction(admin, 1);
  const page = await openDevice(admin, getLotPath(lots[0]));
  await expect(getVisibleText(page, "“Sterling”: Photos cannot")).toBeVisible();

  await pressButton(page, "Regenerate");
  await getField(page, "Hint").fill("It is sterling");
  await getField(page, "Hint").press("Enter");

  await expect(getVisibleText(page, "AI draft")).toBeVisible();
});

test("a starting bid set on a shift-clicked range can be undone", {
  tag: "@desktop",
}, async ({ admin, openDevice }) => {
  const { id } = await createPhotographedAuction(admin, 4);
  const page = await openDevice(admin, `/auction/${id}`);
  const listBids = () => listFieldValues(admin, id, "startingBid");

  await getButton(page, /^Lot 3,/).click({ modifiers: ["Shift"] });
  await pressButton(page, "Set starting bid");
  await getField(page.getByRole("dialog"), "Starting bid").fill("$25");
  await pressButton(page, "Apply");
  await expect.poll(listBids).toEqual(["25.00", "25.00", "25.00", null]);

  await pressButton(page, "Undo");
  await expect.poll(listBids).toEqual([null, null, null, null]);
});

test("generated auction text is edited before it is applied", {
  tag: "@phone",
}, async ({ admin, openDevice }) => {
  const { id } = await createDescribedAuction(admin, 1);
  const page = await openDevice(admin, `/auction/${id}`);

  await chooseMenuItem(page, "Auction actions", "Generate auction text");
  await getField(page, "Auction title").fill("Glass Sale");
  await pressButton(page, "Apply");

  await expect
    .poll(() => admin.api.auction.get({ id }))
    .toMatchObject({ ...DEFAULT_MODEL_ANSWER, title: "Glass Sale" });
});
