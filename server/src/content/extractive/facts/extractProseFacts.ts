import { isAspectTitle, isGenericTitle } from '../../partition/titleText.ts';
import { mentionsTopic } from '../language/mentionsTopic.ts';
import { isNounPhrase, isSentence } from '../language/phraseShape.ts';
import { splitSentences } from '../language/splitSentences.ts';
import { QUANTITY } from '../language/vocabulary.ts';
import { capitalizeSentence, countWords, removeParentheticals, trimPunctuation } from '../language/words.ts';
import { createStatementFact } from './createStatementFact.ts';
import { createTableRowFacts } from './createTableRowFacts.ts';
import { isMostlyNames } from './findRejectionReason.ts';
import { groupSentences } from './groupSentences.ts';
import { joinLabel } from './joinLabel.ts';
import type { LabeledText } from './splitLabel.ts';
import type { Fact, FactScope } from './types.ts';

const MIN_STATEMENT_WORD_COUNT = 3;
/** The tagger misses some verbs, so running text of this length is trusted to have one. */
const MIN_UNPARSED_WORD_COUNT = 5;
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
  if (/^(?:it|this|they|these) /i.test(firstSentence)) return false;
  const isFullSentence = isSentence(firstSentence) && firstSentence.endsWith('.');
  return isFullSentence && (laterSentences.length > 0 || mentionsTopic(firstSentence, label));
}

function createStatementFacts(statements: string[], scope: FactScope): Fact[] {
  return statements.filter(isCompleteStatement).map((text) => createStatementFact(text, scope));
}

function isCompleteStatement(text: string): boolean {
  const [sentence = text] = splitSentences(text);
  if (countWords(text) < MIN_STATEMENT_WORD_COUNT) return false;
  if (countWords(sentence) >= MIN_UNPARSED_WORD_COUNT && !isMostlyNames(sentence)) return true;
  return EQUATION.test(sentence) || QUANTITY.test(sentence) || isSentence(sentence);
}
