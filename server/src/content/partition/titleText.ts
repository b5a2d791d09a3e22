/** About two lines of a list row on a phone. */
export const MAX_TITLE_LENGTH = 64;

const GENERIC_TITLE =
  /^(?:introduction|overview|purpose|summary|general|background|discussion|practice|examples?|recap|review|notes?|conclusions?|applicability|scope|description|outline|objectives|key (?:points|takeaways|recommendations)|definitions?|miscellaneous|other|tips?|cautions?|warnings?|exceptions?)$/i;
const SUBTITLE_SEPARATOR = /\s\(|[:;]\s|\s[–—-]\s/g;
const PHRASE_SEPARATOR = /,\s|\s(?:and|or|for|in|of|to|with|when|that|from|on|by)\s/gi;
const WORD_SEPARATOR = /\s/g;
const MIN_SHORTENED_LENGTH = 20;
const CONJUNCTION = /,|&|\band\b|\?/i;

/** A generic title, such as "Overview", does not say what its section is about. */
export function isGenericTitle(title: string): boolean {
  return GENERIC_TITLE.test(title);
}

/** Cuts `title` to MAX_TITLE_LENGTH at the strongest boundary that it has. */
export function shortenTitle(title: string): string {
  if (title.length <= MAX_TITLE_LENGTH) return title;
  for (const separator of [SUBTITLE_SEPARATOR, PHRASE_SEPARATOR, WORD_SEPARATOR]) {
    const boundary = [...title.matchAll(separator)].findLast(
      ({ index }) => index >= MIN_SHORTENED_LENGTH && index <= MAX_TITLE_LENGTH,
    );
    if (boundary) return title.slice(0, boundary.index);
  }
  return [...title].slice(0, MAX_TITLE_LENGTH).join('');
}

export function joinTitles(titles: string[]): string {
  return titles.join(titles.some((title) => CONJUNCTION.test(title)) ? '; ' : ' and ');
}
