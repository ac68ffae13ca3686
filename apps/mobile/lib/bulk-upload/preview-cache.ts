import { MARKER_COPY_EDGE } from "@lotwright/core/markers/card-text";
import type { PickedFile } from "@/lib/device/picked-file";
import { deleteTemporaryImage } from "@/lib/photos/scaled-copy";
import { createSerialQueue } from "@/lib/serial-queue";

import { renderPreview } from "./render-preview";

/** Decodes each photo once, into a small copy for both its tile and the marker scan. */
export class PreviewCache {
  private readonly uris = new Map<string, Promise<string>>();
  // A decoded 12 MP original takes 48 MB, so only one is open at a time.
  private readonly enqueueDecode = createSerialQueue();

  getPreviewUri(photo: PickedFile & { id: string }): Promise<string> {
    const uri =
      this.uris.get(photo.id) ??
      this.enqueueDecode(() => renderPreview(photo.getUri(), MARKER_COPY_EDGE));
    this.uris.set(photo.id, uri);
    uri.catch(() => this.uris.delete(photo.id));
    return uri;
  }

  deletePreviews(): void {
    // The render may have failed, or the system may have deleted its file.
    for (const uri of this.uris.values())
      uri.then(deleteTemporaryImage).catch(() => {});
    this.uris.clear();
  }
}
