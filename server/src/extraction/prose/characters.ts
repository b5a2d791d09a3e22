/** Stands for content that could not be recovered. Cleanup drops the sentence that holds it. */
export const UNREADABLE = '\uFFFD';

const INVISIBLE_CHARACTERS = /[\p{Cf}\p{Variation_Selector}\0]/gu;
const UNDECODED_CHARACTERS = /[\p{Cc}\p{Cs}\p{Co}]/gu;
/** Word replaces a typed "-->" with a Wingdings arrow, which pastes as one of these. */
const WORD_ARROW = /[\u{1F86A}\u{1F87A}\uF0E0\uF0E8]/gu;
const LIGATURES = /[\uFB00-\uFB06]/g;
// Unicode normalization is quadratic in the length of a run of combining marks.
const EXCESS_COMBINING_MARKS = /\p{M}{10,}/gu;
/** Most text is printable ASCII with single spaces and a few typographic marks, which no step changes. */
const UNUSUAL_CHARACTER = /[^ -~‘’“”–—•]| {2}/;

/** The result is one trimmed line with no NUL or lone surrogate, so PostgreSQL can store it in jsonb. */
export function normalizeCharacters(text: string): string {
  if (!UNUSUAL_CHARACTER.test(text)) return text.trim();
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .replace(WORD_ARROW, '→')
    .replace(UNDECODED_CHARACTERS, UNREADABLE)
    .replace(EXCESS_COMBINING_MARKS, UNREADABLE)
    .replace(LIGATURES, (ligature) => ligature.normalize('NFKC'))
    .normalize('NFC')
    .trim();
}
