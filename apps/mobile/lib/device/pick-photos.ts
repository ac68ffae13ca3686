import { launchImageLibraryAsync } from "expo-image-picker";

import type { LocalPhoto } from "./local-photo";

/** Opens the photo picker. Resolves to an empty array if it is canceled. */
export async function pickPhotos(): Promise<LocalPhoto[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    allowsMultipleSelection: true,
    orderedSelection: true,
    quality: 1,
  });
  return (
    assets?.map(({ uri, width, height }) => ({ uri, width, height })) ?? []
  );
}
