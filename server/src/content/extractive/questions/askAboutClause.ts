import type { Clause } from '../language/parseClause.ts';
import { decapitalizeSentence, isCommonWord } from '../language/tagTokens.ts';
import { capitalizeSentence, countWords, removeParentheticals } from '../language/words.ts';
import { askAboutAction } from './askAboutAction.ts';
import { askAboutAdjunct, askAboutGroup } from './askAboutAdjunct.ts';
import { askAboutComparison } from './askAboutComparison.ts';
import { askAboutComplement, askAboutCount, askAboutRole } from './askAboutComplement.ts';
import { askAboutNegation } from './askAboutNegation.ts';
import { askAboutObject } from './askAboutObject.ts';
import { askAboutDate, askAboutOpener } from './askAboutOpener.ts';
import { askAboutReason, REASON_OPENER } from './askAboutReason.ts';
import { askAboutSubject } from './askAboutSubject.ts';
import { parseReliableClause } from './parseReliableClause.ts';
import type { HostQuestion, Wording } from './types.ts';

const MAX_QUESTION_WORD_COUNT = 24;
const MAX_SCOPE_WORD_COUNT = 10;

const LIGHT_VERB_QUESTION =
  /^What \w+ (?:the |each |an? )?(\p{Ll}+) (?:address|create|define|describe|determine|ensure|establish|identify|involve|maintain|need|offer|provide|record|report|represent|require|suggest|support|use)$/u;
/** A statement is just as true without such an opener. */
const REMARK_OPENER =
  /^(?:in general|generally|typically|usually|today|historically|overall|of course|(?:just )?(?:un)?like |although |though |while |even |in addition to |as an option|at a minimum)/i;
const SCOPE_OPENER =
  /^(?:in|on|at|for|under|per|during|before|after|with|without|within|besides|as (?:of|part of)) (?!this|these|that|some|many|certain|the following)/i;

const YEAR = /\b\d{4}\b/;

const TECHNIQUES: [HostQuestion['technique'], (clause: Clause) => Wording | undefined][] = [
  ['date', askAboutDate],
  ['opener', askAboutOpener],
  ['role', askAboutRole],
  ['count', askAboutCount],
  ['complement', askAboutComplement],
  ['adjunct', askAboutAdjunct],
  ['negation', askAboutNegation],
  ['group', askAboutGroup],
  ['reason', askAboutReason],
  ['comparison', askAboutComparison],
  ['object', askAboutObject],
  ['action', askAboutAction],
  ['subject', askAboutSubject],
];

/** Lists the questions that `sentence` answers, the most specific first. */
export function askAboutClause(sentence: string): HostQuestion[] {
  const clause = parseReliableClause(sentence);
  if (!clause) return [];
  return TECHNIQUES.flatMap(([technique, ask]) => {
    const wording = ask(clause);
    const question =
      wording && (['date', 'opener'].includes(technique) ? wording.text : addScope(wording.text, clause));
    if (!question) return [];
    const text = removeParentheticals(question);
    return countWords(text) <= MAX_QUESTION_WORD_COUNT && !isVague(wording.text)
      ? [{ ...wording, technique, text: `${capitalizeSentence(text)}?` }]
      : [];
  });
}

/** An opener that limits the statement must limit the question too. Returns undefined when it cannot. */
function addScope(question: string, { opener }: Clause): string | undefined {
  if (opener === '' || REMARK_OPENER.test(opener) || REASON_OPENER.test(opener)) return question;
  // "In 1973, when…" asks for what it has just said.
  if (question.startsWith('When') && YEAR.test(opener)) return undefined;
  const isScope = SCOPE_OPENER.test(opener) && countWords(opener) <= MAX_SCOPE_WORD_COUNT;
  return isScope ? `${opener}, ${decapitalizeSentence(question)}` : undefined;
}

/** In "What do organizations determine?" neither the subject nor the verb names a topic. */
function isVague(question: string): boolean {
  const subject = LIGHT_VERB_QUESTION.exec(question)?.[1];
  return subject !== undefined && isCommonWord(subject);
}
