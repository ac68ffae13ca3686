import { fireEvent, screen } from "@testing-library/react-native";

import { getEngine } from "@/lib/session/workspace";
import { pressButton, renderApp } from "@/testing/render-app";

const getPhoto = () => getEngine().replica.findRow("photo", "photo-1");

test("a screen-reader action resizes the frame, and Done saves it", async () => {
  await renderApp("auction/auction-1/photo/photo-1", { role: "photographer" });
  fireEvent(await screen.findByLabelText("Crop frame"), "accessibilityAction", {
    nativeEvent: { actionName: "Make narrower" },
  });
  await pressButton("Done");
  expect(getPhoto().crop).toEqual({ x: 0, y: 0, w: 0.95, h: 1 });
});

test("the Photos view rotates the selection", async () => {
  await renderApp("auction/auction-1/photos");
  await pressButton("Select all");
  await pressButton("Right");
  expect(getPhoto().rotation).toBe(90);
});
