import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { formatCount } from "@lotwright/core/text";
import { Notice } from "@/components/ui/notice";
import { useIsOnline } from "@/lib/sync/hooks";
import { formatQueuedWork, useOutboxSummary } from "@/lib/sync/outbox-summary";

const BANNER_CLASSES = "rounded-none px-4 tablet:px-6";

export function SyncBanner(): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const summary = useOutboxSummary();

  return (
    <>
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-off"
          message={`Offline · ${formatQueuedWork(summary) || "Your work is kept on this device"}`}
          className={BANNER_CLASSES}
        />
      )}
      {summary.refusalCount > 0 && (
        <Notice
          tone="danger"
          icon="circle-alert"
          message={`${formatCount(summary.refusalCount, "change needs", "changes need")} attention`}
          action={{
            label: "Review",
            onPress: () =>
              navigation.navigate(
                "Tabs",
                { screen: "Settings" },
                { pop: true },
              ),
          }}
          className={BANNER_CLASSES}
        />
      )}
    </>
  );
}
