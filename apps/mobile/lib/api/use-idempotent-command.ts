import type { UseMutationResult } from "@tanstack/react-query";

import type { ApiClient } from "@lotwright/core/api-client";
import { createId } from "@/lib/create-id";
import { getEngine } from "@/lib/session/workspace";

import { useOnlineCommand } from "./use-online-command";

/** Long enough for the server to copy the photos of a full batch. */
const COMMAND_TIMEOUT_MS = 300_000;

type CallOptions = { context: { idempotencyKey: string; timeoutMs: number } };

/** The key of each request that has not succeeded yet. It outlives a closed dialog. */
const idempotencyKeys = new Map<string, string>();

/** An online command whose retries with the same input reuse one Idempotency-Key. */
export function useIdempotentCommand<Input, Output>(
  commandName: string,
  getProcedure: (
    api: ApiClient,
  ) => (input: Input, options: CallOptions) => Promise<Output>,
): UseMutationResult<Output, unknown, Input> {
  return useOnlineCommand(async (api, input: Input) => {
    const request = JSON.stringify([commandName, input]);
    const idempotencyKey = idempotencyKeys.get(request) ?? createId();
    idempotencyKeys.set(request, idempotencyKey);

    const output = await getProcedure(api)(input, {
      context: { idempotencyKey, timeoutMs: COMMAND_TIMEOUT_MS },
    });
    idempotencyKeys.delete(request);
    getEngine().syncNow();
    return output;
  });
}
