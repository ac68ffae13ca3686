import type { ReactNode } from "react";
import {
  type FieldValues,
  type UseControllerProps,
  useController,
} from "react-hook-form";
import { Pressable, View } from "react-native";

import {
  ROLE_DESCRIPTIONS,
  ROLE_LABELS,
  roleSchema,
} from "@lotwright/core/permissions";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { mergeClasses } from "@/lib/class-names";

export function RolePicker<Values extends FieldValues>(
  props: UseControllerProps<Values>,
): ReactNode {
  const { value, onChange } = useController(props).field;
  return (
    <View role="radiogroup" aria-label="Role" className="gap-2">
      {roleSchema.options.map(role => (
        <Pressable
          key={role}
          role="radio"
          aria-label={ROLE_LABELS[role]}
          aria-checked={role === value}
          onPress={() => onChange(role)}
          className={mergeClasses(
            "flex-row items-center gap-3 rounded-xl border px-3.5 py-2.5 active:opacity-70",
            role === value
              ? "border-primary bg-tint"
              : "border-line hover:bg-tint/50",
          )}
        >
          <Icon
            name={role === value ? "circle-check" : "circle"}
            className={role === value ? "text-primary" : "text-muted"}
          />
          <View className="flex-1">
            <Text variant="strong">{ROLE_LABELS[role]}</Text>
            <Text variant="caption">{ROLE_DESCRIPTIONS[role]}</Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
