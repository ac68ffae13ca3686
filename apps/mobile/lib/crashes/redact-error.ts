const STACK_FRAME = /^\s+at .+[\d)]$/;

/** Keeps only the type and stack frames, since a message can quote catalog text or an email. */
export function redactError(thrown: unknown): Error {
  if (!(thrown instanceof Error)) return new Error(`Thrown ${typeof thrown}`);

  const frames = (thrown.stack ?? "")
    .replace(thrown.message, "")
    .split("\n")
    .filter(line => STACK_FRAME.test(line));
  const redactedError = new Error(thrown.constructor.name);
  redactedError.stack = [redactedError.message, ...frames].join("\n");
  return redactedError;
}
