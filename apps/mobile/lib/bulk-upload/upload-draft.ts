import { create } from "zustand";
import { createStore, type StoreApi } from "zustand/vanilla";

import { sortByCaptureTime } from "@lotwright/core/bulk-upload/capture-time";
import { DEFAULT_GAP_SECONDS } from "@lotwright/core/bulk-upload/grouping";
import type {
  Adjustments,
  GroupingMode,
  PhotoAdjustment,
  PhotoGroup,
} from "@lotwright/core/bulk-upload/types";
import { preloadBarcodeReader } from "@/lib/barcodes/read-barcodes";
import type { PickedFile } from "@/lib/device/picked-file";
import { useSessionStore } from "@/lib/session/workspace";
import { showToast } from "@/lib/toast";

import type { InspectedPhoto, RejectedFile } from "./inspect-files";
import { loadFileInspector } from "./load-file-inspector";
import { MarkerScanner } from "./marker-scanner";
import { PreviewCache } from "./preview-cache";
import { preloadPreviewRenderer } from "./render-preview";

export type DraftPhoto = InspectedPhoto & { capturedAtMs: number | null };

type DraftState = {
  /** By id, in capture order. */
  photos: ReadonlyMap<string, DraftPhoto>;
  rejectedFiles: RejectedFile[];
  isReading: boolean;
  /** Null until the user picks a mode. */
  selectedMode: GroupingMode | null;
  gapSeconds: number;
  untimedGroupSize: number;
  adjustments: Adjustments;
  undoStack: Adjustments[];
  /** Set while the confirmed photos are copied into the outbox. */
  saveProgress: { savedCount: number; totalCount: number } | null;
};

/** The files of one bulk upload and the user's adjustments, until they are confirmed. */
export class UploadDraft {
  readonly store: StoreApi<DraftState> = createStore<DraftState>(() => ({
    photos: new Map(),
    rejectedFiles: [],
    isReading: false,
    selectedMode: null,
    gapSeconds: DEFAULT_GAP_SECONDS,
    untimedGroupSize: 1,
    adjustments: {},
    undoStack: [],
    saveProgress: null,
  }));
  readonly previews = new PreviewCache();
  readonly scanner = new MarkerScanner(this.previews);

  constructor(readonly auctionId: string) {}

  async addFiles(files: readonly PickedFile[]): Promise<void> {
    this.store.setState({ isReading: true });
    try {
      const inspectFiles = await loadFileInspector();
      const { photos, rejectedFiles } = await inspectFiles(files);
      const knownPhotos = this.store.getState().photos;
      const sortedPhotos = sortByCaptureTime([
        ...knownPhotos.values(),
        ...photos,
      ]);
      this.store.setState({
        photos: new Map(sortedPhotos.map(photo => [photo.id, photo])),
        rejectedFiles,
      });
      this.scanner.scanPhotos(
        sortedPhotos.filter(photo => !knownPhotos.has(photo.id)),
      );
    } finally {
      this.store.setState({ isReading: false });
    }
  }

  getPhoto(photoId: string): DraftPhoto {
    const photo = this.store.getState().photos.get(photoId);
    if (!photo) throw new Error(`The draft has no photo with id ${photoId}`);
    return photo;
  }

  /** Applies `adjustment` to each photo, as one undoable step. */
  adjustPhotos(photoIds: readonly string[], adjustment: PhotoAdjustment): void {
    this.store.setState(({ adjustments, undoStack }) => ({
      adjustments: {
        ...adjustments,
        ...Object.fromEntries(
          photoIds.map(id => [id, { ...adjustments[id], ...adjustment }]),
        ),
      },
      undoStack: [...undoStack, adjustments],
    }));
  }

  /** After a failed save, makes a retry add the remaining photos to the same lots. */
  retainUnsavedPhotos(
    groups: readonly PhotoGroup[],
    savedIds: readonly string[],
  ): void {
    for (const { id, lotNumber } of groups)
      this.adjustPhotos([id], { lotNumber, startsGroup: true });
    this.adjustPhotos(savedIds, { isRemoved: true });
    this.store.setState({ undoStack: [], saveProgress: null });
  }

  undoAdjustment(): void {
    this.store.setState(({ undoStack }) => ({
      adjustments: undoStack.at(-1) ?? {},
      undoStack: undoStack.slice(0, -1),
    }));
  }
}

/** Drafts by auction id. They outlive the screen, so that Back loses no sorting. */
export const useDraftStore = create<Record<string, UploadDraft | undefined>>(
  () => ({}),
);

export function addDraftFiles(
  auctionId: string,
  files: readonly PickedFile[],
): void {
  if (files.length === 0) return;
  const draft =
    useDraftStore.getState()[auctionId] ?? new UploadDraft(auctionId);
  useDraftStore.setState({ [auctionId]: draft });
  draft.addFiles(files).catch(() => {
    if (draft.store.getState().photos.size === 0) discardDraft(auctionId);
    showToast({
      message:
        "The photos could not be opened. Check your connection and try again.",
      isError: true,
    });
  });
}

export function discardDraft(auctionId: string): void {
  const draft = useDraftStore.getState()[auctionId];
  useDraftStore.setState({ [auctionId]: undefined });
  draft?.scanner.stopScanning();
  draft?.previews.deletePreviews();
}

/** Fetches the web's on-demand decoders, so that they work if the connection drops. */
export function preloadDecoders(): void {
  void Promise.allSettled([
    loadFileInspector(),
    preloadBarcodeReader(),
    preloadPreviewRenderer(),
  ]);
}

// The next user of the device must not see these photos.
useSessionStore.subscribe(({ status }) => {
  if (status === "signedOut")
    Object.keys(useDraftStore.getState()).forEach(discardDraft);
});
