const POSSIBLE_BOUNDARY = /(?<=[.!?]["”’)\]]{0,2})\s+/;
const FINAL_ABBREVIATION =
  /(?:\b(?:Dr|Mrs?|Ms|Prof|St|Mt|Jr|Sr|Nos?|Figs?|Sec|Ch|Vol|Rev|Pub|Inc|Corp|Dept|approx|E[Xx]|vs?|cf|al|pp?|ca?)|\b\p{L}\.\p{L})\.$/u;
// "John F. Kennedy" continues after the initial; "Give vitamin K." and "Avoid Class B." end there.
const FINAL_INITIAL =
  /(?:^| (?<!\b(?:Vitamin|Class|Type|Part|Group|Hepatitis|Appendix|Schedule|Category) )(?<=\b\p{Lu}\p{L}{0,20}\.? ))\p{Lu}\.$/u;
const BARE_ENUMERATOR = /^\d{1,3}(?:\.\d{1,3})*\.$/;
const UNCLOSED_PARENTHESIS = /\([^()]*$/;
const QUOTED_ABBREVIATION = /“\p{Lu}\p{Ll}{1,3}\.$/u;
const FALSE_ENDINGS = [
  FINAL_ABBREVIATION,
  FINAL_INITIAL,
  BARE_ENUMERATOR,
  UNCLOSED_PARENTHESIS,
  QUOTED_ABBREVIATION,
];

const CAPITALIZED_START = /^["“‘([]?\p{Lu}/u;
const FINAL_WHOLE_WORD =
  /(?:\b(?!(?:etc|min|max|incl|esp|avg|hrs|lbs|yrs|pts|tsp|tbsp|config|govt|spp|sec|ref|vol|temp)\.)\p{L}{3,}|\d%?)\.$/u;
const TAIL_SEGMENT_COUNT = 3;
const TAIL_LENGTH = 120;

/** Splits at sentence ends, but not after an abbreviation or initial, nor inside parentheses. */
export function splitSentences(text: string): string[] {
  const sentences: string[][] = [];
  for (const segment of text.trim().split(POSSIBLE_BOUNDARY)) {
    const segments = sentences.at(-1);
    if (segments && !isBoundary(segments.slice(-TAIL_SEGMENT_COUNT).join(' '), segment))
      segments.push(segment);
    else if (segment !== '') sentences.push([segment]);
  }
  return sentences.map((segments) => segments.join(' '));
}

/** Notes are often typed without capitals, so a period after a whole word ends a sentence whatever follows. */
function isBoundary(before: string, after: string): boolean {
  const tail = before.slice(-TAIL_LENGTH);
  if (FALSE_ENDINGS.some((pattern) => pattern.test(tail))) return false;
  return CAPITALIZED_START.test(after) || FINAL_WHOLE_WORD.test(tail);
}
