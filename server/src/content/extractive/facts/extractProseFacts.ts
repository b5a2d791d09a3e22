import { isAspectTitle, isGenericTitle } from '../../partition/titleText.ts';
import { isPluralNoun, parseClause } from '../language/parseClause.ts';
import { splitSentences } from '../language/splitSentences.ts';
import { decapitalizeSentence, tagTokens } from '../language/tagTokens.ts';
import { countWords, trimPunctuation } from '../language/words.ts';
import { createStatementFact } from './createStatementFact.ts';
import { dependsOnContext } from './dependsOnContext.ts';
import { groupSentences } from './groupSentences.ts';
import type { LabeledText } from './splitLabel.ts';
import type { Fact, FactScope } from './types.ts';

const MIN_STATEMENT_WORD_COUNT = 4;
/** The tagger misses some verbs, so a sentence of this length is trusted to have one. */
const MIN_UNPARSED_WORD_COUNT = 8;
const ARTICLE_OPENING = /^(?:an?|the|any(?:thing|one)?) /i;
const PREDICATE_OPENING = /^(?:\w{2,}s|can|cannot|may|must|should|is|are) /i;
const EQUATION = /\S = \S/;

export function extractProseFacts({ label, body }: LabeledText, scope: FactScope): Fact[] {
  const [firstSentence = '', ...laterSentences] = splitSentences(body);
  if (label === '' || isGenericTitle(label) || isStandaloneSentence(firstSentence)) {
    const sentences = [firstSentence, ...laterSentences];
    return createStatementFacts(groupSentences(sentences), extendScope(scope, label));
  }
  const statements = groupSentences([joinLabel(label, firstSentence), ...laterSentences]);
  const [text, ...laterStatements] = statements;
  if (!text?.toLowerCase().startsWith(label.toLowerCase())) {
    return createStatementFacts(statements, extendScope(scope, label));
  }
  const labelFact: Fact = isAspectTitle(label)
    ? { ...scope, kind: 'statement', text }
    : { ...scope, kind: 'definition', text, term: label, definition: trimPunctuation(firstSentence) };
  return [labelFact, ...createStatementFacts(laterStatements, extendScope(scope, label))];
}

/** True for a whole sentence, false for a phrase that needs its label or heading as a subject. */
export function isStandaloneSentence(text: string): boolean {
  return (
    !startsWithVerb(text) &&
    (parseClause(text) !== undefined || (dependsOnContext(text) && text.endsWith('.')))
  );
}

export function extendScope(scope: FactScope, heading: string): FactScope {
  if (heading === '' || isGenericTitle(heading)) return scope;
  return { ...scope, headingPath: [...scope.headingPath, heading] };
}

function createStatementFacts(statements: string[], scope: FactScope): Fact[] {
  return statements.filter(isCompleteStatement).map((text) => createStatementFact(text, scope));
}

function isCompleteStatement(text: string): boolean {
  const [sentence = text] = splitSentences(text);
  if (countWords(text) < MIN_STATEMENT_WORD_COUNT) return false;
  return (
    countWords(sentence) >= MIN_UNPARSED_WORD_COUNT ||
    EQUATION.test(sentence) ||
    isStandaloneSentence(sentence)
  );
}

function joinLabel(label: string, phrase: string): string {
  const continuation = decapitalizeSentence(phrase);
  if (isAspectTitle(label) || isPluralNoun(label) || parseClause(label)) return `${label}: ${continuation}`;
  if (startsWithVerb(phrase)) return `${label} ${continuation}`;
  return ARTICLE_OPENING.test(phrase) ? `${label} is ${continuation}` : `${label}: ${continuation}`;
}

function startsWithVerb(phrase: string): boolean {
  const [first, second] = tagTokens(phrase);
  const isVerb = first?.pos === 'VERB' || first?.pos === 'AUX';
  return isVerb && second?.lemma !== 'of' && PREDICATE_OPENING.test(phrase);
}
