import { type ReactNode, useState } from "react";

import { IconButton } from "@/components/ui/button";
import { TextField } from "@/components/ui/text-field";

type TypedLineFieldProps = {
  label: string;
  autoFocus?: boolean;
  onSubmit: (text: string) => void;
};

export function TypedLineField({
  label,
  autoFocus,
  onSubmit,
}: TypedLineFieldProps): ReactNode {
  const [text, setText] = useState("");
  const isEmpty = text.trim() === "";

  function submitText(): void {
    if (isEmpty) return;
    onSubmit(text.trim());
    setText("");
  }

  return (
    <TextField
      label={label}
      autoFocus={autoFocus}
      placeholder="Just as you would say it"
      value={text}
      onChangeText={setText}
      onSubmitEditing={submitText}
      enterKeyHint="send"
      submitBehavior="submit"
      // react-native-web does not support `submitBehavior`.
      blurOnSubmit={false}
      trailing={
        <IconButton
          variant="ghost"
          icon="corner-down-left"
          label="Add line"
          disabled={isEmpty}
          onPress={submitText}
        />
      }
    />
  );
}
