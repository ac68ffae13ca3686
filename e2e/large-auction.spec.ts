import { runTestImport } from "@lotwright/dev/testing/test-imports";

import { getButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

const LOT_COUNT = 200;

test("the lot list stays virtualized beneath another screen", {
  tag: "@phone",
}, async ({ admin, openDevice }) => {
  const csvRows = Array.from(
    { length: LOT_COUNT },
    (_row, index) => `${index + 1},Chair`,
  );
  const { auctionId } = await runTestImport(
    admin,
    ["Lot Number,Title", ...csvRows].join("\n"),
  );
  const page = await openDevice(admin, `/auction/${auctionId}`);

  await getButton(page, "Lot 1, Chair, 0 photos").click();
  await admin.api.lot.create({ auctionId });
  await expect(page.getByText(`All ${LOT_COUNT + 1}`)).toBeAttached();

  expect(await page.getByLabel(/^Lot \d+, Chair/).count()).toBeLessThan(
    LOT_COUNT / 2,
  );
});
