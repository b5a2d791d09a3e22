import type { Clause } from '../language/parseClause.ts';
import { createWordSet, MODAL_VERBS } from '../language/vocabulary.ts';
import { countWords } from '../language/words.ts';
import { getBaseForm, invertClause } from './clauseText.ts';

const OBJECT_VERBS = createWordSet(`
  address affect avoid block carry cause contain control cover define describe detect determine equal establish
  express generate govern identify include indicate inhibit involve mask measure monitor need offer prevent produce
  prohibit protect provide recognize regulate release report represent require reverse secrete specify store suggest
  support treat trigger use
`);
const PREPOSITIONAL_VERBS =
  'consist of|depend on|lead to|result in|result from|focus on|apply to|rely on|stand for|(?:watch|monitor|check|assess) for|protect against|bind to|end in|act (?:\\w+ly )?on';
const ACTIVE_VERB = new RegExp(
  `^(?:(?:also|\\w+ly) )?(?:${PREPOSITIONAL_VERBS}|${[...OBJECT_VERBS].join('|')})(?= )`,
);
const PASSIVE_WITH_PREPOSITION =
  /^(?:be )?(?:also |\w+ly )?(?:used for|responsible for|caused by|composed of|made (?:up )?of|based on|associated with|divided into|characterized by|determined by|known as|called|limited to|measured in|treated with|monitored with|indicated for)(?= (?!only))/;
const PASSIVE_OF_PURPOSE = /^(?:be )?(?:also |\w+ly )?(?:used|designed|intended|required) to(?= (?!be ))/;
/** "What should you use?" says nothing, so an instruction is asked about only with one of these verbs. */
const INSTRUCTION_VERBS = createWordSet('monitor avoid report watch');
/** "The law treats gifts as income" does not answer "What does the law treat?". */
const TREATS_IN_A_MANNER = /^treat [^,.]{1,40} (?:(?<!such )as|equally|differently|alike)\b/;
const NEGATION = /\b(?:not|never|no|rarely|seldom|only)\b/;
const SHORT_OBJECT_TAGS = /^(?:DET )?(?:(?:ADJ|NOUN|PROPN) ){0,2}(?:NOUN|PROPN) PUNCT$/;
const VAGUE_VERBS = createWordSet('have do take get become remain seem');
const NON_OBJECT_TAGS = createWordSet('CCONJ ADP PART ADV');

/** "Loop diuretics can cause hypokalemia." gives "What can loop diuretics cause". */
export function askAboutObject(clause: Clause): string | undefined {
  if (clause.subject === '' && !INSTRUCTION_VERBS.has(clause.verb.lemma)) return undefined;
  const stem =
    findPassiveStem(clause) ?? findActiveStem(clause) ?? (hasOnlyShortObject(clause) ? '' : undefined);
  const inverted = stem !== undefined && !NEGATION.test(clause.adverbs) && invertClause(clause, stem);
  return inverted ? `What ${inverted}` : undefined;
}

function findPassiveStem({ verb, predicate }: Clause): string | undefined {
  if (verb.pos !== 'AUX' || verb.lemma === 'have') return undefined;
  const purposeStem = PASSIVE_OF_PURPOSE.exec(predicate)?.[0];
  return purposeStem ? `${purposeStem} do` : PASSIVE_WITH_PREPOSITION.exec(predicate)?.[0];
}

/** Returns the part of the predicate that precedes the object, which is often empty. */
function findActiveStem({ verb, predicate, predicateTokens }: Clause): string | undefined {
  const prefix = MODAL_VERBS.has(verb.text) ? '' : `${getBaseForm(verb)} `;
  const stem = ACTIVE_VERB.exec(prefix + predicate)?.[0].slice(prefix.length);
  if (stem === undefined || TREATS_IN_A_MANNER.test(prefix + predicate)) return undefined;
  return NON_OBJECT_TAGS.has(predicateTokens[countWords(stem)]?.pos ?? '') ? undefined : stem;
}

/** A sentence as plain as "Ribosomes make proteins." can be inverted whatever its verb. */
function hasOnlyShortObject({ verb, predicateTokens }: Clause): boolean {
  const tags = predicateTokens.map(({ pos }) => pos).join(' ');
  return verb.pos === 'VERB' && !VAGUE_VERBS.has(verb.lemma) && SHORT_OBJECT_TAGS.test(tags);
}
