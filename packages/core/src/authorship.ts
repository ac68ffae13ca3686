import { AI_TEXT_FIELDS, type AiTextField, type Lot } from "./entities/lot";

/** Lists the non-empty text fields that a person, not the model, last wrote. */
export function listUserWrittenFields(lot: Lot): AiTextField[] {
  return AI_TEXT_FIELDS.filter(
    field => lot[field].trim() !== "" && !lot.aiFields.includes(field),
  );
}

/** Lists the fields that the model may replace only with a person's consent. */
export function listProtectedFields(lot: Lot): AiTextField[] {
  return lot.isApproved
    ? AI_TEXT_FIELDS.filter(field => lot[field].trim() !== "")
    : listUserWrittenFields(lot);
}

/** Lists what people stated about the lot, as "label: value" lines. */
export function listStatedFacts(lot: Lot): string[] {
  const facts = [
    ...listUserWrittenFields(lot),
    "condition" as const,
    "dimensions" as const,
  ]
    .filter(field => lot[field].trim() !== "")
    .map(field => `${field}: ${lot[field]}`);
  if (lot.quantity > 1) facts.push(`quantity: ${lot.quantity}`);
  if (lot.aiHint) facts.push(`correction: ${lot.aiHint}`);
  return facts;
}

/** Records the model's text of `editedFields`, so that its claims stay attributable. */
function recordEditedDrafts(
  lot: Lot,
  editedFields: AiTextField[],
): Lot["aiPreviousText"] {
  const draftFields = editedFields.filter(field =>
    lot.aiFields.includes(field),
  );
  if (draftFields.length === 0) return lot.aiPreviousText;
  return {
    ...(lot.aiPreviousText ?? { title: "", description: "", aiFields: [] }),
    editedDrafts: {
      ...lot.aiPreviousText?.editedDrafts,
      ...Object.fromEntries(draftFields.map(field => [field, lot[field]])),
    },
  };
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
    aiPreviousText: recordEditedDrafts(lot, editedFields),
    isApproved: patch.isApproved ?? false,
  };
}
