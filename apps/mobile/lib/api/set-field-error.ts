import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";

import { getErrorField } from "@lotwright/core/errors";

import { getErrorMessage } from "./errors";

/** Sets a server `error` on the field that it names. Returns false if `form` has no such field. */
export function setFieldError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, "getValues" | "setError">,
  error: unknown,
): boolean {
  const field = getErrorField(error);
  if (!field || !(field in form.getValues())) return false;

  form.setError(
    field as FieldPath<Values>,
    { message: getErrorMessage(error) },
    { shouldFocus: true },
  );
  return true;
}
