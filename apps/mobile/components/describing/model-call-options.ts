/** Call options for a request that waits for the model; above the server's maximum timeout. */
export const MODEL_CALL_OPTIONS = { context: { timeoutMs: 310_000 } };
