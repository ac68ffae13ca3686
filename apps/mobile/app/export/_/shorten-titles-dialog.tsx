import type { ReactNode } from "react";

import type { Lot } from "@lotwright/core/entities/lot";
import { shortenTitle } from "@lotwright/core/shorten-title";
import { formatCount } from "@lotwright/core/text";
import { LotLine } from "@/components/lots/lot-line";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { Text } from "@/components/ui/text";
import { updateLot } from "@/lib/catalog/lot-actions";
import { showUndoToast } from "@/lib/toast";

import { PagedLotList } from "./paged-lot-list";

/** Keeps each lot's approval, since the user has reviewed the new titles. */
async function updateTitles(
  lots: Lot[],
  getTitle: (lot: Lot) => string,
): Promise<void> {
  await Promise.all(
    lots.map(lot =>
      updateLot(lot, { title: getTitle(lot), isApproved: lot.isApproved }),
    ),
  );
}

type ShortenTitlesDialogProps = {
  lots: Lot[];
  maxLength: number;
  onClose: () => void;
};

export function ShortenTitlesDialog({
  lots,
  maxLength,
  onClose,
}: ShortenTitlesDialogProps): ReactNode {
  const getShortTitle = (lot: Lot): string =>
    shortenTitle(lot.title, maxLength);
  const countLabel = formatCount(lots.length, "title");

  async function shortenTitles(): Promise<void> {
    onClose();
    await updateTitles(lots, getShortTitle);
    showUndoToast(`${countLabel} shortened`, () =>
      updateTitles(lots, lot => lot.title),
    );
  }

  return (
    <Dialog
      title="Shorten titles"
      width={620}
      onClose={onClose}
      actions={
        <Button
          variant="primary"
          size="large"
          label={`Shorten ${countLabel}`}
          onPress={shortenTitles}
        />
      }
    >
      <Text className="text-muted">{`Each is cut at a word to fit ${maxLength} characters. Qualifiers such as “style” and “plated” stay.`}</Text>
      <PagedLotList
        lots={lots}
        renderLot={lot => (
          <LotLine
            lotNumber={lot.lotNumber}
            title={getShortTitle(lot)}
            detail={`Was: ${lot.title}`}
          />
        )}
      />
    </Dialog>
  );
}
