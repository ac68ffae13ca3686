import { truncateAtWord } from "./text";

/** A qualifier with the words that it qualifies, or else one word. */
const PHRASE_PATTERN =
  /(?:[Aa]fter|[Aa]ttributed [Tt]o|(?:[Ii]n [Tt]he )?(?:[Ss]tyle|[Mm]anner) [Oo]f) \S+(?: [A-Z]\S*)?|\S+ (?:[Ss]tyle|[Pp]lated)\b\S*|\S+/g;
const QUALIFIER_PATTERN =
  /\b(?:style|manner|after|attributed|reproduction|plated)\b/i;
const DANGLING_WORD_PATTERN =
  /^(?:a|an|and|by|for|in|of|on|or|the|with|[&–-])$/i;

/** Shortens `title` to `maxLength` by dropping words from its end, but never a qualifier. */
export function shortenTitle(title: string, maxLength: number): string {
  const phrases: string[] =
    title.replace(/\s+/g, " ").match(PHRASE_PATTERN) ?? [];
  if (phrases.join(" ").length <= maxLength) return phrases.join(" ");

  for (const [index, phrase] of [...phrases.entries()].reverse()) {
    const isShortEnough = phrases.join(" ").length <= maxLength;
    if (isShortEnough && !DANGLING_WORD_PATTERN.test(phrase)) break;
    if (index > 0 && !QUALIFIER_PATTERN.test(phrase)) phrases.splice(index, 1);
  }
  return truncateAtWord(phrases.join(" "), maxLength).replace(/[,;:]$/, "");
}
