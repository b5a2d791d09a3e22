const SENTENCE_BOUNDARY = /(?<=[.!?]["”’)\]]?)\s+(?=["“‘([]?[\p{Lu}\d§])/u;
const FINAL_ABBREVIATION =
  /(?:\b(?:Dr|Mr|Mrs|Ms|Prof|St|Mt|Jr|Sr|No|Nos|Fig|Figs|Sec|Ch|Vol|Rev|Pub|Inc|Corp|Dept|approx|vs|v|cf|al|pp?|ca?)|\b\p{L}\.\p{L})\.$/u;
// "John F. Kennedy" continues after the initial; "Give vitamin K." and "Avoid Class B." end there.
const FINAL_INITIAL =
  /(?:^|(?<!\b(?:Vitamin|Class|Type|Part|Group|Hepatitis|Appendix|Schedule|Category))(?<=\b\p{Lu}\p{L}{0,20}\.?) )\p{Lu}\.$/u;
const BARE_ENUMERATOR = /^\d{1,3}(?:\.\d{1,3})*\.$/;
const UNCLOSED_PARENTHESIS = /\([^()]*$/;
const TAIL_LENGTH = 120;

export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let pendingPieces: string[] = [];
  for (const piece of text.trim().split(SENTENCE_BOUNDARY)) {
    pendingPieces.push(piece);
    if (!continuesAfterPeriod(piece.slice(-TAIL_LENGTH))) {
      sentences.push(pendingPieces.join(' '));
      pendingPieces = [];
    }
  }
  return [...sentences, pendingPieces.join(' ')].filter((sentence) => sentence !== '');
}

function continuesAfterPeriod(tail: string): boolean {
  return [FINAL_ABBREVIATION, FINAL_INITIAL, BARE_ENUMERATOR, UNCLOSED_PARENTHESIS].some((pattern) =>
    pattern.test(tail),
  );
}
