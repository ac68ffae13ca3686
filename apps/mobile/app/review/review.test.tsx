import { screen } from "@testing-library/react-native";

import { pressButton, renderApp } from "@/testing/render-app";

test("a lot is approved on the full-size review screen", async () => {
  await renderApp("auction/auction-1/review/lot-1");
  await screen.findByText("Photo 1 of 1");
  await pressButton("Approve");
  expect(await screen.findByText("Approved")).toBeOnTheScreen();
});
