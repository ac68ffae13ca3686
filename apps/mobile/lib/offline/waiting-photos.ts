import { shareBytes } from "@/lib/device/share-bytes";
import { openFileStorage } from "@/lib/sync/adapters/file-storage";
import { createOutboxStorage } from "@/lib/sync/adapters/outbox-storage";
import { openRowStorage } from "@/lib/sync/adapters/row-storage";

/** Hands over the member's unsent photos as ZIP files. Needs no session or network. */
export async function saveWaitingPhotos(memberId: string): Promise<void> {
  const { archiveWaitingPhotos } = await import("./photo-archive");
  const storage = {
    outboxStorage: createOutboxStorage(memberId),
    rowStorage: await openRowStorage(memberId),
    fileStorage: await openFileStorage(memberId),
  };
  await archiveWaitingPhotos(storage, shareBytes);
}
