import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, userEvent } from "@testing-library/react-native";
import { requestRecordingPermissionsAsync } from "expo-audio";
import { openSettings } from "expo-linking";

import { pressButton, renderApp } from "@/testing/render-app";

beforeEach(() => AsyncStorage.clear());

test("a typed line becomes a row that names the lot it updates", async () => {
  await renderApp("auction/auction-1/voice");
  await pressButton("Type instead");
  await userEvent.paste(
    await screen.findByLabelText("Type a line"),
    "Lot 1, sled",
  );
  await pressButton("Add line");
  expect(
    await screen.findByLabelText("Lot 1, sled, Updates lot 1"),
  ).toBeOnTheScreen();
});

test("a denied microphone links to Settings", async () => {
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await renderApp("auction/auction-1/voice");
  await pressButton("Start listening");
  await pressButton("Open Settings");
  expect(openSettings).toHaveBeenCalled();
});
