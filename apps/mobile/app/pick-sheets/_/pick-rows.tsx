import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import {
  formatPickProgress,
  type PickLine,
  type PickSheet,
} from "@lotwright/core/pick-sheets/sheets";
import { LotTag } from "@/components/lots/lot-tag";
import { PhotoImage } from "@/components/photos/photo-image";
import { Badge } from "@/components/ui/badge";
import { CheckboxIndicator } from "@/components/ui/checkbox";
import { Text } from "@/components/ui/text";
import { useWritePermission } from "@/lib/session/hooks";
import { getEngine } from "@/lib/session/workspace";
import { useRows } from "@/lib/sync/hooks";

export function BidderHeading({ sheet }: { sheet: PickSheet }): ReactNode {
  const items = sheet.lines.map(line => line.item);
  return (
    <View className="flex-row items-center gap-3 px-4 pt-4 pb-2 tablet:px-6">
      <View className="flex-1">
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
        >{`Bidder ${sheet.bidderNumber}`}</Text>
        {sheet.bidderName ? (
          <Text variant="caption">{sheet.bidderName}</Text>
        ) : null}
      </View>
      <Badge
        className="self-center"
        tone={items.every(item => item.picked) ? "success" : "neutral"}
        label={formatPickProgress(items)}
      />
    </View>
  );
}

export function PickRow({ line }: { line: PickLine }): ReactNode {
  const { item, lotNumber, title, location } = line;
  const canPick = useWritePermission("pickList.edit", item.auctionId);
  const [coverPhoto] = useRows("photo", "lotId", item.lotId ?? "");
  const detail = [item.quantity > 1 && `Quantity ${item.quantity}`, location]
    .filter(Boolean)
    .join(" · ");

  return (
    <Pressable
      role="checkbox"
      aria-checked={item.picked}
      aria-label={[`Lot ${lotNumber}`, title, detail]
        .filter(Boolean)
        .join(", ")}
      disabled={!canPick}
      onPress={() =>
        getEngine().mutations.updateRow("pickListItem", item.id, {
          picked: !item.picked,
        })
      }
      className="mx-4 mb-2 flex-row items-center gap-3 rounded-2xl border border-line bg-card p-2.5 pr-4 hover:bg-tint/50 active:bg-tint tablet:mx-6"
    >
      <PhotoImage photo={coverPhoto} className="size-16 rounded-xl" />
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-2">
          <LotTag lotNumber={lotNumber} />
          <Text variant="caption" className="flex-1">
            {detail}
          </Text>
        </View>
        <Text
          variant="strong"
          numberOfLines={2}
          className={item.picked ? "text-muted" : undefined}
        >
          {title}
        </Text>
      </View>
      <CheckboxIndicator value={item.picked} />
    </Pressable>
  );
}
