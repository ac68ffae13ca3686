import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

const DEFAULT_INSTALL_PATHS = [
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
  `${process.env.LOCALAPPDATA}\\Chromium\\Application\\chrome.exe`,
  "C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe",
];

const DISABLED_FEATURES = [
  // Each browser context would preload these two pages, which takes as long as loading the app.
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxPopup",
  // The argument replaces Playwright's own, so the entries that it depends on are repeated.
  "AimEnabled",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
];

const BASE_ARGUMENTS = [
  `--disable-features=${DISABLED_FEATURES.join()}`,
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
  "--disable-quic",
  "--no-first-run",
  "--use-fake-device-for-media-stream",
];

function findChromium(): string {
  const pathCandidates = (process.env.PATH ?? "")
    .split(delimiter)
    .flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)));
  const executablePath =
    process.env.CHROMIUM_PATH ||
    [...pathCandidates, ...DEFAULT_INSTALL_PATHS].find(existsSync);
  if (!executablePath)
    throw new Error(
      "Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.",
    );
  return executablePath;
}

/** Playwright launch options for the installed Chromium, with a fake camera and microphone. */
export function getChromiumOptions(extraArguments: string[] = []): {
  executablePath: string;
  args: string[];
} {
  return {
    executablePath: findChromium(),
    args: [...BASE_ARGUMENTS, ...extraArguments],
  };
}
