import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Hands the file at `url` to the user: the share sheet, or a download on the web. */
export async function downloadFile(
  url: string,
  filename: string,
  onProgress?: (receivedBytes: number) => void,
  signal?: AbortSignal,
): Promise<void> {
  const file = await File.downloadFileAsync(
    url,
    new File(Paths.cache, filename),
    {
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
    },
  );
  await shareAsync(file.uri);
}
