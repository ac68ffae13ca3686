import type { ReactNode } from "react";
import { View } from "react-native";

import { formatCommission } from "@lotwright/core/consigners/report";
import type { ConsignerConflict } from "@lotwright/core/contract/auctions";
import type { Auction } from "@lotwright/core/entities/auction";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { RadioItem } from "@/components/ui/radio-item";

type ConflictCardProps = {
  conflict: ConsignerConflict;
  sources: Auction[];
  /** The retained consigner's id; null keeps all of them, and undefined is unanswered. */
  value: string | null | undefined;
  onChange: (consignerId: string | null) => void;
};

export function ConflictCard({
  conflict: { code, consigners },
  sources,
  value,
  onChange,
}: ConflictCardProps): ReactNode {
  const titlesById = new Map(sources.map(({ id, title }) => [id, title]));
  return (
    <Card>
      <Notice
        tone="warning"
        icon="triangle-alert"
        message={`Code ${code} differs between these auctions. Who is paid for its lots?`}
        className="rounded-none"
      />
      <View role="radiogroup" aria-label={`Consigner ${code}`}>
        {consigners.map(({ id, name, commissionPct, auctionId }) => (
          <RadioItem
            key={id}
            title={`${name}, for all lots`}
            detail={`${formatCommission(commissionPct)} · ${titlesById.get(auctionId)}`}
            isSelected={value === id}
            onSelect={() => onChange(id)}
          />
        ))}
        <RadioItem
          title="Keep them separate"
          detail={`Each keeps their own lots and commission, under codes such as ${code} and ${code}-2.`}
          isSelected={value === null}
          onSelect={() => onChange(null)}
        />
      </View>
    </Card>
  );
}
