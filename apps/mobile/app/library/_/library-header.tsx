import { type ReactNode, useState } from "react";

import { formatCount } from "@lotwright/core/text";
import { ScreenHeader, TabHeader } from "@/components/layout/screen-header";
import { FolderFormDialog } from "@/components/library/folder-form-dialog";
import { IconButton } from "@/components/ui/button";
import { Menu } from "@/components/ui/menu";
import { Text } from "@/components/ui/text";

import type { BrowserState } from "./use-browser-state";
import { useViewPreferences } from "./view-preferences";

const SORT_OPTIONS = [
  { value: "newest", label: "Newest", icon: "clock" },
  { value: "name", label: "Name", icon: "arrow-down-a-z" },
  { value: "mostUsed", label: "Most used", icon: "gavel" },
] as const;

function ViewButtons(): ReactNode {
  const { sortOrder, isGrid } = useViewPreferences();
  return (
    <>
      <IconButton
        icon={isGrid ? "list" : "layout-grid"}
        label={isGrid ? "Show as list" : "Show as grid"}
        onPress={() => useViewPreferences.setState({ isGrid: !isGrid })}
      />
      <Menu
        label="Sort by"
        actions={SORT_OPTIONS.map(({ value, ...option }) => ({
          ...option,
          isSelected: value === sortOrder,
          onPress: () => useViewPreferences.setState({ sortOrder: value }),
        }))}
        renderTrigger={triggerProps => (
          <IconButton icon="arrow-up-down" label="Sort by" {...triggerProps} />
        )}
      />
    </>
  );
}

export function LibraryHeader({
  browser,
}: {
  browser: BrowserState;
}): ReactNode {
  const [isFormOpen, setIsFormOpen] = useState(false);
  if (browser.targetAuctionId) {
    return (
      <ScreenHeader title="Add from library">
        <ViewButtons />
      </ScreenHeader>
    );
  }

  return (
    <TabHeader
      title="Library"
      subtitle={
        <Text variant="caption">
          {formatCount(browser.tree.savedLots.length, "saved lot")}
        </Text>
      }
    >
      <ViewButtons />
      <IconButton
        variant="primary"
        icon="folder-plus"
        label="New folder"
        onPress={() => setIsFormOpen(true)}
      />
      {isFormOpen && (
        <FolderFormDialog
          parentId={browser.currentNode.id}
          onCreated={() => browser.setQuery("")}
          onClose={() => setIsFormOpen(false)}
        />
      )}
    </TabHeader>
  );
}
