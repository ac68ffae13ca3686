import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { AuctionFormDialog } from "@/components/auctions/auction-form-dialog";
import { ImportButton } from "@/components/imports/import-button";
import { Screen } from "@/components/layout/screen";
import { TabHeader } from "@/components/layout/screen-header";
import { UnavailableState } from "@/components/layout/unavailable-screen";
import { SyncStatus } from "@/components/sync/sync-status";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Menu } from "@/components/ui/menu";
import { Text } from "@/components/ui/text";
import { useCompany, usePermission } from "@/lib/session/hooks";
import { useAllRows, useCompanyScopeStatus } from "@/lib/sync/hooks";
import { useLayout } from "@/lib/theme/use-layout";

import { AuctionBrowser } from "./_/auction-browser";
import { MergeSelectionHeader } from "./_/merge-selection-header";

function NoAuctions({ onCreate }: { onCreate: () => void }): ReactNode {
  const status = useCompanyScopeStatus();
  const canManage = usePermission("auction.manage");
  if (status !== "ready") return <UnavailableState reason={status} />;

  return (
    <EmptyState
      icon="gavel"
      title="No auctions yet"
      message={
        canManage
          ? "Create a sale, photograph its lots, and let the AI draft the catalog."
          : "They will appear here when an administrator creates one."
      }
    >
      {canManage && (
        <Button
          variant="primary"
          size="large"
          icon="plus"
          label="Create"
          onPress={onCreate}
        />
      )}
      <ImportButton size="large" />
    </EmptyState>
  );
}

export function AuctionsScreen(): ReactNode {
  const navigation = useNavigation();
  const layout = useLayout();
  const company = useCompany();
  const auctions = useAllRows("auction");
  const canManage = usePermission("auction.manage");
  const [isFormOpen, setIsFormOpen] = useState(false);
  const [mergeIds, setMergeIds] = useState<string[] | null>(null);

  return (
    <Screen>
      {mergeIds ? (
        <MergeSelectionHeader
          selectedIds={mergeIds}
          onClose={() => setMergeIds(null)}
        />
      ) : (
        <TabHeader
          title="Auctions"
          subtitle={
            layout === "desktop" ? (
              <Text variant="caption">{company?.name}</Text>
            ) : (
              <SyncStatus />
            )
          }
        >
          {canManage && (
            <Menu
              label="More for auctions"
              actions={[
                {
                  icon: "merge",
                  label: "Merge auctions",
                  onPress: () => setMergeIds([]),
                },
                {
                  icon: "archive-restore",
                  label: "Deleted auctions",
                  onPress: () => navigation.navigate("DeletedAuctions"),
                },
              ]}
            />
          )}
          <ImportButton isIconOnly={layout === "phone"} />
          {canManage && (
            <Button
              variant="primary"
              icon="plus"
              label="New auction"
              isIconOnly={layout === "phone"}
              onPress={() => setIsFormOpen(true)}
            />
          )}
        </TabHeader>
      )}
      {auctions.length > 0 ? (
        <AuctionBrowser
          auctions={auctions}
          selectedIds={mergeIds}
          onSelectionChange={setMergeIds}
        />
      ) : (
        <NoAuctions onCreate={() => setIsFormOpen(true)} />
      )}
      {isFormOpen && (
        <AuctionFormDialog
          onCreated={auctionId => navigation.navigate("Auction", { auctionId })}
          onClose={() => setIsFormOpen(false)}
        />
      )}
    </Screen>
  );
}
