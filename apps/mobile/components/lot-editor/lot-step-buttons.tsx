import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/button";
import { useShortcuts } from "@/lib/device/use-shortcuts";

import type { LotStepper } from "./use-lot-stepper";

export function LotStepButtons({
  openPreviousLot,
  openNextLot,
}: LotStepper): ReactNode {
  useShortcuts({
    "alt+ArrowUp": openPreviousLot,
    "alt+ArrowDown": openNextLot,
  });
  return (
    <>
      <IconButton
        icon="chevron-up"
        label="Previous lot"
        disabled={!openPreviousLot}
        onPress={openPreviousLot}
      />
      <IconButton
        icon="chevron-down"
        label="Next lot"
        disabled={!openNextLot}
        onPress={openNextLot}
      />
    </>
  );
}
