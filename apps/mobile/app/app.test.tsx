import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { openSettings } from "expo-linking";

import { cameraPermission } from "@/testing/camera-mock";
import { pressButton, renderApp } from "@/testing/render-app";

test("Sign in shows a field's error beside it", async () => {
  await renderApp("sign-in", { role: null });
  await pressButton("Sign in");
  expect(await screen.findByText("Enter your password")).toBeOnTheScreen();
});

test("Sign up requires a company name", async () => {
  await renderApp("sign-up", { role: null });
  await pressButton("Sign up");
  expect(
    await screen.findByText("Enter your company's name"),
  ).toBeOnTheScreen();
});

test("an auction's card opens its lot list", async () => {
  await renderApp("");
  await pressButton(/Spring Sale/);
  expect(
    await screen.findByLabelText("Lot 1, Oak chair, 1 photo"),
  ).toBeOnTheScreen();
});

test("an auction can be created offline", async () => {
  await renderApp("");
  await pressButton("New auction");
  await userEvent.paste(await screen.findByLabelText("Title"), "Fall Sale");
  await pressButton("Create auction");
  expect(await screen.findByText("No lots yet")).toBeOnTheScreen();
});

test("a dialog leaves touches to its scroll view", async () => {
  await renderApp("");
  await pressButton("New auction");
  const dialog = screen.root.find(
    node => node.type === "View" && node.props.role === "dialog",
  );
  expect(dialog.props.onStartShouldSetResponder).toBeUndefined();
});

test("typing in the lot editor queues one change", async () => {
  await renderApp("auction/auction-1/lot/lot-1");
  await userEvent.type(await screen.findByLabelText("Description"), "Oak");
  expect(
    await screen.findByText("Offline · 1 pending change"),
  ).toBeOnTheScreen();
});

test("the description is read-only for a photographer", async () => {
  await renderApp("auction/auction-1/lot/lot-1", { role: "photographer" });
  expect(await screen.findByLabelText("Description")).toHaveProp(
    "readOnly",
    true,
  );
});

test("a photographer's link to Export is refused", async () => {
  await renderApp("auction/auction-1/export", { role: "photographer" });
  expect(await screen.findByText("Not part of your role")).toBeOnTheScreen();
});

test("Settings shows the member's role", async () => {
  await renderApp("settings", { role: "cataloger" });
  expect(await screen.findByText("Cataloger")).toBeOnTheScreen();
});

test("the shutter adds a photo to the next lot", async () => {
  cameraPermission.status = "granted";
  await renderApp("auction/auction-1/camera");
  await pressButton("Take photo");
  expect(await screen.findByText("1 of 24")).toBeOnTheScreen();
  expect(screen.getByText("Lot 2")).toBeOnTheScreen();
});

test("the camera view keeps the sensor's shape in a square area", async () => {
  cameraPermission.status = "granted";
  await renderApp("auction/auction-1/camera");
  const frame = await screen.findByTestId("sensor-frame");
  fireEvent(frame, "layout", {
    nativeEvent: { layout: { width: 400, height: 400 } },
  });
  expect(frame).toHaveStyle({ width: 300, height: 400 });
});

test("a denied camera links to the system settings", async () => {
  cameraPermission.status = "denied";
  await renderApp("auction/auction-1/camera");
  await pressButton("Open Settings");
  expect(openSettings).toHaveBeenCalled();
});
