import { type ReactNode, useState } from "react";

import type { Lot } from "@lotwright/core/entities/lot";
import { createApiError } from "@lotwright/core/errors";
import { lotNumberSchema } from "@lotwright/core/lot-number";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { TextField } from "@/components/ui/text-field";
import {
  findLotByNumber,
  getNextLotNumber,
  type LotNumberChoice,
} from "@/lib/catalog/lot-actions";

type LotNumberDialogProps = {
  auctionId: string;
  title: string;
  submitLabel: string;
  hint?: string;
  onSelectNumber: (choice: LotNumberChoice) => void;
  /** Called when the user says that a used number is the same item. */
  onSelectLot?: (lot: Lot) => void;
  onClose: () => void;
};

/** Asks for a lot number, offering the auction's next one. */
export function LotNumberDialog({
  auctionId,
  title,
  submitLabel,
  hint,
  onSelectNumber,
  onSelectLot,
  onClose,
}: LotNumberDialogProps): ReactNode {
  const [typedText, setTypedText] = useState<string | null>(null);
  const [rejection, setRejection] = useState<{
    message?: string;
    usedBy?: Lot;
  }>({});
  const text = typedText ?? getNextLotNumber(auctionId);
  const { usedBy } = rejection;

  function changeText(nextText: string | null): void {
    setTypedText(nextText);
    setRejection({});
  }

  function submitNumber(): void {
    const { data: lotNumber, error } = lotNumberSchema.safeParse(text);
    const existingLot = lotNumber
      ? findLotByNumber(auctionId, lotNumber)
      : undefined;

    if (error) {
      setRejection({ message: error.issues[0]?.message });
    } else if (existingLot) {
      setRejection({
        message: createApiError("LOT_NUMBER_USED").message,
        usedBy: existingLot,
      });
    } else {
      onClose();
      onSelectNumber({ lotNumber, isProvisional: typedText === null });
    }
  }

  const actions =
    usedBy && onSelectLot ? (
      <>
        <Button
          variant="primary"
          size="large"
          label="Use another number"
          onPress={() => changeText(null)}
        />
        <Button
          size="large"
          label={`Same item: add to lot ${usedBy.lotNumber}`}
          onPress={() => {
            onClose();
            onSelectLot(usedBy);
          }}
        />
      </>
    ) : (
      <Button
        variant="primary"
        size="large"
        label={submitLabel}
        onPress={submitNumber}
      />
    );

  return (
    <Dialog title={title} onClose={onClose} actions={actions}>
      <TextField
        autoFocus
        selectTextOnFocus
        label="Lot number"
        hint={hint}
        error={rejection.message}
        value={text}
        autoCapitalize="characters"
        autoCorrect={false}
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={submitNumber}
      />
    </Dialog>
  );
}
