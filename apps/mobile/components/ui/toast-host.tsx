import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, Platform, Pressable, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { mergeClasses } from "@/lib/class-names";
import {
  dismissToast,
  type Toast,
  type ToastPlacement,
  useToastStore,
} from "@/lib/toast";

import { Icon } from "./icon";
import { Text } from "./text";

/** Clears the floating tabs, a screen's action bar and the shutter. */
const BOTTOM_OFFSET = 124;
const TOP_OFFSETS: Record<ToastPlacement, number> = {
  belowHeader: 64,
  aboveSheet: 6,
};

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;

function ToastItem({
  id,
  message,
  isError,
  action,
  isHidden,
}: Toast & { isHidden: boolean }): ReactNode {
  const durationMs = action || isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
  useEffect(() => {
    const timer = setTimeout(() => dismissToast(id), durationMs);
    return () => clearTimeout(timer);
  }, [id, durationMs]);
  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === "ios")
      AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (isHidden) return null;

  return (
    <View
      role={isError ? "alert" : "status"}
      className={mergeClasses(
        "min-h-12 max-w-full flex-row items-center gap-3 rounded-2xl px-4 shadow-black/25 shadow-lg tablet:max-w-lg",
        isError ? "bg-danger" : "bg-foreground",
      )}
    >
      {isError && (
        <Icon name="circle-alert" size={18} className="text-background" />
      )}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => dismissToast(id)}
        className="shrink py-3"
      >
        <Text variant="label" className="text-background">
          {message}
        </Text>
      </Pressable>
      {action && (
        <Pressable
          role="button"
          onPress={() => {
            dismissToast(id);
            action.onPress();
          }}
          className="min-h-11 min-w-11 items-end justify-center active:opacity-70"
        >
          <Text className="font-bold text-background text-sm underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

export function ToastHost(): ReactNode {
  const toasts = useToastStore(state => state.toasts);
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height);
  const placement = useToastStore(
    state => state.placementRequests.at(-1)?.placement,
  );
  const insets = useSafeAreaInsets();
  const bottom = Math.max(keyboardHeight + 12, insets.bottom + BOTTOM_OFFSET);

  return (
    <View
      aria-live="polite"
      pointerEvents="box-none"
      className="absolute inset-x-4 items-center gap-2 web:fixed"
      style={
        placement ? { top: insets.top + TOP_OFFSETS[placement] } : { bottom }
      }
    >
      {toasts.map(toast => (
        <ToastItem
          key={toast.id}
          isHidden={placement !== undefined && toast !== toasts.at(-1)}
          {...toast}
        />
      ))}
    </View>
  );
}
