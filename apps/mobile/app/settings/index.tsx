import type { ReactNode } from "react";

import { Screen, ScreenScrollView } from "@/components/layout/screen";
import { TabHeader } from "@/components/layout/screen-header";

import { AccountSection } from "./_/account-section";
import { AttentionSection } from "./_/attention-section";
import { DeletionSection } from "./_/deletion-section";
import { SyncSection } from "./_/sync-section";
import { ThemeSection } from "./_/theme-section";

export function SettingsScreen(): ReactNode {
  return (
    <Screen className="max-w-3xl">
      <TabHeader title="Settings" />
      <ScreenScrollView>
        <AttentionSection />
        <AccountSection />
        <SyncSection />
        <ThemeSection />
        <DeletionSection />
      </ScreenScrollView>
    </Screen>
  );
}
