import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { mergeClasses } from "@/lib/class-names";

import { PRESS_FEEDBACK_CLASSES } from "./button";
import { Icon, type IconName } from "./icon";
import type { MenuTriggerProps } from "./menu";
import { Text } from "./text";

export type FieldProps = {
  label: string;
  error?: string;
  hint?: string;
  /** Shown at the end of the label's row. */
  accessory?: ReactNode;
  /** Positioned absolutely within the bounds of the control. */
  overlay?: ReactNode;
  className?: string;
};

/** The label, error and hint around a form control. */
export function Field({
  label,
  error,
  hint,
  accessory,
  overlay,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View className={mergeClasses("gap-1", className)}>
      <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label">{label}</Text>
        {accessory}
      </View>
      <View className="gap-1">
        {children}
        {overlay}
      </View>
      {error ? (
        <Text role="alert" variant="caption" className="text-danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

type FieldButtonProps = Partial<MenuTriggerProps> & {
  label: string;
  text: string;
  icon: IconName;
  isPlaceholder?: boolean;
  disabled?: boolean;
};

/** A control that looks like a text field and opens a picker. */
export function FieldButton({
  label,
  text,
  icon,
  isPlaceholder,
  ...props
}: FieldButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${text}`}
      className={mergeClasses(
        "min-h-11 flex-row items-center gap-2 rounded-xl px-3.5",
        props.disabled ? "bg-neutral" : "bg-tint",
        PRESS_FEEDBACK_CLASSES,
      )}
      {...props}
    >
      <Text
        numberOfLines={1}
        className={mergeClasses("flex-1", isPlaceholder && "text-muted")}
      >
        {text}
      </Text>
      {!props.disabled && <Icon name={icon} size={18} className="text-muted" />}
    </Pressable>
  );
}
