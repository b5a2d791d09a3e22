import { isPastForm } from '../language/findMainVerb.ts';
import { parseClause, type Clause } from '../language/parseClause.ts';
import { decapitalizeSentence, isCommonWord } from '../language/tagTokens.ts';
import { capitalizeSentence, countWords, removeParentheticals } from '../language/words.ts';
import { askAboutAction, askAboutOpener } from './askAboutAction.ts';
import { askAboutAdjunct, askAboutConsequence } from './askAboutAdjunct.ts';
import { askAboutComplement, askAboutSubject } from './askAboutComplement.ts';
import { askAboutObject } from './askAboutObject.ts';
import type { HostQuestion } from './types.ts';

const MAX_QUESTION_WORD_COUNT = 22;

const LIGHT_QUESTION =
  /^What \w+ (?:the |each )?(\p{Ll}+) (?:address|define|describe|determine|establish|identify|involve|need|provide|represent|require|use)$/u;

const TECHNIQUES: [HostQuestion['technique'], (clause: Clause) => string | undefined][] = [
  ['opener', askAboutOpener],
  ['subject', askAboutSubject],
  ['complement', askAboutComplement],
  ['adjunct', askAboutAdjunct],
  ['object', askAboutObject],
  ['consequence', askAboutConsequence],
  ['action', askAboutAction],
];

/** Lists the questions that `sentence` answers, the most specific first. */
export function askAboutClause(sentence: string): HostQuestion[] {
  const clause = parseClause(sentence);
  if (!clause || !isReliableParse(clause)) return [];
  return TECHNIQUES.flatMap(([technique, ask]) => {
    const question = ask(clause);
    if (question === undefined) return [];
    // An opener limits the statement, so the question must keep it too.
    const needsOpener = technique !== 'opener' && clause.opener !== '';
    const text = removeParentheticals(
      needsOpener ? `${clause.opener}, ${decapitalizeSentence(question)}` : question,
    );
    return countWords(text) <= MAX_QUESTION_WORD_COUNT && !isVague(text)
      ? [{ technique, text: `${capitalizeSentence(text)}?` }]
      : [];
  });
}

/** In "What do organizations determine?" neither the subject nor the verb names a topic. */
function isVague(question: string): boolean {
  const subject = LIGHT_QUESTION.exec(question)?.[1];
  return subject !== undefined && isCommonWord(subject);
}

/** A note such as "Scale based on measured usage" can be misread as a clause. These are the usual signs. */
function isReliableParse({ subjectTokens, verb, predicateTokens }: Clause): boolean {
  if (verb.pos === 'AUX') return true;
  const lastSubjectTag = subjectTokens.at(-1)?.pos;
  const hasRivalVerb = isPastForm(verb) && subjectTokens.some(({ pos }) => pos === 'VERB');
  return lastSubjectTag !== 'ADJ' && !hasRivalVerb && predicateTokens.some(({ pos }) => pos !== 'PUNCT');
}
