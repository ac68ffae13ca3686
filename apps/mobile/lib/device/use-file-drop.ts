import type { PickedFile } from "./picked-file";

/** Files can be dropped only on the web. */
export function useFileDrop(_onDrop: (files: PickedFile[]) => void): boolean {
  return false;
}
