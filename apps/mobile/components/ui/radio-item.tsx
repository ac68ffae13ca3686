import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "./icon";
import { Text } from "./text";

type RadioItemProps = {
  title: string;
  detail: string;
  isSelected: boolean;
  onSelect: () => void;
};

/** One choice of a radio group, as a row inside a Card. */
export function RadioItem({
  title,
  detail,
  isSelected,
  onSelect,
}: RadioItemProps): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      className="-mt-px flex-row items-center gap-3 border-line border-t px-3.5 py-2.5 hover:bg-tint/50 active:bg-tint web:-outline-offset-2"
    >
      <Icon
        name={isSelected ? "circle-check" : "circle"}
        size={22}
        className={isSelected ? "text-primary" : "text-muted"}
      />
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="caption">{detail}</Text>
      </View>
    </Pressable>
  );
}
