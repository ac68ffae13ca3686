import { createStore, type StoreApi } from "zustand/vanilla";

import { readCardMarker, readQrMarker } from "@/lib/markers/read-marker";
import { createSerialQueue } from "@/lib/serial-queue";
import { getEngine } from "@/lib/session/workspace";

import type { InspectedPhoto } from "./inspect-files";
import type { PreviewCache } from "./preview-cache";

type ScanState = {
  /** Lot numbers by photo id. */
  markers: Record<string, string>;
  pendingCount: number;
  /** Photos without a QR marker that the server's OCR has not seen. */
  uncheckedPhotos: InspectedPhoto[];
  undecodablePhotos: InspectedPhoto[];
};

/** Finds markers in the background. QR codes have their own queue and never wait for OCR. */
export class MarkerScanner {
  readonly store: StoreApi<ScanState> = createStore<ScanState>(() => ({
    markers: {},
    pendingCount: 0,
    uncheckedPhotos: [],
    undecodablePhotos: [],
  }));
  private readonly enqueueQrScan = createSerialQueue();
  private readonly enqueueCardScan = createSerialQueue();
  private isStopped = false;

  constructor(private readonly previews: PreviewCache) {}

  scanPhotos(photos: readonly InspectedPhoto[]): void {
    this.adjustPendingCount(photos.length);
    for (const photo of photos) void this.scanPhoto(photo);
  }

  retryUncheckedPhotos(): void {
    const { uncheckedPhotos } = this.store.getState();
    this.store.setState({ uncheckedPhotos: [] });
    this.scanPhotos(uncheckedPhotos);
  }

  stopScanning(): void {
    this.isStopped = true;
  }

  private async scanPhoto(photo: InspectedPhoto): Promise<void> {
    const lotNumber =
      (await this.enqueueQrScan(() => this.scanQrCode(photo))) ??
      (await this.enqueueCardScan(() => this.scanCard(photo)));
    if (lotNumber)
      this.store.setState(({ markers }) => ({
        markers: { ...markers, [photo.id]: lotNumber },
      }));
    this.adjustPendingCount(-1);
  }

  /** A failure resolves to null, so that `scanCard` retries and records it. */
  private async scanQrCode(photo: InspectedPhoto): Promise<string | null> {
    if (this.isStopped) return null;
    return this.previews
      .getPreviewUri(photo)
      .then(readQrMarker)
      .catch(() => null);
  }

  private async scanCard(photo: InspectedPhoto): Promise<string | null> {
    if (this.isStopped) return null;
    const uri = await this.previews.getPreviewUri(photo).catch(() => null);
    if (!uri) return this.recordFailure("undecodablePhotos", photo);
    if (!getEngine().replica.store.getState().isOnline)
      return this.recordFailure("uncheckedPhotos", photo);
    return readCardMarker(uri).catch((error: unknown) => {
      getEngine().handleRequestError(error);
      return this.recordFailure("uncheckedPhotos", photo);
    });
  }

  private recordFailure(
    listName: "uncheckedPhotos" | "undecodablePhotos",
    photo: InspectedPhoto,
  ): null {
    this.store.setState(state => ({ [listName]: [...state[listName], photo] }));
    return null;
  }

  private adjustPendingCount(delta: number): void {
    this.store.setState(({ pendingCount }) => ({
      pendingCount: pendingCount + delta,
    }));
  }
}
