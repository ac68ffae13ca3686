import type { ReactNode } from "react";
import { StyleSheet, TextInput } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";

import { isTooSmallToList } from "@lotwright/core/crop/frame";
import type { Viewport } from "@lotwright/core/crop/viewport";
import { getCropRectangle, type Size } from "@lotwright/core/photo-geometry";
import { PALETTES } from "@/styles/tokens";

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

const [NORMAL_COLOR, WARNING_COLOR] = [
  PALETTES.black.muted,
  PALETTES.black.warning,
].map(channels => `hsl(${channels.replaceAll(" ", ", ")})`);

const styles = StyleSheet.create({
  text: {
    minHeight: 24,
    padding: 0,
    textAlign: "center",
    fontFamily: "Inter_400Regular",
    fontSize: 13,
    fontVariant: ["tabular-nums"],
    pointerEvents: "none",
  },
});

/** The crop's size in pixels. A text input, since its text can change without a React render. */
export function OutputSize({
  viewport,
  width,
  height,
}: Size & { viewport: SharedValue<Viewport> }): ReactNode {
  const outputSize = useDerivedValue(() =>
    getCropRectangle({ width, height }, viewport.get()),
  );
  const animatedProps = useAnimatedProps(() => {
    const size = outputSize.get();
    const warning = isTooSmallToList(size) ? " · Too small to list" : "";
    const text = `${size.width} × ${size.height} px${warning}`;
    return { text, defaultValue: text };
  });
  const colorStyle = useAnimatedStyle(() => ({
    color: isTooSmallToList(outputSize.get()) ? WARNING_COLOR : NORMAL_COLOR,
  }));

  return (
    <AnimatedTextInput
      readOnly
      aria-label="Output size"
      tabIndex={-1}
      animatedProps={animatedProps}
      style={[styles.text, colorStyle]}
    />
  );
}
