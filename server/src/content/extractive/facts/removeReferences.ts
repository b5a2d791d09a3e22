const POINTER_PARENTHETICAL =
  / ?[([](?:also |please |for more [^()[\]]{0,60})?(?:see|refer to|available at|coming up|more on this|cf\.|as (?:shown|described|discussed)|discussed) (?:[^()[\]]|\([^()]{0,40}\)){1,200}[)\]]/gi;
const LOCATION_PARENTHETICAL =
  / ?\((?:(?:tables?|figures?|fig\.|appendix|chapter|sections?|pages?|paragraphs?) [\dA-Z][^()]{0,30}|(?:task|step) [A-Z]-\d+|above|below|emphasis (?:added|in original)|(?:part \d+, )?§{1,2} ?\d(?:[\d., ]|and|\(\w+\))*|[\w ]{0,30}column (?:\(\d\) )?above)\)/gi;
/** The figures of a worked example inside a general statement: "(a sample mean of 4.2)". */
const EXAMPLE_PARENTHETICAL =
  / \((?:an?|the|our) (?:\w+ )?(?:sample|population) (?:proportion|mean) [^()]{0,30}\d\)/g;
const TRAILING_POINTER =
  /(?:[;,]| [–—-]{1,2}) (?:see|refer to) (?:also |the )?(?:section|chapter|page|table|figure|appendix|above|below|§|\d)[^;]{0,80}$/i;
const INNER_POINTER = /; see [^()]{1,100}(?=\))/g;
const LOCATION_CLAUSE =
  /(?:,|,? as) (?:discussed|described|outlined|shown) (?:in (?:this \w+|(?:paragraph|section|chapter|table|figure) \d[\d.-]*?(?: above| below)?)|above|below)(?=\.?$)/i;
/** The list that such a lead-in points to is spoken right after it. */
const LIST_LOCATION = / (?:listed|shown|described) below(?=:$)/;
const NOTE_PREFIX =
  /^(?:note(?: \d)?|nb|(?:exam |essay )?tip|hint|important|reminder|explanation)\s?[:–—-]\s*/i;
const DATELINE = /^\p{Lu}\p{Ll}{2,8}\.? \d{1,2}, 20\d\d -- /u;
const INNER_NOTE_PREFIX = /(?<=; )note(?: that|:) /g;
// A number with one period is left alone, since it may be a quantity: "2.4 GHz".
const LEADING_ENUMERATOR =
  /^(?:(?:(?:\d{1,2}\.\d{1,2}|[A-Z])(?:\.\d{1,2})+\.?|[A-Z][A-Za-z]{3,} [A-Z]-\d{1,2})(?= \p{Lu})|\(?(?:\d{1,2}|[a-z])[.)])\s+/u;

/** Removes pointers to other places, which a listener cannot follow. */
export function removeReferences(text: string): string {
  return text
    .replace(LEADING_ENUMERATOR, '')
    .replace(DATELINE, '')
    .replace(NOTE_PREFIX, '')
    .replace(INNER_NOTE_PREFIX, '')
    .replace(POINTER_PARENTHETICAL, '')
    .replace(LOCATION_PARENTHETICAL, '')
    .replace(EXAMPLE_PARENTHETICAL, '')
    .replace(INNER_POINTER, '')
    .replace(TRAILING_POINTER, '')
    .replace(LIST_LOCATION, '')
    .replace(LOCATION_CLAUSE, '')
    .trim();
}
