import { memo, type ReactNode } from "react";
import { type GestureResponderEvent, Pressable, View } from "react-native";

import type { Lot } from "@lotwright/core/entities/lot";
import { formatAmount, formatEstimate } from "@lotwright/core/money";
import { formatCount } from "@lotwright/core/text";
import { LotStatusBadge } from "@/components/lots/lot-status-badge";
import { LotTag } from "@/components/lots/lot-tag";
import { PhotoImage } from "@/components/photos/photo-image";
import { PresenceAvatars } from "@/components/team/presence-avatars";
import { Badge } from "@/components/ui/badge";
import { CheckboxIndicator } from "@/components/ui/checkbox";
import { Text } from "@/components/ui/text";
import { mergeClasses } from "@/lib/class-names";
import { useCurrency } from "@/lib/session/hooks";
import { useRow, useRows } from "@/lib/sync/hooks";

type LotRowProps = {
  lotId: string;
  isActive: boolean;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onOpen: (lotId: string) => void;
  onSelect?: (lotId: string, isRange: boolean) => void;
};

/** After the sale, the result replaces the review status. */
function RowBadge({ lot }: { lot: Lot }): ReactNode {
  if (lot.saleResult === "sold")
    return <Badge tone="success" icon="gavel" label="Sold" />;
  if (lot.saleResult === "unsold") return <Badge label="Unsold" />;
  return <LotStatusBadge lot={lot} />;
}

export const LotRow = memo(function LotRow({
  lotId,
  isActive,
  isSelected,
  onOpen,
  onSelect,
}: LotRowProps): ReactNode {
  const lot = useRow("lot", lotId);
  const photos = useRows("photo", "lotId", lotId);
  const currency = useCurrency();
  if (!lot) return null;

  const title = lot.title || "Untitled lot";
  const photoCount = formatCount(photos.length, "photo");
  const price =
    lot.saleResult === "sold" && lot.hammerPrice
      ? formatAmount(lot.hammerPrice, currency)
      : formatEstimate(lot, currency);
  const isSelecting = isSelected !== undefined;

  function handlePress({ nativeEvent }: GestureResponderEvent): void {
    const isShiftPressed =
      "shiftKey" in nativeEvent && nativeEvent.shiftKey === true;
    if (onSelect && (isSelecting || isShiftPressed))
      onSelect(lotId, isShiftPressed);
    else onOpen(lotId);
  }

  return (
    <Pressable
      role={isSelecting ? "checkbox" : "button"}
      aria-checked={isSelected}
      aria-label={`Lot ${lot.lotNumber}, ${title}, ${photoCount}`}
      onPress={handlePress}
      onLongPress={onSelect && (() => onSelect(lotId, false))}
      className={mergeClasses(
        "flex-row items-center gap-3 border-line border-b px-3 py-2.5 hover:bg-tint/50 active:bg-tint web:select-none web:-outline-offset-2",
        (isSelected ?? isActive) && "bg-tint hover:bg-tint",
      )}
    >
      {isSelecting && <CheckboxIndicator value={isSelected} />}
      <PhotoImage photo={photos[0]} className="size-14" />
      <View className="flex-1 gap-1.5">
        <Text
          variant="strong"
          numberOfLines={1}
          className={mergeClasses(!lot.title && "text-muted")}
        >
          {title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-1.5">
          <LotTag lotNumber={lot.lotNumber} />
          {lot.renumberedFrom !== null && (
            <Badge tone="warning" label={`Was ${lot.renumberedFrom}`} />
          )}
          <RowBadge lot={lot} />
          <Text variant="caption">{price ?? photoCount}</Text>
        </View>
      </View>
      <PresenceAvatars lotId={lotId} />
    </Pressable>
  );
});
