import type { ReactNode } from "react";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { idSchema } from "@lotwright/core/entities/base";
import { formatCount } from "@lotwright/core/text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { requestConfirmation } from "@/components/ui/choice-dialog";
import { ListItem } from "@/components/ui/list-item";
import { Text } from "@/components/ui/text";
import { discardRefusal } from "@/lib/catalog/refusal-actions";
import { useRow, useSyncState } from "@/lib/sync/hooks";
import { getFieldLabel } from "@/lib/sync/notices";
import type { RefusedChange } from "@/lib/sync/outbox-summary";
import type { Operation, PendingChange } from "@/lib/sync/pending-change";

import { ResolveRefusalButton } from "./resolve-refusal-button";

const OPERATION_LABELS: Record<Operation, string> = {
  create: "New",
  update: "Edit to",
  delete: "Deleting",
  restore: "Restoring",
  upload: "Upload of",
};

/** Lists the text and photos that `changes` hold, so that the user can copy them. */
function formatHeldContent(changes: PendingChange[]): string {
  const values = Object.fromEntries(
    changes.flatMap(change => Object.entries(change.patch)),
  );
  const lines = Object.entries(values)
    .filter(
      ([, value]) =>
        typeof value === "string" &&
        value !== "" &&
        !idSchema.safeParse(value).success,
    )
    .filter(([field]) => field !== "capturedAt")
    .map(([field, value]) => `Your ${getFieldLabel(field)}: ${value}`);

  const photoCount = changes.filter(
    change => change.operation === "upload",
  ).length;
  if (photoCount > 0)
    lines.push(`${formatCount(photoCount, "photo")} kept on this device`);
  return lines.join("\n");
}

export function RefusalCard({ change }: { change: RefusedChange }): ReactNode {
  const heldChanges = useSyncState(
    useShallow(state =>
      state.changes.filter(({ refusal }) => refusal?.changeId === change.id),
    ),
  );
  const lotNumber =
    useRow("lot", change.entityId)?.lotNumber ?? change.patch.lotNumber ?? "";
  const heldContent = formatHeldContent(heldChanges);

  async function confirmDiscard(): Promise<void> {
    const message = heldContent
      ? `This will be lost for good:\n${heldContent}`
      : "It will not be tried again.";
    if (
      await requestConfirmation({
        title: "Discard this change?",
        message,
        confirmLabel: "Discard for good",
      })
    )
      await discardRefusal(change);
  }

  return (
    <Card>
      <ListItem
        tone="danger"
        icon="circle-alert"
        title={`${OPERATION_LABELS[change.operation]} ${getFieldLabel(change.entity)} ${lotNumber}`}
        detail={change.refusal.message}
      />
      <View className="gap-3 px-3.5 pb-3.5">
        {heldContent ? (
          <Text selectable className="rounded-xl bg-neutral p-3 text-sm">
            {heldContent}
          </Text>
        ) : null}
        <View className="flex-row flex-wrap gap-2">
          <ResolveRefusalButton change={change} />
          <Button variant="danger" label="Discard" onPress={confirmDiscard} />
        </View>
      </View>
    </Card>
  );
}
