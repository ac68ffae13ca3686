import { type ComponentRef, type ReactNode, useRef } from "react";
import { type NativeScrollEvent, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

const END_TOLERANCE = 48;

/** Stays scrolled to the end as content grows, unless the user has scrolled up. */
export function AutoScrollView({
  isEnabled,
  children,
}: {
  isEnabled: boolean;
  children: ReactNode;
}): ReactNode {
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const isFollowing = useRef(true);
  const previousOffset = useRef(0);

  function handleScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const distanceToEnd =
      contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (distanceToEnd <= END_TOLERANCE) isFollowing.current = true;
    else if (contentOffset.y < previousOffset.current)
      isFollowing.current = false;
    previousOffset.current = contentOffset.y;
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={32}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
      scrollEventThrottle={16}
      onScroll={event => handleScroll(event.nativeEvent)}
      onContentSizeChange={() => {
        if (isEnabled && isFollowing.current) scrollRef.current?.scrollToEnd();
      }}
    >
      <View className="grow gap-3 px-4 pb-4 tablet:px-6">{children}</View>
    </KeyboardAwareScrollView>
  );
}
