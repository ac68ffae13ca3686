import type { ReactNode } from "react";
import { View } from "react-native";

import { Screen } from "@/components/layout/screen";
import { Breadcrumbs } from "@/components/library/breadcrumbs";
import { SearchField } from "@/components/ui/text-field";
import { useBackButton } from "@/lib/device/use-back-button";
import { useLayout } from "@/lib/theme/use-layout";

import { FolderMenu } from "./folder-menu";
import { FolderTree } from "./folder-tree";
import { LibraryHeader } from "./library-header";
import { LibraryList } from "./library-list";
import { PreviewPane } from "./preview-pane";
import { SelectionBar } from "./selection-bar";
import {
  type BrowserOptions,
  type BrowserState,
  useBrowserState,
} from "./use-browser-state";

function getBackAction(browser: BrowserState): (() => void) | null {
  const folder = browser.currentNode.path.at(-1);
  if (browser.isSelecting && !browser.targetAuctionId)
    return () => browser.setSelectedIds(null);
  if (browser.isSearching) return () => browser.setQuery("");
  return folder ? () => browser.openFolder(folder.parentId) : null;
}

export function LibraryBrowser(options: BrowserOptions): ReactNode {
  const isDesktop = useLayout() === "desktop";
  const browser = useBrowserState(options);
  const { path } = browser.currentNode;
  const folder = path.at(-1);
  useBackButton(getBackAction(browser));

  return (
    <Screen className="flex-row">
      {isDesktop && <FolderTree browser={browser} />}
      <View className="flex-1">
        <LibraryHeader browser={browser} />
        <View className="gap-2 px-4 pb-1 tablet:px-6">
          <SearchField
            label="Search saved lots"
            value={browser.query}
            onChange={browser.setQuery}
          />
          {folder && !browser.isSearching && (
            <View className="flex-row items-start gap-2">
              <Breadcrumbs path={path} onOpen={browser.openFolder} />
              <FolderMenu folder={folder} browser={browser} />
            </View>
          )}
        </View>
        <LibraryList browser={browser} />
        {browser.isSelecting && <SelectionBar browser={browser} />}
      </View>
      {isDesktop && <PreviewPane browser={browser} />}
    </Screen>
  );
}
