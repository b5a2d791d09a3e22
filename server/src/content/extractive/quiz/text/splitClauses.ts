import { dependsOnContext } from '../../facts/dependsOnContext.ts';
import { parseClause, type Clause } from '../../language/parseClause.ts';
import { formatSentence } from '../../language/words.ts';

const CLAUSE_BOUNDARY = /; |,? (?:and|but|whereas) |, while /g;
const TRAILING_COMMENT = /, (?:which|so|because) [^,]*$/;
const SUBJECT_PRONOUN = /^(?:it|they) /;
/** A condition, negation or modal verb of the first clause may govern the second one too. */
const SHARED_QUALIFIER =
  /\b(?:if|when|unless|because|that|which|who|not|never|no|only|between|can|may|must|should)\b|[:(]/i;

/**
 * Splits "A does X and B does Y" into two sentences. "A does X, which…" gives its main clause and itself.
 * Returns `[sentence]` when no part stands alone.
 */
export function splitClauses(sentence: string): string[] {
  for (const boundary of sentence.matchAll(CLAUSE_BOUNDARY)) {
    const firstText = sentence.slice(0, boundary.index);
    const firstClause = parseClause(firstText);
    if (!firstClause || firstClause.opener !== '' || firstClause.predicate === '') continue;
    if (boundary[0] !== '; ' && SHARED_QUALIFIER.test(sentence)) continue;
    const secondText = completeClause(sentence.slice(boundary.index + boundary[0].length), firstClause);
    if (secondText) return [formatSentence(firstText), formatSentence(secondText)];
  }
  const mainClause = sentence.replace(TRAILING_COMMENT, '.');
  return mainClause !== sentence && parseClause(mainClause) ? [mainClause, sentence] : [sentence];
}

function completeClause(text: string, firstClause: Clause): string | undefined {
  const withSharedSubject = `${firstClause.subject} ${text.replace(SUBJECT_PRONOUN, '')}`.trim();
  if (parseClause(withSharedSubject)?.subject === firstClause.subject) return withSharedSubject;
  return parseClause(text) && !dependsOnContext(text) ? text : undefined;
}
