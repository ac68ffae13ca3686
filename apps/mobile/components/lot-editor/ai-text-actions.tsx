import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { MAX_HINT_LENGTH } from "@lotwright/core/contract/describing";
import { isDescriptionPending, type Lot } from "@lotwright/core/entities/lot";
import { Button } from "@/components/ui/button";
import { FormDialog } from "@/components/ui/form-dialog";
import { TextField } from "@/components/ui/text-field";
import { useOnlineCommand } from "@/lib/api/use-online-command";
import { useShortcuts } from "@/lib/device/use-shortcuts";
import { showUndoToast } from "@/lib/toast";

import { useDescribeLot } from "./use-describe-lot";

function RegenerateDialog({
  lot,
  onClose,
}: {
  lot: Lot;
  onClose: () => void;
}): ReactNode {
  const [hint, setHint] = useState(lot.aiHint);
  const { describeLot, isRequesting } = useDescribeLot(lot, {
    hint,
    onQueued: onClose,
  });

  return (
    <FormDialog
      title={`Regenerate lot ${lot.lotNumber}`}
      submitLabel="Regenerate"
      isDirty={hint !== lot.aiHint}
      isSubmitting={isRequesting}
      onSubmit={describeLot}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label="Hint"
        placeholder="It is walnut, not oak"
        hint="Optional. The AI takes what you write here as fact."
        maxLength={MAX_HINT_LENGTH}
        value={hint}
        onChangeText={setHint}
        onSubmitEditing={describeLot}
      />
    </FormDialog>
  );
}

/** Regenerate and Restore, for a lot that the model has written to. */
export function AiTextActions({ lot }: { lot: Lot }): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const swapText = useOnlineCommand(api =>
    api.describing.restoreLotText({ id: lot.id }),
  );
  const { aiPreviousText } = lot;
  const isPending = isDescriptionPending(lot);
  const hasAiHistory = lot.aiFields.length > 0 || Boolean(aiPreviousText);
  const hasPreviousText = Boolean(
    aiPreviousText?.title || aiPreviousText?.description,
  );
  const openDialog = (): void => setIsDialogOpen(true);
  useShortcuts({ r: hasAiHistory && !isPending ? openDialog : undefined });
  if (!hasAiHistory) return null;

  function restoreText(): void {
    swapText.mutate(undefined, {
      onSuccess: () =>
        showUndoToast("Previous text restored", () => swapText.mutate()),
    });
  }

  return (
    <View className="-my-1.5 -ml-2 flex-row flex-wrap">
      <Button
        variant="ghost"
        icon="refresh-cw"
        label="Regenerate"
        disabled={isPending}
        onPress={openDialog}
        className="px-2"
      />
      {hasPreviousText && (
        <Button
          variant="ghost"
          icon="undo-2"
          label="Restore previous"
          disabled={isPending}
          isLoading={swapText.isPending}
          onPress={restoreText}
          className="px-2"
        />
      )}
      {isDialogOpen && (
        <RegenerateDialog lot={lot} onClose={() => setIsDialogOpen(false)} />
      )}
    </View>
  );
}
