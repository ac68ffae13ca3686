import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { mergeClasses } from "@/lib/class-names";

import type { ChoiceProps } from "./chip-group";
import { Text } from "./text";

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-full bg-tint"
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 grow basis-auto rounded-full p-1 active:opacity-70"
          >
            <View
              className={mergeClasses(
                "grow items-center justify-center rounded-full px-2",
                isSelected && "bg-card",
              )}
            >
              <Text
                className={mergeClasses(
                  "text-center text-on-tint text-sm",
                  isSelected && "font-semibold",
                )}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
