export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

const PLURAL_NOUN = /(?:[^sui]s|people|children|women|personnel)$/;

export function isPluralNoun(word: string): boolean {
  return PLURAL_NOUN.test(word);
}

/** A number with a unit. */
export const QUANTITY =
  /\d ?(?:%|°|(?:percent|[mnkµ]?c?g|mEq|mmol|mL|mm|mmHg|bpm|feet|foot|miles?|knots|pounds|[kMG]Hz|[KMGT]B|beats|(?:calendar.)?(?:second|minute|hour|day|week|month|year)s?)\b)/;

export const NOUN_TAGS = createWordSet('NOUN PROPN');

/** The tags of a word that starts a phrase before the subject. */
export const OPENER_TAGS = createWordSet('SCONJ ADP ADV PART');

export const SUBORDINATORS = createWordSet(
  'that which who whose where when how if because while unless whether',
);

/** Words that never help to name a topic. */
export const VAGUE_WORDS = createWordSet(`
  additional case certain different example following further kind many more most name number numerous other part purpose
  reason result same several such term thing time today type use various way year
`);

export const MODAL_VERBS = createWordSet('must should shall may can cannot could might will would');

/** Verbs that start an instruction. The tagger reads many of them as nouns in that position. */
export const IMPERATIVE_VERBS = createWordSet(`
  add adhere adjust administer advise allocate allow apply ask assemble assess assign assume assure auscultate
  avoid be begin calculate call carry categorize change check choose classify clean cleanse compare conduct
  confirm consider consult contact correct counsel count cover create dedicate define describe destroy
  determine develop discard discontinue discuss disinfect dispose do document draw educate elevate employ
  enable encourage encrypt ensure establish evaluate expect explain find flush follow give hold identify
  implement include increase individualize inform infuse initiate inject inspect instruct keep know leave
  limit listen look maintain make measure mitigate mix monitor note notify observe obtain offer palpate pay
  perform place plan post prepare prevent prioritize promote protect provide put read reassess recheck record
  reduce reject remember remove repeat replace report reposition restart review rinse rotate seek select separate set
  start stay stop store submit swallow take talk taper teach tell test treat turn use verify wait warn wash
  watch wear weigh withhold write
`);

/** Verbs that the tagger tends to read as a noun or adjective when they follow their subject. */
const AMBIGUOUS_BASE_FORMS = createWordSet(`
  act bind block cause change control cover decrease drop fall form help increase last lead limit lower mask mean
  measure move need offer open peak post range release result reverse rise slow spare start stop store support treat trigger
  use work
`);

export const AMBIGUOUS_VERBS = new Set([...AMBIGUOUS_BASE_FORMS].flatMap((verb) => [verb, `${verb}s`]));
