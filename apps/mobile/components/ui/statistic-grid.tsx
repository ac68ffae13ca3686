import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "./card";
import { Text } from "./text";

export function StatisticGrid({
  statistics,
}: {
  statistics: { label: string; count: number }[];
}): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {statistics.map(({ label, count }) => (
        <Card
          key={label}
          accessible
          aria-label={`${label}: ${count}`}
          className={
            statistics.length > 3
              ? "grow basis-32 px-4 py-3"
              : "grow basis-20 px-4 py-3"
          }
        >
          <Text variant="caption">{label}</Text>
          <Text variant="title" className="tabular-nums">
            {count.toLocaleString("en-US")}
          </Text>
        </Card>
      ))}
    </View>
  );
}
