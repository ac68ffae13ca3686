import { Image } from "expo-image";
import type { ReactNode } from "react";

const LOGO_ASPECT_RATIO = 56 / 40;

export function Logo({ height }: { height: number }): ReactNode {
  return (
    <Image
      accessibilityLabel=""
      source={require("@/assets/logo.svg")}
      style={{ height, width: height * LOGO_ASPECT_RATIO }}
    />
  );
}
