import { wrapBrowserFiles } from "./browser-file.web";
import type { LocalPhoto } from "./local-photo";
import type { PickedFile } from "./picked-file";

const ACCEPTED_TYPES = "image/jpeg,image/png,image/webp,.heic,.heif";

/** Uses a file input, since Expo's pickers reject HEIC or cannot pick a directory. */
function openFileInput(
  options: { accept: string } | { webkitdirectory: true },
): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    multiple: true,
    hidden: true,
    ...options,
  });
  return new Promise(resolve => {
    const resolveFiles = (): void => {
      resolve(wrapBrowserFiles(Array.from(input.files ?? [])));
      input.remove();
    };
    input.onchange = resolveFiles;
    input.oncancel = resolveFiles;
    document.body.append(input);
    input.click();
  });
}

function measurePhoto(uri: string): Promise<LocalPhoto> {
  return new Promise(resolve => {
    const image = new Image();
    const resolveSize = (): void =>
      resolve({ uri, width: image.naturalWidth, height: image.naturalHeight });
    image.onload = resolveSize;
    image.onerror = resolveSize;
    image.src = uri;
  });
}

export async function pickPhotos(): Promise<LocalPhoto[]> {
  const files = await pickPhotoFiles();
  return Promise.all(files.map(file => measurePhoto(file.getUri())));
}

export function pickPhotoFiles(): Promise<PickedFile[]> {
  return openFileInput({ accept: ACCEPTED_TYPES });
}

export function pickPhotoDirectory(): Promise<PickedFile[]> {
  return openFileInput({ webkitdirectory: true });
}
