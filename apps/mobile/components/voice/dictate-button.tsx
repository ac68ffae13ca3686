import { type ReactNode, useState } from "react";

import type { Lot } from "@lotwright/core/entities/lot";
import { IconButton } from "@/components/ui/button";
import {
  useUnconfirmedSuffix,
  useVoiceBatch,
} from "@/lib/voice/use-voice-batch";

import { DictateDialog } from "./dictate-dialog";

export function DictateButton({ lot }: { lot: Lot }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const batch = useVoiceBatch(lot.auctionId, lot.id);
  const suffix = useUnconfirmedSuffix(batch);
  return (
    <>
      <IconButton
        icon="mic"
        label={`Dictate${suffix}`}
        variant={suffix ? "primary" : "tint"}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DictateDialog
          lot={lot}
          batch={batch}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
