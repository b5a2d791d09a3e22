import { countWords, matchesAny } from '../language/words.ts';

export const MAX_SENTENCE_WORD_COUNT = 70;

const MARKUP = [
  /[{}[\]\\|`_\uFFFD\p{Co}]/u,
  /#(?!\d)/,
  /(?<! )\*|\*(?! )/,
  /<\/?[a-z]+>/,
  /\S{45}/,
  /^[→:]/,
  // An identity of a function that only a displayed formula defines.
  /^(?![PE])[A-Z]\(\w+, ?\w+\) ?=/,
  /\b(?:\d{1,6}[A-Z]{1,3}){3}/,
];
const ADDRESSES = [
  /:\/\/|\bwww\.\w|\w@\w/i,
  /\w\.(?:com|org|gov|edu|net|html?|pdf)\b/i,
  /\b\d{3}-\w{3}-\d{4}\b|\b\d{4,}-\d{3,}-\d/,
];
const CROSS_REFERENCES = [
  /(?:^|[:,] )(?:also |please )?(?:see|refer to|click|visit) (?!an? |your )|\b(?:skip to|take a look at|all that apply)\b/i,
  /\bfor (?:more|further|additional) (?:information|details|guidance)/i,
  /\b(?:(?:table|figure|fig\.|chapter|ch\.?|paragraph|page|slide)s?|exhibit) (?:[a-z][.-]?)?\d|\bappendix [a-z\d]\b|\bsteps? \d+\.\d|\b(?:task|step)s? [a-z]-\d/i,
  /\b(?:table|figure|graph|diagram) (?:provides|shows|lists|illustrates)\b|\b(?:given|shown|listed) in the (?:table|figure|graph)\b/i,
  /\b(?:table|figure|diagram|graph|list|example|section|note|step|equation|formula)s? (?:above|below)\b|\b(?:above|below) (?:is|are) (?:an?|the|some) /i,
  /\b(?:shown|listed|detailed|described|discussed|defined|mentioned|noted|outlined|presented|provided) (?:above|below|earlier|later|here|elsewhere)\b/i,
  /\bthe (?:above|below|previous step|(?:following|next|previous|preceding) (?:table|figure|section|chapter|module|lecture|slide|page|paragraph|example|document))/i,
  /\b(?:be found|(?:is|are) (?:discussed|described|listed|located|presented|specified)) (?:in|at|on) .{0,80}?(?:guid|section|subpart|website|manual|publication|§)/i,
  /^(?:full details|(?:additional|further) resources)\b|\b(?:header|first|last) (?:row|column)\b(?= (?:lists|shows))|^(?:row|column) \d|^the (?:rows|columns) /i,
  /\b(?:guidance|information|materials|steps|examples)\b.{0,120} (?:is|are) (?:provided in|also available|available (?:at|from|in|on))\b/i,
];
const SELF_REFERENCES = [
  /\b(?:this|these) (?:document|publication|guide|guidance|guideline|circular|article|book|paper|notes|handout|leaflet|checklist|highlights)/i,
  /\bthe following (?:document|guide|checklist)\b|\bthe listed questions\b|\bwalks you through\b|\btrademarks of their\b/i,
  /\b(?:select|check|tick|mark) the “[^”]{1,30}” box\b/i,
  /^(?:the|certain) (?:checklist|sections|publication|guidelines have been)\b|(?:\bbelow and|\)) check\.?$/i,
  /\b(?:this|these) (?:chapter|section|subsection|appendix|page|slide|table|figure)s?\b/i,
  /\b(?:we['’]ll|let['’]s|earlier we|we saw|the reader)\b|\bwe will (?:soon )?(?:learn|see)\b|\bare (?:also )?provided\.$/i,
  // A document that calls itself by the abbreviation of its series: "the chapters in this AC".
  /\b(?:chapters|appendices|contained|provided|described) (?:in|of) this [A-Z]{2,4}\b/,
  /^(?:an?|the|each) \w+ section (?:provides|describes|lists|contains) (?:\w+ )?(?:information|guidance|details)\b/i,
  /^(?:section|part) \S+ (?:discusses|reviews|examines|introduces|summarizes|outlines)\b|^appendices /i,
  /©|\ball rights reserved\b/i,
];
const COURSE_REMARKS = [
  /\b(?:be|this is) on the (?:exam|test|quiz|midterm|final)\W*$|\bno need to know\b/i,
  /^(?:know|study|memorize|remember|focus)\b.* (?:for|on) the (?:exam|test|quiz|midterm|final)\W*$/i,
  /^(?:todo|homework|HW ?\d|office hours|(?:quiz|exam|midterm) (?:next|on \w+day)|prof(?:essor)? (?:said|says))\b/i,
  /^(?:Describe|Explain) (?:how|what|why) [^,;]+$/,
  /\bdue (?:today|tomorrow|(?:on )?(?:mon|tues|wednes|thurs|fri)day)\b/i,
];
/** The figures and conclusions of one example say nothing to a listener who has not heard it. */
const EXAMPLE_RESULTS = [
  /\b(?:we (?:decided to reject|calculated|computed|sampled)|we are \d+% confident|members of the class|which case we are in)\b/i,
  /\b(?:our sample|observed sample \w+ of|the sample \w+ is \d|of the respondents said)|^the data provide\b/i,
  /^we (?:test the claim|start with the assumption) that .*\d|^H[₀₁01aA] ?:/i,
  // An amount of money that is the result of a sum: "4 pens × $2 = $8".
  /[\d)] ?[×+–−/] ?[\d($].{0,40} = \$?\d[\d,.]* = |^\d.{0,50} = \$\d/,
];
const QUESTION_END = /\?["”)]?$/;

const REJECTION_TESTS: Record<string, (sentence: string) => boolean> = {
  tooLong: (sentence) => countWords(sentence) > MAX_SENTENCE_WORD_COUNT,
  markup: (sentence) => matchesAny(MARKUP, sentence),
  address: (sentence) => matchesAny(ADDRESSES, sentence),
  crossReference: (sentence) => matchesAny(CROSS_REFERENCES, sentence),
  selfReference: (sentence) => matchesAny(SELF_REFERENCES, sentence),
  courseRemark: (sentence) => matchesAny(COURSE_REMARKS, sentence),
  exampleResult: isExampleResult,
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

export function isExampleResult(text: string): boolean {
  return matchesAny(EXAMPLE_RESULTS, text);
}
