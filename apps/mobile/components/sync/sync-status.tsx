import type { ReactNode } from "react";
import { View } from "react-native";

import { formatCount } from "@lotwright/core/text";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useIsOnline } from "@/lib/sync/hooks";
import { useOutboxSummary } from "@/lib/sync/outbox-summary";

export function useSyncStatus(): { icon: IconName; label: string } {
  const isOnline = useIsOnline();
  const { editCount, uploadCount, refusalCount } = useOutboxSummary();

  if (!isOnline) return { icon: "cloud-off", label: "Working offline" };
  if (uploadCount > 0)
    return {
      icon: "cloud-upload",
      label: `Uploading ${formatCount(uploadCount, "photo")}`,
    };
  if (editCount > 0) return { icon: "cloud-upload", label: "Saving changes" };
  if (refusalCount > 0)
    return { icon: "cloud-alert", label: "Some changes not saved" };
  return { icon: "cloud-check", label: "All changes saved" };
}

export function SyncStatus({
  colorClassName = "text-muted",
}: {
  colorClassName?: string;
}): ReactNode {
  const { icon, label } = useSyncStatus();
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={15} className={colorClassName} />
      <Text variant="caption" className={colorClassName}>
        {label}
      </Text>
    </View>
  );
}
