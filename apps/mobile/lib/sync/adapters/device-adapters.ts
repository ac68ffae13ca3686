import type { Session } from "@lotwright/core/contract/accounts";
import { getApiBaseUrl } from "@/lib/api/base-url";
import { createTransport } from "@/lib/api/transport";
import { createId } from "@/lib/create-id";
import type { SyncAdapters } from "@/lib/sync/sync-adapters";

import { openFileStorage } from "./file-storage";
import { createOutboxStorage } from "./outbox-storage";
import { openRowStorage } from "./row-storage";
import { createSocketChannel } from "./socket-channel";
import { createTabChannel } from "./tab-channel";

export async function createDeviceAdapters(
  { token, member }: Session,
  onNotice: SyncAdapters["onNotice"],
): Promise<SyncAdapters> {
  return {
    transport: createTransport(getApiBaseUrl(), token),
    realtime: createSocketChannel(getApiBaseUrl(), token),
    rowStorage: await openRowStorage(member.id),
    outboxStorage: createOutboxStorage(member.id),
    fileStorage: await openFileStorage(member.id),
    tabs: createTabChannel(member.id),
    createId,
    onNotice,
  };
}
