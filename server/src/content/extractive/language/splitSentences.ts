import { splitSentences as splitAtSentenceEnds } from '../../../extraction/prose/sentences.ts';

const FINAL_ABBREVIATION =
  /(?:\b(?:Prof|Mt|Jr|Sr|Nos|Figs|Sec|Ch|Vol|Rev|Pub|Inc|Corp|Dept|approx|v|cf|pp?|ca?)|\b\p{L}\.\p{L})\.$/u;
// "John F. Kennedy" continues after the initial; "Give vitamin K." and "Avoid Class B." end there.
const FINAL_INITIAL =
  /(?:^| (?<!\b(?:Vitamin|Class|Type|Part|Group|Hepatitis|Appendix|Schedule|Category) )(?<=\b\p{Lu}\p{L}{0,20}\.? ))\p{Lu}\.$/u;
const BARE_ENUMERATOR = /^\d{1,3}(?:\.\d{1,3})*\.$/;
const UNCLOSED_PARENTHESIS = /\([^()]*$/;
const FALSE_ENDINGS = [FINAL_ABBREVIATION, FINAL_INITIAL, BARE_ENUMERATOR, UNCLOSED_PARENTHESIS];
const TAIL_LENGTH = 120;

/** Splits at sentence ends, but not after an abbreviation or initial, nor inside parentheses. */
export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let pendingPieces: string[] = [];
  for (const piece of splitAtSentenceEnds(text.trim())) {
    pendingPieces.push(piece);
    const tail = piece.slice(-TAIL_LENGTH);
    if (!FALSE_ENDINGS.some((pattern) => pattern.test(tail))) {
      sentences.push(pendingPieces.join(' '));
      pendingPieces = [];
    }
  }
  return [...sentences, pendingPieces.join(' ')].filter((sentence) => sentence !== '');
}
