import { listStatedFacts, listUserWrittenFields } from "./authorship";
import type { AiTextField, Lot } from "./entities/lot";

export type Claim = { words: string; reason: string };

type ClaimRule = { pattern: RegExp; reason: string };

const CLAIM_RULES: ClaimRule[] = [
  {
    pattern:
      /\b(?:sterling(?: silver)?|925(?: silver)?|(?:9|10|12|14|18|22|24)[ -]?(?:kt?|karat)(?: (?:yellow |white |rose )?gold)?|(?:solid )?(?:gold|silver)|platinum)\b/gi,
    reason:
      "Photos cannot prove a precious metal. Quote the mark, or write “gold-tone” or “silver-tone.”",
  },
  {
    pattern:
      /\b(?:diamonds?|ruby|rubies|sapphires?|emeralds?|jade|pearls?|opals?|amethysts?|garnets?)\b/gi,
    reason: "Photos cannot prove a gemstone. Describe its color instead.",
  },
  {
    pattern:
      /\b(?:ivory|tortoise ?shell|rhino(?:ceros)? horn|whale ?bone|baleen|coral)\b/gi,
    reason: "This is a regulated material, and photos cannot identify it.",
  },
  {
    pattern:
      /\b(?:authentic(?:ated)?|genuine|original (?:oil|painting|watercolor|artwork)|(?:signed|painted|made) by(?! hand))\b/gi,
    reason: "Photos cannot prove authenticity or a maker's hand.",
  },
  {
    pattern:
      /\b(?:native american|navajo|hopi|zuni|inuit|aboriginal|tribal)\b/gi,
    reason: "Tribal origin needs provenance.",
  },
  {
    pattern:
      /\b(?:antique|vintage|ancient|victorian|georgian|edwardian|(?:circa|ca?\.) ?\d{4}s?|1\d{2}0s|\d{2}(?:st|th)[ -]century)\b/gi,
    reason: "Photos cannot prove age. Name the style instead.",
  },
  {
    pattern:
      /\b(?:working|works (?:well|great|fine|perfectly)|runs (?:well|great)|functional|functioning|operational|tested)\b/gi,
    reason: "Photos cannot show that it works. Write “untested.”",
  },
  {
    // "35mm" names a film format, not a measurement.
    pattern:
      /\b(?!35 ?mm)\d+(?:[./]\d+)?(?: ?[x×] ?\d+(?:[./]\d+)?){0,2}(?:[ -]?(?:inch(?:es)?|in(?=[.,;)]|$| (?:tall|high|wide|long|deep|x)\b)|cm|mm|centimeters?|ft|feet|foot|lbs?|pounds?|oz|ounces?|kg|grams?|carats?)\b|["″](?= ?(?:tall|high|wide|long|deep|[hwdlx])\b))/gi,
    reason: "No one entered this measurement.",
  },
];

/** Words before a claim that report a mark, or deny the claim. */
const LEADING_QUALIFIER =
  /\b(?:(?:hall)?marked|stamped|labell?ed|inscribed|engraved|reads|reading|faux|imitation|simulated|reproduction|not|non|no|nickel|mother[ -]of)[\s:"“'‘.-]*$/i;
/** A quotation of a mark that is still open where the claim starts. */
const OPEN_MARK_QUOTATION =
  /\b(?:marked|stamped|labell?ed|inscribed|reads|reading):? ["“][^"”]*$/i;
/** Words after a claim that turn it into a color, a style or an open question. */
const TRAILING_QUALIFIER =
  /^[ -](?:toned?|colou?r(?:ed)?|plated?|style|look|like|finish|paint(?:ed)?|trim|shaped?|pattern|red|green|blue|(?:(?:order|condition) )?(?:is )?(?:unknown|untested|not (?:tested|known|verified)))\b/i;
const NEGATION = /\b(?:not|non|no|faux|imitation|isn't)[ -]$/i;

/** Normalizes spelling, so that "14 karat" equals "14K" and `12"` equals "12 inches". */
function listTokens(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replace(/(\d)[ -]?(?:["″”]|inch(?:es)?\b)/g, "$1 in")
      .replace(/(\d)[ -]?(?:kt?|karat)\b/g, "$1 k gold")
      .replace(/\b(?:sterling|925)\b/g, "sterling silver")
      .replace(/×/g, "x")
      .match(/\d+(?:[./]\d+)?|[a-z]+/g) ?? []
  ).map(token => token.replace(/s$/, ""));
}

function isQualified(text: string, match: RegExpExecArray): boolean {
  const textBefore = text.slice(Math.max(0, match.index - 80), match.index);
  const textAfter = text.slice(match.index + match[0].length);
  return (
    LEADING_QUALIFIER.test(textBefore) ||
    OPEN_MARK_QUOTATION.test(textBefore) ||
    TRAILING_QUALIFIER.test(textAfter)
  );
}

/** Removes "not ivory" and "gold-tone" from `statedText`, since they support no claim. */
function removeDeniedClaims(statedText: string, pattern: RegExp): string {
  return statedText.replace(pattern, (words: string, index: number) => {
    const isDenied =
      NEGATION.test(statedText.slice(0, index)) ||
      TRAILING_QUALIFIER.test(statedText.slice(index + words.length));
    return isDenied ? "" : words;
  });
}

/** Finds the claims in `aiText` that photos cannot support and `statedText` does not make. */
export function findUnsupportedClaims(
  aiText: string,
  statedText = "",
): Claim[] {
  const claimsByWords = new Map<string, Claim>();
  for (const { pattern, reason } of CLAIM_RULES) {
    for (const match of aiText.matchAll(pattern)) {
      if (isQualified(aiText, match)) continue;
      const [words] = match;
      const statedTokens = listTokens(removeDeniedClaims(statedText, pattern));
      if (!listTokens(words).every(token => statedTokens.includes(token)))
        claimsByWords.set(words.toLowerCase(), { words, reason });
    }
  }
  return [...claimsByWords.values()];
}

/** Lists the claims of the model's draft that remain in `field` after a person edited it. */
function listInheritedClaims(lot: Lot, field: AiTextField): Claim[] {
  const draft = lot.aiPreviousText?.editedDrafts?.[field];
  if (!draft) return [];
  const addedWords = findUnsupportedClaims(lot[field], draft).map(
    claim => claim.words,
  );
  return findUnsupportedClaims(lot[field]).filter(
    claim => !addedWords.includes(claim.words),
  );
}

function removeClaims(text: string, claims: Claim[]): string {
  const claimWords = new Set(claims.map(claim => claim.words.toLowerCase()));
  return CLAIM_RULES.reduce(
    (result, { pattern }) =>
      result.replace(pattern, words =>
        claimWords.has(words.toLowerCase()) ? "" : words,
      ),
    text,
  );
}

/**
 * Checks `aiTexts` against the lot's stated facts. The default is its AI-written
 * fields and the model's claims that remain in edited ones, which are not stated facts.
 */
export function findLotClaims(lot: Lot, aiTexts?: string[]): Claim[] {
  const modelTexts = lot.aiFields.map(field => lot[field]);
  const statedLot = { ...lot };
  for (const field of listUserWrittenFields(lot)) {
    const claims = listInheritedClaims(lot, field);
    if (claims.length === 0) continue;
    modelTexts.push(...claims.map(claim => claim.words));
    statedLot[field] = removeClaims(lot[field], claims);
  }
  return findUnsupportedClaims(
    (aiTexts ?? modelTexts).join(";\n"),
    listStatedFacts(statedLot).join("\n"),
  );
}
