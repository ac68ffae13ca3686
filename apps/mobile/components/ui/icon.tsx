import createIconSet from "@expo/vector-icons/createIconSet";
import codepoints from "lucide-static/font/codepoints.json";
import { cssInterop } from "nativewind";
import type { ReactNode } from "react";

import { mergeClasses } from "@/lib/class-names";

export type IconName = keyof typeof codepoints;

export const ICON_FONT = { lucide: require("lucide-static/font/lucide.ttf") };

const Glyph = createIconSet(codepoints, "lucide", ICON_FONT.lucide);
cssInterop(Glyph, { className: "style" });

type IconProps = { name: IconName; size?: number; className?: string };

/** A decorative Lucide icon. Its color is a text-* class. */
export function Icon({ name, size = 20, className }: IconProps): ReactNode {
  return (
    <Glyph
      aria-hidden
      name={name}
      size={size}
      className={mergeClasses("text-foreground", className)}
    />
  );
}
