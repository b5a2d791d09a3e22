export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

export const MODAL_VERBS = createWordSet('must should shall may can cannot could might will would');

/** Verbs that start an instruction. The tagger reads many of them as nouns in that position. */
export const IMPERATIVE_VERBS = createWordSet(`
  add adhere adjust administer advise allow apply ask assess assign assume assure avoid be begin calculate call
  change check choose classify clean compare conduct confirm consider consult contact correct count cover create
  define describe determine develop discard discontinue disinfect dispose do document draw educate elevate enable
  encourage encrypt ensure establish evaluate expect explain find flush follow give hold identify implement include
  increase inform infuse initiate inject inspect instruct keep know leave limit listen look maintain make measure
  mix monitor note notify observe obtain offer perform place plan post prepare prevent protect provide put read
  reassess recheck record reduce remember remove repeat replace report restart review rinse rotate select separate
  set start stay stop store swallow take taper teach tell test treat turn use verify wait warn wash watch wear weigh
  withhold write
`);

/** Verbs that the tagger tends to read as a noun or adjective when they follow their subject. */
export const AMBIGUOUS_VERBS = createWordSet(`
  act bind block cause change control cover decrease drop fall form help increase last lead limit lower mask mean
  measure need offer open peak range release result reverse rise slow spare start stop store support treat trigger
  use work
`);
