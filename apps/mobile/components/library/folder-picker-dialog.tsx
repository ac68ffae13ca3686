import { type ReactNode, useState } from "react";
import { View } from "react-native";

import type { Folder } from "@lotwright/core/entities/library";
import { formatCount } from "@lotwright/core/text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Dialog } from "@/components/ui/dialog";
import { Icon } from "@/components/ui/icon";
import { ListItem } from "@/components/ui/list-item";
import { Text } from "@/components/ui/text";
import { useLibraryTree } from "@/lib/library/use-library-tree";

import { Breadcrumbs } from "./breadcrumbs";
import { FolderFormDialog } from "./folder-form-dialog";

type FolderPickerDialogProps = {
  title: string;
  submitVerb: "Save" | "Move";
  initialFolderId: string | null;
  /** A folder that cannot be opened, because it is the one being moved. */
  excludedFolder?: Folder;
  isSubmitting?: boolean;
  onSubmit: (folderId: string | null) => void;
  onClose: () => void;
  children?: ReactNode;
};

export function FolderPickerDialog({
  title,
  submitVerb,
  initialFolderId,
  excludedFolder,
  isSubmitting,
  onSubmit,
  onClose,
  children,
}: FolderPickerDialogProps): ReactNode {
  const tree = useLibraryTree();
  const [folderId, setFolderId] = useState(initialFolderId);
  const [isCreating, setIsCreating] = useState(false);
  const node = tree.nodesById.get(folderId) ?? tree.root;
  const childNodes = node.children.filter(
    ({ id }) => id !== excludedFolder?.id,
  );

  if (isCreating)
    return (
      <FolderFormDialog
        parentId={node.id}
        onCreated={setFolderId}
        onClose={() => setIsCreating(false)}
      />
    );

  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button
            variant="primary"
            size="large"
            label={`${submitVerb} to ${node.name}`}
            isLoading={isSubmitting}
            onPress={() => onSubmit(node.id)}
            className="max-w-full"
          />
          <Button
            size="large"
            icon="folder-plus"
            label="New folder"
            onPress={() => setIsCreating(true)}
          />
        </>
      }
    >
      {children}
      {tree.root.children.length === 0 ? (
        <Text className="text-muted">
          Your library has no folders yet. You can add one now or later.
        </Text>
      ) : (
        <View className="flex-row">
          <Breadcrumbs path={node.path} onOpen={setFolderId} />
        </View>
      )}
      {childNodes.length > 0 && (
        <Card>
          {childNodes.map(({ id, name, subtreeLots }) => (
            <ListItem
              key={id}
              icon="folder"
              title={name}
              detail={formatCount(subtreeLots.length, "saved lot")}
              trailing={<Icon name="chevron-right" className="text-muted" />}
              onPress={() => setFolderId(id)}
            />
          ))}
        </Card>
      )}
    </Dialog>
  );
}
