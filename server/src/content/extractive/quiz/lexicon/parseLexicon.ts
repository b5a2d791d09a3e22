export interface PhraseSet {
  members: string[];
  /** Offered as siblings of the members, but never matched. */
  fillers: string[];
  /** A sentence must match all of these for the set to apply. */
  patterns: RegExp[];
}

const SET_SEPARATOR = /\s*\n\s*|; /;
const PLURAL_MARK = '(s)';
const WORD_START = String.raw`(?<!\w)`;

/**
 * `lexicon` has sets separated by line breaks or semicolons, such as "hard, soft + fresh, salt @ # water @ soap".
 *
 * - The members are separated by commas. One that ends in "(s)" stands for its singular and its plural.
 * - The fillers follow " + ".
 * - Each " @ " starts a pattern, in which "#" is the member. It ignores letter case and matches from the start of a word.
 *   A pattern that consumes the "#" anchors the match, and one that only looks ahead to it does not.
 */
export function parseLexicon(lexicon: string): PhraseSet[] {
  return lexicon.trim().split(SET_SEPARATOR).flatMap(parseSets);
}

function parseSets(line: string): PhraseSet[] {
  const [phraseList = '', ...patternSources] = line.split(' @ ');
  const patterns = patternSources.map((source) => new RegExp(`${WORD_START}(?:${source})`, 'i'));
  const endings = phraseList.includes(PLURAL_MARK) ? ['', 's'] : [''];
  return endings.map((ending) => {
    const [members = [], fillers = []] = phraseList
      .replaceAll(PLURAL_MARK, ending)
      .split(' + ')
      .map((list) => list.split(', '));
    return { members, fillers, patterns };
  });
}
