import { Fragment, type ReactNode } from "react";
import { Pressable, View } from "react-native";

import type { Folder } from "@lotwright/core/entities/library";
import { ROOT_FOLDER_NAME } from "@lotwright/core/library/tree";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { mergeClasses } from "@/lib/class-names";

type BreadcrumbsProps = {
  path: readonly Folder[];
  onOpen: (folderId: string | null) => void;
};

export function Breadcrumbs({ path, onOpen }: BreadcrumbsProps): ReactNode {
  return (
    <View
      role="navigation"
      aria-label="Folder path"
      className="flex-1 flex-row flex-wrap items-center gap-x-1"
    >
      {[{ id: null, name: ROOT_FOLDER_NAME }, ...path].map(
        ({ id, name }, index) => {
          const isCurrent = index === path.length;
          return (
            <Fragment key={id}>
              <Pressable
                role="button"
                disabled={isCurrent}
                onPress={() => onOpen(id)}
                className={mergeClasses(
                  "min-h-11 min-w-11 max-w-full justify-center rounded-lg active:opacity-70",
                  isCurrent && "grow basis-24",
                )}
              >
                <Text
                  variant="strong"
                  numberOfLines={1}
                  className={isCurrent ? "text-foreground" : "text-primary"}
                >
                  {name}
                </Text>
              </Pressable>
              {!isCurrent && (
                <Icon name="chevron-right" size={16} className="text-muted" />
              )}
            </Fragment>
          );
        },
      )}
    </View>
  );
}
