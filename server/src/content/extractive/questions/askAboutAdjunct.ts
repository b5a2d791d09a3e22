import { dependsOnContext } from '../facts/dependsOnContext.ts';
import { parseClause, type Clause } from '../language/parseClause.ts';
import { tagTokens } from '../language/tagTokens.ts';
import { createWordSet } from '../language/vocabulary.ts';
import { countWords, removeParentheticals, trimPunctuation } from '../language/words.ts';
import { invertClause } from './clauseText.ts';

const MAX_STEM_WORD_COUNT = 9;
const TIME_UNIT = String.raw`(?:second|minute|hour|day|week|month|year)s?\b`;
const DURATION = String.raw`(?:about |at least |up to )?\S+ (?:(?:to|or) \S+ )?(?:calendar[ -]|business |full )?${TIME_UNIT}`;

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
    `(?:only |immediately |soon |${DURATION} )?(?:if|when|whenever|before|after|in \\d{4})\\b(?! (?:that|possible|necessary|needed|appropriate|applicable))`,
  ],
  ['How', String.raw`by (?:\w+ly )?(?!\w*thing)\w{2,}ing `],
  [
    'Where',
    String.raw`(?<=^(?:\w+ly |be )?(?:heard|located|stored|injected|absorbed|metabolized) )(?:at|in|into) (?:the|an?) `,
  ],
];
const ADJUNCT_PATTERNS = ADJUNCT_CUES.map(([questionWord, cue]) => ({
  questionWord,
  pattern: new RegExp(`(?:^|,? )${cue}`),
}));

const SECOND_CLAUSE =
  /[,;:–—"“]|\b(?:that|which|who|whether|how|what|if|when|where|but|than|unless|until|because|even|except|as|to tell|to know)\b|\b(?:and|or) (?:\w+s (?:the|an?)|must|should|can|may|is|are)\b|^\w+ed .* and \w+s$/;
const COPULA_COMPLEMENT = /^(?:\w+ly |always |not )?(?:an?|the|to|\w+ing)\b/;
const UNFINISHED_TAGS = createWordSet('AUX ADP DET CCONJ PART SCONJ');
const UNFINISHED_WORDS = createWordSet(
  'intended designed needed required necessary determine check see know ask verify decide hold give take use include simply just',
);
/** "When does the rule not impose a limit?" misleads, although "When must you not fly?" does not. */
const NEGATED_STATEMENT = /^(?:do|does|did|has|have) .*\bnot\b/;
const CONSEQUENCE_SEPARATOR = /, so (?!that )/;

/** "Hold the dose if the pulse is slow." gives "When should you hold the dose". */
export function askAboutAdjunct(clause: Clause): string | undefined {
  const predicate = removeParentheticals(clause.predicate);
  for (const { questionWord, pattern } of ADJUNCT_PATTERNS) {
    const stem = predicate.slice(0, pattern.exec(predicate)?.index);
    const inverted = stem !== predicate && isCompleteStem(clause, stem) && invertClause(clause, stem);
    if (inverted && (questionWord === 'Why' || !NEGATED_STATEMENT.test(inverted)))
      return `${questionWord} ${inverted}`;
  }
  return undefined;
}

/** "The kidneys excrete digoxin, so older adults need less." gives "Why do older adults need less". */
export function askAboutConsequence({ predicate }: Clause): string | undefined {
  const [, consequence] = trimPunctuation(predicate).split(CONSEQUENCE_SEPARATOR);
  const clause = consequence && !dependsOnContext(consequence) ? parseClause(consequence) : undefined;
  if (!clause || clause.opener !== '' || !isCompleteStem(clause, clause.predicate)) return undefined;
  const inverted = invertClause(clause, clause.predicate);
  return inverted && `Why ${inverted}`;
}

/** The stem is the part of the predicate that the question repeats. It must be one short, finished clause. */
function isCompleteStem({ verb }: Clause, stem: string): boolean {
  if (countWords(stem) > MAX_STEM_WORD_COUNT || SECOND_CLAUSE.test(stem)) return false;
  if (['include', 'mean', 'refer'].includes(verb.lemma)) return false;
  if (verb.lemma === 'be' && COPULA_COMPLEMENT.test(stem)) return false;
  const lastToken = tagTokens(stem).at(-1) ?? verb;
  return !UNFINISHED_TAGS.has(lastToken.pos) && !UNFINISHED_WORDS.has(lastToken.text.toLowerCase());
}
