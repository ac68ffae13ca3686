import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { mergeAllRows, removeRows } from "@lotwright/core/dictation/edit-rows";
import {
  buildLotPatch,
  findConsigner,
} from "@lotwright/core/dictation/lot-patch";
import { listVisibleRows } from "@lotwright/core/dictation/rows";
import type { Dictation } from "@lotwright/core/dictation/types";
import type { Lot } from "@lotwright/core/entities/lot";
import { ConsignerSelect } from "@/components/consigners/consigner-select";
import { LotTag } from "@/components/lots/lot-tag";
import { Button, IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Dialog } from "@/components/ui/dialog";
import { Notice } from "@/components/ui/notice";
import { useRows } from "@/lib/sync/hooks";
import { showUndoToast } from "@/lib/toast";
import { deleteRows, saveToLot } from "@/lib/voice/row-actions";
import { useRecorder } from "@/lib/voice/use-recorder";
import type { VoiceBatch } from "@/lib/voice/voice-batch";

import { FieldSummary } from "./field-summary";
import { ListeningCard } from "./listening-card";
import { RecordButton, RecordingModeControl } from "./record-controls";
import { requestMergeMode } from "./request-merge-mode";
import { VoiceNotices } from "./voice-notices";

type DictateDialogProps = { lot: Lot; batch: VoiceBatch; onClose: () => void };

/** Dictates the fields of one lot. What is not applied stays in `batch`. */
export function DictateDialog({
  lot,
  batch,
  onClose,
}: DictateDialogProps): ReactNode {
  const recorder = useRecorder(batch);
  const { dictation, queue } = useStore(batch.store);
  const consigners = useRows("consigner", "auctionId", lot.auctionId);
  const [selectedConsignerId, setSelectedConsignerId] = useState(
    lot.consignerId,
  );

  const fields = mergeAllRows(dictation);
  const hasFields = Object.keys(fields).length > 0;
  const isConsignerUnknown =
    !!fields.consigner && !findConsigner(fields.consigner, consigners);
  const { patch, error } = buildPatch(dictation);
  const warning =
    error ??
    dictation.rows.flatMap(row => row.doubts).find(doubt => !doubt.alternative)
      ?.question;

  function buildPatch(source: Dictation): ReturnType<typeof buildLotPatch> {
    const { consigner, ...otherFields } = mergeAllRows(source);
    const result = buildLotPatch(otherFields, consigners);
    if (!consigner) return result;
    const consignerId =
      findConsigner(consigner, consigners)?.id ?? selectedConsignerId;
    return { ...result, patch: { ...result.patch, consignerId } };
  }

  async function applyToLot(): Promise<void> {
    const mergeMode = await requestMergeMode([{ lot, patch }]);
    if (!mergeMode) return;
    await batch.updateDictation(async current => {
      const result = buildPatch(current);
      const change =
        !result.error && (await saveToLot(lot, result.patch, mergeMode));
      if (!change) return current;
      showUndoToast(`Lot ${lot.lotNumber} updated`, change.revert);
      return removeRows(
        current,
        current.rows.map(row => row.id),
      );
    });
    onClose();
  }

  return (
    <Dialog
      title="Dictate"
      onClose={onClose}
      actions={
        <View className="grow flex-row items-center gap-2">
          <RecordButton
            recorder={recorder}
            autoStart={!hasFields && queue.length === 0}
          />
          <Button
            variant="primary"
            size="large"
            label="Apply to lot"
            disabled={!hasFields || !!error || queue.length > 0}
            onPress={applyToLot}
            className="flex-1"
          />
        </View>
      }
    >
      <ListeningCard
        batch={batch}
        recorder={recorder}
        example="Brass lamp, estimate 40 to 60"
      >
        <LotTag lotNumber={lot.lotNumber} />
      </ListeningCard>
      {hasFields && (
        <Card className="flex-row items-center gap-2 py-3 pr-1 pl-4">
          <View className="flex-1">
            <FieldSummary fields={fields} existingTitle={lot.title} />
          </View>
          <IconButton
            variant="ghost"
            icon="trash-2"
            label="Start over"
            onPress={() =>
              deleteRows(batch, dictation.rows, "Dictation cleared")
            }
          />
        </Card>
      )}
      {warning ? (
        <Notice tone="warning" icon="triangle-alert" message={warning} />
      ) : null}
      {listVisibleRows(dictation).length > 1 && (
        <Notice
          tone="warning"
          icon="triangle-alert"
          message="All of this goes into one lot. For several lots, use Voice batch."
        />
      )}
      {isConsignerUnknown && (
        <>
          <Notice
            tone="warning"
            icon="triangle-alert"
            message={`Which consigner is “${fields.consigner}”?`}
          />
          <ConsignerSelect
            auctionId={lot.auctionId}
            value={selectedConsignerId}
            onChange={setSelectedConsignerId}
          />
        </>
      )}
      <VoiceNotices batch={batch} recorder={recorder} />
      <RecordingModeControl recorder={recorder} />
    </Dialog>
  );
}
