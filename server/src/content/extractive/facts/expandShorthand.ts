import { isInstruction, isSentence } from '../language/phraseShape.ts';
import { decapitalizeSentence } from '../language/tagTokens.ts';

const ARROW = String.raw` ?(?:(?<![<-])-{1,2}>|(?<![<=])={1,2}>|[→⇒]) ?`;
const QUALIFIED_CLAUSE = /^(?:if|when) |[.:;] /i;
const OPERATOR_END = /(?:[=×*]|\bequals|\bratio) ?$/;
const OPERATOR_LENGTH = 8;
const LABEL_END = '(?=:| [-–—=] )';

/** One search for these is much faster than SYMBOL_REPLACEMENTS, and most paragraphs have none. */
const SYMBOL = /[>→⇒…]|--|- \d|!!|\b[a-zA-Z]\/|\.{3}/;
const SYMBOL_REPLACEMENTS: [RegExp, string][] = [
  // A lone arrow can mean "causes", "means" or "does", and a colon claims none of them.
  [new RegExp(String.raw`^(\p{L}[^:.=+>→⇒]{1,30}?)${ARROW}(?!.*${ARROW})`, 'u'), '$1: '],
  [new RegExp(String.raw`(?<=[\p{L}\d)%])${ARROW}(?=\S)`, 'gu'), ', then '],
  [/(?<=[\p{L})])-{2,3}(?=[\p{L}"“])/gu, ' – '],
  // After a verb the dash may be punctuation ("the limit is - 4 g"), unless another number has a sign too.
  [/(?<=\b(?:about|approximately) )- (?=\d)|(?<=\b(?:is|was|from) )- (?=\d.{0,40} -\d)/g, 'minus '],
  // Without its ellipsis, a series of examples would sound complete.
  [/(?=[….])(?<=[^,], (?:[^\s,]+ ){0,3}[^\s,.]+)(?<!\betc)(?:…|\.{3})\.?$/, ', and so on'],
  [/!{2,20}(?= \p{Ll})/gu, ';'],
  [/!{2,20}/g, '.'],
];
const SLASHED_WORD = /(?<![\w/])[a-z]\/(?:[a-z]{1,2}(?:\/[a-z])?)?(?![\w/])/gi;
const SLASHED_WORDS = new Map([
  ['b/c', 'because'],
  ['c/o', 'complains of'],
  ['d/t', 'due to'],
  ['f/u', 'follow-up'],
  ['h/o', 'history of'],
  ['n/v', 'nausea and vomiting'],
  ['n/v/d', 'nausea, vomiting, diarrhea'],
  ['r/o', 'rule out'],
  ['r/t', 'related to'],
  ['s/s', 'signs and symptoms'],
  ['s/sx', 'signs and symptoms'],
  ['w/', 'with'],
  ['w/in', 'within'],
  ['w/o', 'without'],
  ['y/o', 'year-old'],
]);
const LABEL_REPLACEMENTS: [RegExp, string][] = [
  [new RegExp(`^s&s${LABEL_END}`, 'i'), 'signs and symptoms'],
  [new RegExp(`^[Ss]x${LABEL_END}`), 'symptoms'],
  [new RegExp(`^[Tt]x${LABEL_END}`), 'treatment'],
  [new RegExp(`^[Ee]x${LABEL_END}`), 'example'],
  // A list of words follows "SE" for side effects, and a formula follows it for the standard error.
  [/^SEs?(?=: [^,\d=]{1,40}, )/, 'side effects'],
  [/^MOA(?=: \p{Ll})/u, 'mechanism of action'],
  [/^pt(?= (?:teaching|education))/i, 'patient'],
  [/^normal(?=: [<>≤≥~]? ?\d)/i, '$& value'],
];

/** Writes the shorthand of typed notes as words. An ambiguous abbreviation, such as "CI", is kept. */
export function expandShorthand(text: string): string {
  const expanded = SYMBOL.test(text)
    ? applyReplacements(wordCondition(expandSlashedWords(text)), SYMBOL_REPLACEMENTS)
    : text;
  return applyReplacements(expanded, LABEL_REPLACEMENTS);
}

/** In a formula, "d/t" and "n/V" are quotients. */
function expandSlashedWords(text: string): string {
  return text.replace(SLASHED_WORD, (word, index: number) =>
    OPERATOR_END.test(text.slice(Math.max(0, index - OPERATOR_LENGTH), index))
      ? word
      : (SLASHED_WORDS.get(word.toLowerCase()) ?? word),
  );
}

/** An arrow from a statement to an instruction marks a condition: "The pulse is slow → hold the dose". */
function wordCondition(text: string): string {
  const [condition = '', action, ...rest] = text.split(new RegExp(ARROW));
  if (action === undefined || rest.length > 0 || QUALIFIED_CLAUSE.test(condition)) return text;
  const isCondition = isSentence(condition) && !isInstruction(condition) && isInstruction(action);
  return isCondition ? `If ${decapitalizeSentence(condition)}, ${decapitalizeSentence(action)}` : text;
}

function applyReplacements(text: string, replacements: [RegExp, string][]): string {
  let result = text;
  for (const [pattern, replacement] of replacements) result = result.replace(pattern, replacement);
  return result;
}
