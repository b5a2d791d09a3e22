import { maxBy } from 'es-toolkit';
import type { Fact } from '../facts/types.ts';
import { splitSentences } from '../language/splitSentences.ts';
import { countWords } from '../language/words.ts';
import { askAboutFact } from '../questions/askAboutFact.ts';
import { addTopic } from './describeTopic.ts';
import type { PhraseBook } from './PhraseBook.ts';
import { RECALL_TECHNIQUES } from './recallTechniques.ts';
import { scoreFact } from './scoreFact.ts';

const WORD_SCORE = -0.07;

/** A question for the listener about a fact that the hosts have already taught. */
interface RecallCheck {
  fact: Fact;
  question: string;
  answer: string;
}

/** Words a question about the most suitable of `facts`. `scoreTiming` rates how apt this moment is for a fact. */
export function createRecallCheck(
  facts: Fact[],
  scoreTiming: (fact: Fact) => number,
  phraseBook: PhraseBook,
): RecallCheck | undefined {
  const candidates = facts.flatMap((fact) => {
    const [sentence = fact.text] = splitSentences(fact.text);
    const subject = { fact, sentence, hostQuestions: askAboutFact(fact) };
    const factScore = scoreFact(fact) + scoreTiming(fact);
    return RECALL_TECHNIQUES.flatMap(({ ask, score }) => {
      const wording = ask(subject);
      if (!wording) return [];
      const lengthScore = WORD_SCORE * countWords(`${wording.cue} ${wording.answer}`);
      return [{ ...wording, fact, score: score + factScore + lengthScore }];
    });
  });
  const best = maxBy(candidates, ({ score }) => score);
  if (!best) return undefined;
  const question = phraseBook.takePhrase(best.templates ?? [], best.cue) ?? best.cue;
  return { fact: best.fact, question: addTopic(question, best.fact, phraseBook), answer: best.answer };
}
