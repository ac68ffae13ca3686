import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { mergeClasses } from "@/lib/class-names";

import { TONE_CLASSES, type Tone } from "./badge";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

type ListItemProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
  trailing?: ReactNode;
  onPress?: () => void;
};

// The negative margin hides the first item's separator under its Card's border.
const ITEM_CLASSES =
  "-mt-px min-h-16 flex-row items-center gap-3 border-line border-t px-3.5 py-3";

/** A row inside a Card. */
export function ListItem({
  icon,
  tone = "info",
  title,
  detail,
  trailing,
  onPress,
}: ListItemProps): ReactNode {
  const content = (
    <>
      <View
        className={mergeClasses(
          "size-10 items-center justify-center rounded-full",
          TONE_CLASSES[tone].surface,
        )}
      >
        <Icon name={icon} className={TONE_CLASSES[tone].content} />
      </View>
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View className={ITEM_CLASSES}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={mergeClasses(
        ITEM_CLASSES,
        "hover:bg-tint/50 active:bg-tint web:-outline-offset-2",
      )}
    >
      {content}
    </Pressable>
  );
}

/** The `trailing` mark of an item that opens a dialog or a screen. */
export function ListChevron(): ReactNode {
  return <Icon name="chevron-right" className="text-muted" />;
}
