import { type ReactNode, useRef, useState } from "react";
import { View } from "react-native";

import { VirtualList, type VirtualListRef } from "@/components/ui/virtual-list";
import type { UploadDraft } from "@/lib/bulk-upload/upload-draft";

import { ConfirmBar } from "./confirm-bar";
import { DraftNotices } from "./draft-notices";
import { GroupHeader } from "./group-header";
import { buildGroupRows, type GroupRow } from "./group-rows";
import { GroupingControls } from "./grouping-controls";
import { NumberDialog, type NumberRequest } from "./number-dialog";
import { PhotoRow } from "./photo-row";
import { useGroups } from "./use-groups";

const MIN_COLUMN_COUNT = 3;
const COLUMN_WIDTH = 150;

export function GroupList({ draft }: { draft: UploadDraft }): ReactNode {
  const { mode, groups, duplicateIds } = useGroups(draft);
  const [columnCount, setColumnCount] = useState(MIN_COLUMN_COUNT);
  const [numberRequest, setNumberRequest] = useState<NumberRequest>();
  const rows = buildGroupRows(groups, columnCount);
  const listRef = useRef<VirtualListRef<GroupRow>>(null);

  function scrollToGroup(groupId: string): void {
    void listRef.current?.scrollToIndex({
      index: rows.findIndex(row => row.group.id === groupId),
    });
  }

  return (
    <>
      <View
        className="flex-1 px-4 tablet:px-6"
        onLayout={({ nativeEvent }) =>
          setColumnCount(
            Math.max(
              MIN_COLUMN_COUNT,
              Math.floor(nativeEvent.layout.width / COLUMN_WIDTH),
            ),
          )
        }
      >
        <GroupingControls draft={draft} mode={mode} />
        <VirtualList
          ref={listRef}
          data={rows}
          keyExtractor={row => row.key}
          getItemType={row => (row.isFirst ? "first" : "continuation")}
          ListHeaderComponent={
            <DraftNotices draft={draft} duplicateIds={duplicateIds} />
          }
          ListFooterComponent={<View className="h-4" />}
          renderItem={({ item: row }) => (
            <>
              {row.isFirst && (
                <GroupHeader
                  draft={draft}
                  row={row}
                  onRequestNumber={setNumberRequest}
                />
              )}
              <PhotoRow
                draft={draft}
                row={row}
                columnCount={columnCount}
                duplicateIds={duplicateIds}
                onRequestNumber={setNumberRequest}
              />
            </>
          )}
        />
      </View>
      <ConfirmBar draft={draft} groups={groups} onShowGroup={scrollToGroup} />
      {numberRequest && (
        <NumberDialog
          draft={draft}
          groups={groups}
          request={numberRequest}
          onClose={() => setNumberRequest(undefined)}
        />
      )}
    </>
  );
}
