import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import {
  type Folder,
  folderFieldsSchema,
} from "@lotwright/core/entities/library";
import { getFolderError } from "@lotwright/core/library/folders";
import { FormDialog } from "@/components/ui/form-dialog";
import { FormTextField } from "@/components/ui/form-text-field";
import { getEngine } from "@/lib/session/workspace";

const formSchema = folderFieldsSchema.pick({ name: true });

type FolderFormDialogProps = {
  parentId: string | null;
  /** The folder to rename. Without it, a folder is created. */
  folder?: Folder;
  onCreated?: (folderId: string) => void;
  onClose: () => void;
};

export function FolderFormDialog({
  parentId,
  folder,
  onCreated,
  onClose,
}: FolderFormDialogProps): ReactNode {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: folder?.name ?? "" },
  });

  const submitForm = handleSubmit(async ({ name }) => {
    const { replica, mutations } = getEngine();
    const message = getFolderError(replica.listAllRows("folder"), {
      id: folder?.id,
      name,
      parentId,
    });
    if (message) {
      setError("name", { message });
      return;
    }
    if (folder) {
      await mutations.updateRow("folder", folder.id, { name });
    } else {
      const folderId = await mutations.createRow("folder", { name, parentId });
      onCreated?.(folderId);
    }
    onClose();
  });

  return (
    <FormDialog
      title={folder ? "Rename folder" : "New folder"}
      submitLabel={folder ? "Rename" : "Create folder"}
      isDirty={formState.isDirty}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        selectTextOnFocus
        control={control}
        name="name"
        label="Folder name"
        onSubmitEditing={submitForm}
      />
    </FormDialog>
  );
}
