import { memo, type ReactNode } from "react";
import { Pressable, View } from "react-native";

import type { ReviewedRow } from "@lotwright/core/dictation/review";
import { joinTexts, updateRow } from "@lotwright/core/dictation/rows";
import { LotTag } from "@/components/lots/lot-tag";
import { PhotoImage } from "@/components/photos/photo-image";
import { Badge } from "@/components/ui/badge";
import { Checkbox } from "@/components/ui/checkbox";
import { Icon } from "@/components/ui/icon";
import { Menu } from "@/components/ui/menu";
import { FieldSummary } from "@/components/voice/field-summary";
import { PlayButton } from "@/components/voice/play-button";
import { mergeClasses } from "@/lib/class-names";
import { useReplica } from "@/lib/sync/hooks";
import type { Recorder } from "@/lib/voice/recorder";

import { listRowActions, type RowMenuOptions } from "./row-menu-actions";

type RowItemProps = ReviewedRow & RowMenuOptions & { recorder: Recorder };

function RowContent(props: RowItemProps): ReactNode {
  const { row, lot, question, error, isSelected, isFirst, batch, recorder } =
    props;
  const coverPhoto = useReplica(
    replica => lot && replica.listRows("photo", "lotId", lot.id)[0],
  );
  const lotLabel = `Lot ${row.lotNumber}`;
  const statusLabel = lot ? `Updates lot ${lot.lotNumber}` : "New";

  return (
    <View
      className={mergeClasses(
        "flex-row items-center",
        !isFirst && "border-line border-t",
      )}
    >
      {error ? (
        <View className="w-11 items-center">
          <Icon name="circle-alert" size={22} className="text-danger" />
        </View>
      ) : (
        <Checkbox
          label={`Include lot ${row.lotNumber}`}
          value={isSelected}
          onChange={isChecked =>
            batch.updateDictation(dictation =>
              updateRow(dictation, row.id, { isSelected: isChecked }),
            )
          }
        />
      )}
      <Menu
        label={question ?? lotLabel}
        actions={listRowActions(props)}
        renderTrigger={triggerProps => (
          <Pressable
            role="button"
            aria-label={joinTexts(
              [lotLabel, row.fields.title, statusLabel, question, error],
              ", ",
            )}
            className="min-h-16 flex-1 flex-row items-center gap-2.5 py-2.5 hover:opacity-80 active:opacity-60 web:-outline-offset-2"
            {...triggerProps}
          >
            <View className="min-w-11 items-center gap-1.5 tablet:flex-row tablet:gap-2.5">
              <LotTag lotNumber={row.lotNumber} />
              {coverPhoto && (
                <PhotoImage photo={coverPhoto} className="size-10" />
              )}
            </View>
            <View className="flex-1">
              <FieldSummary fields={row.fields} existingTitle={lot?.title}>
                <Badge tone={lot ? "info" : "success"} label={statusLabel} />
                {question ? (
                  <Badge
                    tone="warning"
                    label={question}
                    className="max-w-full rounded-xl"
                  />
                ) : null}
                {error ? (
                  <Badge
                    tone="danger"
                    label={error}
                    className="max-w-full rounded-xl"
                  />
                ) : null}
              </FieldSummary>
            </View>
          </Pressable>
        )}
      />
      <PlayButton
        label={`Play lot ${row.lotNumber}`}
        clipIds={row.clipIds}
        recorder={recorder}
      />
    </View>
  );
}

function serializeRowProps({
  row,
  question,
  error,
  isSelected,
  isFirst,
}: RowItemProps): string {
  return JSON.stringify([row, question, error, isSelected, isFirst]);
}

// Compares by value, because each update reloads every row from storage.
export const RowItem = memo(
  RowContent,
  (previous, next) =>
    previous.lot === next.lot &&
    previous.recorder === next.recorder &&
    serializeRowProps(previous) === serializeRowProps(next),
);
