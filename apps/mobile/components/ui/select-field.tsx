import type { ReactNode } from "react";

import type { ChoiceProps } from "./chip-group";
import { Field, FieldButton, type FieldProps } from "./field";
import { type Action, Menu } from "./menu";

export type SelectFieldProps<Value> = FieldProps &
  ChoiceProps<Value> & {
    disabled?: boolean;
    /** Listed after the options, such as "New consigner". */
    extraAction?: Action;
    /** The field counts as focused while its menu is open. */
    onFocus?: () => void;
    onBlur?: () => void;
  };

export function SelectField<Value>({
  options,
  value,
  onChange,
  disabled,
  extraAction,
  onFocus,
  onBlur,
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
        onOpen={onFocus}
        onClose={onBlur}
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
