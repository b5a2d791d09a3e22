import type { QuestionBlock } from '../../../extraction/types.ts';
import { isSentence } from '../language/phraseShape.ts';
import { decapitalizeSentence, tagTokens } from '../language/tagTokens.ts';
import { countWords, formatSentence, formatSeries, trimPunctuation } from '../language/words.ts';
import { isSpeakable } from './findRejectionReason.ts';
import type { FactScope, KeyedQuestionFact } from './types.ts';

const NEGATED_PROMPT =
  /\b(?:NOT|EXCEPT)\b.*\bfollowing\b|\bfollowing\b.*\b(?:NOT|EXCEPT|except|false|incorrect)\b/;
const OPTION_REFERENCE = /\b(?:all|none|both|any|neither) of (?:these|the above)\b/i;
const OPTIONS_AS_PRONOUN =
  /\b(w)hich (?:one )?of (?:the following|these)(?=\?| (?:is|are|was|were|can|could|may|might|must|should|would|will|do|does|has|have|best|most|\w+ly|appl(?:y|ies)|(?:describe|meet|result|define|determine|cause|constitute|indicate|provide|require|control|convert|combine|offer|display|establishe)s?)\b)/i;
const OPTIONS_AS_DETERMINER = /\b(w)hich (?:one )?of (?:the following|these)\b/i;

const MAX_NAME_WORD_COUNT = 4;
const YES_OR_NO = /^(?:yes|no|true|false)\b/i;
const QUOTED_QUESTION_MARK = /\?(["”])$/;
const BARE_WHICH = /^Which(?= (?:is|are) (?!.* or ))/;
const PLURAL_BEFORE_SINGULAR_VERB =
  /(?<=\b[Ww]hich (?:[\w()-]+ ){0,6})\w+[^su]s(?= (?:or \w+ )?(?:of [\w -]{1,30}? )?(?:is|has|does|(?:best )?(?:describe|use|require|offer|provide|applie|cause|change|recommend|allow|enable|help)s)\b)/g;
const PLURAL_BEFORE_MODAL = /(?<=\b[Ww]hich (?:[\w-]+ ){0,2})\w+[^su]s(?= (?:can|could|may|might|would)\b)/;
const SEVERAL_ANSWERS = /[,;]| (?:and|or) |s$/;
const PLURAL_PASSIVE = /(?<=^What )are(?= \w+ed (?:by|for|to|in)\b)/;

type KeyedQuestion = Pick<QuestionBlock, 'prompt' | 'answer' | 'distractors'>;

/** Leaves out a question that cannot be understood without its options or a figure. */
export function createKeyedQuestionFacts(question: KeyedQuestion, scope: FactScope): KeyedQuestionFact[] {
  const { answer, distractors } = question;
  const needsOptions = NEGATED_PROMPT.test(question.prompt) || OPTION_REFERENCE.test(answer);
  if (needsOptions || !isSpeakable(question.prompt.replaceAll('?', '.')) || !isSpeakable(answer)) return [];
  const prompt = removeOptionsReference(question).replace(QUOTED_QUESTION_MARK, '$1?');
  const text = prompt.endsWith('?')
    ? `${prompt} ${formatAnswer(answer)}`
    : formatSentence(`${trimPunctuation(prompt)}: ${decapitalizeSentence(answer)}`);
  return [{ ...scope, kind: 'keyedQuestion', text, prompt, answer, distractors }];
}

/** An answer may join several right options with semicolons, each with a capital of its own. */
export function formatAnswer(answer: string): string {
  const options = answer.split('; ').map(decapitalizeSentence);
  const areNames = options.every(
    (option) => countWords(option) <= MAX_NAME_WORD_COUNT && !isSentence(option),
  );
  return formatSentence(areNames && !YES_OR_NO.test(answer) ? formatSeries(options) : options.join('; '));
}

/** "Which of the following bands is…" becomes "Which band is…", since the listener hears no options. */
function removeOptionsReference({ prompt, answer }: KeyedQuestion): string {
  if (!OPTIONS_AS_DETERMINER.test(prompt)) return prompt.replace(BARE_WHICH, 'What');
  const question = prompt
    .replace(OPTIONS_AS_PRONOUN, '$1hat')
    .replace(OPTIONS_AS_DETERMINER, '$1hich')
    .replace(PLURAL_PASSIVE, 'is')
    .replace(PLURAL_BEFORE_SINGULAR_VERB, singularizeNoun);
  return SEVERAL_ANSWERS.test(answer) ? question : question.replace(PLURAL_BEFORE_MODAL, singularizeNoun);
}

function singularizeNoun(noun: string): string {
  return tagTokens(`the ${noun}`)[1]?.lemma ?? noun;
}
