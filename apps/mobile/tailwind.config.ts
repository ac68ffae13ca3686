import type { Config } from "tailwindcss";
import plugin from "tailwindcss/plugin";

import { BREAKPOINTS, getCssVariables, PALETTES } from "./styles/tokens";

export default {
  content: ["./app/**/*.{ts,tsx}", "./components/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  // A touch screen would otherwise keep the hover style after a tap.
  future: { hoverOnlyWhenSupported: true },
  darkMode: "class",
  safelist: ["dark"],
  // Each Inter weight is its own family on phones, so font-* selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    screens: {
      tablet: `${BREAKPOINTS.tablet}px`,
      desktop: `${BREAKPOINTS.desktop}px`,
    },
    fontSize: {
      xs: ["12px", "16px"],
      sm: ["13px", "18px"],
      base: ["15px", "22px"],
      lg: ["17px", "24px"],
      xl: ["22px", "28px"],
      "2xl": ["28px", "34px"],
      "3xl": ["38px", "46px"],
    },
    extend: {
      fontFamily: {
        normal: ["Inter_400Regular"],
        semibold: ["Inter_600SemiBold"],
        bold: ["Inter_700Bold"],
        extrabold: ["Inter_800ExtraBold"],
      },
      borderRadius: { xl: "14px", "2xl": "18px", "3xl": "28px" },
      colors: Object.fromEntries(
        Object.keys(PALETTES.light).map(token => [
          token,
          `hsl(var(--${token}) / <alpha-value>)`,
        ]),
      ),
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ":root": getCssVariables(PALETTES.light),
        ".dark:root": getCssVariables(PALETTES.dark),
      }),
    ),
    // NativeWind drops font-variant-numeric, and browsers ignore -rn-* properties.
    plugin(({ addUtilities }) =>
      addUtilities({ ".tabular-nums": { "-rn-font-variant": "tabular-nums" } }),
    ),
  ],
} satisfies Config;
