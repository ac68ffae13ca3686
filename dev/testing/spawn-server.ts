import { spawn } from "node:child_process";
import { once } from "node:events";

export type ServerProcess = { url: string; killProcess(): Promise<void> };

/** Starts the server in a child process, which `killProcess` ends with SIGKILL. */
export async function spawnServer(
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(
    process.execPath,
    ["--import", "tsx", "dev/testing/server-process.ts"],
    {
      env: { ...process.env, ...environment },
      stdio: ["ignore", "inherit", "inherit", "ipc"],
    },
  );
  const exited = once(child, "exit");
  const [url] = await once(child, "message");
  return {
    url,
    async killProcess() {
      child.kill("SIGKILL");
      await exited;
    },
  };
}
