import { openURL } from "expo-linking";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";

export function OpenAppButton({ token }: { token: string }): ReactNode {
  if (!matchMedia("(pointer: coarse)").matches) return null;
  return (
    <Button
      icon="smartphone"
      label="Open in the Lotwright app"
      onPress={() =>
        openURL(`lotwright://invite?token=${encodeURIComponent(token)}`)
      }
    />
  );
}
