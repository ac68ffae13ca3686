import type { ReactNode } from "react";
import { View } from "react-native";

import { fitTitle } from "@lotwright/core/dictation/rows";
import type { DictatedFields } from "@lotwright/core/dictation/types";
import {
  type Currency,
  formatAmount,
  formatEstimate,
  parseAmount,
} from "@lotwright/core/money";
import { Badge } from "@/components/ui/badge";
import { Text } from "@/components/ui/text";
import { mergeClasses } from "@/lib/class-names";
import { useCurrency } from "@/lib/session/hooks";

function listDetailLabels(
  fields: DictatedFields,
  currency: Currency,
): string[] {
  const startingBid = parseAmount(fields.startingBid ?? "");
  const reserve = parseAmount(fields.reserve ?? "");
  const estimate = formatEstimate(
    {
      estimateLow: parseAmount(fields.estimateLow ?? ""),
      estimateHigh: parseAmount(fields.estimateHigh ?? ""),
    },
    currency,
  );
  const valuesByLabel = {
    Quantity: fields.quantity,
    Estimate: estimate,
    "Starting bid": startingBid && formatAmount(startingBid, currency),
    Reserve: reserve && formatAmount(reserve, currency),
    Size: fields.dimensions,
    Consigner: fields.consigner,
    Location: fields.location,
  };
  return Object.entries(valuesByLabel).flatMap(([label, value]) =>
    value ? `${label} ${value}` : [],
  );
}

type FieldSummaryProps = {
  fields: DictatedFields;
  /** The title of the lot that the fields are for, shown if none was dictated. */
  existingTitle?: string;
  /** Badges shown before those of the fields. */
  children?: ReactNode;
};

export function FieldSummary({
  fields,
  existingTitle,
  children,
}: FieldSummaryProps): ReactNode {
  const currency = useCurrency();
  const { title, description, condition } = fitTitle(fields);
  return (
    <View className="gap-1">
      <Text variant="strong" className={mergeClasses(!title && "text-muted")}>
        {title || existingTitle || "No title yet"}
      </Text>
      {description ? <Text variant="caption">{description}</Text> : null}
      {condition ? <Text variant="caption">Condition: {condition}</Text> : null}
      <View className="flex-row flex-wrap gap-1">
        {children}
        {listDetailLabels(fields, currency).map(label => (
          <Badge key={label} label={label} className="max-w-full rounded-xl" />
        ))}
      </View>
    </View>
  );
}
