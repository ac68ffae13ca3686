import type { ReactNode } from "react";

import type { Lot } from "@lotwright/core/entities/lot";
import { ActionBar } from "@/components/layout/screen";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { canApproveLot } from "@/lib/catalog/bulk-lot-actions";
import { updateLot } from "@/lib/catalog/lot-actions";
import { useShortcuts } from "@/lib/device/use-shortcuts";

export function ApprovalBar({
  lot,
  openNextLot,
  shortcutHint,
  children,
}: {
  lot: Lot;
  openNextLot?: () => void;
  shortcutHint: string;
  children?: ReactNode;
}): ReactNode {
  const canApprove = canApproveLot(lot);

  function approveLot(): void {
    if (!lot.isApproved) void updateLot(lot, { isApproved: true });
    openNextLot?.();
  }

  useShortcuts({ "mod+Enter": canApprove ? approveLot : undefined });

  return (
    <ActionBar>
      <Text variant="caption" className="hidden flex-1 desktop:flex">
        {`Ctrl Enter approve · Alt ↑ ↓ lots · ${shortcutHint}`}
      </Text>
      {children}
      <Button
        variant="primary"
        size="large"
        icon="check"
        label={openNextLot ? "Approve and next" : "Approve"}
        disabled={!canApprove}
        onPress={approveLot}
        className="grow desktop:grow-0"
      />
    </ActionBar>
  );
}
