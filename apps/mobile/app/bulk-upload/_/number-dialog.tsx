import { type ReactNode, useState } from "react";

import type {
  PhotoAdjustment,
  PhotoGroup,
} from "@lotwright/core/bulk-upload/types";
import { lotNumberSchema } from "@lotwright/core/lot-number";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { TextField } from "@/components/ui/text-field";
import type { UploadDraft } from "@/lib/bulk-upload/upload-draft";

const DIALOG_TEXT = {
  renumber: {
    title: "Renumber lot",
    submitLabel: "Renumber",
    hint: "A number that is already used adds these photos to that lot.",
  },
  move: {
    title: "Move photo",
    submitLabel: "Move",
    hint: "Any lot in this upload.",
  },
  mark: {
    title: "Use as a marker",
    submitLabel: "Start lot here",
    hint: "The photos after this one go to that lot.",
  },
};

export type NumberRequest = {
  purpose: keyof typeof DIALOG_TEXT;
  photoId: string;
};

type NumberDialogProps = {
  draft: UploadDraft;
  groups: readonly PhotoGroup[];
  request: NumberRequest;
  onClose: () => void;
};

/** Returns null for a move to a lot that is not in `groups`. */
function buildAdjustment(
  purpose: NumberRequest["purpose"],
  lotNumber: string,
  groups: readonly PhotoGroup[],
): PhotoAdjustment | null {
  // The boundary is pinned too, so that a marker found later cannot absorb the group.
  if (purpose === "renumber") return { lotNumber, startsGroup: true };
  if (purpose === "mark")
    return {
      marker: lotNumber,
      startsGroup: undefined,
      lotNumber: undefined,
      targetPhotoId: undefined,
    };
  const targetGroup = groups.find(group => group.lotNumber === lotNumber);
  return targetGroup ? { targetPhotoId: targetGroup.id } : null;
}

export function NumberDialog({
  draft,
  groups,
  request,
  onClose,
}: NumberDialogProps): ReactNode {
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();
  const { title, submitLabel, hint } = DIALOG_TEXT[request.purpose];

  function submitNumber(): void {
    const result = lotNumberSchema.safeParse(text);
    const adjustment = result.success
      ? buildAdjustment(request.purpose, result.data, groups)
      : null;
    if (adjustment) {
      draft.adjustPhotos([request.photoId], adjustment);
      onClose();
    } else {
      setError(
        result.error?.issues[0]?.message ??
          `This upload has no lot ${result.data}`,
      );
    }
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <Button
          variant="primary"
          size="large"
          label={submitLabel}
          onPress={submitNumber}
        />
      }
    >
      <TextField
        autoFocus
        label="Lot number"
        hint={hint}
        error={error}
        value={text}
        autoCapitalize="characters"
        autoCorrect={false}
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={submitNumber}
      />
    </Dialog>
  );
}
