// Renders the README's pictures from the production web build and the sample company.
import { mkdir } from "node:fs/promises";

import {
  type Browser,
  chromium,
  type Page,
  type ViewportSize,
} from "@playwright/test";
import sharp from "sharp";

import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from "./sample-company/sample-data";
import { seedSampleCompany } from "./sample-company/seed";
import { getChromiumOptions } from "./testing/chromium";
import { startTestServer } from "./testing/test-server";

const OUTPUT_DIRECTORY = "docs/images";
const DESKTOP_VIEWPORT = { width: 1440, height: 900 };
const PHONE_VIEWPORT = { width: 400, height: 900 };
const GAP = 24;

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).click();
}

async function openSignedInPage(
  browser: Browser,
  url: string,
  viewport: ViewportSize,
): Promise<Page> {
  const page = await browser.newPage({ viewport, serviceWorkers: "block" });
  await page.goto(url);
  await page.getByLabel("Email").fill(SAMPLE_LOGINS.admin.email);
  await page.getByLabel("Password", { exact: true }).fill(SAMPLE_PASSWORD);
  await pressButton(page, "Sign in");
  await page.getByText("Spring Estate Sale").waitFor();
  return page;
}

async function captureScreen(page: Page): Promise<Buffer> {
  await page.mouse.move(0, 0);
  // Lets images load and transitions end.
  await page.waitForTimeout(2000);
  return page.screenshot();
}

const server = await startTestServer({ webDirectory: "apps/mobile/dist" });
await seedSampleCompany(server.context);
const browser = await chromium.launch(getChromiumOptions());

const phonePage = await openSignedInPage(browser, server.url, PHONE_VIEWPORT);
const phoneScreen = await captureScreen(phonePage);

const desktopPage = await openSignedInPage(
  browser,
  server.url,
  DESKTOP_VIEWPORT,
);
await pressButton(desktopPage, /Spring Estate Sale/);
await pressButton(desktopPage, /^Lot 3,/);
const desktopScreen = await captureScreen(desktopPage);

await browser.close();
await server.close();

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await sharp(desktopScreen)
  .extend({ right: GAP + PHONE_VIEWPORT.width, background: "#0000" })
  .composite([{ input: phoneScreen, gravity: "east" }])
  .webp({ quality: 90 })
  .toFile(`${OUTPUT_DIRECTORY}/overview.webp`);
