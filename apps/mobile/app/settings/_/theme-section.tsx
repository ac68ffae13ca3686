import type { ReactNode } from "react";

import { Section } from "@/components/ui/card";
import type { Option } from "@/components/ui/chip-group";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { type ThemePreference, useThemeStore } from "@/lib/theme/theme";

const THEME_OPTIONS: Option<ThemePreference>[] = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

export function ThemeSection(): ReactNode {
  const { preference } = useThemeStore();
  return (
    <Section title="Theme">
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={preference}
        onChange={value => useThemeStore.setState({ preference: value })}
      />
    </Section>
  );
}
