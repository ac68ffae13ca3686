import { Fragment, type ReactNode, useState } from "react";

import type { Lot } from "@lotwright/core/entities/lot";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";

const PAGE_SIZE = 50;

type PagedLotListProps = { lots: Lot[]; renderLot: (lot: Lot) => ReactNode };

/** Renders a page at a time, because a dialog cannot hold a virtualized list. */
export function PagedLotList({
  lots,
  renderLot,
}: PagedLotListProps): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      <Card>
        {lots.slice(0, visibleCount).map(lot => (
          <Fragment key={lot.id}>{renderLot(lot)}</Fragment>
        ))}
      </Card>
      {lots.length > visibleCount && (
        <Button
          variant="ghost"
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
