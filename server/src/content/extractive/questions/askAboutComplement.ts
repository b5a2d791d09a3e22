import type { Clause } from '../language/parseClause.ts';
import { NOUN_TAGS } from '../language/vocabulary.ts';
import { countWords } from '../language/words.ts';
import { chooseDoForm, getSimpleSubject } from './clauseText.ts';

const ROLE_DESCRIPTION =
  /^(?:the (?:most|first|only|best|usual|main|primary|preferred|largest|antidote|drug of choice)|an? (?:early|late|common|classic) (?:sign|symptom|cause|side effect))\b[^,;:.]{3,90}(?=, (?:because|so|and|but)\b|[;:]|\.$)/;
const DEFINITE_DESCRIPTION = /^the |['’]s /;
/** "What is the difference?" and "What is the goal?" do not say of what. */
const MIN_DESCRIPTION_WORD_COUNT = 3;
const NUMERIC_COMPLEMENT = /^(?:(?:about|approximately|usually|between|less than|more than|at least) )?[\d$]/;
const IDENTIFYING_COMPLEMENT = /^(?:to|that|the|an?) /;
const CATEGORY =
  /^(?:(?:common|typical|early|later?|absolute|risk) |(?:[\w-]+ )?(?:examples|signs|symptoms|effects|causes|types|foods|drugs)\b)/;
const RELATIVE_AMOUNT = /^\S+ (?:\w+ ){1,2}(?:away|above|below|\w+er than)\b/;
const MEASURED_ATTRIBUTE = /^an? ((?:[\w-]+ ){1,3})of (?:about |approximately )?\d/;

/** "Naloxone is the antidote for opioids." gives "What is the antidote for opioids". */
export function askAboutSubject(clause: Clause): string | undefined {
  const role = ROLE_DESCRIPTION.exec(clause.predicate)?.[0];
  return clause.verb.lemma === 'be' && role && getSimpleSubject(clause)
    ? `What ${clause.verb.text} ${role}`
    : undefined;
}

/** "The antidote for opioids is naloxone." gives "What is the antidote for opioids". */
export function askAboutComplement(clause: Clause): string | undefined {
  const { verb, predicate, predicateTokens } = clause;
  const subject = getSimpleSubject(clause);
  if (!subject) return undefined;
  if (verb.text === 'include' && CATEGORY.test(subject)) return `What are some ${subject}`;
  const attribute = verb.lemma === 'have' ? MEASURED_ATTRIBUTE.exec(predicate)?.[1] : undefined;
  if (attribute) return `What ${attribute}${chooseDoForm(verb)} ${subject} have`;
  const isDescription =
    DEFINITE_DESCRIPTION.test(subject) && countWords(subject) >= MIN_DESCRIPTION_WORD_COUNT;
  const isIdentified =
    NOUN_TAGS.has(predicateTokens.find(({ pos }) => pos !== 'ADJ')?.pos ?? '') ||
    IDENTIFYING_COMPLEMENT.test(predicate);
  const isAskable = NUMERIC_COMPLEMENT.test(predicate) || (isDescription && isIdentified);
  return verb.lemma === 'be' && isAskable && !describesSubject(clause)
    ? `What ${verb.text} ${subject}`
    : undefined;
}

/** "The sum of two even numbers is even" and "The limit is 2 miles away" do not say what their subject is. */
function describesSubject({ subjectTokens, predicate, predicateTokens: [first, second] }: Clause): boolean {
  const isLoneWord = first?.pos !== 'DET' && first?.pos !== 'PART' && !NOUN_TAGS.has(second?.pos ?? '');
  return (
    RELATIVE_AMOUNT.test(predicate) || (isLoneWord && subjectTokens.some(({ text }) => text === first?.text))
  );
}
