import { parseClause, type Clause } from '../language/parseClause.ts';
import { decapitalizeSentence, tagTokens } from '../language/tagTokens.ts';
import { MODAL_VERBS } from '../language/vocabulary.ts';
import { capitalizeSentence, countWords } from '../language/words.ts';
import { getSimpleSubject, invertClause, removeParentheticals } from './clauseText.ts';
import type { HostQuestion } from './types.ts';

const MAX_QUESTION_WORD_COUNT = 22;
const MAX_STEM_WORD_COUNT = 9;
const NEGATION = /\b(?:not|never|no|rarely|seldom)\b|n['’]t\b/;
const CONDITION_OPENER = /^(?:if|when|whenever|once|before|after|during|while|in case of|in the event)\b/i;
const PURPOSE_OPENER = /^(?:in order )?to \w+/i;
const YEAR_OPENER = /^(?:in|on) (?:\d{1,2} )?(?:[A-Z]\w+ )?\d{4}$/i;
const OBLIGATION = /^(?:must|shall|should)$/;
const AGENT_NOUN =
  /^(?:you|nurse|patient|client|person|people|personnel|staff|pilot|pic|operator|applicant|owner|user|official|officer|provider|clinician|organization|facility|employer|employee|manufacturer|assessor|administrator|customer|driver|student|team|taxpayer|licensee)$/;
const TIME_UNIT = '(?:second|minute|hour|day|week|month|year)s?\\b';
const DURATION = `(?:about |at least |up to )?\\S+ (?:(?:to|or) \\S+ )?(?:calendar[ -]|business )?${TIME_UNIT}`;
const ADJUNCT_CUES: [string, RegExp][] = [
  ['Why', /(?:^|,? )(?:because|so that|in order to|to (?:prevent|avoid|reduce|minimize|protect)) /],
  [
    'How often',
    new RegExp(`(?:^| )(?:at least )?(?:every (?:${DURATION}|${TIME_UNIT})|(?:annually|daily|weekly)[.,]?$)`),
  ],
  ['How soon', new RegExp(`(?:^| )(?:within|no later than) ${DURATION}`)],
  ['For how long', new RegExp(`(?:^| )for ${DURATION}`)],
  [
    'When',
    /(?:^| )(?:only |immediately )?(?:if|when|whenever|before|after|in \d{4}\b)(?! possible| necessary| needed| appropriate| applicable)/,
  ],
  ['How', /(?:^| )by (?!\w*thing)\w{2,}ing /],
];
const COMPLEX_STEM =
  /[,;:–—]|\b(?:that|which|who|whether|how|what|if|when|where|but|than|unless|because|even|except|as)\b/;
const MEASURED_STEM = new RegExp(`${TIME_UNIT}$`);
const OBJECT_VERB = new RegExp(
  `^(?:(?:also|\\w+ly) )?(?:${[
    '(?:include|contain|require|provide|cause|prevent|measure|cover|involve|produce|block|inhibit|treat|reverse|determine|describe|define|indicate|represent|regulate|offer|support|use|need|monitor|check|avoid|assess|report|protect|specify|identify|ensure|establish|control|address)',
    '(?:consist of|depend on|lead to|result in|result from|focus on|apply to|rely on|stand for|watch for|bind to|end in)',
  ].join('|')})(?: for| against)?(?= )`,
);
const PASSIVE_WITH_PREPOSITION =
  /^(?:be )?(?:also |\w+ly )?(?:used for|responsible for|caused by|composed of|made (?:up )?of|based on|associated with|divided into|characterized by|determined by|known as|called|limited to|measured in|treated with|monitored with|indicated for)(?= )/;
const PASSIVE_OF_PURPOSE = /^(?:be )?(?:also |\w+ly )?(?:used|designed|intended|required) to(?= )/;
const EFFECT_VERB =
  /^(?:allow|enable|help|let|reduce|increase|lower|raise|slow|relax|remove|convert|stimulate|kill|improve)$/;
const IDENTIFYING_COMPLEMENT = /^(?:(?:about|approximately|usually|between) )?(?:[\d$]|to |that |the |an? )/;

type ClauseTechnique = (clause: Clause) => string | undefined;

const TECHNIQUES: [HostQuestion['technique'], ClauseTechnique][] = [
  ['opener', askAboutOpener],
  ['adjunct', askAboutAdjunct],
  ['complement', askAboutComplement],
  ['object', askAboutObject],
  ['action', askAboutAction],
];

/** Lists the questions that `sentence` answers, the most specific first. */
export function askAboutClause(sentence: string): HostQuestion[] {
  const clause = parseClause(sentence);
  if (!clause) return [];
  return TECHNIQUES.flatMap(([technique, ask]) => {
    const question = ask(clause);
    if (question === undefined) return [];
    const keepsOpener = technique !== 'opener' && clause.opener !== '';
    const text = removeParentheticals(
      keepsOpener ? `${clause.opener}, ${decapitalizeSentence(question)}` : question,
    );
    return countWords(text) <= MAX_QUESTION_WORD_COUNT
      ? [{ technique, text: `${capitalizeSentence(text)}?` }]
      : [];
  });
}

/** "If the pulse is slow, hold the dose." gives "What should you do if the pulse is slow". */
function askAboutOpener(clause: Clause): string | undefined {
  const opener = decapitalizeSentence(clause.opener);
  if (YEAR_OPENER.test(opener)) return `What happened ${opener}`;
  if (!CONDITION_OPENER.test(opener) && !PURPOSE_OPENER.test(opener)) return undefined;
  const dutyQuestion = clause.subject === '' ? 'What should you do' : askAboutDuty(clause);
  if (dutyQuestion) return `${dutyQuestion} ${opener}`;
  if (OBLIGATION.test(clause.verb.text))
    return `What is ${clause.verb.text === 'should' ? 'expected' : 'required'} ${opener}`;
  if (PURPOSE_OPENER.test(opener)) return undefined;
  return `What ${/ed$|^was$|^were$/.test(clause.verb.text) ? 'happened' : 'happens'} ${opener}`;
}

/** "Hold the dose if the pulse is slow." gives "When should you hold the dose". */
function askAboutAdjunct(clause: Clause): string | undefined {
  const predicate = removeParentheticals(clause.predicate);
  for (const [questionWord, cue] of ADJUNCT_CUES) {
    const stem = predicate.slice(0, cue.exec(predicate)?.index);
    const inverted = stem !== predicate && isCompleteStem(clause, stem) && invertClause(clause, stem);
    if (inverted) return `${questionWord} ${inverted}`;
  }
  return undefined;
}

function isCompleteStem({ verb }: Clause, stem: string): boolean {
  if (countWords(stem) > MAX_STEM_WORD_COUNT || COMPLEX_STEM.test(stem) || MEASURED_STEM.test(stem))
    return false;
  const lastToken = tagTokens(stem).at(-1) ?? verb;
  return !['AUX', 'ADP', 'DET', 'CCONJ', 'PART', 'SCONJ'].includes(lastToken.pos);
}

/** "The antidote for heparin is protamine." gives "What is the antidote for heparin". */
function askAboutComplement(clause: Clause): string | undefined {
  const subject = getSimpleSubject(clause);
  if (clause.verb.lemma !== 'be' || !subject || !/^the |['’]s /.test(subject)) return undefined;
  const isNoun = ['NOUN', 'PROPN', 'NUM'].includes(clause.predicateTokens[0]?.pos ?? '');
  return isNoun || IDENTIFYING_COMPLEMENT.test(clause.predicate)
    ? `What ${clause.verb.text} ${subject}`
    : undefined;
}

/** "Loop diuretics can cause hypokalemia." gives "What can loop diuretics cause". */
function askAboutObject(clause: Clause): string | undefined {
  const stem = findObjectStem(clause);
  const inverted = stem !== undefined && !NEGATION.test(clause.adverbs) && invertClause(clause, stem);
  return inverted ? `What ${inverted}` : undefined;
}

/** Returns the part of the predicate that precedes the object of an allowlisted verb. */
function findObjectStem({ verb, predicate, predicateTokens }: Clause): string | undefined {
  if (verb.pos === 'AUX') {
    const purposeStem = PASSIVE_OF_PURPOSE.exec(predicate)?.[0];
    const passiveStem = purposeStem ? `${purposeStem} do` : PASSIVE_WITH_PREPOSITION.exec(predicate)?.[0];
    if (passiveStem || !MODAL_VERBS.has(verb.text)) return passiveStem;
  }
  const prefix = verb.pos === 'AUX' ? '' : `${verb.lemma} `;
  const stem = OBJECT_VERB.exec(prefix + predicate)?.[0].slice(prefix.length);
  if (stem === undefined) return undefined;
  const objectStart = predicateTokens[countWords(stem)];
  return ['CCONJ', 'ADP', 'PART', 'ADV'].includes(objectStart?.pos ?? '') ? undefined : stem;
}

/** "Statins lower cholesterol." gives "What do statins do". */
function askAboutAction(clause: Clause): string | undefined {
  const { verb } = clause;
  const subject = getSimpleSubject(clause);
  if (!subject || !EFFECT_VERB.test(verb.lemma) || verb.text.endsWith('ed')) return askAboutDuty(clause);
  return `What ${verb.text === verb.lemma ? 'do' : 'does'} ${subject} do`;
}

function askAboutDuty(clause: Clause): string | undefined {
  const subject = getSimpleSubject(clause);
  const isAgent = AGENT_NOUN.test(clause.subjectTokens.at(-1)?.lemma ?? '');
  const isAction = !/^(?:also )?(?:be|have|not|never)\b/.test(clause.predicate);
  return subject && isAgent && isAction && OBLIGATION.test(clause.verb.text)
    ? `What ${clause.verb.text} ${subject} do`
    : undefined;
}
