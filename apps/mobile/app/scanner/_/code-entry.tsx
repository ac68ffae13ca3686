import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useEffect, useRef, useState } from "react";
import type { TextInput } from "react-native";

import { type ParsedBarcode, parseBarcode } from "@lotwright/core/barcode";
import { lookupCodeSchema } from "@lotwright/core/contract/lookup";
import { Button, IconButton } from "@/components/ui/button";
import { TextField } from "@/components/ui/text-field";
import { getErrorMessage } from "@/lib/api/errors";
import { readItemCode } from "@/lib/barcodes/read-item-code";
import { pickPhotos } from "@/lib/device/pick-photos";
import { useLayout } from "@/lib/theme/use-layout";
import { showToast } from "@/lib/toast";

const CHECK_DIGIT_MESSAGE =
  "The check digit does not match. Look for a mistyped digit.";

type BarcodeHandler = (barcode: ParsedBarcode) => void;

export function ReadPhotoButton({
  onBarcode,
}: {
  onBarcode: BarcodeHandler;
}): ReactNode {
  const { mutate: readPhoto, isPending } = useMutation({
    mutationFn: readItemCode,
    onSuccess(code) {
      if (code) onBarcode(parseBarcode(code));
      else
        showToast({ message: "No barcode found in that photo", isError: true });
    },
    onError: error =>
      showToast({ message: getErrorMessage(error), isError: true }),
  });

  async function choosePhoto(): Promise<void> {
    const [photo] = await pickPhotos();
    if (photo) readPhoto(photo.uri);
  }

  return (
    <IconButton
      icon="image"
      label="Read from a photo"
      isLoading={isPending}
      onPress={choosePhoto}
    />
  );
}

type CodeFieldProps = { isAwaitingCode: boolean; onBarcode: BarcodeHandler };

/** Takes typed codes, and those of a handheld scanner, which acts as a keyboard. */
export function CodeField({
  isAwaitingCode,
  onBarcode,
}: CodeFieldProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const isKeyboardInUse = useRef(useLayout() === "desktop");
  const [text, setText] = useState("");
  const [errorMessage, setErrorMessage] = useState<string>();

  useEffect(() => {
    if (isAwaitingCode && isKeyboardInUse.current) inputRef.current?.focus();
  }, [isAwaitingCode]);

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(undefined);
  }

  function acceptCode(code: string): void {
    isKeyboardInUse.current = true;
    changeText("");
    onBarcode(parseBarcode(code));
  }

  function submitCode(code: string): void {
    const { error } = lookupCodeSchema.safeParse(code);
    if (error) setErrorMessage(error.issues[0]?.message);
    else if (parseBarcode(code).hasInvalidCheckDigit)
      setErrorMessage(CHECK_DIGIT_MESSAGE);
    else acceptCode(code);
  }

  return (
    <>
      <TextField
        ref={inputRef}
        label="Code"
        placeholder="Type, or use a handheld scanner"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={text}
        error={errorMessage}
        onChangeText={changeText}
        // A handheld scanner can send Enter before React has rendered its last character.
        onSubmitEditing={event => submitCode(event.nativeEvent.text)}
        trailing={
          <IconButton
            variant="ghost"
            icon="search"
            label="Look up"
            onPress={() => submitCode(text)}
          />
        }
      />
      {errorMessage === CHECK_DIGIT_MESSAGE && (
        <Button
          label="Use as an inventory code"
          onPress={() => acceptCode(text)}
        />
      )}
    </>
  );
}
