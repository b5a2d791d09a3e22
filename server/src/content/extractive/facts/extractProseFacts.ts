import { isAspectTitle, isGenericTitle } from '../../partition/titleText.ts';
import { mentionsTopic } from '../language/mentionsTopic.ts';
import { parseClause } from '../language/parseClause.ts';
import { isFragment, isNounPhrase, isSentence } from '../language/phraseShape.ts';
import { splitSentences } from '../language/splitSentences.ts';
import { QUANTITY } from '../language/vocabulary.ts';
import { capitalizeSentence, countWords, removeParentheticals, trimPunctuation } from '../language/words.ts';
import { createStatementFact } from './createStatementFact.ts';
import { createTableRowFacts } from './createTableRowFacts.ts';
import { groupSentences } from './groupSentences.ts';
import { joinLabel } from './joinLabel.ts';
import type { LabeledText } from './splitLabel.ts';
import type { Fact, FactScope } from './types.ts';

const MIN_STATEMENT_WORD_COUNT = 3;
const PRONOUN_OPENING = /^(?:it|this|they|these) /i;
const EQUATION = /\S = \S/;

export function extractProseFacts({ label, body }: LabeledText, scope: FactScope): Fact[] {
  const sentences = splitSentences(body);
  const [firstSentence = '', ...laterSentences] = sentences;
  if (label === '' || isRunInHeading(label, sentences)) {
    return createStatementFacts(groupSentences(sentences), extendScope(scope, label));
  }
  const heading = scope.headingPath.at(-1);
  if (isAspectTitle(label) && heading && isNounPhrase(heading) && laterSentences.length === 0) {
    // "Antidote: naloxone" under "Morphine" is a table row in all but layout.
    const cells = [
      { header: '', value: removeParentheticals(heading) },
      { header: label, value: body },
    ];
    return createTableRowFacts(cells, scope);
  }
  return groupSentences([joinLabel(label, firstSentence), ...laterSentences]).flatMap(
    (text, index): Fact[] => {
      const isDefinition = index === 0 && text.startsWith(capitalizeSentence(label)) && !isAspectTitle(label);
      if (!isDefinition) return createStatementFacts([text], extendScope(scope, label));
      return [
        { ...scope, kind: 'definition', text, term: label, definition: trimPunctuation(firstSentence) },
      ];
    },
  );
}

export function extendScope(scope: FactScope, heading: string): FactScope {
  if (heading === '' || isGenericTitle(heading)) return scope;
  return { ...scope, headingPath: [...scope.headingPath, heading] };
}

/** A run-in heading only names the subject of whole sentences, which make sense without it. */
function isRunInHeading(label: string, [firstSentence, ...laterSentences]: string[]): boolean {
  if (firstSentence === undefined || isGenericTitle(label)) return true;
  if (PRONOUN_OPENING.test(firstSentence) || !isSentence(firstSentence)) return false;
  if (mentionsTopic(parseClause(firstSentence)?.subject ?? '', label)) return true;
  return firstSentence.endsWith('.') && (laterSentences.length > 0 || mentionsTopic(firstSentence, label));
}

function createStatementFacts(statements: string[], scope: FactScope): Fact[] {
  return statements.filter(isCompleteStatement).map((text) => createStatementFact(text, scope));
}

function isCompleteStatement(text: string): boolean {
  const [sentence = text] = splitSentences(text);
  if (countWords(text) < MIN_STATEMENT_WORD_COUNT) return false;
  return EQUATION.test(sentence) || QUANTITY.test(sentence) || !isFragment(sentence);
}
