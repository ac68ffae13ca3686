import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { mergeClasses } from "@/lib/class-names";

import { Text } from "./text";

type SwitchFieldProps = {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchField({
  label,
  hint,
  value,
  onChange,
  disabled,
}: SwitchFieldProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center gap-3 rounded-xl active:opacity-70"
    >
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      <View
        className={mergeClasses(
          "w-12 rounded-full p-0.5",
          value ? "items-end bg-primary" : "bg-muted/50",
          disabled && "opacity-40",
        )}
      >
        <View className="size-6 rounded-full bg-white" />
      </View>
    </Pressable>
  );
}
