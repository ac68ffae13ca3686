import { screen } from "@testing-library/react-native";

import { buildRecord } from "@/testing/fixtures";
import { pressButton, renderApp } from "@/testing/render-app";

const records = [
  buildRecord("folder", { id: "folder-1", name: "Lighting" }),
  buildRecord("savedLot", {
    id: "saved-lot-1",
    folderId: "folder-1",
    title: "Brass lamp",
    createdBy: "Ada",
  }),
  buildRecord("savedPhoto", {
    id: "saved-photo-1",
    savedLotId: "saved-lot-1",
    sortKey: 1,
    storageKey: "key-2",
    width: 400,
    height: 300,
  }),
];

test("a saved lot opens from its folder", async () => {
  await renderApp("library", { records });
  await pressButton("Lighting, 1 saved lot");
  await pressButton("Brass lamp");
  expect(await screen.findByText(/^Saved by Ada/)).toBeOnTheScreen();
});

test("an auction's Add from library lists the folders", async () => {
  await renderApp("auction/auction-1/library", { records });
  expect(
    await screen.findByLabelText("Lighting, 1 saved lot"),
  ).toBeOnTheScreen();
});

test("a saved photo opens in the crop editor", async () => {
  await renderApp("saved-lot/saved-lot-1/photo/saved-photo-1", { records });
  expect(await screen.findByText("Saved lot · 1 of 1")).toBeOnTheScreen();
});

test("a photographer cannot open the library", async () => {
  await renderApp("library", { role: "photographer" });
  expect(await screen.findByText("Not part of your role")).toBeOnTheScreen();
});
