import { type ReactNode, useState } from "react";
import { Pressable, View } from "react-native";

import type { FolderNode } from "@lotwright/core/library/tree";
import { Icon } from "@/components/ui/icon";
import { VirtualList } from "@/components/ui/virtual-list";
import { mergeClasses } from "@/lib/class-names";

import { FolderLabel } from "./folder-card";
import { FolderPressable, type FolderProps } from "./folder-pressable";
import type { BrowserState } from "./use-browser-state";

const INDENT_WIDTH = 14;
const MAX_INDENT_LEVEL = 5;

function TreeRow({
  node,
  browser,
  isExpanded,
  onToggle,
}: FolderProps & { isExpanded: boolean; onToggle: () => void }): ReactNode {
  const isCurrent = node === browser.currentNode && !browser.isSearching;
  const indentLevel = Math.min(
    Math.max(node.path.length - 1, 0),
    MAX_INDENT_LEVEL,
  );

  return (
    <View
      className={mergeClasses(
        "mx-2 flex-row rounded-xl",
        isCurrent && "bg-tint",
      )}
      style={{ paddingLeft: indentLevel * INDENT_WIDTH }}
    >
      {node.id && (
        <View className="w-6">
          {node.children.length > 0 && (
            <Pressable
              role="button"
              aria-label={`Subfolders of ${node.name}`}
              aria-expanded={isExpanded}
              hitSlop={10}
              onPress={onToggle}
              className="flex-1 items-end justify-center rounded-lg active:opacity-70"
            >
              <Icon
                name={isExpanded ? "chevron-down" : "chevron-right"}
                size={16}
                className="text-muted"
              />
            </Pressable>
          )}
        </View>
      )}
      <FolderPressable
        node={node}
        browser={browser}
        className="min-h-11 flex-1 justify-center rounded-xl border border-transparent px-2 hover:bg-tint/50"
      >
        <FolderLabel node={node} />
      </FolderPressable>
    </View>
  );
}

/** The desktop's sidebar. The open folder's ancestors are expanded unless toggled. */
export function FolderTree({ browser }: { browser: BrowserState }): ReactNode {
  const [expansionOverrides, setExpansionOverrides] = useState(
    new Map<string | null, boolean>(),
  );

  function isExpanded({ id }: FolderNode): boolean {
    const isOnCurrentPath =
      id === null || browser.currentNode.path.some(folder => folder.id === id);
    return expansionOverrides.get(id) ?? isOnCurrentPath;
  }

  function listVisibleNodes(node: FolderNode): FolderNode[] {
    return isExpanded(node)
      ? [node, ...node.children.flatMap(listVisibleNodes)]
      : [node];
  }

  return (
    <View
      role="navigation"
      aria-label="Folder tree"
      className="w-1/5 min-w-48 max-w-72 border-line border-r pt-6"
    >
      <VirtualList
        data={listVisibleNodes(browser.tree.root)}
        keyExtractor={node => node.id ?? "root"}
        renderItem={({ item: node }) => (
          <TreeRow
            node={node}
            browser={browser}
            isExpanded={isExpanded(node)}
            onToggle={() =>
              setExpansionOverrides(
                new Map(expansionOverrides).set(node.id, !isExpanded(node)),
              )
            }
          />
        )}
      />
    </View>
  );
}
