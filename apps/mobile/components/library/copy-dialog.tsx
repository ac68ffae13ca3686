import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { copyCountSchema } from "@lotwright/core/contract/library";
import type { Auction } from "@lotwright/core/entities/auction";
import type { SavedLot } from "@lotwright/core/entities/library";
import { formatCount } from "@lotwright/core/text";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { SelectField } from "@/components/ui/select-field";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useIdempotentCommand } from "@/lib/api/use-idempotent-command";
import { createPersistedStore } from "@/lib/persisted-store";
import { useAllRows } from "@/lib/sync/hooks";
import { showToast } from "@/lib/toast";

import { CopyPreview } from "./copy-preview";

const useLastAuctionStore = createPersistedStore<{ auctionId?: string }>(
  "library-last-auction",
  {},
);

type CopyDialogProps = {
  savedLots: readonly SavedLot[];
  /** The auction that the library was opened from. The app returns to it after the copy. */
  targetAuctionId?: string;
  onCopied?: () => void;
  onClose: () => void;
};

export function CopyDialog({
  savedLots,
  targetAuctionId,
  onCopied,
  onClose,
}: CopyDialogProps): ReactNode {
  const navigation = useNavigation();
  const auctions = useAllRows("auction")
    .filter(({ status }) => status !== "merged")
    .sort((left, right) => right.createdAt.localeCompare(left.createdAt));
  const lastAuctionId = useLastAuctionStore(state => state.auctionId);
  const auction = auctions.find(
    ({ id }) => id === (targetAuctionId ?? lastAuctionId),
  );
  const [countText, setCountText] = useState("1");
  const { data: copyCount = 1, error } = copyCountSchema.safeParse(
    Number(countText),
  );
  const copyCommand = useIdempotentCommand(
    "copySavedLots",
    api => api.savedLot.copy,
  );

  function copyLots({ id: auctionId, title }: Auction): void {
    const openAuction = (): void =>
      navigation.navigate("Auction", { auctionId }, { pop: true });
    copyCommand.mutate(
      { auctionId, savedLotIds: savedLots.map(({ id }) => id), copyCount },
      {
        onSuccess({ items }) {
          showToast({
            message: `${formatCount(items.length, "lot")} added to ${title}`,
            action: targetAuctionId
              ? undefined
              : { label: "Open", onPress: openAuction },
          });
          onClose();
          onCopied?.();
          if (targetAuctionId) openAuction();
        },
      },
    );
  }

  return (
    <Dialog
      title="Copy to auction"
      onClose={onClose}
      actions={
        <Button
          variant="primary"
          size="large"
          label={`Add ${formatCount(savedLots.length * copyCount, "lot")}`}
          disabled={!auction || error !== undefined}
          isLoading={copyCommand.isPending}
          onPress={() => auction && copyLots(auction)}
        />
      }
    >
      <SelectField
        label="Auction"
        hint={auctions.length === 0 ? "Create an auction first." : undefined}
        options={auctions.map(({ id, title }) => ({ value: id, label: title }))}
        value={auction?.id}
        disabled={targetAuctionId !== undefined}
        onChange={auctionId => useLastAuctionStore.setState({ auctionId })}
      />
      <TextField
        selectTextOnFocus
        label="Copies of each"
        inputMode="numeric"
        value={countText}
        onChangeText={setCountText}
        error={error?.issues[0]?.message}
      />
      {auction && !error && (
        <CopyPreview
          auctionId={auction.id}
          savedLots={savedLots}
          copyCount={copyCount}
        />
      )}
      <Text variant="caption">
        Copies arrive unapproved and without a consigner, so check each item’s
        condition.
      </Text>
    </Dialog>
  );
}
