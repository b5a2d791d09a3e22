import { removeParentheticals, trimPunctuation } from '../extractive/language/words.ts';

/** About two lines of a list row on a phone. */
export const MAX_TITLE_LENGTH = 64;

const GENERIC_TITLE =
  /^(?:introduction|overview|summary|general|background|discussion|practice|recap|review|notes?(?: \d)?|remarks?|conclusions?|result|description|outline|key (?:points|takeaways)|miscellaneous|facts?|truth|reality|other|(?:exam |general )?tips?|context|executive summary|general information|(?:key|big|basic) concepts(?: and summary)?|highlights(?: of .+)?|(?:remember|recall)(?: when| that)?|.{3,40}(?: [-–]|:) summary)$/i;
const ASPECT_TITLE =
  /^(?:(?:an|another|key|common|main|nursing|patient|clinical|adverse|side|expected|potential|primary|supporting|starting|initial|usual|maximum|normal|therapeutic|toxic) )?(?:purposes?|scope|applicability|objectives|examples?|definitions?|exceptions?|cautions?|warnings?|uses?|use cases?|features|benefits|advantages|disadvantages|pros|cons|limitations|causes|signs|symptoms|signs and symptoms|treatment|diagnosis|prevention|effects|indications|contraindications|interactions|considerations|interventions?|teaching|monitoring|mechanism(?: of action)?|actions?|dose|dosage|level|range|onset|peak|duration|route|applications|antidote|toxicity|challenges|complications|risk factors|impact|recommendations|requirements|types|steps|properties|inputs|outputs|responsibility|roles|pricing)$/i;
const SUBTITLE_SEPARATOR = /[:;]\s|\s[–-]\s|—/g;
const PHRASE_SEPARATOR = /,\s|\s(?:and|or|for|in|of|to|with|when|that|from|on|by)\s/gi;
const WORD_SEPARATOR = /\s/g;
const MIN_SHORTENED_LENGTH = 8;
const CONJUNCTION = /[,&?:]| [-–] |\band\b/i;
const DEFINITION_QUESTION = /^What (?:is|are) (?:an? |the )?(.+)\?$/i;

/** A generic title, such as "Overview", does not say what its section is about. */
export function isGenericTitle(title: string): boolean {
  return GENERIC_TITLE.test(title);
}

/** An aspect title, such as "Side effects", is meaningful only together with its parent heading. */
export function isAspectTitle(title: string): boolean {
  return ASPECT_TITLE.test(title);
}

/** Cuts `title` to `maxLength` at the strongest boundary that it has. A cut inside a phrase ends in "…". */
export function shortenTitle(title: string, maxLength = MAX_TITLE_LENGTH): string {
  if (title.length <= maxLength) return title;
  const text = removeParentheticals(title);
  if (text.length <= maxLength) return text;
  const cutAt = (separator: RegExp): string | undefined => {
    const boundary = [...text.matchAll(separator)].findLast(
      ({ index }) => index >= MIN_SHORTENED_LENGTH && index < maxLength,
    );
    return boundary && trimPunctuation(text.slice(0, boundary.index));
  };
  return (
    cutAt(SUBTITLE_SEPARATOR) ??
    `${cutAt(PHRASE_SEPARATOR) ?? cutAt(WORD_SEPARATOR) ?? [...text].slice(0, maxLength - 1).join('')}…`
  );
}

export function joinTitles(titles: string[]): string {
  const subjects =
    titles.length > 1 ? titles.map((title) => title.replace(DEFINITION_QUESTION, '$1')) : titles;
  return subjects.join(subjects.some((title) => CONJUNCTION.test(title)) ? '; ' : ' and ');
}
