import { type ReactNode, useState } from "react";
import { useStore } from "zustand";

import type { ReviewedRow } from "@lotwright/core/dictation/review";
import type { DraftRow } from "@lotwright/core/dictation/types";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import type { Recorder } from "@/lib/voice/recorder";
import type { VoiceBatch } from "@/lib/voice/voice-batch";

import { RowFormDialog } from "./row-form-dialog";
import { RowItem } from "./row-item";

type RowListProps = {
  auctionId: string;
  batch: VoiceBatch;
  recorder: Recorder;
  reviewedRows: ReviewedRow[];
};

export function RowList({
  auctionId,
  batch,
  recorder,
  reviewedRows,
}: RowListProps): ReactNode {
  const [editedRow, setEditedRow] = useState<DraftRow | null>(null);
  const isQueueEmpty = useStore(batch.store, state => state.queue.length === 0);

  if (reviewedRows.length === 0) {
    return (
      isQueueEmpty && (
        <EmptyState
          icon="mic"
          title="Talk your way through the sale"
          message="Press the microphone. Lots appear here as you speak."
        />
      )
    );
  }
  return (
    <Card>
      {reviewedRows.map((reviewedRow, index) => (
        <RowItem
          key={reviewedRow.row.id}
          {...reviewedRow}
          isFirst={index === 0}
          batch={batch}
          recorder={recorder}
          onEdit={setEditedRow}
        />
      ))}
      {editedRow && (
        <RowFormDialog
          auctionId={auctionId}
          batch={batch}
          row={editedRow}
          onClose={() => setEditedRow(null)}
        />
      )}
    </Card>
  );
}
