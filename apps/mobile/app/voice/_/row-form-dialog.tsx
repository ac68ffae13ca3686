import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { View } from "react-native";

import { findConsigner } from "@lotwright/core/dictation/lot-patch";
import { formatQuestion } from "@lotwright/core/dictation/rows";
import type { DraftRow } from "@lotwright/core/dictation/types";
import { ConsignerSelect } from "@/components/consigners/consigner-select";
import { FormDialog } from "@/components/ui/form-dialog";
import { FormTextField } from "@/components/ui/form-text-field";
import { Notice } from "@/components/ui/notice";
import { getEngine } from "@/lib/session/workspace";
import { useRows } from "@/lib/sync/hooks";
import type { VoiceBatch } from "@/lib/voice/voice-batch";

import {
  applyFormValues,
  getFormValues,
  type RowFormValues,
  rowFormSchema,
} from "./row-form";

type RowFormDialogProps = {
  auctionId: string;
  batch: VoiceBatch;
  row: DraftRow;
  onClose: () => void;
};

export function RowFormDialog({
  auctionId,
  batch,
  row,
  onClose,
}: RowFormDialogProps): ReactNode {
  const consigners = useRows("consigner", "auctionId", auctionId);
  const { control, handleSubmit, formState } = useForm<RowFormValues>({
    resolver: zodResolver(rowFormSchema, undefined, { raw: true }),
    defaultValues: getFormValues(row),
  });
  const consignerField = useController({ control, name: "consigner" }).field;
  const questions = row.doubts.map(doubt => formatQuestion(row, doubt));

  const submitForm = handleSubmit(async values => {
    await batch.updateDictation(dictation =>
      applyFormValues(dictation, row, values),
    );
    onClose();
  });

  return (
    <FormDialog
      title={`Edit lot ${row.lotNumber}`}
      submitLabel="Save"
      isDirty={formState.isDirty}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitForm}
      onClose={onClose}
    >
      {questions.length > 0 && (
        <Notice
          tone="warning"
          icon="triangle-alert"
          message={questions.join(" ")}
        />
      )}
      <View className="flex-row gap-2">
        <FormTextField
          control={control}
          name="lotNumber"
          label="Lot number"
          autoCapitalize="characters"
          className="flex-1"
        />
        <FormTextField
          control={control}
          name="quantity"
          label="Quantity"
          inputMode="numeric"
          className="flex-1"
        />
      </View>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        onSubmitEditing={submitForm}
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        multiline
      />
      <View className="flex-row gap-2">
        <FormTextField
          control={control}
          name="startingBid"
          label="Starting bid"
          inputMode="decimal"
          className="flex-1"
        />
        <FormTextField
          control={control}
          name="reserve"
          label="Reserve"
          inputMode="decimal"
          className="flex-1"
        />
      </View>
      <View className="flex-row gap-2">
        <FormTextField
          control={control}
          name="estimateLow"
          label="Estimate low"
          inputMode="decimal"
          className="flex-1"
        />
        <FormTextField
          control={control}
          name="estimateHigh"
          label="Estimate high"
          inputMode="decimal"
          className="flex-1"
        />
      </View>
      <ConsignerSelect
        auctionId={auctionId}
        value={findConsigner(consignerField.value, consigners)?.id ?? null}
        onChange={id =>
          consignerField.onChange(
            getEngine().replica.findLiveRow("consigner", id)?.code ?? "",
          )
        }
      />
      <FormTextField control={control} name="condition" label="Condition" />
      <FormTextField control={control} name="dimensions" label="Dimensions" />
      <FormTextField control={control} name="location" label="Location" />
    </FormDialog>
  );
}
