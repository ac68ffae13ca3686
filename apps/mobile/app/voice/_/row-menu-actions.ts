import { joinRow, resolveDoubt } from "@lotwright/core/dictation/edit-rows";
import { getAlternativeTitle, joinTexts } from "@lotwright/core/dictation/rows";
import type { DraftRow } from "@lotwright/core/dictation/types";
import type { Action } from "@/components/ui/menu";
import { deleteRows } from "@/lib/voice/row-actions";
import type { VoiceBatch } from "@/lib/voice/voice-batch";

function listDoubtActions(batch: VoiceBatch, row: DraftRow): Action[] {
  const [doubt] = row.doubts;
  if (!doubt) return [];
  const { alternative } = doubt;
  const keepAction: Action = {
    icon: "check",
    label: alternative
      ? joinTexts([`Lot ${row.lotNumber}`, row.fields.title], ", ")
      : "It is right as it is",
    onPress: () =>
      batch.updateDictation(dictation =>
        resolveDoubt(dictation, row.id, "current"),
      ),
  };
  if (!alternative) return [keepAction];

  return [
    keepAction,
    {
      icon: "arrow-left-right",
      label:
        alternative.type === "join"
          ? "No, it is part of the earlier lot"
          : joinTexts(
              [
                `Lot ${alternative.lotNumber}`,
                getAlternativeTitle(row, alternative),
              ],
              ", ",
            ),
      onPress: () =>
        batch.updateDictation(dictation =>
          resolveDoubt(dictation, row.id, "alternative"),
        ),
    },
  ];
}

export type RowMenuOptions = {
  batch: VoiceBatch;
  row: DraftRow;
  isFirst: boolean;
  onEdit: (row: DraftRow) => void;
};

export function listRowActions({
  batch,
  row,
  isFirst,
  onEdit,
}: RowMenuOptions): (Action | false)[] {
  return [
    ...listDoubtActions(batch, row),
    { icon: "pencil", label: "Edit", onPress: () => onEdit(row) },
    !isFirst && {
      icon: "link",
      label: "Join to the lot above",
      onPress: () =>
        batch.updateDictation(dictation => joinRow(dictation, row.id)),
    },
    {
      icon: "trash-2",
      label: "Delete",
      isDestructive: true,
      onPress: () =>
        deleteRows(batch, [row], `Lot ${row.lotNumber} removed from the list`),
    },
  ];
}
