import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";

import { createSignedUrl } from "@/lib/api/signed-url";
import { createId } from "@/lib/create-id";

/** Image.prefetch takes no cache key, so the file is downloaded and written under one. */
export async function cacheImage(mediaPath: string): Promise<void> {
  if (await Image.getCachePathAsync(mediaPath)) return;
  const file = await File.downloadFileAsync(
    createSignedUrl(mediaPath),
    new File(Paths.cache, `${createId()}.jpg`),
  );
  await Image.writeToCacheAsync(file.uri, mediaPath).finally(() =>
    file.delete(),
  );
}

export async function clearImageCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
