import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import type { Lot } from "@lotwright/core/entities/lot";
import { PhotoImage } from "@/components/photos/photo-image";
import { Text } from "@/components/ui/text";
import { mergeClasses } from "@/lib/class-names";
import { useRows } from "@/lib/sync/hooks";

import { LotTag } from "./lot-tag";

const ROW_CLASSES = "flex-row items-center gap-3 p-2.5";

type LotSummaryRowProps = {
  lot: Lot;
  /** Shown beside the lot's tag. */
  detail?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
};

export function LotSummaryRow({
  lot,
  detail,
  trailing,
  onPress,
}: LotSummaryRowProps): ReactNode {
  const [coverPhoto] = useRows("photo", "lotId", lot.id);
  const content = (
    <>
      <PhotoImage photo={coverPhoto} className="size-14" />
      <View className="flex-1 gap-1.5">
        <Text
          variant="strong"
          numberOfLines={1}
          className={lot.title ? "" : "text-muted"}
        >
          {lot.title || "Untitled lot"}
        </Text>
        <View className="flex-row flex-wrap items-center gap-1.5">
          <LotTag lotNumber={lot.lotNumber} />
          {detail}
        </View>
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={mergeClasses(
        ROW_CLASSES,
        "hover:bg-tint/50 active:bg-tint web:-outline-offset-2",
      )}
    >
      {content}
    </Pressable>
  );
}
