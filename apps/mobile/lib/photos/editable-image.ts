import type { PhotoEdit, Size } from "@lotwright/core/photo-geometry";

/** A master and its edit. Without a `storageKey`, `id` names a file on this device. */
export type EditableImage = PhotoEdit &
  Size & { id: string; storageKey: string | null };

export type ImageEdit = { id: string; edit: PhotoEdit };

/** False for a file that the device cannot decode, until the server has read it. */
export function hasKnownSize({ width, height }: Size): boolean {
  return width > 0 && height > 0;
}
