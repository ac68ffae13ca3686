import { screen } from "@testing-library/react-native";

import { pressButton, renderApp } from "@/testing/render-app";

test("a tap assigns a photo to the selected part", async () => {
  await renderApp("auction/auction-1/split/lot-1");
  await pressButton("Photo 1, in lot 1A");
  expect(await screen.findByLabelText("Lot 1B, 1 photo")).toBeOnTheScreen();
});
