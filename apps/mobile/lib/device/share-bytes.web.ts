import { downloadFile } from "./download-file";

/** The browser reads the blob after the click returns, and reports no completion. */
const REVOKE_DELAY_MS = 60_000;

export async function shareBytes(
  bytes: Uint8Array<ArrayBuffer>,
  filename: string,
): Promise<void> {
  const url = URL.createObjectURL(new Blob([bytes]));
  await downloadFile(url, filename);
  setTimeout(() => URL.revokeObjectURL(url), REVOKE_DELAY_MS);
}
