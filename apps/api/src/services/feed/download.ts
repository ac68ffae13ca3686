/** A failed download. `message` is user-facing and completes a sentence. */
export class DownloadError extends Error {}

type StreamedResponse = {
  ok: boolean;
  status: number;
  body: (AsyncIterable<Uint8Array> & { cancel(): Promise<void> }) | null;
};

/** Reads a successful response's body, and aborts once it exceeds `maxBytes`. */
export async function readResponseBody(
  { ok, status, body }: StreamedResponse,
  maxBytes: number,
): Promise<Buffer> {
  if (!ok || !body) {
    await body?.cancel();
    throw new DownloadError(
      status === 404 ? "it was not found" : "its server refused the request",
    );
  }
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body) {
    byteCount += chunk.length;
    if (byteCount > maxBytes)
      throw new DownloadError(`it is over ${Math.ceil(maxBytes / 2 ** 20)} MB`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

export function describeDownloadError(error: unknown): string {
  if (error instanceof DownloadError) return error.message;
  if (error instanceof Error && error.name === "TimeoutError")
    return "its server took too long";
  return error instanceof Error && error.cause
    ? describeDownloadError(error.cause)
    : "its server could not be reached";
}
