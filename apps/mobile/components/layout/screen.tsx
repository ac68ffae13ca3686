import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { vars } from "nativewind";
import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SyncBanner } from "@/components/sync/sync-banner";
import { mergeClasses } from "@/lib/class-names";
import { useLayout } from "@/lib/theme/use-layout";
import { getCssVariables, PALETTES } from "@/styles/tokens";

type ContainerProps = { className?: string; children: ReactNode };

/** The root of a signed-in screen: safe-area insets and the sync banner. */
export function Screen({ className, children }: ContainerProps): ReactNode {
  const insets = useSafeAreaInsets();
  // In wider layouts the rail covers the left inset.
  const paddingLeft = useLayout() === "phone" ? insets.left : 0;
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingRight: insets.right,
        paddingLeft,
      }}
    >
      <SyncBanner />
      <View className={mergeClasses("w-full flex-1 self-center", className)}>
        {children}
      </View>
    </View>
  );
}

const BLACK_THEME = vars(getCssVariables(PALETTES.black));

/** The root of a screen that is black in both themes. Tokens inside it follow. */
export function BlackScreen({ children }: { children: ReactNode }): ReactNode {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View className="flex-1 bg-black" style={BLACK_THEME}>
      {isFocused && <StatusBar style="light" />}
      <View
        className="flex-1"
        style={{
          paddingTop: top,
          paddingRight: right,
          paddingBottom: bottom,
          paddingLeft: left,
        }}
      >
        {children}
      </View>
    </View>
  );
}

/** Scrolling content with the screen's margins; keeps the focused field above the keyboard. */
export function ScreenScrollView({
  className,
  children,
}: ContainerProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={32}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View
        className={mergeClasses("grow gap-5 px-4 pb-32 tablet:px-6", className)}
      >
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

type ActionBarProps = ContainerProps & {
  /** True on a screen that is a centered column, where only a phone shows the bar's surface. */
  isInColumn?: boolean;
};

/** The bar that holds a screen's main action at the bottom. */
export function ActionBar({
  isInColumn,
  className,
  children,
}: ActionBarProps): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 12);
  return (
    <View
      className={mergeClasses(
        "flex-row items-center gap-2 border-line border-t bg-card px-4 pt-3 tablet:px-6",
        isInColumn && "tablet:mb-3 tablet:border-t-0 tablet:bg-transparent",
        className,
      )}
      style={{ paddingBottom }}
    >
      {children}
    </View>
  );
}
