import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import type { Action } from "@/components/ui/menu";
import { TileButton } from "@/components/ui/tile-button";
import { useLayout } from "@/lib/theme/use-layout";

/** A tile with `shortLabel` on a phone, and a pill with the full label elsewhere. */
export function ToolbarButton({
  shortLabel,
  ...action
}: Action & { shortLabel?: string }): ReactNode {
  const isPhone = useLayout() === "phone";
  return isPhone ? (
    <TileButton {...action} label={shortLabel ?? action.label} />
  ) : (
    <Button {...action} />
  );
}
