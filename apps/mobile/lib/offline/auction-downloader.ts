import { shallow } from "zustand/shallow";
import { createStore, type StoreApi } from "zustand/vanilla";

import { chunkItems } from "@lotwright/core/collections";
import { type Auction, isAuctionOpen } from "@lotwright/core/entities/auction";
import { buildMediaPath } from "@lotwright/core/media";
import { BackgroundTask } from "@/lib/sync/background-task";
import type { SyncEngine } from "@/lib/sync/sync-engine";

const SCAN_DELAY_MS = 1000;
const DOWNLOAD_CONCURRENCY = 4;

type DownloadsByAuctionId = Record<
  string,
  { hasAllRows: boolean; missingImageCount: number }
>;

/** Downloads the thumbnails of the open auctions that are assigned to a member. */
export class AuctionDownloader {
  readonly store: StoreApi<DownloadsByAuctionId> =
    createStore<DownloadsByAuctionId>(() => ({}));
  private readonly cachedPaths = new Set<string>();

  constructor(
    private readonly engine: SyncEngine,
    private readonly memberId: string,
    /** Must resolve without a network if `mediaPath` is already cached. */
    private readonly cacheImage: (mediaPath: string) => Promise<void>,
  ) {}

  /** Returns the function that stops downloading. */
  start(): () => void {
    const controller = new AbortController();
    const task = new BackgroundTask(
      () => this.downloadAuctions(controller.signal),
      error => this.engine.handleRequestError(error),
    );
    const unsubscribe = this.engine.replica.store.subscribe(() =>
      task.requestRun(SCAN_DELAY_MS),
    );
    task.requestRun();
    return () => {
      unsubscribe();
      task.stop();
      controller.abort();
    };
  }

  private async downloadAuctions(signal: AbortSignal): Promise<void> {
    const { replica } = this.engine;
    const auctions = replica
      .listAllRows("auction")
      .filter(
        auction =>
          isAuctionOpen(auction) &&
          auction.assignedMemberIds.includes(this.memberId),
      );
    const keptDownloads = Object.entries(this.store.getState()).filter(
      ([auctionId]) => auctions.some(({ id }) => id === auctionId),
    );
    this.store.setState(Object.fromEntries(keptDownloads), true);

    let failureCount = 0;
    for (const auction of auctions) {
      if (!replica.store.getState().loadedScopes.includes(auction.id))
        await this.engine.openScope(auction.id);
      failureCount += await this.downloadImages(auction, signal);
    }
    if (failureCount > 0)
      throw new Error(`Failed to cache ${failureCount} images`);
  }

  /** Resolves to the number of images that are still missing. */
  private async downloadImages(
    auction: Auction,
    signal: AbortSignal,
  ): Promise<number> {
    const { cursors, hasMoreByScope } = this.engine.replica.store.getState();
    const hasAllRows = auction.id in cursors && !hasMoreByScope[auction.id];
    const missingPaths = new Set(
      this.listMediaPaths(auction).filter(path => !this.cachedPaths.has(path)),
    );
    const reportProgress = (): void => {
      const download = { hasAllRows, missingImageCount: missingPaths.size };
      if (!shallow(this.store.getState()[auction.id], download))
        this.store.setState({ [auction.id]: download });
    };

    for (const paths of chunkItems([...missingPaths], DOWNLOAD_CONCURRENCY)) {
      if (signal.aborted) break;
      reportProgress();
      await Promise.allSettled(
        paths.map(async path => {
          await this.cacheImage(path);
          this.cachedPaths.add(path);
          missingPaths.delete(path);
        }),
      );
    }
    reportProgress();
    return missingPaths.size;
  }

  private listMediaPaths({ id, coverPhotos }: Auction): string[] {
    const thumbnailPaths = this.engine.replica
      .listRows("photo", "auctionId", id)
      .flatMap(({ storageKey, rotation, crop }) =>
        storageKey
          ? [buildMediaPath({ storageKey, rotation, crop }, "thumbnail")]
          : [],
      );
    return [
      ...coverPhotos.slice(0, 1).map(cover => buildMediaPath(cover, "preview")),
      ...thumbnailPaths,
    ];
  }
}
