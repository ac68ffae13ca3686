import type { Session } from "@lotwright/core/contract/accounts";
import { AuctionDownloader } from "@/lib/offline/auction-downloader";
import { cacheImage } from "@/lib/offline/image-cache";
import { PresenceTracker } from "@/lib/presence/presence-tracker";
import { createDeviceAdapters } from "@/lib/sync/adapters/device-adapters";
import { persistLastSyncTime } from "@/lib/sync/last-sync-time";
import { startOverwriteNotices } from "@/lib/sync/overwrite-notices";
import type { SyncAdapters } from "@/lib/sync/sync-adapters";
import { SyncEngine } from "@/lib/sync/sync-engine";

import type { Workspace } from "./workspace";

export async function startWorkspace(
  session: Session,
  onNotice: SyncAdapters["onNotice"],
): Promise<Workspace> {
  const memberId = session.member.id;
  const adapters = await createDeviceAdapters(session, onNotice);
  const engine = new SyncEngine(adapters, memberId);
  await persistLastSyncTime(engine.replica, memberId);
  await engine.start();

  const presence = new PresenceTracker(adapters.realtime, memberId);
  const downloader = new AuctionDownloader(engine, memberId, cacheImage);
  const cleanups = [
    presence.start(),
    downloader.start(),
    startOverwriteNotices(engine),
  ];

  return {
    session,
    engine,
    presence,
    downloader,
    stop() {
      engine.stop();
      for (const cleanup of cleanups) cleanup();
    },
  };
}
