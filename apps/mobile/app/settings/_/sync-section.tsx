import { format } from "date-fns/format";
import type { ReactNode } from "react";

import { SavePhotosButton } from "@/components/sync/save-photos-button";
import { useSyncStatus } from "@/components/sync/sync-status";
import { IconButton } from "@/components/ui/button";
import { Card, Section } from "@/components/ui/card";
import { ListItem } from "@/components/ui/list-item";
import { getEngine, getWorkspace } from "@/lib/session/workspace";
import { useSyncState } from "@/lib/sync/hooks";
import { formatQueuedWork, useOutboxSummary } from "@/lib/sync/outbox-summary";

export function SyncSection(): ReactNode {
  const { icon, label } = useSyncStatus();
  const queuedWork = formatQueuedWork(useOutboxSummary());
  const hasWaitingPhotos = useSyncState(state =>
    state.changes.some(change => change.operation === "upload"),
  );
  const lastSyncedAt = useSyncState(state => state.lastSyncedAt);

  return (
    <Section title="Sync">
      <Card>
        <ListItem
          icon={icon}
          title={label}
          detail={
            lastSyncedAt
              ? `Last synced ${format(lastSyncedAt, "MMM d, p")}`
              : undefined
          }
          trailing={
            <IconButton
              icon="refresh-cw"
              variant="ghost"
              label="Sync now"
              onPress={() => getEngine().syncNow()}
            />
          }
        />
        {queuedWork ? (
          <ListItem
            icon="clock"
            tone="warning"
            title={queuedWork}
            detail="Safe on this device until sent"
          />
        ) : null}
      </Card>
      {hasWaitingPhotos && (
        <SavePhotosButton memberId={getWorkspace().session.member.id} />
      )}
    </Section>
  );
}
