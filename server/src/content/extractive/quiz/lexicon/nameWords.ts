// Each group holds words that could stand at the same position in a technical or official name.
const NAME_WORD_GROUPS = `
  notice letter certificate declaration statement; certificate card license permit; declaration document directive
  register record gazette bulletin; database directory catalog; report record review summary
  manual handbook guide; checklist toolkit guide; plan policy program profile procedure; standard specification strategy
  agreement assurance arrangement; act amendment code; treaty convention accord
  office bureau department; board council commission committee; agency administration authority association
  service agency office; institute center laboratory; station system site; organization office; team taskforce
  officer official operator observer; inspector instructor examiner; administrator advisor analyst auditor; provider partner
  protocol process procedure platform; framework function format; model method module; system scheme standard service
  objective outcome obligation; rate ratio range rating; level limit load layer; capacity capability; volume value
  management monitoring maintenance mitigation; prevention protection preparedness; response recovery reporting readiness
  assessment analysis audit; authorization accreditation authentication; automation analysis; identification inspection
  compliance conformance certification; control compliance coordination; configuration communication; acceptance approval availability
  waiver exemption authorization; testing training tracking; transfer transmission transport; detection defense
  evaluation examination; verification validation; development deployment design; loss leak; name number network
  security safety; service system software security; information infrastructure intelligence; incident intrusion
  event endpoint; equipment environment; data device domain; network node; resource risk rights; access account asset
  media memory message; content context configuration; time transport traffic; life logistics; chain channel
  national federal regional; global general; international internal integrated; commercial civil central; local logical
  personal professional physical; public private protected; protective preventive; primary principal; ground guidance
  virtual visual variable; digital direct dynamic distributed; remote regulated restricted; normalized nominal
  continuous conditional; controlled classified certified confidential; advanced automatic active adaptive; positioning processing
  external extended enhanced; technical tactical temporary; operational occupational; standard special secure; mean minimum maximum
  universal uniform unified; managed monitored; identifiable indexed; annual average adjusted; percentage payment
`
  .trim()
  .split(/;|\n/)
  .map((group) => group.trim().split(' '));

/** Returns the words that could replace the lower-case `word` in a name. */
export function listNameSubstitutes(word: string): string[] {
  return NAME_WORD_GROUPS.filter((group) => group.includes(word))
    .flat()
    .filter((other) => other !== word);
}
