import { readFile } from "node:fs/promises";

export function getButton(scope, name) {
  return scope.getByRole("button", { name, exact: true });
}

export function getField(scope, name) {
  return scope.getByRole("textbox", { name, exact: true });
}

/** Ignores text on screens lower in the stack, which stay mounted. */
export function getVisibleText(scope, text) {
  return scope.getByText(text).filter({ visible: true });
}

export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

export async function chooseMenuItem(page, menuName, itemName) {
  await pressButton(page, menuName);
  await page.getByRole("menuitem", { name: itemName }).click();
}

export function getLotPath(lot) {
  return `/auction/${lot.auctionId}/lot/${lot.id}`;
}

export async function chooseFiles(page, openPicker, files) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    openPicker(),
  ]);
  await fileChooser.setFiles(files);
}

export async function readDownload(page, startDownload) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    startDownload(),
  ]);
  return readFile(await download.path());
}

/** Maps each lot number to its count of uploaded photos. */
export async function countUploadedPhotos({ api }, auctionId) {
  const counts = {};
  for (const lot of (await api.lot.list({ id: auctionId })).items) {
    const { items } = await api.photo.list({ id: lot.id });
    counts[lot.lotNumber] = items.filter(photo => photo.storageKey).length;
  }
  return counts;
}
