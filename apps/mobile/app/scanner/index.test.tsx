import { screen, userEvent } from "@testing-library/react-native";

import { renderApp } from "@/testing/render-app";

async function submitCode(code) {
  await renderApp("auction/auction-1/scan?lotId=lot-1");
  await userEvent.type(await screen.findByLabelText("Code"), code, {
    submitEditing: true,
  });
}

test("an offline scan keeps the code on the lot", async () => {
  await submitCode("INV-7");
  expect(
    await screen.findByText("The code is kept on lot 1."),
  ).toBeOnTheScreen();
});

test("an invalid check digit is reported", async () => {
  await submitCode("012345678906");
  expect(
    await screen.findByText(/check digit does not match/),
  ).toBeOnTheScreen();
});
