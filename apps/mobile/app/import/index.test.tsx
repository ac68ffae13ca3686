import { screen } from "@testing-library/react-native";

import { renderApp } from "@/testing/render-app";

test("the import wizard is disabled offline", async () => {
  await renderApp("import");
  expect(
    await screen.findByRole("button", { name: "Needs connection" }),
  ).toBeDisabled();
});

test("an import's report offers Retry offline", async () => {
  await renderApp("import/import-1");
  expect(
    await screen.findByRole("button", { name: "Retry" }),
  ).toBeOnTheScreen();
});
