import { AI_TEXT_FIELDS, type AiTextField, type Lot } from "./entities/lot";

/** Lists the non-empty text fields that a person, not the model, last wrote. */
export function listUserWrittenFields(lot: Lot): AiTextField[] {
  return AI_TEXT_FIELDS.filter(
    field => lot[field].trim() !== "" && !lot.aiFields.includes(field),
  );
}

/**
 * Returns the fields that follow from a person applying `patch`: edited text
 * becomes theirs, and approval is cleared unless `patch` sets it.
 */
export function deriveAuthorshipPatch(
  lot: Lot,
  patch: Partial<Lot>,
): Partial<Lot> {
  const editedFields = AI_TEXT_FIELDS.filter(
    field => patch[field] !== undefined && patch[field] !== lot[field],
  );
  if (editedFields.length === 0) return {};
  return {
    aiFields: lot.aiFields.filter(field => !editedFields.includes(field)),
    isApproved: patch.isApproved ?? false,
  };
}
