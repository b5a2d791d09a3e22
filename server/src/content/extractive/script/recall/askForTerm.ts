import { isAttributeLabel } from '../../facts/isAttributeLabel.ts';
import type { Fact } from '../../facts/types.ts';
import { mentionsTopic } from '../../language/mentionsTopic.ts';
import { isSentence } from '../../language/phraseShape.ts';
import { splitSentences } from '../../language/splitSentences.ts';
import { decapitalizeSentence, tagTokens } from '../../language/tagTokens.ts';
import { IMPERATIVE_VERBS, OPENER_TAGS } from '../../language/vocabulary.ts';
import { countWords, removeParentheticals, trimPunctuation } from '../../language/words.ts';
import { askAboutFact } from '../../questions/askAboutFact.ts';
import { takeFirstClause } from '../../questions/clauseText.ts';
import { findFullNames } from '../../terms/abbreviations.ts';
import { listKeywords } from '../keywords.ts';
import { readHeading } from '../readHeading.ts';
import type { RecallDraft } from './types.ts';

const MAX_CUE_WORD_COUNT = 28;
const MIN_CUE_KEYWORD_COUNT = 3;
const MAX_TERM_WORD_COUNT = 5;
const TERM = /^(?!.* vs )\p{L}[\p{L} '’/-]{2,}$/iu;
/** Many things are "a sign of shock". Neither a name nor a second clause fits after "What do we call". */
const NON_DEFINING =
  /^(?:several|some|many|most) |^an? (?:part|element|example|sign|symptom|component|\w+ly) |^(?:the|an?) \p{Lu}|, (?:(?:and|but) \w+s (?:in|to|on|with|an?|the)|\S+ (?:is|are)) |: |=/u;
const NOUN_PHRASE_OPENING = /^(?:an?|the|any\w*|\w{3,}ing) /;
const CLAUSE_END = /; |, (?:al)?though /;
const UNQUOTABLE = /[\d"“]/;
const PARTICIPLE = /(?:ing|ed)$/;

/** Gives the first clause of a definition, unless it gives its own term away or does not single it out. */
export function askForTerm(fact: Fact): RecallDraft | undefined {
  if (fact.kind !== 'definition') return undefined;
  const name = removeParentheticals(fact.term);
  const cue = shortenDescription(fact.definition);
  if (!isAskableTerm(name) || !isDistinctive(cue, name)) return undefined;
  const term = askAboutFact(fact)[0]?.term;
  if (term && NOUN_PHRASE_OPENING.test(cue)) return { technique: 'term', cue, answer: term };
  const isDescription = !UNQUOTABLE.test(cue) && opensWithNoun(cue) && !isSentence(cue);
  return isDescription ? { technique: 'label', cue, answer: term ?? name } : undefined;
}

/** "Use personal protective equipment (PPE)." gives "What does PPE stand for?". */
export function askForFullName({ kind, text }: Fact): RecallDraft | undefined {
  const [abbreviation, answer] = (kind !== 'keyedQuestion' && findFullNames(text)[0]) || [];
  return abbreviation && answer ? { technique: 'abbreviation', cue: abbreviation, answer } : undefined;
}

function shortenDescription(definition: string): string {
  const [sentence = ''] = splitSentences(removeParentheticals(definition));
  const [description = ''] = trimPunctuation(sentence).split(CLAUSE_END);
  return decapitalizeSentence(
    countWords(description) > MAX_CUE_WORD_COUNT ? takeFirstClause(description) : description,
  );
}

function isAskableTerm(name: string): boolean {
  return (
    TERM.test(name) &&
    countWords(name) <= MAX_TERM_WORD_COUNT &&
    !isAttributeLabel(name) &&
    opensWithNoun(name) &&
    readHeading(name)?.form === 'phrase'
  );
}

function isDistinctive(description: string, name: string): boolean {
  return (
    countWords(description) <= MAX_CUE_WORD_COUNT &&
    listKeywords(description).size >= MIN_CUE_KEYWORD_COUNT &&
    !NON_DEFINING.test(description) &&
    !mentionsTopic(description, name)
  );
}

/** False for "pay as you go" and "if in doubt", which name nothing. */
function opensWithNoun(phrase: string): boolean {
  const { pos = '', text = '' } = tagTokens(phrase)[0] ?? {};
  const isVerb = (pos === 'VERB' && !PARTICIPLE.test(text)) || IMPERATIVE_VERBS.has(text.toLowerCase());
  return !isVerb && !OPENER_TAGS.has(pos);
}
