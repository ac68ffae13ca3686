import { AppState } from "react-native";

import { ENTITY_NAMES } from "@lotwright/core/entities";
import type { Overwrite } from "@lotwright/core/realtime";
import { showToast, useToastStore } from "@/lib/toast";

import { getFieldLabel } from "./notices";
import type { UpdatableEntity } from "./row-mutations";
import type { SyncEngine } from "./sync-engine";

async function restoreValues(
  engine: SyncEngine,
  { auctionId, entityId, replacedValues }: Overwrite,
): Promise<void> {
  if (auctionId) await engine.openScope(auctionId);
  const entity = ENTITY_NAMES.find(name =>
    engine.replica.findRow(name, entityId),
  );
  if (entity)
    await engine.mutations.updateRow(
      entity as UpdatableEntity,
      entityId,
      replacedValues,
    );
  else showToast({ message: "That is not on this device", isError: true });
}

function showOverwrite(engine: SyncEngine, overwrite: Overwrite): void {
  const { editor, lotNumber, replacedValues } = overwrite;
  const fieldLabels = Object.keys(replacedValues)
    .map(getFieldLabel)
    .join(" and ");
  showToast({
    message: `${editor}'s edit replaced your ${fieldLabels}${lotNumber ? ` on lot ${lotNumber}` : ""}`,
    action: {
      label: "Restore mine",
      onPress: () => restoreValues(engine, overwrite),
    },
  });
}

/**
 * Tells the member when a colleague's stale write replaced theirs. Notices show
 * one at a time and only in the foreground. Returns the function that stops them.
 */
export function startOverwriteNotices(engine: SyncEngine): () => void {
  const { realtime } = engine.adapters;
  const receivedIds = new Set<string>();
  const queue: { id: string; overwrite: Overwrite }[] = [];

  function showNextNotice(): void {
    if (
      AppState.currentState === "background" ||
      useToastStore.getState().toasts.length > 0
    )
      return;
    const notice = queue.shift();
    if (!notice) return;
    showOverwrite(engine, notice.overwrite);
    realtime.sendEvent({ type: "overwrite.acknowledged", id: notice.id });
  }

  const appStateSubscription = AppState.addEventListener(
    "change",
    showNextNotice,
  );
  const unsubscribeFromToasts = useToastStore.subscribe(showNextNotice);
  const unsubscribeFromRealtime = realtime.subscribe(event => {
    if (event.type !== "overwrite" || receivedIds.has(event.id)) return;
    receivedIds.add(event.id);
    queue.push(event);
    showNextNotice();
  });

  return () => {
    appStateSubscription.remove();
    unsubscribeFromToasts();
    unsubscribeFromRealtime();
  };
}
