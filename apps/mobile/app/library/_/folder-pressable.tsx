import { type ReactNode, useRef } from "react";
import { Pressable, type View } from "react-native";

import type { FolderNode } from "@lotwright/core/library/tree";
import { formatCount } from "@lotwright/core/text";
import { mergeClasses } from "@/lib/class-names";
import { useDragSource, useDropTarget } from "@/lib/device/use-drag-and-drop";

import type { BrowserState } from "./use-browser-state";

export type FolderProps = { node: FolderNode; browser: BrowserState };

/** Opens the folder on press, can be dragged, and accepts dropped items. */
export function FolderPressable({
  node,
  browser,
  className,
  children,
}: FolderProps & { className: string; children: ReactNode }): ReactNode {
  const viewRef = useRef<View>(null);
  useDragSource(viewRef, node.id);
  const isDraggedOver = useDropTarget(viewRef, itemId =>
    browser.dropItem(itemId, node.id),
  );

  return (
    <Pressable
      ref={viewRef}
      role="button"
      aria-label={`${node.name}, ${formatCount(node.subtreeLots.length, "saved lot")}`}
      onPress={() => browser.openFolder(node.id)}
      className={mergeClasses(
        "active:opacity-70 web:-outline-offset-2",
        className,
        isDraggedOver && "border-primary bg-tint",
      )}
    >
      {children}
    </Pressable>
  );
}
