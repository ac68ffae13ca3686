export async function downloadFile(
  url: string,
  filename: string,
): Promise<void> {
  const anchor = document.createElement("a");
  anchor.href = url;
  anchor.download = filename;
  anchor.click();
}
