import { type UseMutationResult, useMutation } from "@tanstack/react-query";

import type { ApiClient } from "@lotwright/core/api-client";
import { getEngine } from "@/lib/session/workspace";
import { showToast } from "@/lib/toast";

import { getErrorMessage } from "./errors";

/**
 * Runs a command that needs the server. It sends the queued edits first, and
 * shows a failure as a toast ("Needs connection" while offline), unless
 * `showErrorInline` returns true for it.
 */
export function useOnlineCommand<Output, Input = void>(
  runCommand: (api: ApiClient, input: Input) => Promise<Output>,
  showErrorInline?: (error: unknown) => boolean,
): UseMutationResult<Output, unknown, Input> {
  return useMutation<Output, unknown, Input>({
    async mutationFn(input) {
      const engine = getEngine();
      await engine.flushOutbox();
      return runCommand(engine.adapters.transport.api, input);
    },
    onError(error) {
      getEngine().handleRequestError(error);
      if (!showErrorInline?.(error))
        showToast({ message: getErrorMessage(error), isError: true });
    },
  });
}
