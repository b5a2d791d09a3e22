import { countWords } from '../language/words.ts';

const MAX_SENTENCE_WORD_COUNT = 70;
const MIN_LETTER_SHARE = 0.4;

const ADDRESS =
  /:\/\/|\bwww\b|\w@\w|\w\.(?:com|org|gov|edu|net|html?|pdf)\b|\b\d{3}-\w{3}-\d{4}\b|\b\d{4,}-\d{3,}-\d/i;
const CROSS_REFERENCE = new RegExp(
  [
    String.raw`(?:^|[:,] )(?:also |please )?(?:see|refer to|click|visit) (?!an? |your )|\bskip to\b`,
    String.raw`\bfor (?:more|further|additional) (?:information|details|guidance)`,
    String.raw`\b(?:tables?|figures?|fig\.|exhibit|chapters?|paragraphs?|pages?|slide) (?:[a-z]-?)?\d`,
    String.raw`\b(?:can be found|(?:is|are) (?:also )?(?:discussed|described|listed|summarized|presented|shown|detailed)) (?:elsewhere|(?:in|at|on) .{0,80}?(?:guid|section|table|appendi|website|report|manual|publication|part \d|§))`,
    String.raw`\b(?:guidance|information|details|materials|steps|examples|instructions)\b.{0,120} (?:is|are) (?:provided in|also available|available (?:at|from|in|on))\b`,
    String.raw`\b(?:table|figure|graph|diagram) (?:provides|shows|lists|illustrates)\b`,
    String.raw`\bappendi(?:x|ces) [a-z\d]\b`,
    String.raw`\b(?:shown|listed|described|discussed|mentioned|noted|outlined|defined|given|provided|presented|stated) (?:above|below|earlier|previously|later|here)\b`,
    String.raw`\bthe (?:above|below|(?:following|next|previous|preceding) (?:table|figure|section|chapter|diagram|graph|slide|page|paragraph|example)s?)\b`,
    String.raw`\b(?:table|figure|diagram|graph|list|example|section|note|step|equation|formula|chart|image)s? (?:above|below)\b`,
  ].join('|'),
  'i',
);
const SELF_REFERENCE =
  /\b(?:this|these|the following) (?:document|chapter|section|subsection|appendix|publication|guide|guidance|guideline|AC|article|book|paper|page|slide|notes|table|figure|checklist|circular|handout)s?\b|\b(?:we['’]ll|let['’]s|earlier we|we saw|the reader|(?:is|are) (?:also )?provided(?=\.$))\b|©|\ball rights reserved\b/i;
const MARKUP = /[{}\\|`_\uFFFD\p{Co}]|#(?!\d)|(?<! )\*|\*(?! )|<\/?[a-z]+>|\[|\]|\S{45}/u;
const QUESTION_END = /\?["”)]?$/;
const TRUNCATED_ENDING =
  /(?:\b(?:a|an|the|than|including|following|follows)\.?|\b(?:of|by|that|is|are|should|must)|[=,(] ?\.)$/;
const LETTER = /\p{L}/gu;

const REJECTION_TESTS: Record<string, (sentence: string) => boolean> = {
  tooLong: (sentence) => countWords(sentence) > MAX_SENTENCE_WORD_COUNT,
  markup: (sentence) => MARKUP.test(sentence),
  address: (sentence) => ADDRESS.test(sentence),
  crossReference: (sentence) => CROSS_REFERENCE.test(sentence),
  selfReference: (sentence) => SELF_REFERENCE.test(sentence),
  question: (sentence) => QUESTION_END.test(sentence),
  unclosedParenthesis: (sentence) => sentence.split('(').length > sentence.split(')').length,
};

/** Names the reason why `sentence` must not be spoken, or returns undefined when it may be. */
export function findRejectionReason(sentence: string): string | undefined {
  return Object.entries(REJECTION_TESTS).find(([, isRejected]) => isRejected(sentence))?.[0];
}

export function isSpeakable(sentence: string): boolean {
  return findRejectionReason(sentence) === undefined;
}

/** True for text that stops where no sentence can. */
export function isTruncated(text: string): boolean {
  return TRUNCATED_ENDING.test(text);
}

/** False for a row of figures or a formula. */
export function isMostlyWords(text: string): boolean {
  return (text.match(LETTER)?.length ?? 0) >= MIN_LETTER_SHARE * text.length;
}
