import type { ReactNode, Ref } from "react";
import {
  ActivityIndicator,
  Pressable,
  type PressableProps,
  type View,
} from "react-native";

import { mergeClasses } from "@/lib/class-names";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const VARIANT_CLASSES = {
  primary: { surface: "bg-primary", content: "text-on-primary" },
  tint: { surface: "bg-tint", content: "text-on-tint" },
  ghost: { surface: "hover:bg-tint", content: "text-primary" },
  danger: { surface: "bg-danger-tint", content: "text-danger" },
};

/** Hover and press feedback for any filled control. */
export const PRESS_FEEDBACK_CLASSES =
  "web:hover:brightness-95 active:opacity-70";

export type ButtonVariant = keyof typeof VARIANT_CLASSES;

type ButtonProps = Omit<PressableProps, "children"> & {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  size?: "default" | "large";
  /** Shows only the icon; `label` becomes the accessible name. */
  isIconOnly?: boolean;
  isLoading?: boolean;
  ref?: Ref<View>;
};

export function Button({
  label,
  icon,
  variant = "tint",
  size,
  isIconOnly,
  isLoading,
  disabled,
  className,
  ...props
}: ButtonProps): ReactNode {
  const { surface, content } = VARIANT_CLASSES[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={mergeClasses(
        "flex-row items-center justify-center gap-2 rounded-full",
        size === "large" ? "min-h-12 min-w-12 px-5" : "min-h-11 min-w-11 px-4",
        isIconOnly && "px-0",
        surface,
        PRESS_FEEDBACK_CLASSES,
        disabled && "opacity-40",
        className,
      )}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden className={content} />}
      {icon && !isLoading && (
        <Icon name={icon} size={isIconOnly ? 20 : 18} className={content} />
      )}
      {!isIconOnly && (
        <Text
          variant="strong"
          className={mergeClasses("shrink text-center", content)}
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}

export function IconButton(props: ButtonProps & { icon: IconName }): ReactNode {
  return <Button isIconOnly {...props} />;
}
