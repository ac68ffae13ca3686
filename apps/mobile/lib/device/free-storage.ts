import { Paths } from "expo-file-system";

export async function getFreeByteCount(): Promise<number> {
  return Paths.availableDiskSpace;
}
