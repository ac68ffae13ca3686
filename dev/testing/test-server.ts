import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { createServer, type RunningServer } from "@/api/server";
import { createServices, type Services } from "@/api/services";
import { parseSettings } from "@/api/settings";

import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
} from "../database";

type Environment = Record<string, string>;

/** Creates an empty database and media directory, and the settings that name them. */
export async function createTestEnvironment(): Promise<{
  environment: Environment;
  dispose(): Promise<void>;
}> {
  const databaseName = `lotwright_test_${randomUUID().replaceAll("-", "")}`;
  const mediaDirectory = await mkdtemp(join(tmpdir(), "lotwright-media-"));
  await createDatabaseIfMissing(databaseName);

  return {
    environment: {
      DATABASE_URL: getDatabaseUrl(databaseName),
      MEDIA_DIR: mediaDirectory,
      // A directory, unlike a model name, never starts a download.
      SPEECH_MODEL: join(mediaDirectory, "no-speech-model"),
      PORT: "0",
      LOG_LEVEL: process.env.LOG_LEVEL ?? "silent",
    },
    async dispose() {
      await dropDatabase(databaseName);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}

type TestServerOptions = {
  environment?: Environment;
  services?: Partial<Services>;
  webDirectory?: string;
};

/** `environment` starts another process on the same database and media. */
export type TestServer = RunningServer & { environment: Environment };

/** Starts the real server on a free port. Closing it drops its database and media. */
export async function startTestServer(
  options: TestServerOptions = {},
): Promise<TestServer> {
  const { environment: baseEnvironment, dispose } =
    await createTestEnvironment();
  const environment = { ...baseEnvironment, ...options.environment };
  const services = createServices(parseSettings(environment));
  const server = await createServer(
    { ...services, ...options.services },
    options.webDirectory,
  );
  return { ...server, environment, close: () => server.close().then(dispose) };
}

/** Starts a server on an existing test environment, which closing it keeps. */
export function startPeerServer(
  environment: Environment,
): Promise<RunningServer> {
  return createServer(createServices(parseSettings(environment)));
}
