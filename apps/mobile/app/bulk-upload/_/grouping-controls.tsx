import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import type { GroupingMode } from "@lotwright/core/bulk-upload/types";
import { MAX_PHOTOS_PER_LOT } from "@lotwright/core/entities/photo";
import { Button } from "@/components/ui/button";
import type { Option } from "@/components/ui/chip-group";
import type { IconName } from "@/components/ui/icon";
import { Menu } from "@/components/ui/menu";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import type { UploadDraft } from "@/lib/bulk-upload/upload-draft";

import { formatGap } from "./group-caption";

const GAP_CHOICES_SECONDS = [5, 10, 20, 30, 45, 60, 90, 120, 300, 600];
const GROUP_SIZE_CHOICES = [1, 2, 3, 4, 5, 6, 8, 10, 12, MAX_PHOTOS_PER_LOT];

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

const GROUP_SIZE_LABELS: Record<GroupingMode, string> = {
  gap: "Photos with no capture time",
  markers: "Photos with no marker or capture time",
  filenames: "Photos with no numbered name or capture time",
};

type NumberSettingProps = {
  label: string;
  caption: string;
  icon: IconName;
  choices: number[];
  value: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
};

function NumberSetting({
  label,
  caption,
  icon,
  choices,
  value,
  formatValue,
  onChange,
}: NumberSettingProps): ReactNode {
  return (
    <View className="flex-row items-center justify-between gap-3 desktop:shrink">
      <Text variant="caption" className="shrink">
        {caption}
      </Text>
      <Menu
        label={label}
        actions={choices.map(choice => ({
          label: formatValue(choice),
          isSelected: choice === value,
          onPress: () => onChange(choice),
        }))}
        renderTrigger={props => (
          <Button icon={icon} label={formatValue(value)} {...props} />
        )}
      />
    </View>
  );
}

type GroupingControlsProps = { draft: UploadDraft; mode: GroupingMode };

export function GroupingControls({
  draft,
  mode,
}: GroupingControlsProps): ReactNode {
  const { photos, gapSeconds, untimedGroupSize } = useStore(draft.store);
  const untimedCount = [...photos.values()].filter(
    photo => photo.capturedAtMs === null,
  ).length;
  return (
    <View className="gap-2 pb-2 desktop:flex-row desktop:items-center desktop:gap-4 desktop:pb-4">
      <View className="desktop:mr-auto desktop:w-96">
        <SegmentedControl
          label="Group by"
          options={MODE_OPTIONS}
          value={mode}
          onChange={selectedMode => draft.store.setState({ selectedMode })}
        />
      </View>
      {untimedCount < photos.size && (
        <NumberSetting
          label="Time gap"
          caption={GAP_LABELS[mode]}
          icon="timer"
          choices={GAP_CHOICES_SECONDS}
          value={gapSeconds}
          formatValue={formatGap}
          onChange={seconds => draft.store.setState({ gapSeconds: seconds })}
        />
      )}
      {untimedCount > 0 && (
        <NumberSetting
          label="Photos per lot"
          caption={GROUP_SIZE_LABELS[mode]}
          icon="images"
          choices={GROUP_SIZE_CHOICES}
          value={untimedGroupSize}
          formatValue={size => `${size} per lot`}
          onChange={size => draft.store.setState({ untimedGroupSize: size })}
        />
      )}
    </View>
  );
}
