import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useEffect } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";

import { auctionFieldsSchema } from "@lotwright/core/entities/auction";
import type { CatalogText } from "@lotwright/core/entities/lot";
import { MODEL_CALL_OPTIONS } from "@/components/describing/model-call-options";
import { Badge } from "@/components/ui/badge";
import { Dialog } from "@/components/ui/dialog";
import { FormDialog } from "@/components/ui/form-dialog";
import { FormTextField } from "@/components/ui/form-text-field";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { getErrorMessage } from "@/lib/api/errors";
import { useOnlineCommand } from "@/lib/api/use-online-command";
import { getEngine } from "@/lib/session/workspace";
import { showUndoToast } from "@/lib/toast";

const auctionTextSchema = auctionFieldsSchema.pick({
  title: true,
  description: true,
});

type AuctionTextDialogProps = { auctionId: string; onClose: () => void };

function applyAuctionText(auctionId: string, text: CatalogText): void {
  const { replica, mutations } = getEngine();
  const previous = replica.findRow("auction", auctionId);
  void mutations.updateRow("auction", auctionId, text);
  showUndoToast("Auction text applied", () =>
    mutations.updateRow("auction", auctionId, {
      title: previous?.title,
      description: previous?.description,
    }),
  );
}

function AuctionTextForm({
  auctionId,
  draft,
  onClose,
}: AuctionTextDialogProps & {
  draft: CatalogText & { isSample: boolean };
}): ReactNode {
  const { control, handleSubmit, formState } = useForm<CatalogText>({
    resolver: zodResolver(auctionTextSchema),
    defaultValues: draft,
  });
  const submitForm = handleSubmit(text => {
    applyAuctionText(auctionId, text);
    onClose();
  });

  return (
    <FormDialog
      title="Auction text"
      submitLabel="Apply"
      isDirty={formState.isDirty}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Text variant="caption">
        Written from your lot titles. Edit it as you like; Apply replaces the
        auction's title and description.
      </Text>
      <FormTextField
        control={control}
        name="title"
        label="Auction title"
        accessory={
          draft.isSample && <Badge tone="warning" label="Sample text" />
        }
      />
      <FormTextField
        multiline
        control={control}
        name="description"
        label="Auction description"
      />
    </FormDialog>
  );
}

export function AuctionTextDialog({
  auctionId,
  onClose,
}: AuctionTextDialogProps): ReactNode {
  const {
    mutate: generateText,
    data: draft,
    error,
  } = useOnlineCommand(api =>
    api.describing.generateAuctionText({ id: auctionId }, MODEL_CALL_OPTIONS),
  );
  useEffect(() => generateText(), [generateText]);

  if (draft)
    return (
      <AuctionTextForm auctionId={auctionId} draft={draft} onClose={onClose} />
    );
  return (
    <Dialog title="Auction text" onClose={onClose}>
      {error ? (
        <Notice
          tone="danger"
          icon="circle-alert"
          message={getErrorMessage(error)}
          action={{ label: "Retry", onPress: () => generateText() }}
        />
      ) : (
        <>
          <Text role="status" variant="caption">
            Writing from your lot titles…
          </Text>
          <View className="h-11 rounded-xl bg-neutral" />
          <View className="h-28 rounded-xl bg-neutral" />
        </>
      )}
    </Dialog>
  );
}
