import type { Clause } from '../language/parseClause.ts';
import { tagTokens } from '../language/tagTokens.ts';
import { createWordSet } from '../language/vocabulary.ts';
import { countWords, removeParentheticals } from '../language/words.ts';
import { invertClause, takeFirstClause } from './clauseText.ts';
import type { Wording } from './types.ts';

const MAX_STEM_WORD_COUNT = 11;
const TIME_UNIT = String.raw`(?:second|minute|hour|day|week|month|year)s?\b`;
const DURATION = String.raw`(?:about |at least |up to )?\S+ (?:(?:to|or) \S+ )?(?:calendar[ -]|business |full )?${TIME_UNIT}`;

const PASSIVE_OPENING = String.raw`^(?:(?:\w+ly|be|also|often|best) )*`;
const MANNER_PARTICIPLES =
  'achieved|administered|assessed|calculated|chosen|cleared|computed|detected|diagnosed|eliminated|excreted|identified|measured|metabolized|obtained|prevented|selected|spread|transmitted|treated|verified';
const LOCATION_PARTICIPLES =
  'absorbed|documented|found|heard|injected|kept|located|metabolized|placed|produced|recorded|stored';

/** Each question word with the start of the phrase that answers it. The first match wins. */
const ADJUNCT_CUES: [string, string][] = [
  ['Why', '(?:because|so that|in order to|to (?:prevent|avoid|reduce|minimize|protect)) '],
  ['How often', `(?:at least )?(?:every (?:${DURATION}|${TIME_UNIT})|(?:annually|daily|weekly)\\.?$)`],
  ['When', `(?<=\\b(?:not|never) .{0,60})within ${DURATION}`],
  ['How soon', `(?:within|no later than) ${DURATION}`],
  ['For how long', `for ${DURATION}`],
  ['Over what period', `over ${DURATION}`],
  ['How long', `(?<=\\b(?:wait|last) )${DURATION}`],
  ['How fast', '(?:no )?faster than \\d'],
  [
    'When',
    `(?:only |immediately |soon |${DURATION} (?=before|after|prior))?(?:if|when|whenever|before|after|prior to|(?<=ed )(?:upon|following)|(?:in|on) (?:\\d\\d? )?(?:[A-Z][a-z]+ )?(?:\\d\\d?, )?(?:1\\d|20)\\d\\d)\\b(?! (?:that|possible|necessary|needed|appropriate|applicable|available|installed|any\\b(?! \\w)))`,
  ],
  ['How', String.raw`by (?:\w+ly )?(?!\w*thing)\w{2,}ing `],
  [
    'How',
    `(?<=${PASSIVE_OPENING}(?:${MANNER_PARTICIPLES}) )(?:by|through|via|using) (?!the [A-Z]|(?:the|an?) (?:\\w+ )?\\w+(?:er|or)s?\\b)`,
  ],
  [
    'Where',
    `(?<=${PASSIVE_OPENING}(?:${LOCATION_PARTICIPLES}) )(?:at|in|into) (?:the|an?) (?!same|manner|way|time|end)`,
  ],
  ['When', `(?<=${PASSIVE_OPENING}contraindicated )(?:in|during) `],
];
const ADJUNCT_PATTERNS = ADJUNCT_CUES.map(([questionWord, cue]) => ({
  questionWord,
  pattern: new RegExp(`(?:^|,? )${cue}`),
}));

const SECOND_CLAUSE =
  /[,;:–—"“]|\b(?:that|which|who|whether|how|what|if|when|where|but|than|unless|until|because|since|even|except|as|to tell|to know|is|are|was|were|must|should|can|may|them)\b|\b(?:and|or) \w+s (?:the|an?)\b|\b(?:daily|weekly) (?:and|or) |\bof \w+ing .* to |^\w+ed .* and \w+s$|^(?:named|modell?ed)\b/;
const COPULA_COMPLEMENT = /^(?:\w+ly |always |not )?(?:an?|the|to|\w+ing)\b/;
const UNFINISHED_TAGS = createWordSet('AUX ADP DET CCONJ PART SCONJ');
const UNFINISHED_WORDS = createWordSet(
  'intended designed needed required necessary determine check see know ask verify decide hold give take use include simply just visible only least manner way',
);
/** "When does the rule not impose a limit?" misleads, although "When must you not fly?" does not. */
const NEGATED_STATEMENT = /^(?:do|does|did|has|have) .*\bnot\b/;
const GROUP_PHRASE =
  /^(.+?) (for|in|to) (people|patients|adults|children|women|clients|employees|users) ((?:with|who|whose|aged|over|under|at) (?!and ).*)/;
const ADVICE = /^(?:not )?(?:recommended|indicated|preferred|advised) /;
const LEADING_SEPARATOR = /^,? /;
/** In "Do not use or dispense before…" the object is left to the reader. */
const BARE_INSTRUCTION = /^not \w+(?: or \w+)?$/;

/** "Hold the dose if the pulse is slow." gives "When should you hold the dose". */
export function askAboutAdjunct(clause: Clause): Wording | undefined {
  const predicate = removeParentheticals(clause.predicate);
  for (const { questionWord, pattern } of ADJUNCT_PATTERNS) {
    const match = pattern.exec(predicate);
    if (!match) continue;
    const stem = predicate.slice(0, match.index);
    const inverted = isCompleteStem(clause, stem) && invertClause(clause, stem);
    if (!inverted || (questionWord !== 'Why' && NEGATED_STATEMENT.test(inverted))) continue;
    // In "Tools are stored so that they stay dry" the phrase says how, and not why.
    if (countWords(stem) === 1 && match[0].includes('so that')) continue;
    const answer = takeFirstClause(predicate.slice(match.index).replace(LEADING_SEPARATOR, ''));
    return { text: `${questionWord} ${inverted}`, answer };
  }
  return undefined;
}

/** "Offer the vaccine to adults over 65." gives "To which adults should you offer the vaccine". */
export function askAboutGroup(clause: Clause): Wording | undefined {
  const predicate = takeFirstClause(clause.predicate);
  const [, stem, preposition, group, restriction] = GROUP_PHRASE.exec(predicate) ?? [];
  const isAdvice =
    clause.subject === '' || ['should', 'must'].includes(clause.verb.text) || ADVICE.test(predicate);
  // In "Post notices with advice to patients…" the group belongs to the noun before it.
  const isAttachedToVerb = !stem?.includes(' with ');
  const inverted =
    stem && isAdvice && isAttachedToVerb && isCompleteStem(clause, stem) && invertClause(clause, stem);
  return inverted
    ? { text: `${preposition} which ${group} ${inverted}`, answer: `${group} ${restriction}` }
    : undefined;
}

/** The stem is the part of the predicate that the question repeats. It must be one short, finished clause. */
export function isCompleteStem({ subject, verb }: Clause, stem: string): boolean {
  if (subject === '' && (stem === '' || BARE_INSTRUCTION.test(stem))) return false;
  if (countWords(stem) > MAX_STEM_WORD_COUNT || SECOND_CLAUSE.test(stem)) return false;
  if (['come', 'include', 'mean', 'refer', 'say'].includes(verb.lemma)) return false;
  if (verb.lemma === 'be' && isNounComplement(stem)) return false;
  const lastToken = tagTokens(stem).at(-1) ?? verb;
  return !UNFINISHED_TAGS.has(lastToken.pos) && !UNFINISHED_WORDS.has(lastToken.text.toLowerCase());
}

/** "When was the winner a local crew?" is no question, whereas "When is the bridge closed to traffic?" is one. */
function isNounComplement(stem: string): boolean {
  const tags = tagTokens(stem).map(({ pos }) => pos);
  const isNounPhrase =
    tags.length > 1 && tags.includes('NOUN') && !tags.includes('VERB') && !tags.includes('ADP');
  return isNounPhrase || COPULA_COMPLEMENT.test(stem);
}
