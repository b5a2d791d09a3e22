import type { Clause } from '../language/parseClause.ts';
import { tagTokens, type Token } from '../language/tagTokens.ts';
import { createWordSet, MODAL_VERBS } from '../language/vocabulary.ts';
import { countWords } from '../language/words.ts';
import { getBaseForm, hasAgentSubject, invertClause, takeFirstClause } from './clauseText.ts';
import type { Wording } from './types.ts';

const OBJECT_VERBS = createWordSet(`
  absorb address affect assess avoid block carry cause check combine comprise contain control cover create define
  describe detect determine document emit encrypt ensure equal establish evaluate express generate govern identify include
  indicate inhibit involve maintain manage mask measure monitor need obtain offer oversee permit prevent produce prohibit
  promote protect provide recognize recommend record regulate release report represent require reverse review secrete specify
  store submit suggest support target track transmit treat trigger use verify wear
`);
const PREPOSITIONAL_VERBS =
  'consist of|depend on|lead to|result in|result from|focus on|apply to|rely on|contribute to|comply with|adhere to|specialize in|stand for|(?:watch|monitor|check|assess) for|protect against|bind to|end in|act (?:\\w+ly )?on';
const ACTIVE_VERB = new RegExp(
  `^(?:(?:also|\\w+ly) )?(?:${PREPOSITIONAL_VERBS}|${[...OBJECT_VERBS].join('|')})(?= )`,
);
const PASSIVE_WITH_PREPOSITION =
  /^(?:be )?(?:also |\w+ly )?(?:used for|responsible for|caused by|composed of|made (?:up )?of|based on|associated with|divided into|characterized by|determined by|known as|called|limited to|measured in|treated with|monitored with|indicated for|influenced by|affected by|followed by|derived from|classified (?:as|by)|referred to as|accountable for|subject to|dependent on|attached to|converted (?:in)?to|equal to|recommended for|required for)(?= (?!only))/;
const PASSIVE_OF_PURPOSE =
  /^(?:be )?(?:also |\w+ly )?(?:used|designed|intended|required|expected|encouraged) to(?= (?!be ))/;
const PASSIVE_OF_DUTY = /^(?:\w+ ){0,2}(?:required|encouraged) to /;
/** "What should you use?" says nothing, so an instruction is asked about only with one of these verbs. */
const INSTRUCTION_VERBS = createWordSet('monitor avoid report watch');
/** "The law treats gifts as income" does not answer "What does the law treat?". */
const TREATS_IN_A_MANNER = /^treat [^,.]{1,40} (?:(?<!such )as|equally|differently|alike)\b/;
const SECOND_VERB = /^ ?(?:,|and |or )/;
const NEGATION = /\b(?:not|never|no|rarely|seldom|only)\b/;
const SHORT_OBJECT_TAGS = /^(?:DET )?(?:(?:ADJ|NOUN|PROPN) ){0,2}(?:NOUN|PROPN) PUNCT$/;
const VAGUE_VERBS = createWordSet('have do take get become remain seem');
/** After these verbs, a phrase that follows a short object belongs to the verb and not to the object. */
const VERB_WITH_TAIL =
  /^(?:(?:use|wear) (?<object>.+?)(?= (?:to|when|during|before|after) )|(?:offer|administer|submit|send|report|add) (?<transfer>.+?)(?= to ))/;
const NOUN_PHRASE_TAGS = /^(?:DET )?(?:(?:ADJ|NOUN|PROPN|NUM) ){0,4}(?:NOUN|PROPN)$/;
const MAX_TAIL_WORD_COUNT = 10;
const TAIL_WITH_REFERENCE = /,|\b(?:it|its|them|their|this|these)\b/;
const NON_OBJECT_TAGS = createWordSet('CCONJ ADP PART ADV');

/** "Loop diuretics can cause hypokalemia." gives "What can loop diuretics cause". */
export function askAboutObject(clause: Clause): Wording | undefined {
  // Without its condition, "What would a plan include?" cannot be answered.
  if (NEGATION.test(clause.adverbs) || clause.verb.text === 'would') return undefined;
  // "What do owners include?" seems to ask who the owners are.
  if (clause.verb.lemma === 'include' && hasAgentSubject(clause)) return undefined;
  const questionWithTail = askAboutInnerObject(clause);
  if (questionWithTail) return questionWithTail;
  const isOpenInstruction = INSTRUCTION_VERBS.has(clause.verb.lemma) && hasOnlyShortObject(clause);
  if (clause.subject === '' && !isOpenInstruction) return undefined;
  const stem =
    findPassiveStem(clause) ?? findActiveStem(clause) ?? (hasOnlyShortObject(clause) ? '' : undefined);
  if (stem === undefined || SECOND_VERB.test(clause.predicate.slice(stem.length))) return undefined;
  const asksForPurpose = PASSIVE_OF_PURPOSE.test(clause.predicate) && stem.endsWith(' to');
  const inverted = invertClause(clause, asksForPurpose ? `${stem} do` : stem);
  const answer = takeFirstClause(clause.predicate.slice(stem.length));
  return inverted ? { text: `What ${inverted}`, answer } : undefined;
}

/** "Divers use a regulator to breathe." gives "What do divers use to breathe". */
function askAboutInnerObject(clause: Clause): Wording | undefined {
  const prefix = getVerbPrefix(clause);
  const verbPhrase = prefix + takeFirstClause(clause.predicate);
  const match = VERB_WITH_TAIL.exec(verbPhrase);
  const answer = match?.groups?.object ?? match?.groups?.transfer;
  if (!match || !answer || !NOUN_PHRASE_TAGS.test(formatTags(tagTokens(answer)))) return undefined;
  const tail = verbPhrase.slice(match[0].length);
  if (countWords(tail) > MAX_TAIL_WORD_COUNT || TAIL_WITH_REFERENCE.test(tail)) return undefined;
  const stem = match[0].slice(prefix.length, -answer.length) + tail.trim();
  const inverted = invertClause(clause, stem);
  return inverted ? { text: `What ${inverted}`, answer } : undefined;
}

/** The main verb, unless a modal verb has left it in the predicate. */
function getVerbPrefix({ verb }: Clause): string {
  return MODAL_VERBS.has(verb.text) ? '' : `${getBaseForm(verb)} `;
}

function formatTags(tokens: readonly Token[]): string {
  return tokens.map(({ pos }) => pos).join(' ');
}

function findPassiveStem(clause: Clause): string | undefined {
  const { subject, verb, predicate } = clause;
  // "A test is required to find the leak" gives the test no duty.
  if (PASSIVE_OF_DUTY.test(predicate) && !hasAgentSubject(clause) && subject !== subject.toUpperCase())
    return undefined;
  if (verb.pos !== 'AUX' || verb.lemma === 'have') return undefined;
  return (PASSIVE_OF_PURPOSE.exec(predicate) ?? PASSIVE_WITH_PREPOSITION.exec(predicate))?.[0];
}

/** Returns the part of the predicate that precedes the object, which is often empty. */
function findActiveStem(clause: Clause): string | undefined {
  const { predicate, predicateTokens } = clause;
  const prefix = getVerbPrefix(clause);
  const stem = ACTIVE_VERB.exec(prefix + predicate)?.[0].slice(prefix.length);
  if (stem === undefined || TREATS_IN_A_MANNER.test(prefix + predicate)) return undefined;
  return NON_OBJECT_TAGS.has(predicateTokens[countWords(stem)]?.pos ?? '') ? undefined : stem;
}

/** A sentence as plain as "Ribosomes make proteins." can be inverted whatever its verb. */
function hasOnlyShortObject({ verb, predicateTokens }: Clause): boolean {
  return (
    verb.pos === 'VERB' && !VAGUE_VERBS.has(verb.lemma) && SHORT_OBJECT_TAGS.test(formatTags(predicateTokens))
  );
}
