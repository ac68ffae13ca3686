import { afterAll, expect, test } from "vitest";

import { uploadTestPhoto } from "@lotwright/dev/testing/test-catalog";
import { runTestImport } from "@lotwright/dev/testing/test-imports";
import { startTestServer } from "@lotwright/dev/testing/test-server";
import { createTeam } from "@lotwright/dev/testing/test-users";

const server = await startTestServer();
afterAll(() => server.close());
const [admin, photographer] = await createTeam(server, [
  "admin",
  "photographer",
]);
const { api } = admin;

const LOTS_CSV =
  "Lot,Title,Quantity,Seller Code\n1,Dresser,1,MIL\n2,Goblets,6,MIL\n10,Lamp,1,RIV";

async function importSale(csv, type = "unsold") {
  const { auctionId } = await runTestImport(admin, LOTS_CSV);
  const { problems } = await runTestImport(admin, csv, { auctionId, type });
  const { items: lots } = await api.lot.list({ id: auctionId });
  return { auctionId, problems, lots };
}

async function listPickItems(auctionId, user = admin) {
  return (await user.api.pickListItem.list({ id: auctionId })).items;
}

test("results set each lot's result and total hammer price", async () => {
  const { lots } = await importSale(
    'Lot Number,Clerk Status,Hammer Price,Quantity Sold\n1,SOLD,"$1,350.00",1\n2,sold,4.50,6\n10,PASSED,0.00,0',
  );
  expect(lots.map(lot => [lot.saleResult, lot.hammerPrice])).toEqual([
    ["sold", "1350.00"],
    ["sold", "27.00"],
    ["unsold", null],
  ]);
});

test("a lot that the results omit is not marked unsold", async () => {
  const { lots } = await importSale("Lot Number,Sale Price\n1,40");
  expect(lots.map(lot => lot.saleResult)).toEqual(["sold", null, null]);
});

test("an unmatched row is a problem", async () => {
  const { problems } = await importSale("Lot\n1\n99");
  expect(problems).toEqual([{ rowNumber: 3, message: "There is no lot 99" }]);
});

test("the pick sheet CSV is grouped by bidder and sorted by lot", async () => {
  const { auctionId } = await importSale(
    "Lot,Bidder\n1,112\n10,007\n2,007",
    "pickList",
  );
  const csv = await (
    await api.export.getPickSheetsCsv({ id: auctionId })
  ).text();
  expect(csv.trim().split("\r\n").slice(1)).toEqual([
    "007,,2,Goblets,6,,No",
    "007,,10,Lamp,1,,No",
    "112,,1,Dresser,1,,No",
  ]);
});

test("importing a pick list again keeps its items picked", async () => {
  const { auctionId } = await importSale("Lot,Bidder\n1,007", "pickList");
  const [{ id, version }] = await listPickItems(auctionId);
  await api.pickListItem.update({ id, baseVersion: version, picked: true });
  await runTestImport(admin, "Lot,Bidder\n1,7", {
    auctionId,
    type: "pickList",
  });
  expect(await listPickItems(auctionId)).toMatchObject([{ id, picked: true }]);
});

test("a corrected bidder replaces the earlier one", async () => {
  const { auctionId } = await importSale("Lot,Bidder\n1,7", "pickList");
  await runTestImport(admin, "Lot,Bidder\n1,8", {
    auctionId,
    type: "pickList",
  });
  expect(await listPickItems(auctionId)).toMatchObject([{ bidderNumber: "8" }]);
});

test("a photographer gets no bidder names", async () => {
  const { auctionId } = await importSale(
    "Lot,Paddle Number,First Name,Last Name\n1,7,Jo,Ng",
  );
  expect(await listPickItems(auctionId)).toMatchObject([
    { bidderName: "Jo Ng" },
  ]);
  expect(await listPickItems(auctionId, photographer)).toMatchObject([
    { bidderName: "" },
  ]);
});

test("a relisted lot keeps its photo and consigner", async () => {
  const { lots } = await importSale("Lot\n10");
  await uploadTestPhoto(admin, lots[2].id);
  const { id } = await api.auction.create({ title: "Next sale" });
  await api.importJob.relistLots({ auctionId: id, lotIds: [lots[2].id] });
  expect(await (await api.export.getLotsCsv({ id })).text()).toContain(
    "1,Lamp,,1,,,,RIV,1_1.jpg",
  );
});

async function relistInNewAuction(lots) {
  const { id } = await api.auction.create({ title: "Next sale" });
  const { items } = await api.importJob.relistLots({
    auctionId: id,
    lotIds: lots.map(lot => lot.id),
  });
  return items;
}

test("relisting skips the lots that are already relisted", async () => {
  const { lots } = await importSale("Lot\n1\n2\n10");
  await relistInNewAuction(lots.slice(0, 2));
  expect(await relistInNewAuction(lots)).toMatchObject([{ title: "Lamp" }]);
});

test("relisting the same lots again names the auction that has them", async () => {
  const { lots } = await importSale("Lot\n1\n2\n10");
  await relistInNewAuction(lots);
  await expect(relistInNewAuction(lots)).rejects.toThrow(
    "Already relisted in Next sale",
  );
});

test("a lot can be relisted again after its copy's auction is deleted", async () => {
  const { lots } = await importSale("Lot\n1\n2\n10");
  const [copy] = await relistInNewAuction(lots);
  await api.auction.delete({ id: copy.auctionId });
  expect(await relistInNewAuction(lots)).toHaveLength(3);
});

test("an auction lists where its lots were relisted", async () => {
  const { lots } = await importSale("Lot\n1\n2\n10");
  await relistInNewAuction([lots[1]]);
  const { items } = await api.importJob.listRelistings({
    id: lots[1].auctionId,
  });
  expect(items).toEqual([
    { lotId: lots[1].id, auctionTitle: "Next sale", lotNumber: "1" },
  ]);
});
