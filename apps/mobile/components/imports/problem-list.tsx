import type { ReactNode } from "react";
import { View } from "react-native";

import type { ImportProblem } from "@lotwright/core/contract/imports";
import { formatCount } from "@lotwright/core/text";
import { Badge } from "@/components/ui/badge";
import { Card, Section } from "@/components/ui/card";
import { Text } from "@/components/ui/text";

const MAX_VISIBLE_COUNT = 20;

type ProblemListProps = { problems: ImportProblem[]; totalCount: number };

export function ProblemList({
  problems,
  totalCount,
}: ProblemListProps): ReactNode {
  if (totalCount === 0) return null;
  const visibleProblems = problems.slice(0, MAX_VISIBLE_COUNT);
  const hiddenCount = totalCount - visibleProblems.length;

  return (
    <Section title={formatCount(totalCount, "problem")}>
      <Card className="gap-3 p-3.5">
        {visibleProblems.map(({ rowNumber, message }) => (
          <View
            key={`${rowNumber} ${message}`}
            className="flex-row items-start gap-3"
          >
            <Badge
              tone="warning"
              label={rowNumber ? `Row ${rowNumber}` : "Photo"}
            />
            <Text className="flex-1">{message}</Text>
          </View>
        ))}
        {hiddenCount > 0 && (
          <Text variant="caption">{`The finished import’s error file lists ${hiddenCount.toLocaleString("en-US")} more.`}</Text>
        )}
      </Card>
    </Section>
  );
}
