import type { PickedFile } from "./picked-file";

function wrapBrowserFile(file: File): PickedFile {
  let objectUrl: string | undefined;
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: byteCount => file.slice(0, byteCount).arrayBuffer(),
    getUri() {
      objectUrl ??= URL.createObjectURL(file);
      return objectUrl;
    },
  };
}

/** Skips hidden files and directories, such as .DS_Store and .Trashes. */
export function wrapBrowserFiles(files: readonly File[]): PickedFile[] {
  return files
    .filter(file => !/(^|\/)\./.test(file.webkitRelativePath || file.name))
    .map(wrapBrowserFile);
}
