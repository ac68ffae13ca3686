import type { Consigner } from "../entities/consigner";
import { type Lot, type LotFields, lotFieldsSchema } from "../entities/lot";
import { normalizeSearchText } from "../text";
import { fitTitle, joinTexts } from "./rows";
import type { DictatedFields } from "./types";

const APPENDABLE_FIELDS = [
  "description",
  "condition",
  "dimensions",
  "location",
] as const;
const lotPatchSchema = lotFieldsSchema.partial();

export type LotPatch = Partial<LotFields>;

function splitWords(text: string): string[] {
  return normalizeSearchText(text)
    .split(/[\s,.'’-]+/)
    .filter(word => word && word !== "the");
}

/** Finds the one consigner that `spokenText` names by code, full name or partial name. */
export function findConsigner(
  spokenText: string,
  consigners: readonly Consigner[],
): Consigner | undefined {
  const words = splitWords(spokenText);
  if (words.length === 0) return undefined;
  const isExactMatch = (text: string): boolean =>
    splitWords(text).join("") === words.join("");
  const candidateLists = [
    consigners.filter(({ code }) => code === spokenText),
    consigners.filter(({ code }) => isExactMatch(code)),
    consigners.filter(({ name }) => isExactMatch(name)),
    consigners.filter(({ name }) =>
      words.every(word => splitWords(name).includes(word)),
    ),
  ];
  return candidateLists.find(candidates => candidates.length === 1)?.[0];
}

/** Converts dictated fields to lot fields. `patch` is empty if there is an `error`. */
export function buildLotPatch(
  fields: DictatedFields,
  consigners: readonly Consigner[],
): { patch: LotPatch; error?: string } {
  const { consigner: consignerText, ...lotFields } = fitTitle(fields);
  const { data: patch, error } = lotPatchSchema.safeParse(lotFields);
  if (error) return { patch: {}, error: error.issues[0]?.message };
  if (!consignerText) return { patch };

  const consigner = findConsigner(consignerText, consigners);
  return consigner
    ? { patch: { ...patch, consignerId: consigner.id } }
    : { patch: {}, error: `Which consigner is “${consignerText}”?` };
}

/** Lists the text fields of `lot` whose content `patch` would overwrite. */
export function listReplacedFields(lot: Lot, patch: LotPatch): string[] {
  return (["title", ...APPENDABLE_FIELDS] as const).filter(
    field =>
      lot[field] &&
      patch[field] &&
      lot[field].toLowerCase() !== patch[field].toLowerCase(),
  );
}

/** Rewrites `patch` to append to the lot's text. A second title goes to the description. */
export function convertToAppendPatch(lot: Lot, patch: LotPatch): LotPatch {
  const { title, ...otherFields } = patch;
  const result: LotPatch = listReplacedFields(lot, patch).includes("title")
    ? {
        ...otherFields,
        description: joinTexts([title, patch.description], ". "),
      }
    : { ...patch };
  const replacedFields = listReplacedFields(lot, result);
  for (const field of APPENDABLE_FIELDS) {
    if (replacedFields.includes(field))
      result[field] = joinTexts(
        [lot[field], result[field]],
        field === "description" ? "\n" : "; ",
      );
  }
  return result;
}

export function getLotPatchError(patch: LotPatch): string | undefined {
  return lotPatchSchema.safeParse(patch).error?.issues[0]?.message;
}
