import type { Span } from '../text/nounPhrases.ts';

export interface PhraseMatch extends Span {
  /** The other members of the matched phrase's set, those listed nearest to it first. */
  siblings: string[];
  /** The set's pattern names the words next to the phrase, so the siblings are known to fit them. */
  isAnchored: boolean;
}

interface PhraseSet {
  /** A sentence must match this for the set to apply. */
  context: RegExp;
  members: string[];
}

const WORD = /[\p{L}\d]+(?:[-'’][\p{L}\d]+)*/gu;
const MAX_PHRASE_WORD_COUNT = 4;
const ANCHOR = '#';
const PLURAL_MARK = '(s)';
const CAPITALIZED_WORD = /\b\p{Lu}(?=\p{Ll})/gu;

/**
 * `lexicon` has sets separated by line breaks or semicolons. A set is its members, separated by commas, then
 * optionally " @ " and a pattern that the sentence must match, in which "#" is the member.
 * A member that ends in "(s)" stands for its singular and its plural.
 */
export function createPhraseMatcher(lexicon: string): (sentence: string) => PhraseMatch[] {
  const setsByMember = new Map<string, PhraseSet[]>();
  for (const set of lexicon
    .trim()
    .split(/\n+|; /)
    .flatMap(parseSets)) {
    for (const key of set.members.map(normalizeCase))
      setsByMember.set(key, [...(setsByMember.get(key) ?? []), set]);
  }

  return (sentence) => {
    const matches: PhraseMatch[] = [];
    for (const span of listPhraseSpans(sentence)) {
      const key = normalizeCase(sentence.slice(span.start, span.end));
      const set = setsByMember
        .get(key)
        ?.find(({ context }) =>
          context.test(`${sentence.slice(0, span.start)}${ANCHOR}${sentence.slice(span.end)}`),
        );
      const isInsidePreviousMatch = span.start < (matches.at(-1)?.end ?? 0);
      if (set && !isInsidePreviousMatch)
        matches.push({
          ...span,
          siblings: listSiblings(set, key),
          isAnchored: set.context.source.includes(ANCHOR),
        });
    }
    return matches;
  };
}

function parseSets(line: string): PhraseSet[] {
  const [memberList = '', contextSource = ''] = line.trim().split(' @ ');
  const endings = memberList.includes(PLURAL_MARK) ? ['', 's'] : [''];
  return endings.map((ending) => ({
    context: new RegExp(contextSource, 'i'),
    members: memberList.replaceAll(PLURAL_MARK, ending).split(', '),
  }));
}

/** "Liver" matches "liver", but "arp" does not match "ARP". */
function normalizeCase(phrase: string): string {
  return phrase.replace(CAPITALIZED_WORD, (letter) => letter.toLowerCase()).replaceAll('’', "'");
}

/** Lists the runs of words from left to right, the longest first. */
function listPhraseSpans(sentence: string): Span[] {
  const words = [...sentence.matchAll(WORD)];
  return words.flatMap((first, index) =>
    words
      .slice(index, index + MAX_PHRASE_WORD_COUNT)
      .map((last) => ({ start: first.index, end: last.index + last[0].length }))
      .reverse(),
  );
}

function listSiblings({ members }: PhraseSet, key: string): string[] {
  const index = members.map(normalizeCase).indexOf(key);
  const getDistance = (member: string): number => Math.abs(members.indexOf(member) - index);
  return members.toSorted((left, right) => getDistance(left) - getDistance(right)).slice(1);
}
