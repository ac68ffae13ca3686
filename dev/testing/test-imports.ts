import { setTimeout } from "node:timers/promises";

import type { ApiInputs, ApiOutputs } from "@lotwright/core/contract";
import { isImportActive } from "@lotwright/core/entities/import-job";

import type { TestUser } from "./test-users";

const POLL_INTERVAL_MS = 10;

type ImportInput = ApiInputs["importJob"]["start"];

export function buildImportInput(
  content: string | Buffer,
  overrides: Partial<ImportInput> = {},
): ImportInput {
  const file = new File([new Uint8Array(Buffer.from(content))], "table");
  return { platform: "hibid", type: "auction", file, ...overrides };
}

export async function waitForImport(
  { api }: TestUser,
  id: string,
): Promise<ApiOutputs["importJob"]["get"]> {
  let job = await api.importJob.get({ id });
  while (isImportActive(job)) {
    await setTimeout(POLL_INTERVAL_MS);
    job = await api.importJob.get({ id });
  }
  return job;
}

/** Imports `content` as a file, and resolves when the job has ended. */
export async function runTestImport(
  user: TestUser,
  content: string | Buffer,
  overrides?: Partial<ImportInput>,
): Promise<ApiOutputs["importJob"]["get"]> {
  const { id } = await user.api.importJob.start(
    buildImportInput(content, overrides),
  );
  return waitForImport(user, id);
}
