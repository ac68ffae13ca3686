import * as DialogPrimitive from "@rn-primitives/dialog";
import type { ReactNode } from "react";
import { Pressable, View, type ViewStyle } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { mergeClasses } from "@/lib/class-names";

import { restoreFocus } from "./focus-history";

type OverlayProps = {
  onClose: () => void;
  /** Positions the content in the window. */
  containerStyle: ViewStyle;
  hasScrim?: boolean;
  children: ReactNode;
};

/** Keeps the focus on a field that has `autoFocus`, or else moves it to the dialog. */
function focusDialog(event: Event): void {
  event.preventDefault();
  (event.target as HTMLElement).focus();
}

/** A modal layer, open while mounted. Escape, Back and a press outside close it. */
export function Overlay({
  onClose,
  containerStyle,
  hasScrim,
  children,
}: OverlayProps): ReactNode {
  return (
    <DialogPrimitive.Root
      open
      onOpenChange={() => onClose()}
      className="absolute"
    >
      <DialogPrimitive.Portal>
        <View className="absolute inset-0 web:pointer-events-auto web:fixed">
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            className={mergeClasses(
              "absolute inset-0 web:cursor-default",
              hasScrim && "bg-black/50",
            )}
          />
          <KeyboardAvoidingView
            behavior="padding"
            pointerEvents="box-none"
            style={[{ flex: 1 }, containerStyle]}
          >
            <DialogPrimitive.Content
              // The default claims each touch, which blocks a nested ScrollView on phones.
              onStartShouldSetResponder={undefined}
              onOpenAutoFocus={focusDialog}
              onCloseAutoFocus={restoreFocus}
              onInteractOutside={event => event.preventDefault()}
            >
              {children}
            </DialogPrimitive.Content>
          </KeyboardAvoidingView>
        </View>
      </DialogPrimitive.Portal>
    </DialogPrimitive.Root>
  );
}

/** Names the enclosing Overlay for screen readers. */
export const OverlayTitle = DialogPrimitive.Title;
