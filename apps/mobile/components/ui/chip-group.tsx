import type { ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";

import { mergeClasses } from "@/lib/class-names";

import { Text } from "./text";

export type Option<Value> = { value: Value; label: string };

/** Props of every control that picks one of `options`. */
export type ChoiceProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isWrapping,
}: ChoiceProps<Value> & {
  /** Wraps onto more lines, since a mouse cannot scroll sideways. */
  isWrapping?: boolean;
}): ReactNode {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName={mergeClasses(
        "gap-x-1.5",
        isWrapping && "w-full flex-wrap",
      )}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 min-w-11 justify-center rounded-full active:opacity-70 web:-outline-offset-2"
          >
            <View
              className={mergeClasses(
                "items-center rounded-full border px-3 py-1.5",
                isSelected
                  ? "border-deep bg-deep dark:border-primary dark:bg-primary"
                  : "border-line bg-card",
              )}
            >
              <Text
                variant="label"
                className={mergeClasses(
                  isSelected && "text-white dark:text-on-primary",
                )}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}
