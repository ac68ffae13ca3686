import type { ReactNode } from "react";
import { View } from "react-native";

import type { FolderNode } from "@lotwright/core/library/tree";
import { SavedLotCover } from "@/components/library/saved-lot-cover";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

import { FolderPressable, type FolderProps } from "./folder-pressable";

const MOSAIC_INDEXES = [0, 1, 2];

export function FolderLabel({ node }: { node: FolderNode }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon
        name={node.id ? "folder" : "bookmark"}
        size={16}
        className="text-primary"
      />
      <Text variant="strong" numberOfLines={1} className="flex-1">
        {node.name}
      </Text>
      <Text variant="label" className="text-muted tabular-nums">
        {node.subtreeLots.length}
      </Text>
    </View>
  );
}

export function FolderCard({ node, browser }: FolderProps): ReactNode {
  return (
    <FolderPressable
      node={node}
      browser={browser}
      className="m-[5px] gap-2 rounded-2xl border border-line bg-card p-2.5 hover:border-primary"
    >
      <View className="flex-row gap-1">
        {MOSAIC_INDEXES.map(index => {
          const savedLot = node.subtreeLots[index];
          return savedLot ? (
            <SavedLotCover
              key={index}
              savedLotId={savedLot.id}
              className="aspect-square flex-1 rounded-lg"
            />
          ) : (
            <View
              key={index}
              className="aspect-square flex-1 rounded-lg bg-neutral/60"
            />
          );
        })}
      </View>
      <FolderLabel node={node} />
    </FolderPressable>
  );
}
