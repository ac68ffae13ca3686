import { screen, userEvent } from "@testing-library/react-native";

import { renderApp } from "@/testing/render-app";

test("a long press selects a lot", async () => {
  await renderApp("auction/auction-1");
  await userEvent.longPress(await screen.findByLabelText(/^Lot 1, Oak chair/), {
    duration: 800,
  });
  expect(await screen.findByText("1 of 1 selected")).toBeOnTheScreen();
});
