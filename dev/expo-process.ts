import { type ChildProcess, spawn } from "node:child_process";
import { createRequire } from "node:module";
import { setTimeout } from "node:timers/promises";

import { StartupError } from "@/api/lifecycle";

const APP_DIRECTORY = new URL("../apps/mobile/", import.meta.url);
const POLL_INTERVAL_MS = 250;

type ExpoOptions = { port: number; apiUrl: string; isLanEnabled: boolean };

/** Starts Expo's development server, which ends when this process exits. */
export function spawnExpo({
  port,
  apiUrl,
  isLanEnabled,
}: ExpoOptions): ChildProcess {
  const cliPath = createRequire(APP_DIRECTORY).resolve("expo/bin/cli");
  const expoProcess = spawn(
    process.execPath,
    [
      cliPath,
      "start",
      "--port",
      String(port),
      isLanEnabled ? "--lan" : "--localhost",
    ],
    {
      cwd: APP_DIRECTORY,
      stdio: ["ignore", "inherit", "inherit"],
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
        EXPO_NO_TYPESCRIPT_SETUP: "1",
        EXPO_PUBLIC_API_URL: apiUrl,
      },
    },
  );
  process.on("exit", () => expoProcess.kill());
  return expoProcess;
}

export async function waitForExpo(
  expoProcess: ChildProcess,
  port: number,
): Promise<void> {
  while (expoProcess.exitCode === null) {
    const response = await fetch(`http://localhost:${port}/status`).catch(
      () => null,
    );
    if (response?.ok) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new StartupError(
    `Expo exited with code ${expoProcess.exitCode}. If port ${port} is in use, set APP_PORT.`,
  );
}
