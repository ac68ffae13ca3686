import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { mergeClasses } from "@/lib/class-names";

import { Icon } from "./icon";

type CheckedState = boolean | "mixed";

/** The box alone, for a row that is itself the checkbox. */
export function CheckboxIndicator({
  value,
}: {
  value: CheckedState;
}): ReactNode {
  return (
    <View
      className={mergeClasses(
        "size-[22px] items-center justify-center rounded-md border-2",
        value ? "border-primary bg-primary" : "border-muted",
      )}
    >
      {value !== false && (
        <Icon
          name={value === "mixed" ? "minus" : "check"}
          size={16}
          className="text-on-primary"
        />
      )}
    </View>
  );
}

type CheckboxProps = {
  /** The accessible name; it is not shown. */
  label: string;
  value: CheckedState;
  onChange: (isChecked: boolean) => void;
};

export function Checkbox({ label, value, onChange }: CheckboxProps): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(value !== true)}
      className="size-11 items-center justify-center rounded-full hover:bg-tint active:opacity-70"
    >
      <CheckboxIndicator value={value} />
    </Pressable>
  );
}
