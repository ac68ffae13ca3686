import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import {
  type Control,
  type DefaultValues,
  type FieldValues,
  useForm,
} from "react-hook-form";
import type { z } from "zod";

import type { ApiClient } from "@lotwright/core/api-client";
import { setFieldError } from "@/lib/api/set-field-error";
import { useOnlineCommand } from "@/lib/api/use-online-command";

import { FormDialog, type FormDialogProps } from "./form-dialog";

type CommandDialogProps<Values extends FieldValues> = Pick<
  FormDialogProps,
  "title" | "submitLabel" | "submitVariant" | "onClose"
> & {
  schema: z.ZodType<Values, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  runCommand: (api: ApiClient, values: Values) => Promise<unknown>;
  /** If false, closing discards the input without asking. */
  confirmsDiscard?: boolean;
  children: (form: {
    control: Control<Values>;
    submitForm: () => void;
  }) => ReactNode;
};

/** A form that runs an online command, and closes when the command succeeds. */
export function CommandDialog<Values extends FieldValues>({
  schema,
  defaultValues,
  runCommand,
  confirmsDiscard = true,
  children,
  ...dialogProps
}: CommandDialogProps<Values>): ReactNode {
  const form = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const command = useOnlineCommand(runCommand, error =>
    setFieldError(form, error),
  );
  const submitForm = form.handleSubmit(values => {
    if (!command.isPending)
      command.mutate(values, { onSuccess: dialogProps.onClose });
  });

  return (
    <FormDialog
      isDirty={confirmsDiscard && form.formState.isDirty}
      isSubmitting={command.isPending}
      onSubmit={submitForm}
      {...dialogProps}
    >
      {children({ control: form.control, submitForm })}
    </FormDialog>
  );
}
