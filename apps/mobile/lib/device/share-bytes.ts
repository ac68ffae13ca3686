import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Hands `bytes` to the user as a file: the share sheet, or a download on the web. */
export async function shareBytes(
  bytes: Uint8Array<ArrayBuffer>,
  filename: string,
): Promise<void> {
  const file = new File(Paths.cache, filename);
  file.create({ overwrite: true });
  await file.write(bytes);
  await shareAsync(file.uri);
}
