import { createTestLot } from "@lotwright/dev/testing/test-catalog";
import {
  createColleague,
  generateEmail,
  TEST_PASSWORD,
} from "@lotwright/dev/testing/test-users";

import {
  getButton,
  getField,
  getLotPath,
  getVisibleText,
  pressButton,
} from "./support/actions";
import { expect, test } from "./support/fixtures";

test("an invited photographer joins, and can neither edit a description nor export", {
  tag: "@desktop",
}, async ({ admin, smtp, openDevice }) => {
  await createTestLot(admin);
  const email = generateEmail();
  const adminPage = await openDevice(admin, "/team");
  await pressButton(adminPage, "Invite");
  await getField(adminPage, "Email").fill(email);
  await adminPage.getByRole("radio", { name: "Photographer" }).click();
  await pressButton(adminPage, "Send invite");

  const page = await openDevice(null, (await smtp.takeMessage(email)).path);
  await expect(page.getByText("Join Test Auctions")).toBeVisible();
  await getField(page, "Your name").fill("Jo Tanaka");
  await getField(page, "Password").fill(TEST_PASSWORD);
  await pressButton(page, "Accept invite");
  await pressButton(page, /Spring Sale/);

  await expect(getField(page, "Description")).not.toBeEditable();
  await expect(getButton(page, "Export")).toHaveCount(0);
});

test("a colleague's open lot and field are marked until they leave", {
  tag: "@phone",
}, async ({ server, admin, openDevice }) => {
  const lot = await createTestLot(admin, { lotNumber: "4" });
  const colleaguePage = await openDevice(
    await createColleague(server, admin, "cataloger", "Maya"),
    getLotPath(lot),
  );
  await getField(colleaguePage, "Title").focus();

  const page = await openDevice(admin, `/auction/${lot.auctionId}`);
  await expect(
    getButton(page, /^Lot 4,/).getByLabel("Here now: Maya"),
  ).toBeVisible();
  await pressButton(page, /^Lot 4,/);
  await expect(page.getByText("being edited by Maya")).toBeVisible();

  await colleaguePage.close();
  await expect(page.getByText("being edited by Maya")).toBeHidden();
});

test("a conflict tells both editors, and the replaced value can be restored", {
  tag: "@phone",
}, async ({ server, admin, openDevice }) => {
  const lot = await createTestLot(admin);
  const page = await openDevice(admin, getLotPath(lot));
  const colleaguePage = await openDevice(
    await createColleague(server, admin, "cataloger", "Maya"),
    getLotPath(lot),
  );
  await getField(page, "Title").focus();
  await page.context().setOffline(true);
  await getField(page, "Title").fill("Pine chest");
  await getField(colleaguePage, "Title").fill("Oak chest");
  const getServerLot = () => admin.api.lot.get({ id: lot.id });
  await expect.poll(getServerLot).toMatchObject({ title: "Oak chest" });

  await page.context().setOffline(false);

  await expect(page.getByText("Your edit replaced Maya's title")).toBeVisible();
  await expect(
    colleaguePage.getByText("Ada Admin's edit replaced your title on lot 1"),
  ).toBeVisible();
  await pressButton(colleaguePage, "Restore mine");
  await expect.poll(getServerLot).toMatchObject({ title: "Oak chest" });
});

test("a link opened while signed out opens after sign-in", {
  tag: "@phone",
}, async ({ admin, openDevice }) => {
  const lot = await createTestLot(admin, { title: "Oak chest" });
  const page = await openDevice(null, getLotPath(lot));
  await getField(page, "Email").fill(admin.member.email);
  await getField(page, "Password").fill(TEST_PASSWORD);
  await pressButton(page, "Sign in");

  await expect(getField(page, "Title")).toHaveValue("Oak chest");
  await pressButton(page, "Back");
  await expect(getVisibleText(page, "Spring Sale")).toBeVisible();
});
