import { isPastForm } from '../language/findMainVerb.ts';
import { parseClause, type Clause } from '../language/parseClause.ts';

/** Returns undefined unless the main clause is certain enough to build a question on. */
export function parseReliableClause(sentence: string): Clause | undefined {
  const clause = parseClause(sentence);
  return clause && !hasMisreadSubject(clause) && !hasMisreadVerb(clause) ? clause : undefined;
}

/** The real verb is inside the subject in "Check staff have badges" and "The board agreed the fee should rise". */
function hasMisreadSubject({ subjectTokens }: Clause): boolean {
  return subjectTokens.some((token, index) => {
    if (token.pos !== 'VERB' || token.text.endsWith('ing')) return false;
    const isCommand = index === 0 && token.text.toLowerCase() === token.lemma;
    return isCommand || (isPastForm(token) && subjectTokens[index + 1]?.pos === 'DET');
  });
}

/** Notes such as "Scale based on measured usage" and "Token based login" have no finite verb. */
function hasMisreadVerb({ subjectTokens, verb, predicateTokens }: Clause): boolean {
  if (subjectTokens.length > 0 && verb.text !== verb.text.toLowerCase()) return true;
  if (verb.pos === 'AUX') return false;
  if (
    ['ADJ', 'ADP'].includes(subjectTokens.at(-1)?.pos ?? '') ||
    predicateTokens.every(({ pos }) => pos === 'PUNCT')
  )
    return true;
  const isCompound = subjectTokens.length === 1 && predicateTokens.length <= 2;
  return isPastForm(verb) && (isCompound || subjectTokens.some(({ pos }) => pos === 'VERB'));
}
