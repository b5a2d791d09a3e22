import { tagTokens } from '../language/tagTokens.ts';
import { createWordSet } from '../language/vocabulary.ts';
import { capitalizeSentence } from '../language/words.ts';

const ADDITIVE_CONNECTIVE =
  /^(?:also|additionally|in addition|furthermore|further|moreover|similarly|likewise|finally|lastly|in fact|indeed|of course|in short|in summary|notably|ultimately|importantly),\s+|^(?:note|recall) that\s+|^as (?:previously )?(?:discussed|noted|mentioned|shown|described)(?: (?:above|below|earlier|previously|in (?:the previous|table|figure|chapter) [^,]{1,20}))?,\s+/i;
const DEPENDENT_OPENING = new RegExp(
  `^(?:${[
    'that|those|both(?! \\S+(?: \\S+){0,4} and )|neither is|another(?! (?:\\S+ ){1,2}of )|others|here|there, |the (?:former|latter|same|others?|rest|result is|reason is|difference is|second|third|last|two (?:are|differ))',
    'however|but|and|or|so|yet|still|then|next|also|thus|hence|therefore|consequently|accordingly|otherwise|instead(?! of)|rather(?! than)',
    'conversely|alternatively|nevertheless|nonetheless|meanwhile|again|specifically|more specifically|afterwards?|thereafter|subsequently',
    'for (?:example|instance)|as (?:a result(?! of)|such)|(?:in|by) (?:contrast|comparison|turn|particular|other words)|on the other hand',
    '(?:first|second|third)(?:ly)?,|(?:an? |one |some |common )?examples? (?:is|are|includes?|would)|e\\.g|i\\.e|if (?:so|not),|doing so|yes,|no,|because(?![^,]*,)',
  ].join('|')})(?![\\w-])`,
  'i',
);
const DEMONSTRATIVE =
  /\b(?:this(?! context)|these|those(?! (?:who|whose|that|which|with|without|in|of|for|at|on|\w+ed|\w+ing)\b| (?:\w+ ){1,2}(?:that|who|which|where|\w+ed)\b)|such(?! (?:as|that)\b)|(?:in|at|for|of|after|by|from|on) that \w+|the (?:former|latter)|do(?:es|ing)? so)\b/i;
const INNER_CONNECTIVE =
  /\b(?:therefore|however|thus|for (?:example|instance),(?<!include, for example,))|^(?:\S+ ){1,6}(?<!(?:,|and) )then\b/;
const MAX_CONNECTIVE_OFFSET = 50;
const EXPLETIVE_IT =
  /\bit(?:['’]s| (?:is|was|(?:may|can|would|will|should) be|becomes))(?: \w+){0,2} (?:important|necessary|possible|impossible|essential|critical|crucial|vital|recommended|best|better|useful|helpful|easy|easier|difficult|hard|common|likely|unlikely|illegal|safe|unsafe|unclear|responsibility|known|\w+ed(?= that\b))\b/gi;
const PRONOUNS = createWordSet('it its they their them');
const BARE_VARIABLE_OPENING = /^(?:(?:If|When|Since) )?[B-HJ-Z](?: (?:is|has)\b|\()/;
const PERSONAL_PRONOUN_OPENING = /^(?:[^,]{1,60}, )?(?:he|she|his|her)\b/i;
/** A demonstrative this far into a sentence usually points to the sentence's own first clause. */
const INNER_CLAUSE_START =
  /; |,? (?:and,|because|that (?=this|these))|, (?:and|but|so|as|since|although|yet) /;

export function removeAdditiveConnective(sentence: string): string {
  const remainder = sentence.replace(ADDITIVE_CONNECTIVE, '');
  return remainder === sentence ? sentence : capitalizeSentence(remainder);
}

/** True when `sentence` is only understood after the sentence before it. */
export function dependsOnContext(sentence: string): boolean {
  const [firstClause = ''] = sentence.split(INNER_CLAUSE_START);
  return (
    DEPENDENT_OPENING.test(sentence) ||
    DEMONSTRATIVE.test(firstClause) ||
    INNER_CONNECTIVE.test(firstClause.slice(0, MAX_CONNECTIVE_OFFSET)) ||
    BARE_VARIABLE_OPENING.test(sentence) ||
    PERSONAL_PRONOUN_OPENING.test(sentence) ||
    hasPronounWithoutAntecedent(sentence)
  );
}

function hasPronounWithoutAntecedent(sentence: string): boolean {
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
  const followsOpener = preceding[0]?.pos === 'ADP' && !hasVerb;
  return !hasNoun || followsOpener;
}
