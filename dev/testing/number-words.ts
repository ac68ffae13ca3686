const SMALL_NUMBER_WORDS =
  "zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen".split(
    " ",
  );
const TENS_WORDS =
  "twenty thirty forty fifty sixty seventy eighty ninety".split(" ");

/** Spells out an integer below one million: 105 is "one hundred five". */
export function spellNumber(value: number): string {
  const appendRemainder = (words: string, scale: number): string =>
    value % scale === 0 ? words : `${words} ${spellNumber(value % scale)}`;

  if (value < 20) return `${SMALL_NUMBER_WORDS[value]}`;
  if (value < 100)
    return appendRemainder(`${TENS_WORDS[Math.floor(value / 10) - 2]}`, 10);
  if (value < 1000)
    return appendRemainder(
      `${spellNumber(Math.floor(value / 100))} hundred`,
      100,
    );
  return appendRemainder(
    `${spellNumber(Math.floor(value / 1000))} thousand`,
    1000,
  );
}
