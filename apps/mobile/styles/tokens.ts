/** Colors as HSL channels. Tailwind and JavaScript both read them from here. */
const LIGHT_PALETTE = {
  background: "207 60% 98%",
  card: "0 0% 100%",
  foreground: "216 55% 12%",
  muted: "212 18% 40%",
  line: "208 40% 89%",
  primary: "209 82% 42%",
  "on-primary": "0 0% 100%",
  tint: "207 89% 94%",
  "on-tint": "214 85% 28%",
  neutral: "210 25% 93%",
  deep: "214 85% 28%",
  sky: "208 80% 44%",
  tag: "42 90% 82%",
  "on-tag": "30 70% 20%",
  success: "152 70% 25%",
  "success-tint": "150 55% 92%",
  warning: "22 90% 32%",
  "warning-tint": "28 95% 92%",
  danger: "0 70% 44%",
  "danger-tint": "0 85% 96%",
};

export type ColorToken = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorToken, string>;

const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  background: "216 55% 8%",
  card: "216 45% 12%",
  foreground: "207 60% 96%",
  muted: "210 20% 68%",
  line: "214 35% 21%",
  primary: "207 90% 66%",
  "on-primary": "216 55% 8%",
  tint: "214 45% 18%",
  "on-tint": "207 89% 86%",
  neutral: "214 28% 20%",
  deep: "214 60% 22%",
  sky: "210 68% 32%",
  success: "150 55% 70%",
  "success-tint": "152 40% 16%",
  warning: "30 95% 72%",
  "warning-tint": "24 55% 17%",
  danger: "0 85% 72%",
  "danger-tint": "0 40% 17%",
};

/** For screens that show a photo on black in both themes. */
const BLACK_PALETTE: Palette = {
  ...DARK_PALETTE,
  background: "0 0% 0%",
  card: "216 12% 10%",
  line: "216 10% 22%",
  tint: "216 12% 15%",
  "on-tint": "0 0% 100%",
};

export const PALETTES = {
  light: LIGHT_PALETTE,
  dark: DARK_PALETTE,
  black: BLACK_PALETTE,
};

export function getCssVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([token, channels]) => [
      `--${token}`,
      channels,
    ]),
  );
}

/** Minimum window widths, in points. */
export const BREAKPOINTS = { tablet: 768, desktop: 1100 };

/** Identify members in both themes. White text on each reaches 4.5:1. */
export const MEMBER_COLORS = [
  "#7c3aed",
  "#0f766e",
  "#be185d",
  "#b45309",
  "#4f46e5",
  "#4d7c0f",
  "#a21caf",
  "#0e7490",
] as const;
