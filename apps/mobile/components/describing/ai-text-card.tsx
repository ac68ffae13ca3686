import type { ReactNode } from "react";

import type { CatalogText, Lot } from "@lotwright/core/entities/lot";
import { findLotClaims } from "@lotwright/core/wording";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";

import { ClaimList } from "./claim-list";

type AiTextCardProps = {
  lot: Lot;
  label: string;
  text: CatalogText;
  children?: ReactNode;
};

/** Model output that is not part of `lot`, with its wording check. */
export function AiTextCard({
  lot,
  label,
  text,
  children,
}: AiTextCardProps): ReactNode {
  return (
    <Card className="items-start gap-2 p-3.5">
      <Badge tone="info" icon="sparkles" label={label} />
      <Text variant="strong">{text.title}</Text>
      <Text>{text.description}</Text>
      <ClaimList claims={findLotClaims(lot, [text.title, text.description])} />
      {children}
    </Card>
  );
}
