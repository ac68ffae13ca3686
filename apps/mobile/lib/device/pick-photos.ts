import { File } from "expo-file-system";
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";

import type { LocalPhoto } from "./local-photo";
import type { PickedFile } from "./picked-file";

async function pickAssets(): Promise<ImagePickerAsset[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    allowsMultipleSelection: true,
    orderedSelection: true,
    // With these two options the picker copies the original bytes, EXIF included.
    quality: 1,
    preferredAssetRepresentationMode:
      UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  return assets ?? [];
}

function wrapAsset({ uri, fileName }: ImagePickerAsset): PickedFile {
  const file = new File(uri);
  return {
    name: fileName ?? file.name,
    byteCount: file.size,
    getUri: () => uri,
    async readBytes(byteCount) {
      const handle = file.open();
      try {
        return handle.readBytes(Math.min(byteCount, file.size)).buffer;
      } finally {
        handle.close();
      }
    },
  };
}

/** Opens the photo picker. Resolves to an empty array if it is canceled. */
export async function pickPhotos(): Promise<LocalPhoto[]> {
  return (await pickAssets()).map(({ uri, width, height }) => ({
    uri,
    width,
    height,
  }));
}

/** Like `pickPhotos`, but resolves to file handles and decodes nothing. */
export async function pickPhotoFiles(): Promise<PickedFile[]> {
  return (await pickAssets()).map(wrapAsset);
}

/** Null on phones, whose photos are in the gallery. */
export const pickPhotoDirectory: (() => Promise<PickedFile[]>) | null = null;
