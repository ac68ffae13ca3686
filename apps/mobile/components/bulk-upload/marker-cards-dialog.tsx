import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";

import {
  buildMarkerCardsDocument,
  cardRangeSchema,
} from "@lotwright/core/markers/marker-cards";
import {
  PAPER_OPTIONS,
  type PaperSize,
  type PrintDocument,
} from "@lotwright/core/print-document";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { FormTextField } from "@/components/ui/form-text-field";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { getNextLotNumber } from "@/lib/catalog/lot-actions";
import { printDocument, shareAsPdf } from "@/lib/device/print";
import { showToast } from "@/lib/toast";

const DEFAULT_CARD_COUNT = 20;

type MarkerCardsDialogProps = { auctionId: string; onClose: () => void };

export function MarkerCardsDialog({
  auctionId,
  onClose,
}: MarkerCardsDialogProps): ReactNode {
  const [paperSize, setPaperSize] = useState<PaperSize>("Letter");
  const first = getNextLotNumber(auctionId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(cardRangeSchema),
    defaultValues: {
      first,
      last: String(Number(first) + DEFAULT_CARD_COUNT - 1),
    },
  });

  function submitCards(
    outputDocument: (cards: PrintDocument) => Promise<void>,
  ): void {
    const submitForm = handleSubmit(range =>
      outputDocument(buildMarkerCardsDocument(range, paperSize)),
    );
    submitForm().catch(() =>
      showToast({
        message: "The cards could not be printed. Try again.",
        isError: true,
      }),
    );
  }

  return (
    <Dialog
      title="Print marker cards"
      onClose={onClose}
      actions={
        <>
          <Button
            variant="primary"
            size="large"
            icon="printer"
            label="Print"
            onPress={() => submitCards(printDocument)}
          />
          <Button
            size="large"
            label="Save as PDF"
            onPress={() =>
              submitCards(cards => shareAsPdf(cards, "marker-cards.pdf"))
            }
          />
        </>
      }
    >
      <Text className="text-muted">
        Photograph a lot’s card, then the item. Cards print two to a page and
        work in any auction.
      </Text>
      <FormTextField
        control={control}
        name="first"
        label="First lot"
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="last"
        label="Last lot"
        inputMode="numeric"
      />
      <SegmentedControl
        label="Paper size"
        options={PAPER_OPTIONS}
        value={paperSize}
        onChange={setPaperSize}
      />
    </Dialog>
  );
}
