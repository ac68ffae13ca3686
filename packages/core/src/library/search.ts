import type { SavedLot } from "../entities/library";
import { normalizeSearchText } from "../text";

type SearchText = { title: string; allFields: string };
type SearchEntry = { savedLot: SavedLot; text: SearchText };
type TermMatcher = (text: string) => boolean;

/** Short words and codes are excluded: one edit makes them a different term. */
const TYPO_TOLERANT_TERM = /^[a-z]{4,30}$/;

// Rows are immutable, so an edited row gets a new entry.
const searchTextCache = new WeakMap<SavedLot, SearchText>();

function normalizeText(text: string): string {
  return normalizeSearchText(text).replace(/['’]/g, "");
}

function getSearchText(savedLot: SavedLot): SearchText {
  let searchText = searchTextCache.get(savedLot);
  if (!searchText) {
    const { title, description, barcode } = savedLot;
    searchText = {
      title: normalizeText(title),
      allFields: normalizeText(`${title} ${barcode ?? ""} ${description}`),
    };
    searchTextCache.set(savedLot, searchText);
  }
  return searchText;
}

function createExactMatcher(term: string): TermMatcher {
  return text => text.includes(term);
}

/** Also matches a word that starts within one edit of `term`. */
function createTypoMatcher(term: string): TermMatcher {
  if (!TYPO_TOLERANT_TERM.test(term)) return createExactMatcher(term);

  const variants = [...term].flatMap((letter, index) => {
    const prefix = term.slice(0, index);
    const suffix = term.slice(index + 1);
    const substitutionOrDeletion = `${prefix}.?${suffix}`;
    const insertion = `${prefix}.${letter}${suffix}`;
    const transposition = prefix + suffix.charAt(0) + letter + suffix.slice(1);
    return [substitutionOrDeletion, insertion, transposition];
  });
  const pattern = new RegExp(`${term}|\\b(?:${variants.join("|")})`);

  // One edit leaves one side of the middle letter intact, which is a cheap prefilter.
  const middleIndex = Math.floor(term.length / 2);
  const head = term.slice(0, middleIndex);
  const tail = term.slice(middleIndex + 1);
  return text =>
    (text.includes(head) || text.includes(tail)) && pattern.test(text);
}

function listMatches(
  candidates: SearchEntry[],
  matchers: TermMatcher[],
): SavedLot[] {
  const hasAllTerms: TermMatcher = text =>
    matchers.every(hasTerm => hasTerm(text));
  const titleMatches: SavedLot[] = [];
  const otherMatches: SavedLot[] = [];
  for (const { savedLot, text } of candidates) {
    if (!hasAllTerms(text.allFields)) continue;
    if (hasAllTerms(text.title)) titleMatches.push(savedLot);
    else otherMatches.push(savedLot);
  }
  return titleMatches.concat(otherMatches);
}

/**
 * Returns a function that lists the saved lots with every term of a query,
 * title matches first. Typos are tolerated if nothing matches exactly.
 */
export function createLibrarySearch(
  savedLots: readonly SavedLot[],
): (query: string) => SavedLot[] {
  const entries = savedLots.map(savedLot => ({
    savedLot,
    text: getSearchText(savedLot),
  }));

  let lastCandidates = { key: "", entries };

  /** Lists the entries that can match `terms`. The result is kept while the user types the next term. */
  function listCandidates(terms: string[]): SearchEntry[] {
    const key = terms.join(" ");
    if (key !== lastCandidates.key) {
      const matchers = terms.map(createTypoMatcher);
      lastCandidates = {
        key,
        entries: entries.filter(({ text }) =>
          matchers.every(hasTerm => hasTerm(text.allFields)),
        ),
      };
    }
    return lastCandidates.entries;
  }

  return query => {
    const terms = normalizeText(query)
      .split(/[\s,-]+/)
      .filter(Boolean);
    const candidates = listCandidates(terms.slice(0, -1));
    const exactMatches = listMatches(candidates, terms.map(createExactMatcher));
    return exactMatches.length > 0
      ? exactMatches
      : listMatches(candidates, terms.map(createTypoMatcher));
  };
}
