import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { isAuctionOpen } from "@lotwright/core/entities/auction";
import type { Lot } from "@lotwright/core/entities/lot";
import { formatCount } from "@lotwright/core/text";
import { AuctionFormDialog } from "@/components/auctions/auction-form-dialog";
import { AuctionSelect } from "@/components/auctions/auction-select";
import { LotLine } from "@/components/lots/lot-line";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Checkbox } from "@/components/ui/checkbox";
import { Dialog } from "@/components/ui/dialog";
import { Text } from "@/components/ui/text";
import { useIdempotentCommand } from "@/lib/api/use-idempotent-command";
import { showToast } from "@/lib/toast";

import { PagedLotList } from "./paged-lot-list";
import { useRelistings } from "./use-relistings";

type RelistDialogProps = {
  sourceAuctionId: string;
  lots: Lot[];
  onClose: () => void;
};

export function RelistDialog({
  sourceAuctionId,
  lots,
  onClose,
}: RelistDialogProps): ReactNode {
  const navigation = useNavigation();
  const [auctionId, setAuctionId] = useState<string>();
  const [uncheckedIds, setUncheckedIds] = useState<string[]>([]);
  // The server skips relisted lots too, so a failed query only omits the marks.
  const { data: relistings } = useRelistings(sourceAuctionId);
  const lotIds = lots
    .map(lot => lot.id)
    .filter(id => !uncheckedIds.includes(id) && !relistings?.has(id));
  const [isCreatingAuction, setIsCreatingAuction] = useState(false);
  const relist = useIdempotentCommand(
    "relistLots",
    api => api.importJob.relistLots,
  );

  function relistLots(): void {
    if (!auctionId) return;
    relist.mutate(
      { auctionId, lotIds },
      {
        onSuccess({ items }) {
          const skippedCount = lotIds.length - items.length;
          const summary = `${formatCount(items.length, "lot")} relisted`;
          onClose();
          showToast({
            message:
              skippedCount > 0
                ? `${summary}. ${formatCount(skippedCount, "lot was", "lots were")} relisted before.`
                : summary,
            action: {
              label: "Open",
              onPress: () => navigation.navigate("Auction", { auctionId }),
            },
          });
        },
      },
    );
  }

  function renderLot({ id, lotNumber, title }: Lot): ReactNode {
    const relisting = relistings?.get(id);
    return (
      <LotLine
        lotNumber={lotNumber}
        title={title}
        detail={
          relisting && `Lot ${relisting.lotNumber} in ${relisting.auctionTitle}`
        }
      >
        {relisting ? (
          <Badge tone="success" icon="check" label="Relisted" />
        ) : (
          <Checkbox
            label={`Relist lot ${lotNumber}`}
            value={!uncheckedIds.includes(id)}
            onChange={isChecked =>
              setUncheckedIds(
                isChecked
                  ? uncheckedIds.filter(lotId => lotId !== id)
                  : [...uncheckedIds, id],
              )
            }
          />
        )}
      </LotLine>
    );
  }

  if (isCreatingAuction)
    return (
      <AuctionFormDialog
        onCreated={setAuctionId}
        onClose={() => setIsCreatingAuction(false)}
      />
    );

  return (
    <Dialog
      title="Relist unsold lots"
      onClose={onClose}
      actions={
        <Button
          variant="primary"
          size="large"
          label={`Relist ${formatCount(lotIds.length, "lot")}`}
          disabled={!auctionId || lotIds.length === 0}
          isLoading={relist.isPending}
          onPress={relistLots}
        />
      }
    >
      <Text className="text-muted">
        Each is copied with its photos and consigner, and takes the next number
        there.
      </Text>
      <AuctionSelect
        label="Relist in"
        value={auctionId}
        onChange={setAuctionId}
        isOffered={auction =>
          isAuctionOpen(auction) && auction.id !== sourceAuctionId
        }
        extraAction={{
          icon: "plus",
          label: "New auction",
          onPress: () => setIsCreatingAuction(true),
        }}
      />
      <PagedLotList lots={lots} renderLot={renderLot} />
    </Dialog>
  );
}
