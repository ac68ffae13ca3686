export type Token = {
  /** Lowercased, without punctuation or a currency symbol. */
  word: string;
  /** The source text from this token up to the next one. */
  source: string;
  isClauseEnd: boolean;
  /** True if a dash separates this token from the next one. */
  hasDash: boolean;
};

/** A parsed value and the index of the first token after it. */
export type Match<Value> = { value: Value; endIndex: number };

// Matches a word, retaining the punctuation inside "1,200", "12.50" and ".22".
const TOKEN_PATTERN =
  /[("“]?[$€£]?(lot(?=\d)|(?:(?<![\w.])\.\d|\d+(?:,\d{3}(?!\d))*(?:\.\d+)?|[^\s,.;:!?()"“”#…–—-])[^\s,.;:!?()"“”#…–—-]*)/gi;

export function tokenizeUtterance(utterance: string): Token[] {
  const matches = [...utterance.matchAll(TOKEN_PATTERN)];
  return matches.map((match, index) => {
    const source = utterance.slice(match.index, matches[index + 1]?.index);
    const separator = source.slice(match[0].length);
    return {
      word: (match[1] ?? "").toLowerCase(),
      source,
      isClauseEnd:
        index === matches.length - 1 || /[,.;:!?…—\n]|\s[–-]\s/.test(separator),
      hasDash: /[–—-]/.test(separator),
    };
  });
}

export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.split(/\s+/));
}

/** Words with which an utterance continues the previous one. */
export const CONNECTIVES = createWordSet(
  `with without and or but plus in on of from by for to at about around circa
  dated made marked signed has have includes including missing which that also`,
);

/** Returns "" if `index` is out of range. */
export function getWord(tokens: Token[], index: number): string {
  return tokens[index]?.word ?? "";
}

/** True if a clause, or the utterance, starts or ends just before `index`. */
export function isClauseBoundary(tokens: Token[], index: number): boolean {
  return tokens[index - 1]?.isClauseEnd ?? true;
}

/** Returns the word before `index` in the same clause, or "". */
export function getPreviousWord(tokens: Token[], index: number): string {
  return isClauseBoundary(tokens, index) ? "" : getWord(tokens, index - 1);
}

const COMMAND_KEYWORDS = createWordSet(
  `lot next quantity estimate estimated starting opening condition description
  dimensions measures measuring consigner consignor consigned location located
  reserve scratch pause`,
);

/** Also true before a keyword, since a transcript may have no punctuation. */
export function isPhraseBoundary(tokens: Token[], index: number): boolean {
  return (
    isClauseBoundary(tokens, index) ||
    COMMAND_KEYWORDS.has(getWord(tokens, index))
  );
}

/** Returns the index after the first of `phrases` that starts at `index`. */
export function matchPhrase(
  tokens: Token[],
  index: number,
  phrases: readonly string[],
): number | null {
  for (const phrase of phrases) {
    const words = phrase.split(" ");
    const isMatch = words.every(
      (word, offset) =>
        getWord(tokens, index + offset) === word &&
        (offset === 0 || !isClauseBoundary(tokens, index + offset)),
    );
    if (isMatch) return index + words.length;
  }
  return null;
}

/** Returns the first index from `index` whose word is not in `words`. */
export function skipWords(
  tokens: Token[],
  index: number,
  words: ReadonlySet<string>,
): number {
  let endIndex = index;
  while (words.has(getWord(tokens, endIndex))) endIndex += 1;
  return endIndex;
}

/** Returns the source text of a token range, without trailing punctuation. */
export function getSourceText(
  tokens: Token[],
  startIndex: number,
  endIndex: number,
): string {
  return tokens
    .slice(startIndex, endIndex)
    .map(token => token.source)
    .join("")
    .replace(/\s+/g, " ")
    .replace(/[ ,.;:…–—-]+$/, "");
}
