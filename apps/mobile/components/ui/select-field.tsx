import type { ReactNode } from "react";

import type { ChoiceProps } from "./chip-group";
import { Field, FieldButton, type FieldProps } from "./field";
import { type Action, Menu } from "./menu";

type SelectFieldProps<Value> = FieldProps &
  ChoiceProps<Value> & {
    disabled?: boolean;
    /** Listed after the options, such as "New consigner". */
    extraAction?: Action;
  };

export function SelectField<Value>({
  options,
  value,
  onChange,
  disabled,
  extraAction,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const selectedOption = options.find(option => option.value === value);
  const optionActions = options.map(option => ({
    label: option.label,
    isSelected: option === selectedOption,
    onPress: () => onChange(option.value),
  }));

  return (
    <Field {...fieldProps}>
      <Menu
        label={fieldProps.label}
        actions={[...optionActions, extraAction]}
        renderTrigger={triggerProps => (
          <FieldButton
            label={fieldProps.label}
            text={selectedOption?.label ?? "Choose"}
            isPlaceholder={!selectedOption || value === null}
            icon="chevron-down"
            disabled={disabled}
            {...triggerProps}
          />
        )}
      />
    </Field>
  );
}
