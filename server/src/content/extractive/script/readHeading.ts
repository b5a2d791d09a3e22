import { isGenericTitle } from '../../partition/titleText.ts';
import { isSpeakable } from '../facts/findRejectionReason.ts';
import { isNounPhrase } from '../language/phraseShape.ts';
import { tagTokens } from '../language/tagTokens.ts';
import { createWordSet, IMPERATIVE_VERBS } from '../language/vocabulary.ts';
import { countWords, matchesAny, removeParentheticals } from '../language/words.ts';

export interface Topic {
  name: string;
  /** A phrase fits after "We'll cover", a question can be asked, and a title can only be announced. */
  form: 'phrase' | 'question' | 'title';
  /** What an aspect such as "Side effects" belongs to. */
  owner?: string;
}

const MAX_TOPIC_WORD_COUNT = 12;
const MAX_PHRASE_WORD_COUNT = 9;
const STRUCTURAL_PREFIX =
  /^(?:recap|review|summary|note|warning|but first|(?:appendix|chapter|scenario|section|unit) \w{1,3})(?::| ?[—–]| -) ?/i;
const STRUCTURAL_SUFFIX = /(?: [-–])? (?:quick )?overview(?= [-–] |$)| [-–] summary$/i;
const SHORT_COMPOUND = /^(\S+(?: \S+)?) [-–] ((?!\w+ing )\S+(?: \S+)?)$/;
const SUBTITLE = /: .*/;
const DASH = / [-–] | ?— ?/g;
const NON_TOPICS = [
  /^(?:an? |another )?(?:example|exercise|question|problem|demo|aside|word of \w+)$/i,
  /^(?:some |general |other )?(?:context|logistics|information|problems|remarks|thoughts|tips)$/i,
  /^(?:executive summary|key concepts\b.*|(?:[\w-]+ ){0,2}questions?)$/i,
  /(?:^| )(?:when|if|unless|because|and|or|but|of|to|with)$/i,
  /^[^"]*"[^"]*$/,
  /^\p{Lu}{2}$|^(?=.*\p{Lu}{8})\P{Ll}+$/u,
  /[!=±×…]|\.\.\./,
  /^(?:\p{L}+ \d{4}|(?:section|table|figure|row) \d+|\P{L}*\p{L}?\P{L}*)$/iu,
];
const HOW_TO = /^How to /i;
/** These start a noun phrase as often as an instruction: "Plan review", "Control selection". */
const NOUN_LIKE_VERBS = createWordSet(`
  call change check contact control count cover document increase limit measure mix monitor note offer pay place plan post
  record report review set start stop store test transfer use watch
`);
const INSTRUCTION_VERBS = createWordSet(
  'acquire capture choose contain contrast enforce learn manage recognize seek understand',
);
const NON_TASK_VERBS = createWordSet('be do remember');
const DETERMINERS = createWordSet('a an the all your');
const PARTICIPLE_ENDING = /\b\p{L}{2,}[^e]ed$/u;

/** Returns what a host can call the section under `heading`, or undefined when the heading names no subject. */
export function readHeading(heading: string): Topic | undefined {
  const bareName = removeParentheticals(heading)
    .replace(STRUCTURAL_PREFIX, '')
    .replace(STRUCTURAL_SUFFIX, '');
  const name = bareName.replace(SHORT_COMPOUND, '$1 $2').replace(SUBTITLE, '').trim();
  if (!isSpeakableHeading(name) || isGenericTitle(name) || matchesAny(NON_TOPICS, name)) return undefined;
  if (HOW_TO.test(name)) return { name: name.replace(/\?$/, ''), form: 'phrase' };
  if (name.endsWith('?')) return { name, form: 'question' };
  const title = name.replace(DASH, ', ');
  if (title !== name || name.includes(';')) return { name: title, form: 'title' };
  if (isTaskHeading(name)) return { name: `How to ${name}`, form: 'phrase' };
  // The tagger misses the verb of many a long heading, and any heading can be announced as a title.
  if (countWords(name) > MAX_PHRASE_WORD_COUNT) return { name, form: 'title' };
  return {
    name,
    form: isNounPhrase(name) && !PARTICIPLE_ENDING.test(name) && !opensWithVerb(name) ? 'phrase' : 'title',
  };
}

export function isSpeakableHeading(heading: string): boolean {
  return (
    heading !== '' && countWords(heading) <= MAX_TOPIC_WORD_COUNT && isSpeakable(heading.replace(/\?$/, ''))
  );
}

function isTaskHeading(heading: string): boolean {
  const [first = '', second = '', third, fourth] = heading.toLowerCase().split(' ');
  if (third === undefined || NON_TASK_VERBS.has(first)) return false;
  if (DETERMINERS.has(second)) return isBaseVerb(first);
  if (!NOUN_LIKE_VERBS.has(first)) return IMPERATIVE_VERBS.has(first) || INSTRUCTION_VERBS.has(first);
  return second === 'and' && isBaseVerb(third) && fourth !== undefined;
}

/** "Verify Steps" may be a command or the steps of a phase called "Verify". */
function opensWithVerb(heading: string): boolean {
  const [first = '', second] = heading.toLowerCase().split(' ');
  const token = tagTokens(first)[0];
  return (
    second !== undefined &&
    token?.pos === 'VERB' &&
    token.lemma === first &&
    !first.endsWith('ing') &&
    !NOUN_LIKE_VERBS.has(first)
  );
}

function isBaseVerb(word: string): boolean {
  const token = tagTokens(`to ${word} the`)[1];
  return IMPERATIVE_VERBS.has(word) || (token?.pos === 'VERB' && token.lemma === word);
}
