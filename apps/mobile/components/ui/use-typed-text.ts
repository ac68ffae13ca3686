import { useEffect, useState } from "react";
import type { TextInputProps } from "react-native";

type ValueProps = Pick<TextInputProps, "value" | "onChangeText">;

/**
 * Holds each typed text for one commit. On phones a dialog's portal passes a new
 * `value` down one commit late, and TextInput would write the stale one back to the
 * native view, which moves the caret and ends the keyboard's composition.
 */
export function useTypedText({ value, onChangeText }: ValueProps): ValueProps {
  const [typedText, setTypedText] = useState<string | null>(null);
  useEffect(() => {
    if (typedText !== null) setTypedText(null);
  }, [typedText]);

  return {
    value: typedText ?? value,
    onChangeText(text) {
      setTypedText(text);
      onChangeText?.(text);
    },
  };
}
