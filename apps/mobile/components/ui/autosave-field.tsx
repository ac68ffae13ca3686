import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import { AppState } from "react-native";

import { TextField, type TextFieldProps } from "./text-field";

export type AutosaveFieldProps = Omit<
  TextFieldProps,
  "value" | "error" | "onChangeText"
> & {
  savedText: string;
  /** Saves `text`, or returns the reason that it is invalid. */
  saveText: (text: string) => string | undefined;
  /** "blur" suits a value whose prefixes are wrong values, such as a number. */
  saveOn?: "change" | "blur";
  /** A rejected draft is tried again when this changes, as it may now be valid. */
  revalidationKey?: unknown;
};

/**
 * A text field that saves itself. From the first keystroke until blur it shows
 * the user's draft, so that an incoming update cannot move the caret.
 */
export function AutosaveField({
  savedText,
  saveText,
  saveOn = "change",
  revalidationKey,
  onBlur,
  ...props
}: AutosaveFieldProps): ReactNode {
  const [draft, setDraft] = useState<{ text: string; error?: string } | null>(
    null,
  );
  const hasUnsavedText = useRef(false);

  function changeText(text: string): void {
    const error = saveOn === "change" ? saveText(text) : undefined;
    hasUnsavedText.current = saveOn === "blur" || error !== undefined;
    setDraft({ text, error });
  }

  function commitDraft(): void {
    const error =
      draft && hasUnsavedText.current ? saveText(draft.text) : undefined;
    hasUnsavedText.current = error !== undefined;
    setDraft(draft && error ? { ...draft, error } : null);
  }

  // Neither unmounting nor leaving the app fires a blur event.
  const commitWithoutBlur = useEffectEvent(commitDraft);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", () =>
      commitWithoutBlur(),
    );
    return () => {
      subscription.remove();
      commitWithoutBlur();
    };
  }, []);

  const retryRejectedDraft = useEffectEvent((_revalidationKey: unknown) => {
    if (draft?.error) commitDraft();
  });
  useEffect(() => retryRejectedDraft(revalidationKey), [revalidationKey]);

  return (
    <TextField
      value={draft?.text ?? savedText}
      error={draft?.error}
      onChangeText={changeText}
      onBlur={event => {
        commitDraft();
        onBlur?.(event);
      }}
      {...props}
    />
  );
}
