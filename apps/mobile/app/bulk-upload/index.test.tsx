import { screen } from "@testing-library/react-native";
import { printAsync } from "expo-print";
import { encode } from "jpeg-js";

import { pickPhotoFiles } from "@/lib/device/pick-photos";
import { pressButton, renderApp } from "@/testing/render-app";

jest.mock("expo-print", () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock("@/lib/device/pick-photos", () => ({ pickPhotoFiles: jest.fn() }));
jest.mock("@/lib/bulk-upload/render-preview", () => ({
  preloadPreviewRenderer: jest.fn(),
  renderPreview: () => new Promise(() => {}),
}));

function createPickedFile(name) {
  const { buffer } = new Uint8Array(
    encode({ width: 1, height: 1, data: [0, 0, 0, 0] }).data,
  );
  return {
    name,
    byteCount: buffer.byteLength,
    readBytes: async () => buffer,
    getUri: () => `file:///${name}`,
  };
}

test("marker cards go to the system's print dialog", async () => {
  await renderApp("auction/auction-1/upload");
  await pressButton("Print marker cards");
  await pressButton("Print");
  expect(printAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      html: expect.stringContaining("LOT 20"),
      width: 612,
      height: 792,
    }),
  );
});

test("a file named after an existing lot adds to it", async () => {
  pickPhotoFiles.mockResolvedValue([createPickedFile("1_2.jpg")]);
  await renderApp("auction/auction-1/upload");
  await pressButton("Choose photos");
  expect(await screen.findByText(/^Adds to lot 1/)).toBeOnTheScreen();
});
