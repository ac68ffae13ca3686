import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { runProcess, StartupError } from "./lifecycle";
import { createServer, startWorker } from "./server";
import { createServices } from "./services";
import { parseSettings } from "./settings";

const WEB_DIRECTORY = fileURLToPath(
  new URL("../../mobile/dist", import.meta.url),
);

await runProcess(async () => {
  const services = createServices(parseSettings(process.env));
  if (services.settings.PROCESS_ROLE === "worker") {
    const stopWorker = await startWorker(services);
    services.logger.info("Lotwright is running jobs");
    return stopWorker;
  }
  if (!existsSync(WEB_DIRECTORY)) {
    throw new StartupError(
      `${WEB_DIRECTORY} does not exist. Run "npm run build" first.`,
    );
  }
  const server = await createServer(services, WEB_DIRECTORY);
  services.logger.info({ url: server.url }, "Lotwright is listening");
  return server.close;
});
