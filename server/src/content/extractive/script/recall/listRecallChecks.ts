import { splitSentences } from '../../language/splitSentences.ts';
import { countWords } from '../../language/words.ts';
import { askAboutFact } from '../../questions/askAboutFact.ts';
import { cacheByFact } from '../../questions/cacheByFact.ts';
import { scoreFact } from '../scoreFact.ts';
import { askForNumber, askForValue } from './askForNumber.ts';
import { askForEnding, askForLastWords, repeatHostQuestion } from './askForPhrase.ts';
import { askForFullName, askForTerm } from './askForTerm.ts';
import type { RecallCheck, RecallDraft } from './types.ts';

const TECHNIQUE_SCORES: Record<RecallDraft['technique'], number> = {
  number: 7.5,
  keyed: 7,
  clause: 6.5,
  term: 6,
  statement: 6,
  value: 5,
  abbreviation: 4,
  label: 3.5,
  ending: 3,
  lastWords: 0,
};
const CUE_WORD_SCORE = -0.08;
const ANSWER_WORD_SCORE = -0.3;
const FLAW_SCORE = -5;
/** The answer in the first sentence is not the whole truth. */
const LATER_EXCEPTION = /\. (?:However|But|Otherwise|Alternatively)\b|\. .*\b(?:except|unless)\b/;

/** Lists the checks that `fact` allows. The last technique fits any fact, so there is always one. */
export const listRecallChecks = cacheByFact((fact): RecallCheck[] => {
  const [sentence = fact.text] = splitSentences(fact.text);
  const drafts = [
    askForNumber(fact, sentence),
    askForValue(fact),
    askForTerm(fact),
    ...askAboutFact(fact).map((question) => repeatHostQuestion(question, fact, sentence)),
    askForFullName(fact),
    askForEnding(sentence),
    askForLastWords(sentence),
  ];
  const factScore = scoreFact(fact) + (LATER_EXCEPTION.test(fact.text) ? FLAW_SCORE : 0);
  return drafts.flatMap((draft) => (draft ? { ...draft, fact, score: factScore + scoreDraft(draft) } : []));
});

function scoreDraft({ technique, cue, answer, isFlawed }: RecallDraft): number {
  return (
    TECHNIQUE_SCORES[technique] +
    CUE_WORD_SCORE * countWords(cue) +
    ANSWER_WORD_SCORE * countWords(answer) +
    (isFlawed ? FLAW_SCORE : 0)
  );
}
