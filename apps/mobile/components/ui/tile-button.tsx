import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { mergeClasses } from "@/lib/class-names";

import { PRESS_FEEDBACK_CLASSES } from "./button";
import { Icon } from "./icon";
import type { Action } from "./menu";
import { Text } from "./text";

/** An icon above its label. Tiles share the width of their row. */
export function TileButton({
  icon,
  label,
  onPress,
  disabled,
}: Action): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      className={mergeClasses(
        "min-h-[60px] flex-1 items-center justify-center gap-1 rounded-xl bg-tint py-2",
        PRESS_FEEDBACK_CLASSES,
        disabled && "opacity-40",
      )}
    >
      {icon && <Icon name={icon} size={22} className="text-on-tint" />}
      <Text className="text-center font-semibold text-on-tint text-xs">
        {label}
      </Text>
    </Pressable>
  );
}
