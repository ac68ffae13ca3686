import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";

import { runProcess, StartupError } from "@/api/lifecycle";
import { createServer } from "@/api/server";
import { createServices } from "@/api/services";
import { parseSettings } from "@/api/settings";

import { createDatabaseIfMissing, DEVELOPMENT_DATABASE_URL } from "./database";
import { spawnExpo, waitForExpo } from "./expo-process";
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from "./sample-company/sample-data";
import { seedSampleCompany } from "./sample-company/seed";
import { addStandIns } from "./stand-ins";

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(candidate => candidate?.family === "IPv4" && !candidate.internal);
  if (!lanInterface)
    throw new StartupError(
      "--lan needs a network interface with an IPv4 address",
    );
  return lanInterface.address;
}

function printSummary(
  appUrl: string,
  apiUrl: string,
  standInNotes: string[],
): void {
  const lines = [
    "",
    `Lotwright is ready. Open ${appUrl}`,
    `API: ${apiUrl} (reference at /openapi.json)`,
    "",
    `Test logins, all with the password ${SAMPLE_PASSWORD}`,
    ...Object.values(SAMPLE_LOGINS).map(login => `  ${login.email}`),
    "",
    ...standInNotes.map(note => `Stand-in: ${note}`),
    "Press Ctrl-C to stop.",
  ];
  console.log(lines.join("\n"));
}

await runProcess(async () => {
  const isLanEnabled = parseArgs({
    options: { lan: { type: "boolean", default: false } },
  }).values.lan;
  const hostname = isLanEnabled ? getLanAddress() : "localhost";
  const appPort = Number(process.env.APP_PORT || 8081);
  const appUrl = `http://${hostname}:${appPort}`;

  const settings = parseSettings({
    HOST: isLanEnabled ? "0.0.0.0" : "127.0.0.1",
    PUBLIC_URL: appUrl,
    LOG_LEVEL: "warn",
    ...process.env,
    DATABASE_URL: DEVELOPMENT_DATABASE_URL,
  });
  const apiUrl = `http://${hostname}:${settings.PORT}`;

  await createDatabaseIfMissing(
    new URL(settings.DATABASE_URL).pathname.slice(1),
  );
  const { services, standInNotes } = addStandIns(createServices(settings), {
    canDownloadModels: true,
  });
  const server = await createServer(services);
  await seedSampleCompany(server.context);
  await waitForExpo(
    spawnExpo({ port: appPort, apiUrl, isLanEnabled }),
    appPort,
  );

  printSummary(appUrl, apiUrl, standInNotes);
  return server.close;
});
