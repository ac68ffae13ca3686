import type { ReactNode } from "react";
import { View } from "react-native";

import {
  buildConsignerReport,
  formatCommission,
} from "@lotwright/core/consigners/report";
import type { Statement } from "@lotwright/core/consigners/statement";
import { formatExactAmount } from "@lotwright/core/money";
import { formatCount } from "@lotwright/core/text";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";

type FigureProps = { label: string; value: string | number };

function Statistic({ label, value }: FigureProps): ReactNode {
  return (
    <View className="flex-1">
      <Text variant="title" className="tabular-nums">
        {value}
      </Text>
      <Text variant="caption">{label}</Text>
    </View>
  );
}

function AmountRow({ label, value }: FigureProps): ReactNode {
  return (
    <View className="flex-row justify-between gap-3">
      <Text className="shrink text-muted">{label}</Text>
      <Text variant="strong" className="tabular-nums">
        {value}
      </Text>
    </View>
  );
}

export function ReportCard({
  statement: { consigner, lots, currency },
}: {
  statement: Statement;
}): ReactNode {
  const { lotCount, soldCount, hammerTotal, commission, netDue } =
    buildConsignerReport(lots, consigner.commissionPct);
  const soldPercent =
    lotCount > 0 ? Math.round((100 * soldCount) / lotCount) : 0;
  const unpricedCount = lots.filter(
    lot => lot.saleResult === "sold" && lot.hammerPrice === null,
  ).length;

  return (
    <Card>
      <View className="gap-3 p-4">
        <View className="flex-row gap-2">
          <Statistic label={lotCount === 1 ? "Lot" : "Lots"} value={lotCount} />
          <Statistic label="Sold" value={soldCount} />
          <Statistic label="Sell-through" value={`${soldPercent}%`} />
        </View>
        <ProgressBar label="Sell-through" value={soldCount} max={lotCount} />
        <AmountRow
          label="Hammer total"
          value={formatExactAmount(hammerTotal, currency)}
        />
        <AmountRow
          label={formatCommission(consigner.commissionPct)}
          value={formatExactAmount(commission, currency)}
        />
        {unpricedCount > 0 && (
          <Notice
            tone="warning"
            icon="triangle-alert"
            message={`No hammer price yet for ${formatCount(unpricedCount, "sold lot")}`}
          />
        )}
      </View>
      <View className="flex-row flex-wrap items-center justify-between bg-deep px-4 py-3">
        <Text variant="strong" className="text-white">
          Net due
        </Text>
        <Text variant="title" className="text-white tabular-nums">
          {formatExactAmount(netDue, currency)}
        </Text>
      </View>
    </Card>
  );
}
