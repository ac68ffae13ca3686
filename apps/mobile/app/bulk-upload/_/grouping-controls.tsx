import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import type { GroupingMode } from "@lotwright/core/bulk-upload/types";
import { Button } from "@/components/ui/button";
import type { Option } from "@/components/ui/chip-group";
import { Menu } from "@/components/ui/menu";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import type { UploadDraft } from "@/lib/bulk-upload/upload-draft";

import { formatGap } from "./group-caption";

const GAP_CHOICES_SECONDS = [5, 10, 20, 30, 45, 60, 90, 120, 300, 600];

const MODE_OPTIONS: Option<GroupingMode>[] = [
  { value: "gap", label: "Time gap" },
  { value: "markers", label: "Markers" },
  { value: "filenames", label: "File names" },
];

const GAP_LABELS: Record<GroupingMode, string> = {
  gap: "New lot after a gap of more than",
  markers:
    "Each marker starts a lot. Before the first one, so does a gap of more than",
  filenames:
    "12_1.jpg goes to lot 12. Other names start a lot after a gap of more than",
};

type GroupingControlsProps = { draft: UploadDraft; mode: GroupingMode };

export function GroupingControls({
  draft,
  mode,
}: GroupingControlsProps): ReactNode {
  const gapSeconds = useStore(draft.store, state => state.gapSeconds);
  return (
    <View className="gap-2 pb-2 desktop:flex-row desktop:items-center desktop:justify-between desktop:pb-4">
      <View className="desktop:w-96">
        <SegmentedControl
          label="Group by"
          options={MODE_OPTIONS}
          value={mode}
          onChange={selectedMode => draft.store.setState({ selectedMode })}
        />
      </View>
      <View className="flex-row items-center justify-between gap-3 desktop:shrink">
        <Text variant="caption" className="shrink">
          {GAP_LABELS[mode]}
        </Text>
        <Menu
          label="Time gap"
          actions={GAP_CHOICES_SECONDS.map(seconds => ({
            label: formatGap(seconds),
            isSelected: seconds === gapSeconds,
            onPress: () => draft.store.setState({ gapSeconds: seconds }),
          }))}
          renderTrigger={props => (
            <Button icon="timer" label={formatGap(gapSeconds)} {...props} />
          )}
        />
      </View>
    </View>
  );
}
