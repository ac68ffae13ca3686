import { screen, userEvent } from "@testing-library/react-native";

import { pressButton, renderApp } from "@/testing/render-app";

test("an administrator assigns a member to an auction", async () => {
  await renderApp("team");
  await pressButton(/Spring Sale/);
  await userEvent.press(await screen.findByRole("checkbox", { name: "Ada" }));
  await pressButton("Save");
  expect(
    await screen.findByText("Offline · 1 pending change"),
  ).toBeOnTheScreen();
});

test("a link to Team is refused for a cataloger", async () => {
  await renderApp("team", { role: "cataloger" });
  expect(await screen.findByText("Not part of your role")).toBeOnTheScreen();
});

test.each([
  ["invite?token=abc", "Needs connection"],
  ["reset-password?token=abc", "Choose a new password"],
  ["forgot-password", "Send link"],
])("%s opens while signed out and offline", async (path, expectedText) => {
  await renderApp(path, { role: null });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("a mailed link to the server opens its screen", async () => {
  await renderApp("/reset-password?token=abc", {
    role: null,
    linkPrefix: process.env.EXPO_PUBLIC_API_URL,
  });
  expect(await screen.findByText("Choose a new password")).toBeOnTheScreen();
});
