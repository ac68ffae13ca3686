import type { ReactNode, Ref } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { mergeClasses } from "@/lib/class-names";

import { IconButton } from "./button";
import { Field, type FieldProps } from "./field";
import { Icon } from "./icon";
import { useTypedText } from "./use-typed-text";

type InputProps = TextInputProps & {
  /** An IconButton shown inside the input's end. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

function Input({ trailing, className, ...props }: InputProps): ReactNode {
  const valueProps = useTypedText(props);
  return (
    <View>
      <TextInput
        textAlignVertical={props.multiline ? "top" : "center"}
        className={mergeClasses(
          "min-h-11 w-full rounded-xl bg-tint px-3.5 py-2.5 font-normal text-[15px] text-foreground placeholder:text-muted web:-outline-offset-2",
          props.multiline &&
            "min-h-[88px] leading-[22px] web:[field-sizing:content]",
          props.readOnly && "bg-neutral",
          trailing && "pr-11",
          className,
        )}
        {...props}
        {...valueProps}
      />
      {trailing ? (
        <View className="absolute top-0 right-0">{trailing}</View>
      ) : null}
    </View>
  );
}

export type TextFieldProps = FieldProps & InputProps;

export function TextField({
  label,
  error,
  hint,
  accessory,
  overlay,
  className,
  ...inputProps
}: TextFieldProps): ReactNode {
  return (
    <Field
      label={label}
      error={error}
      hint={hint}
      accessory={accessory}
      overlay={overlay}
      className={className}
    >
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        className={mergeClasses(error && "bg-danger-tint")}
        {...inputProps}
      />
    </Field>
  );
}

type SearchFieldProps = {
  label: string;
  value: string;
  onChange: (query: string) => void;
  autoFocus?: boolean;
};

export function SearchField({
  label,
  value,
  onChange,
  autoFocus,
}: SearchFieldProps): ReactNode {
  return (
    <View className="justify-center">
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="pl-10"
        trailing={
          value !== "" && (
            <IconButton
              variant="ghost"
              icon="x"
              label="Clear search"
              onPress={() => onChange("")}
            />
          )
        }
      />
      <View className="pointer-events-none absolute left-3.5">
        <Icon name="search" size={18} className="text-muted" />
      </View>
    </View>
  );
}
