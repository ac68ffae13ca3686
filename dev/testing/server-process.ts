// Runs the API as a child process that a test can kill. Sends its URL over IPC.
import { createServer } from "@/api/server";
import { createServices } from "@/api/services";
import { parseSettings } from "@/api/settings";

process.on("disconnect", () => process.exit(1));
const server = await createServer(createServices(parseSettings(process.env)));
process.send?.(server.url);
