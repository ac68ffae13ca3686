import { type ReactNode, useState } from "react";
import { Pressable, View } from "react-native";

import type { Auction } from "@lotwright/core/entities/auction";
import { formatCount } from "@lotwright/core/text";
import { AuctionStatusBadge } from "@/components/auctions/auction-status-badge";
import { PRESS_FEEDBACK_CLASSES } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { Field } from "@/components/ui/field";
import { Text } from "@/components/ui/text";
import { formatSaleDate } from "@/lib/catalog/auction-labels";
import { mergeClasses } from "@/lib/class-names";
import { useReplica } from "@/lib/sync/hooks";

const MAX_LARGE_TITLE_LENGTH = 28;

type AuctionProps = { auction: Auction };

/** Shows in full the text that the header truncates. */
function AboutDialog({
  auction,
  onClose,
}: AuctionProps & { onClose: () => void }): ReactNode {
  return (
    <Dialog title={auction.title} onClose={onClose}>
      <Field label="Sale date">
        <Text>{formatSaleDate(auction.saleDate)}</Text>
      </Field>
      <Field label="Description">
        <Text>{auction.description || "None yet"}</Text>
      </Field>
      <Field label="AI instructions">
        <Text>{auction.aiInstructions || "None yet"}</Text>
      </Field>
    </Dialog>
  );
}

export function AuctionSummary({ auction }: AuctionProps): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const lotCounts = useReplica(replica => {
    const lots = replica.listRows("lot", "auctionId", auction.id);
    const approvedCount = lots.filter(lot => lot.isApproved).length;
    return (
      formatCount(lots.length, "lot") +
      (approvedCount > 0 ? ` · ${approvedCount} approved` : "")
    );
  });
  const instructions =
    auction.aiInstructions && `AI instructions: ${auction.aiInstructions}`;

  return (
    <View className="gap-0.5">
      <View className="flex-row items-center gap-2">
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          className={mergeClasses(
            "shrink",
            auction.title.length > MAX_LARGE_TITLE_LENGTH &&
              "text-lg tablet:text-xl",
          )}
        >
          {auction.title}
        </Text>
        <AuctionStatusBadge status={auction.status} />
      </View>
      <Pressable
        role="button"
        hitSlop={12}
        onPress={() => setIsDialogOpen(true)}
        className={mergeClasses("gap-0.5", PRESS_FEEDBACK_CLASSES)}
      >
        <Text variant="caption" numberOfLines={1}>
          {[
            formatSaleDate(auction.saleDate),
            auction.status !== "merged" && lotCounts,
            instructions,
          ]
            .filter(Boolean)
            .join(" · ")}
        </Text>
        {auction.description ? (
          <Text variant="caption" numberOfLines={1}>
            {auction.description}
          </Text>
        ) : null}
      </Pressable>
      {isDialogOpen && (
        <AboutDialog auction={auction} onClose={() => setIsDialogOpen(false)} />
      )}
    </View>
  );
}
