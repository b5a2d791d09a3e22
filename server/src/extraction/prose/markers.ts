interface ListMarker {
  /** The number or letter of an ordered item; null for a bullet. */
  ordinal: string | null;
  /** The text after the marker. */
  content: string;
}

const BULLET = /^(?:[•●○◦▪▫■□❑☐‣⁃∙·➢➤►▶❖◆♦] ?|[-–－*+✓✔] |o (?=[A-Z][a-z]))/;
const ORDINAL = /^(?:\((\d{1,3}|[a-zA-Z]|[ivx]{2,4})\)|(\d{1,3}|[a-zA-Z]|[ivx]{2,4}|[IVX]{2,4})[.)]) /;
const ABBREVIATED_GENUS =
  /^[A-Z]\. (?:coli|diff|difficile|aureus|pylori|albicans|[a-z]{3,}(?:ae|osa|idis|osis|genes|inum|alis))\b/;
const SECTION_NUMBER =
  /^((?:\d{1,2}|[A-Z])(?:\.\d{1,2}){1,5})\.? (?=["“(]?\p{Lu})(?!(?:[KMGT](?:B|Hz|bps|W)|IU|[LVWFC])\b)/u;
const DIVISION_TITLE =
  /^(?:chapter|appendix|annex|part|unit|module|lesson|lecture|section|domain|subelement|topic|week)(?: |-(?=\d))(?:[A-Z]?\d{1,2}|[IVX]{1,4}|[A-Z]|one|two|three|four|five|six|seven|eight|nine|ten)(?=$|[.:]? |[.:]$|—)/i;

export function parseListMarker(text: string): ListMarker | null {
  const bullet = BULLET.exec(text);
  if (bullet) return { ordinal: null, content: text.slice(bullet[0].length) };
  const match = ORDINAL.exec(text);
  if (!match || ABBREVIATED_GENUS.test(text)) return null;
  return { ordinal: match[1] ?? match[2] ?? null, content: text.slice(match[0].length) };
}

export function stripListMarker(text: string): string {
  return parseListMarker(text)?.content ?? text;
}

/** Parses a leading number such as "5.2.3" or "A.1". A quantity such as "2.4 GHz" is not one. */
export function parseSectionNumber(text: string): { number: string; depth: number; content: string } | null {
  const [prefix, number] = SECTION_NUMBER.exec(text) ?? [];
  if (!prefix || !number) return null;
  return { number, depth: number.split('.').length, content: text.slice(prefix.length) };
}

/** Whether `text` starts like "Chapter 3" or "Appendix B". */
export function isDivisionTitle(text: string): boolean {
  return DIVISION_TITLE.test(text);
}

/** Returns a heading's words without "Chapter 3:", "5.2", "IV." or "7". */
export function stripNumbering(text: string): string {
  const title = text.replace(DIVISION_TITLE, '').replace(/^[ .:–—-]+/, '');
  return (parseSectionNumber(title)?.content ?? stripListMarker(title)).replace(/^\d{1,2} /, '');
}
