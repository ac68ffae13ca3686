import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayout } from "@/lib/theme/use-layout";
import { useToastPlacement } from "@/lib/toast";

import { IconButton } from "./button";
import { DialogBody } from "./dialog-body";
import { Overlay, OverlayTitle } from "./overlay";

const WINDOW_MARGIN = 32;
/** Leaves room for a two-line toast. */
const SHEET_TOP_MARGIN = 72;

type DialogProps = {
  title: string;
  onClose: () => void;
  /** Buttons, the main one first. */
  actions?: ReactNode;
  /** Width in points on a tablet or desktop. */
  width?: number;
  children: ReactNode;
};

/** A bottom sheet on a phone and a centered dialog elsewhere; open while mounted. */
export function Dialog({
  title,
  onClose,
  actions,
  width = 480,
  children,
}: DialogProps): ReactNode {
  const isSheet = useLayout() === "phone";
  // A toast at the bottom would cover the sheet.
  useToastPlacement(isSheet ? "aboveSheet" : null);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height);
  const margin = isSheet ? SHEET_TOP_MARGIN : WINDOW_MARGIN;
  const maxHeight =
    useWindowDimensions().height - keyboardHeight - insets.top - margin;

  return (
    <Overlay
      hasScrim
      onClose={onClose}
      containerStyle={
        isSheet
          ? { justifyContent: "flex-end" }
          : { justifyContent: "center", alignItems: "center" }
      }
    >
      <View
        className="rounded-t-3xl border-line bg-card tablet:rounded-3xl tablet:border"
        style={
          isSheet
            ? {
                maxHeight,
                paddingBottom: keyboardHeight > 0 ? 0 : insets.bottom,
              }
            : { maxHeight, width }
        }
      >
        <View className="flex-row items-center gap-2 py-3 pr-3 pl-5">
          <OverlayTitle className="flex-1 font-bold text-foreground text-lg">
            {title}
          </OverlayTitle>
          <IconButton icon="x" label="Close" onPress={onClose} />
        </View>
        <DialogBody>{children}</DialogBody>
        {actions ? (
          <View className="gap-2 px-5 pb-5 tablet:flex-row-reverse tablet:flex-wrap">
            {actions}
          </View>
        ) : null}
      </View>
    </Overlay>
  );
}
