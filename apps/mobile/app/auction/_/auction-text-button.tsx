import { type ReactNode, useState } from "react";

import { Button } from "@/components/ui/button";
import { usePermission } from "@/lib/session/hooks";

import { AuctionTextDialog } from "./auction-text-dialog";

export function AuctionTextButton({
  auctionId,
}: {
  auctionId: string;
}): ReactNode {
  const canEdit = usePermission("auction.edit");
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (!canEdit) return null;

  return (
    <>
      <Button
        icon="file-text"
        label="Generate auction text"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <AuctionTextDialog
          auctionId={auctionId}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
