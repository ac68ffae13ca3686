import { format } from "date-fns/format";
import type { ReactNode } from "react";

import { useSyncStatus } from "@/components/sync/sync-status";
import { IconButton } from "@/components/ui/button";
import { Card, Section } from "@/components/ui/card";
import { ListItem } from "@/components/ui/list-item";
import { getEngine } from "@/lib/session/workspace";
import { useSyncState } from "@/lib/sync/hooks";
import { formatQueuedWork, useOutboxSummary } from "@/lib/sync/outbox-summary";

export function SyncSection(): ReactNode {
  const { icon, label } = useSyncStatus();
  const queuedWork = formatQueuedWork(useOutboxSummary());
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
    </Section>
  );
}
