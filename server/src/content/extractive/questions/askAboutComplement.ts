import type { Clause } from '../language/parseClause.ts';
import { isCommonWord } from '../language/tagTokens.ts';
import { NOUN_TAGS } from '../language/vocabulary.ts';
import { countWords } from '../language/words.ts';
import { chooseDoForm, getSimpleSubject, takeFirstClause } from './clauseText.ts';
import type { Wording } from './types.ts';

const ROLE_DESCRIPTION =
  /^(?:the (?:most|first|only|best|usual|main|primary|preferred|predominant|leading|\w{3,}est|capital|antidote|drug of choice)|an? (?:early|late|common|classic) (?:sign|symptom|cause|side effect))\b[^,;:.]{3,90}(?=, (?:because|so|and|but|with|\w+(?:ed|en|ing))\b|[;:]|\.$)/;
const PERSON_ROLE =
  /^the (?:\w+ ){1,2}(?:people|person|wom[ae]n|m[ae]n|author|founder|governor|king|leader|minister|monarch|president|queen|\p{Lu}\w+ans)(?: (?:to|of|who|known)\b|$)/u;
const DEFINITE_DESCRIPTION = /^the |['’]s /;
/** "What is the difference?" and "What is the goal?" do not say of what. */
const MIN_DESCRIPTION_WORD_COUNT = 3;
const NUMERIC_COMPLEMENT = /^(?:(?:about|approximately|usually|between|less than|more than|at least) )?[\d$]/;
const IDENTIFYING_COMPLEMENT = /^(?:to|that|the|an?) (?!responsibility|same|result|key)/;
const COUNTED_SUBJECT = /^the (?:three|four|five|six|seven) (?:[\w-]+ ){1,2}\w+s$/;
const CATEGORY =
  /^(?:(?:common|typical|early|later?|absolute|risk) |(?:[\w-]+ )?(?:examples|signs|symptoms|effects|causes|types|foods|drugs)\b)/;
const PROPER_ADJECTIVE = /^\S+(?:ian|ean)(?: \(.*\))?\.$/;
const RELATIVE_AMOUNT = /^(?:\S+ ){1,2}(?:\w+ ){1,2}(?:away|apart|above|below|long|old|\w+er than)\b/;
const COUNTED_ITEMS =
  /^(two|three|four|five|six|seven|eight|nine|ten|twelve|\d{1,3}) ((?:(?!or |to |more )[a-z-]+ ){0,2}[a-z]+s(?: of(?: [\w-]+){1,3}?)?)( in(?: [\w-]+){1,4})?$/;
const MEASURED_ATTRIBUTE = /^an? ((?:[\w-]+ ){1,3})of (?:about |approximately )?\d/;

/** "Naloxone is the antidote for opioids." gives "What is the antidote for opioids". */
export function askAboutRole(clause: Clause): Wording | undefined {
  const role = ROLE_DESCRIPTION.exec(clause.predicate)?.[0];
  const answer = getSimpleSubject(clause);
  if (clause.verb.lemma !== 'be' || !role || !answer) return undefined;
  return { text: `${PERSON_ROLE.test(role) ? 'Who' : 'What'} ${clause.verb.text} ${role}`, answer };
}

/** "The antidote for opioids is naloxone." gives "What is the antidote for opioids". */
export function askAboutComplement(clause: Clause): Wording | undefined {
  const { verb, predicate, predicateTokens } = clause;
  const subject = getSimpleSubject(clause);
  if (!subject) return undefined;
  if (verb.text === 'include' && CATEGORY.test(subject)) return { text: `What are some ${subject}` };
  const attribute = verb.lemma === 'have' ? MEASURED_ATTRIBUTE.exec(predicate)?.[1] : undefined;
  const answer = takeFirstClause(predicate);
  if (attribute) return { text: `What ${attribute}${chooseDoForm(verb)} ${subject} have`, answer };
  const isDescription =
    DEFINITE_DESCRIPTION.test(subject) && countWords(subject) >= MIN_DESCRIPTION_WORD_COUNT;
  const isIdentified =
    NOUN_TAGS.has(predicateTokens.find(({ pos }) => pos !== 'ADJ')?.pos ?? '') ||
    IDENTIFYING_COMPLEMENT.test(predicate);
  const isAskable =
    (NUMERIC_COMPLEMENT.test(predicate) && !isCommonWord(subject)) ||
    COUNTED_SUBJECT.test(subject) ||
    (isDescription && isIdentified);
  return verb.lemma === 'be' && isAskable && !describesSubject(clause)
    ? { text: `${PERSON_ROLE.test(subject) ? 'Who' : 'What'} ${verb.text} ${subject}`, answer }
    : undefined;
}

/** "The sum of two even numbers is even" and "The limit is 2 miles away" do not say what their subject is. */
function describesSubject({ subjectTokens, predicate, predicateTokens: [first, second] }: Clause): boolean {
  const isLoneWord = first?.pos !== 'DET' && first?.pos !== 'PART' && !NOUN_TAGS.has(second?.pos ?? '');
  return (
    RELATIVE_AMOUNT.test(predicate) ||
    PROPER_ADJECTIVE.test(predicate) ||
    (isLoneWord && subjectTokens.some(({ text }) => text === first?.text))
  );
}

/** "A beehive has three castes." gives "How many castes does a beehive have". */
export function askAboutCount(clause: Clause): Wording | undefined {
  const { subject, verb, predicate } = clause;
  const [, answer, items, location = ''] = COUNTED_ITEMS.exec(takeFirstClause(predicate)) ?? [];
  if (!items) return undefined;
  if (subject === 'There' && verb.text === 'are') {
    const saysOfWhat = location !== '' || items.includes(' of ');
    return saysOfWhat ? { text: `How many ${items} are there${location}`, answer } : undefined;
  }
  const owner = verb.lemma === 'have' && getSimpleSubject(clause);
  return owner
    ? { text: `How many ${items} ${chooseDoForm(verb)} ${owner} have${location}`, answer }
    : undefined;
}
