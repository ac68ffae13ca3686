import { listProtectedFields } from "@lotwright/core/authorship";
import {
  AI_TEXT_FIELDS,
  type CatalogText,
  type Lot,
  MAX_DESCRIPTION_LENGTH,
  MAX_TITLE_LENGTH,
} from "@lotwright/core/entities/lot";
import { shortenTitle } from "@lotwright/core/shorten-title";
import { sanitizeText, truncateAtWord } from "@lotwright/core/text";
import type { RowPatch } from "@/api/db/company-writer";
import type { StoredRow } from "@/api/db/entity-tables";
import type { DescriptionRequest } from "@/api/db/schema/description-requests";

/** Makes the model's answer storable and fits it to the field limits. */
export function normalizeAnswer(
  answer: CatalogText,
  titleLimit = MAX_TITLE_LENGTH,
): CatalogText {
  return {
    title: shortenTitle(sanitizeText(answer.title), titleLimit),
    description: truncateAtWord(
      sanitizeText(answer.description),
      MAX_DESCRIPTION_LENGTH,
    ),
  };
}

export function getTextSnapshot({
  title,
  description,
  aiFields,
  aiPreviousText,
}: Lot): Lot["aiPreviousText"] {
  return { ...aiPreviousText, title, description, aiFields };
}

/** Builds the patch that stores `answer`, as the lot's text or as a suggestion. */
export function buildAnswerPatch(
  lot: StoredRow<"lot">,
  answer: CatalogText,
  { queuedVersion, overwrite }: DescriptionRequest,
  titleLimit: number,
): RowPatch<"lot"> {
  const text = normalizeAnswer(answer, titleLimit);
  const wasEditedMeanwhile = [...AI_TEXT_FIELDS, "isApproved"].some(
    field => (lot.fieldStamps[field]?.version ?? 0) > queuedVersion,
  );
  const protectedFields = overwrite ? [] : listProtectedFields(lot);
  const writableFields = AI_TEXT_FIELDS.filter(
    field => !protectedFields.includes(field),
  );

  if (wasEditedMeanwhile || writableFields.length === 0)
    return { aiSuggestion: text };
  return {
    ...Object.fromEntries(writableFields.map(field => [field, text[field]])),
    aiFields: AI_TEXT_FIELDS.filter(
      field => writableFields.includes(field) || lot.aiFields.includes(field),
    ),
    aiPreviousText: getTextSnapshot(lot),
    aiSuggestion: null,
    isApproved: false,
  };
}
