import { mentionsTopic } from '../language/mentionsTopic.ts';
import { parseClause } from '../language/parseClause.ts';
import { matchesAny } from '../language/words.ts';

const BARE_DEFINITE_NOUN = /(?<=^The |\bof the )\p{Ll}+$/u;
/** Each leaves out what it compares with or belongs to: at risk of what, other than what. */
const ELLIPSES = [
  /\bat (?:the )?(?:\w+ )?risk\b(?! (?:of|for|from)\b)/,
  /^(?:Other|Additional|Further|Similar|Later|Subsequent|Each) (?!than\b|of\b)/,
  /\b(?:as well|too|instead)\.$/,
  /^.{0,40}\bthe (?:situation|problem|issue|process|approach|study|trial)(?:,| (?:is|was|can|will|would)\b)/i,
];

/** Returns "notice" for "The notice states the reason": a subject that does not say which one is meant. */
export function findBareDefiniteSubject(sentence: string): string | undefined {
  return BARE_DEFINITE_NOUN.exec(parseClause(sentence)?.subject ?? '')?.[0];
}

/** True when `sentence` has no pronoun or connective, and yet leaves part of its meaning to `previousText`. */
export function continuesSentence(sentence: string, previousText: string): boolean {
  if (matchesAny(ELLIPSES, sentence)) return true;
  const noun = findBareDefiniteSubject(sentence);
  return (
    noun !== undefined &&
    mentionsTopic(previousText, noun) &&
    !previousText.toLowerCase().includes(`the ${noun}`)
  );
}
