/** The browser streams the file to disk and shows its own progress. */
export async function downloadFile(
  url: string,
  filename: string,
  _onProgress?: (receivedBytes: number) => void,
  _signal?: AbortSignal,
): Promise<void> {
  const anchor = document.createElement("a");
  anchor.href = url;
  anchor.download = filename;
  anchor.click();
}
