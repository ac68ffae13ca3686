/** Whisper's non-speech annotations: "[BLANK_AUDIO]", "*coughs*", "♪". */
const ANNOTATION_PATTERN = /\[[^\]]*\]|\*[a-z ]+\*|[♪♫]|^\s*\([^)]*\)[\s.]*$/gi;

/** Sentences that Whisper generates for silence and noise. */
const HALLUCINATION_PATTERN =
  /^(you|so|oh|uh|um|hmm+|okay|beep|bye( bye)?|the end|thanks?( you)?( (very|so) much)?( for (watching|listening))?|(please|don't forget to) (like and )?subscribe.*|(i'll )?see you (next time|in the next (one|video)))$/;
const CREDIT_PATTERN = /^(subtitles|captions|transcription|transcribed) by\b/i;

function isHallucination(sentence: string): boolean {
  const words = sentence
    .toLowerCase()
    .replace(/[\s,…-]+/g, " ")
    .trim();
  return words === "" || HALLUCINATION_PATTERN.test(words);
}

/** Removes annotations, and returns "" if only hallucinated sentences remain. */
export function cleanTranscript(transcript: string): string {
  const text = transcript
    .replace(ANNOTATION_PATTERN, " ")
    .replace(/\s+/g, " ")
    .trim();
  return CREDIT_PATTERN.test(text) || text.split(/[.!?]/).every(isHallucination)
    ? ""
    : text;
}
