import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { formatPickProgress } from "@lotwright/core/pick-sheets/sheets";
import { formatCount } from "@lotwright/core/text";
import { Card } from "@/components/ui/card";
import { ListChevron, ListItem } from "@/components/ui/list-item";
import { useWritePermission } from "@/lib/session/hooks";
import { useRows } from "@/lib/sync/hooks";

import { RelistDialog } from "./relist-dialog";

export function AfterSaleList({ auctionId }: { auctionId: string }): ReactNode {
  const navigation = useNavigation();
  const canImport = useWritePermission("auction.manage", auctionId);
  const items = useRows("pickListItem", "auctionId", auctionId);
  const unsoldLots = useRows("lot", "auctionId", auctionId).filter(
    lot => lot.saleResult === "unsold",
  );
  const [isRelistOpen, setIsRelistOpen] = useState(false);

  return (
    <Card>
      {canImport && (
        <ListItem
          icon="import"
          title="Import results"
          detail="Hammer prices, unsold lots and bidders"
          trailing={<ListChevron />}
          onPress={() =>
            navigation.navigate("Import", { auctionId, type: "unsold" })
          }
        />
      )}
      <ListItem
        icon="list-checks"
        title="Pick lots"
        detail={
          items.length > 0
            ? formatPickProgress(items)
            : "Find a bidder and tick off their lots"
        }
        trailing={<ListChevron />}
        onPress={() => navigation.navigate("PickSheets", { auctionId })}
      />
      {unsoldLots.length > 0 && (
        <ListItem
          icon="repeat"
          title="Relist unsold lots"
          detail={formatCount(unsoldLots.length, "unsold lot")}
          trailing={<ListChevron />}
          onPress={() => setIsRelistOpen(true)}
        />
      )}
      {isRelistOpen && (
        <RelistDialog
          sourceAuctionId={auctionId}
          lots={unsoldLots}
          onClose={() => setIsRelistOpen(false)}
        />
      )}
    </Card>
  );
}
