import { normalizeCharacters, UNREADABLE } from '../prose/characters.ts';
import { splitSentences, startsWithBackReference } from '../prose/sentences.ts';
import { removeCitations } from './removeCitations.ts';
import { removeUnreadableRestatement } from './removeUnreadableRestatement.ts';

const ADDRESS = /\w:\/\/\S|\bwww\.\w|\w@[\w-]{1,60}\.[a-z]|\w\.(?:com|net|io)\/\w|\w\.(?:org|gov|edu)\b/i;
const PARENTHETICAL = / ?\([^()]{1,400}\)/g;
/** Before other numbers, a dash is more often a separator: "the dose is - 5 mg". */
const DETACHED_MINUS =
  /[-−] (?:(?<=\b(?:was|were|about|and|of|to) . )(?=\d+\.\d)|(?<=\b(?:is|was|about|and|at|of|to) . )(?=\d+ ?(?:mV|dB|°)))/g;
const DECORATIVE_EMOJI = /(?![✅❌❎➕➖➗])\p{Emoji_Presentation}/gu;
/** The space or second period that a removed citation leaves behind. */
const STRAY_PUNCTUATION = / (?=[.,;](?: |$))|(?<=[\p{L}₀-₉]) (?=: )|(?<=[^.]\.) ?\.(?= |$)/gu;

const BROKEN_FORMULA_PATTERNS = [
  // Accents that have come off their letters, and operators whose operands are laid out in two dimensions.
  /[ˆ¯˜˙∑∏∫⎛-⎭]|\u0338/,
  /√(?![\d(])/,
  /\\(?:frac|sum|int|sqrt|begin|left|math[a-z]{2,4}|[([])/,
  // An operator that has lost an operand.
  / [=×±] ?(?:[.,](?: |$)|$)| = = |^= /,
  // An equation with too many indexes to follow by ear.
  /[ᵢⱼₖₙᵀᴴ]\S{0,3} ?= ?\S{1,4}[ᵢⱼₖₙᵀᴴ]/,
];

/** Returns `text` without citations and without the sentences that cannot be spoken faithfully. */
export function cleanText(text: string): string {
  const withoutAsides = removeCitations(text)
    .replace(PARENTHETICAL, (parenthetical) => (hasAddress(parenthetical) ? '' : parenthetical))
    .replace(DETACHED_MINUS, '−')
    .replace(DECORATIVE_EMOJI, '');
  const sentences = splitSentences(normalizeCharacters(withoutAsides).replace(STRAY_PUNCTUATION, ''));
  return removeUnspeakableSentences(sentences.map(removeUnreadableRestatement)).join(' ');
}

/** A "This" or "Thus" goes with the sentence that it refers to, or it would seem to refer to an earlier one. */
function removeUnspeakableSentences(sentences: string[]): string[] {
  let isRemoved = false;
  return sentences.filter((sentence) => {
    isRemoved =
      hasAddress(sentence) || isUnreadable(sentence) || (isRemoved && startsWithBackReference(sentence));
    return !isRemoved;
  });
}

/** Whether `text` holds a URL or an email address. */
export function hasAddress(text: string): boolean {
  return ADDRESS.test(text);
}

function isUnreadable(sentence: string): boolean {
  return sentence.includes(UNREADABLE) || BROKEN_FORMULA_PATTERNS.some((pattern) => pattern.test(sentence));
}
