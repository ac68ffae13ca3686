import type { ReactNode } from "react";

import { Button } from "./button";
import { requestConfirmation } from "./choice-dialog";
import { Dialog } from "./dialog";

export type FormDialogProps = {
  title: string;
  submitLabel: string;
  submitVariant?: "primary" | "danger";
  /** If true, closing asks before it discards the input. */
  isDirty: boolean;
  isSubmitting: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
};

export function FormDialog({
  title,
  submitLabel,
  submitVariant = "primary",
  isDirty,
  isSubmitting,
  onSubmit,
  onClose,
  children,
}: FormDialogProps): ReactNode {
  async function closeDialog(): Promise<void> {
    const canClose =
      !isDirty ||
      (await requestConfirmation({
        title: "Discard your changes?",
        message: "What you entered here has not been saved.",
        confirmLabel: "Discard",
      }));
    if (canClose) onClose();
  }

  return (
    <Dialog
      title={title}
      onClose={closeDialog}
      actions={
        <Button
          variant={submitVariant}
          size="large"
          label={submitLabel}
          isLoading={isSubmitting}
          onPress={onSubmit}
        />
      }
    >
      {children}
    </Dialog>
  );
}
