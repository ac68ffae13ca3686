import { type ReactNode, useState } from "react";
import { useShallow } from "zustand/react/shallow";

import type { Lot } from "@lotwright/core/entities/lot";
import { LotSummaryRow } from "@/components/lots/lot-summary-row";
import { Card } from "@/components/ui/card";
import { Dialog } from "@/components/ui/dialog";
import { EmptyState } from "@/components/ui/empty-state";
import { Text } from "@/components/ui/text";
import { SearchField } from "@/components/ui/text-field";
import { filterLots } from "@/lib/catalog/lot-filters";
import { useReplica } from "@/lib/sync/hooks";

const MAX_VISIBLE_LOTS = 20;

type LotPickerDialogProps = {
  auctionId: string;
  onSelect: (lot: Lot) => void;
  onClose: () => void;
};

export function LotPickerDialog({
  auctionId,
  onSelect,
  onClose,
}: LotPickerDialogProps): ReactNode {
  const [query, setQuery] = useState("");
  const lots = useReplica(
    useShallow(replica => filterLots(replica, auctionId, "all", query)),
  );

  return (
    <Dialog title="Apply to which lot?" onClose={onClose}>
      <SearchField
        label="Search by number or title"
        value={query}
        onChange={setQuery}
      />
      <Card>
        {lots.length === 0 && (
          <EmptyState icon="search" title="No lots match" />
        )}
        {lots.slice(0, MAX_VISIBLE_LOTS).map(lot => (
          <LotSummaryRow key={lot.id} lot={lot} onPress={() => onSelect(lot)} />
        ))}
      </Card>
      {lots.length > MAX_VISIBLE_LOTS && (
        <Text variant="caption">Search to find the other lots.</Text>
      )}
    </Dialog>
  );
}
