/** Resolves to Infinity over plain HTTP, where browsers give no estimate. */
export async function getFreeByteCount(): Promise<number> {
  const { quota = Number.POSITIVE_INFINITY, usage = 0 } =
    (await navigator.storage?.estimate()) ?? {};
  return quota - usage;
}
