import { tagTokens } from '../language/tagTokens.ts';
import { createWordSet, OPENER_TAGS } from '../language/vocabulary.ts';
import { capitalizeSentence, matchesAny } from '../language/words.ts';

/** These only say that more follows, so a sentence means the same without them. */
const ADDITIVE_CONNECTIVES = [
  /^(?:also|additionally|in addition|furthermore|further|moreover|similarly|likewise|finally|lastly),\s+/i,
  /^(?:in fact|indeed|of course|in short|in summary|notably|ultimately|importantly),\s+/i,
  /^(?:please )?(?:note|recall) (?:also )?that\s+|^note(?: \d)?: /i,
  /^as (?:discussed|noted|mentioned|shown|stated)(?: above| below| earlier| in (?:the previous|table|figure) [^,]{1,20})?,\s+/i,
];
/** A sentence is still true without these, although it loses the link to the one before. */
const LOGICAL_CONNECTIVE = /^(?:however|therefore|thus|hence|consequently|accordingly|as a result),\s+/i;
const DEPENDENT_OPENINGS = [
  /^(?:however|but|and|or|so|yet|still|then|next|also|thus|hence|therefore|consequently|accordingly)(?![\w-])/i,
  /^(?:otherwise|conversely|alternatively|nevertheless|nonetheless|meanwhile|elsewhere|again|afterwards?|subsequently)\b/i,
  /^(?:instead(?! of)|rather(?! than)|as a result(?! of)|because(?![^,]*,)|on the other hand|if so)\b/i,
  /^(?:in|by) (?:contrast|comparison|turn|particular|other words)\b/i,
  /^(?:for example|for instance|e\.g|i\.e|(?:more )?specifically|(?:\w+ )?examples? (?:is|are|includes?|would))\b/i,
  /^(?:first|second|third|if not|yes|no|there),/i,
  /^(?:that|those|others|here|all(?= (?:are|can|have|must) )|both(?! \S+(?: \S+){0,4} and )|another(?! (?:\S+ ){1,2}of ))\b/i,
  /^(?:the (?:resulting|ensuing|remaining|aforementioned)|another example)\b/i,
  /^the (?:same|others?|rest|second|third|last)\b(?! (?:\S+ )?of )/i,
  /^the (?:(?:result|reason|difference|advantage|concern|problem) is|two are)\b|^(?:\w+ly, that|doing either)\b/i,
  /^(?:[^,]{1,60}, )?(?:he|she|his|her)\b/i,
  /^(?:neither (?:is|are)|meaning that|ex\.)(?= |$)/i,
  // The legend of a formula: "Where m is the mass, v is…".
  /^where \S+ (?:is|=) .*\b[b-z] (?:is|=) /i,
  // A variable that an earlier sentence introduced: "If B is square…".
  /^(?:(?:If|When|Since) )?[B-HJ-Z](?: (?:is|has)\b|\()/,
];
const BACK_REFERENCES = [
  /\b(?:this(?! context)|these|such(?! as\b| that\b)|the former|the latter|do(?:es|ing)? so)\b/i,
  /\bthose\b(?! (?:\w+ ){0,2}(?:who|whose|that|which|where|\w+ed)\b| (?:with|without|in|of|for|at|on|\w+ing)\b)/i,
  /\b(?:in|at|for|of|after|by|from|on) that \w/i,
  /, that \w+ (?:is|was) also\b/,
  // In "Exports make up half of its income" the only noun before the pronoun is plural.
  /^\p{Lu}\p{Ll}+[^sui]s \p{Ll}+(?<!s|ed) (?:\p{Ll}+ )?(?:\d+%|half|most|much|part) of its\b/u,
  /\b(?:over|during|in) the same (?:period|year|decade)\b(?! as\b)/,
  /\bthe (?:term|word) (?:is|can|may|refers)\b|\bbetween the two \p{Ll}+s(?:[,.]|$)/u,
  /\b(?:followed|received) the same (?![^.]* as\b)/,
  /^.{0,40}\b(?:therefore|however|thus|(?<!include, )for (?:example|instance),)/,
  /^(?:\S+ ){1,6}(?<!(?:,|and) )then\b/,
];
/** After the first clause, a back reference usually points to that clause. */
const LATER_CLAUSE_START =
  /; |,? (?:and,|because|(?:that|if) (?=this|these))|, (?:and|but|so|as|since|although|yet) /;
const EXPLETIVE_IT =
  /\bit(?:['’]s| is| was| \w+ be| becomes)(?: [\w'’]+){0,3} (?:important|advisable|tempting|necessary|(?:im)?possible|essential|critical|crucial|vital|recommended|best|better|useful|helpful|easy|easier|difficult|hard|common|(?:un)?likely|illegal|(?:un)?safe|unclear|responsibility|known|\w+ed(?= that\b))\b(?=.{0,60}\b(?:to|that|if|how|whether)\b)/gi;
const OPENING_QUOTE = /^["“]/;
const PRONOUNS = createWordSet('it its they their them');
const ANY_PRONOUN = /\b(?:its?|they|their|them)\b/i;
const DEMONSTRATIVE_PHRASE =
  /\b(?:this|these|such(?! as\b| that\b)(?: an?)?|that(?<=\b(?:in|for|of|on) that)(?: \w+ed)?) (\p{L}{4,})/giu;

export function removeAdditiveConnective(sentence: string): string {
  const connective = ADDITIVE_CONNECTIVES.find((pattern) => pattern.test(sentence));
  return connective
    ? removeAdditiveConnective(capitalizeSentence(sentence.replace(connective, '')))
    : sentence;
}

export function removeLogicalConnective(sentence: string): string {
  return LOGICAL_CONNECTIVE.test(sentence)
    ? capitalizeSentence(sentence.replace(LOGICAL_CONNECTIVE, ''))
    : sentence;
}

/** In "Find the rules and follow these rules" the demonstrative points into its own sentence. */
export function removeResolvedDemonstratives(sentence: string): string {
  return sentence.replace(DEMONSTRATIVE_PHRASE, (phrase, noun: string, index: number) =>
    sentence.slice(0, index).toLowerCase().includes(noun.toLowerCase()) ? `the ${noun}` : phrase,
  );
}

/** True when `sentence` is only understood after the sentence before it. */
export function dependsOnContext(sentence: string): boolean {
  const [firstClause = ''] = removeResolvedDemonstratives(sentence).split(LATER_CLAUSE_START);
  return (
    matchesAny(DEPENDENT_OPENINGS, sentence.replace(OPENING_QUOTE, '')) ||
    matchesAny(BACK_REFERENCES, firstClause) ||
    hasPronounWithoutAntecedent(sentence)
  );
}

function hasPronounWithoutAntecedent(sentence: string): boolean {
  if (!ANY_PRONOUN.test(sentence)) return false;
  const expletiveStarts = [...sentence.matchAll(EXPLETIVE_IT)].map(({ index }) => index);
  const tokens = tagTokens(sentence);
  const pronounIndex = tokens.findIndex(
    ({ text, start }) =>
      text !== 'IT' && PRONOUNS.has(text.toLowerCase()) && !expletiveStarts.includes(start),
  );
  if (pronounIndex === -1) return false;
  const preceding = tokens.slice(0, pronounIndex);
  const hasNoun = preceding.some(({ pos }) => pos === 'NOUN' || pos === 'PROPN');
  const hasVerb = preceding.some(({ pos }) => pos === 'VERB' || pos === 'AUX');
  // In "At high doses, it is toxic" the only noun is in the opener, and is not the antecedent.
  const followsOpener = OPENER_TAGS.has(preceding[0]?.pos ?? '') && !hasVerb;
  return !hasNoun || followsOpener;
}
