import type { ReactNode } from "react";

import {
  type Auction,
  auctionFieldsSchema,
} from "@lotwright/core/entities/auction";
import { formatAmount } from "@lotwright/core/money";
import { ConsignerSelect } from "@/components/consigners/consigner-select";
import { AutosaveField } from "@/components/ui/autosave-field";
import { Card, Section } from "@/components/ui/card";
import { useCurrency } from "@/lib/session/hooks";
import { getEngine } from "@/lib/session/workspace";

/** The consigner and starting bid that the auction's new lots get. */
export function LotDefaults({ auction }: { auction: Auction }): ReactNode {
  const currency = useCurrency();
  const { mutations } = getEngine();

  function saveStartingBid(text: string): string | undefined {
    const { data, error } =
      auctionFieldsSchema.shape.defaultStartingBid.safeParse(
        text.trim() || null,
      );
    if (!error)
      void mutations.updateRow("auction", auction.id, {
        defaultStartingBid: data,
      });
    return error?.issues[0]?.message;
  }

  return (
    <Section title="New lots start with">
      <Card className="gap-3 p-3.5">
        <ConsignerSelect
          auctionId={auction.id}
          value={auction.defaultConsignerId}
          onChange={defaultConsignerId =>
            mutations.updateRow("auction", auction.id, { defaultConsignerId })
          }
        />
        <AutosaveField
          label="Starting bid"
          hint="Existing lots do not change. Copies from the library get no consigner."
          inputMode="decimal"
          saveOn="blur"
          savedText={
            auction.defaultStartingBid
              ? formatAmount(auction.defaultStartingBid, currency)
              : ""
          }
          saveText={saveStartingBid}
        />
      </Card>
    </Section>
  );
}
