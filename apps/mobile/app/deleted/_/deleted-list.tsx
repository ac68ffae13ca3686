import type { ReactNode } from "react";
import { View } from "react-native";

import type { SyncedRow } from "@lotwright/core/entities/base";
import { RETENTION_DAYS } from "@lotwright/core/retention";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { CardList } from "@/components/ui/card-list";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { NEEDS_CONNECTION_MESSAGE } from "@/lib/api/errors";
import { useIsOnline } from "@/lib/sync/hooks";

type DeletedListProps<Item> = {
  pluralNoun: string;
  rows: Item[];
  renderRow: (row: Item) => ReactNode;
};

/** A screen of tombstones, the most recently deleted first. */
export function DeletedList<Item extends SyncedRow>({
  pluralNoun,
  rows,
  renderRow,
}: DeletedListProps<Item>): ReactNode {
  const isOnline = useIsOnline();
  const sortedRows = [...rows].sort((left, right) =>
    (right.deletedAt ?? "").localeCompare(left.deletedAt ?? ""),
  );

  return (
    <Screen className="max-w-3xl">
      <ScreenHeader title={`Deleted ${pluralNoun}`} />
      <View className="flex-1 gap-3 px-4 tablet:px-6">
        <Text variant="caption">
          {`You can restore deleted ${pluralNoun} with their photos for ${RETENTION_DAYS} days. After that they are gone for good.`}
        </Text>
        {!isOnline && (
          <Notice
            tone="warning"
            icon="cloud-off"
            message={NEEDS_CONNECTION_MESSAGE}
          />
        )}
        <View className="flex-1">
          <CardList
            items={sortedRows}
            getKey={row => row.id}
            renderItem={renderRow}
            emptyState={
              <EmptyState icon="trash-2" title={`No deleted ${pluralNoun}`} />
            }
          />
        </View>
      </View>
    </Screen>
  );
}
