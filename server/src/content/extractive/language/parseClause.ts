import { findFiniteVerb, findImperativeVerb } from './findMainVerb.ts';
import { tagTokens, type Token } from './tagTokens.ts';
import { OPENER_TAGS, SUBORDINATORS } from './vocabulary.ts';
import { trimPunctuation } from './words.ts';

/** The main clause of a sentence. The token lists leave parentheticals out. */
export interface Clause {
  /** A phrase or condition before the subject, such as "If the pulse is slow"; empty when there is none. */
  opener: string;
  /** Empty for an instruction. */
  subject: string;
  subjectTokens: readonly Token[];
  /** The finite verb: "must" in "must be reported". */
  verb: Token;
  /** Adverbs between the subject and the verb, such as "never" or "usually". */
  adverbs: string;
  /** Everything after the verb. */
  predicate: string;
  predicateTokens: readonly Token[];
}

const YEAR_WITHOUT_COMMA = /^In \d{4} [A-Za-z]/;
/** Parsing is quadratic in the token count at worst, and no longer sentence is ever spoken. */
const MAX_SENTENCE_LENGTH = 900;

/** Returns undefined for a fragment that has no main verb. */
export function parseClause(sentence: string): Clause | undefined {
  const tokens = omitParentheticalTokens(tagTokens(sentence.slice(0, MAX_SENTENCE_LENGTH)));
  for (const startIndex of findClauseStarts(tokens)) {
    const clauseTokens = tokens.slice(startIndex);
    const verbIndex = findImperativeVerb(clauseTokens) ?? findFiniteVerb(clauseTokens) ?? -1;
    const verb = clauseTokens[verbIndex];
    if (!verb) continue;
    const leadingTokens = clauseTokens.slice(0, verbIndex);
    const subjectTokens = leadingTokens.slice(0, leadingTokens.findLastIndex(({ pos }) => pos !== 'ADV') + 1);
    if (startIndex > 0 && subjectTokens.some(({ text }) => text === ',')) continue;
    const adverbStart = (leadingTokens[subjectTokens.length] ?? verb).start;
    return {
      opener: startIndex > 0 ? trimPunctuation(sentence.slice(0, clauseTokens[0]?.start)) : '',
      subject: sentence.slice(subjectTokens[0]?.start ?? adverbStart, adverbStart).trim(),
      subjectTokens,
      verb,
      adverbs: sentence.slice(adverbStart, verb.start).trim(),
      predicate: sentence.slice(verb.end).trim(),
      predicateTokens: clauseTokens.slice(verbIndex + 1),
    };
  }
  return undefined;
}

function omitParentheticalTokens(tokens: readonly Token[]): Token[] {
  let depth = 0;
  return tokens.filter(({ text }) => {
    if (text === '(') depth++;
    const isOutside = depth === 0;
    if (text.endsWith(')') && depth > 0) depth--;
    return isOutside;
  });
}

/** After an opener, the main clause may start at any comma. */
function findClauseStarts(tokens: Token[]): number[] {
  const [first] = tokens;
  if (!first || findImperativeVerb(tokens) !== undefined) return [0];
  const afterCommas = tokens.flatMap(({ text }, index) => (text === ',' ? [index + 1] : []));
  if (
    YEAR_WITHOUT_COMMA.test(
      tokens
        .slice(0, 3)
        .map(({ text }) => text)
        .join(' '),
    )
  )
    return [2];
  if (SUBORDINATORS.has(first.lemma)) return afterCommas;
  return OPENER_TAGS.has(first.pos) ? [...afterCommas, 0] : [0];
}
