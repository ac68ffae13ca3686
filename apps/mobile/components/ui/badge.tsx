import type { ReactNode } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/lib/class-names";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

export const TONE_CLASSES = {
  neutral: { surface: "bg-neutral", content: "text-muted" },
  info: { surface: "bg-tint", content: "text-on-tint" },
  success: { surface: "bg-success-tint", content: "text-success" },
  warning: { surface: "bg-warning-tint", content: "text-warning" },
  danger: { surface: "bg-danger-tint", content: "text-danger" },
  overlay: { surface: "bg-black/70", content: "text-white" },
};

export type Tone = keyof typeof TONE_CLASSES;

export type BadgeProps = {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
};

export function Badge({
  label,
  tone = "neutral",
  icon,
  className,
}: BadgeProps): ReactNode {
  const { surface, content } = TONE_CLASSES[tone];
  return (
    <View
      className={mergeClasses(
        "flex-row items-center gap-1 rounded-full px-2 py-[3px]",
        surface,
        className,
      )}
    >
      {icon && <Icon name={icon} size={13} className={content} />}
      <Text className={mergeClasses("shrink font-semibold text-xs", content)}>
        {label}
      </Text>
    </View>
  );
}
