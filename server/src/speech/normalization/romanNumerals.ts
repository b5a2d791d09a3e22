const UNIT_NUMERALS = ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX'];

const INTRAVENOUS_NOUN = '(?:fluid|push|bolus|infusion|drip|line|access|antibiotic)';
// Only I, V and X count: "Class C" and "Part D" are letters. A trailing letter is a substage, as in IIIb.
const NUMERAL = String.raw`\b(?=[IVX])X{0,3}(?:IX|IV|V?I{0,3})(?=[abcABC]?\b)(?!'|-[a-z]|(?<=IV) ${INTRAVENOUS_NOUN})`;
const NUMERAL_PATTERN = new RegExp(NUMERAL, 'g');
const NUMERAL_SERIES = new RegExp(
  String.raw`${NUMERAL}(?:[abcABC]?(?:,? (?:and|or|to|through) |, |[-–/])${NUMERAL}){0,12}`,
  'g',
);

const CLASSIFYING_NOUN =
  /\b(?:stage|type|class|phase|schedule|grade|level|tier|factor|nerve|CN|lead|axis|war|group|division|zone|angiotensin|complex|category|categories|DSM)(?:e?s)?[ -]$/i;
// In lower case these precede the pronoun or the route: "the part I missed", "a large-volume IV".
const DOCUMENT_NOUN =
  /\b(?:Part|Chapter|Title|Article|Section|Annex|Volume|Book|Unit|Step|Table|Act|Domain|Amendment)s? $/;
const PREGNANCY_CATEGORY = /\bcategory X$/i;
const UNAMBIGUOUS_NUMERAL = /\b(?:II|III|VII|VIII|XII|XIII|XIV|XVI|XVII|XVIII)\b/;
const MAX_NOUN_LENGTH = 16;

/** "Stage IV" and "Henry VIII" get numbers; "IV fluids", "X-ray" and the pronoun "I" keep their letters. */
export function expandRomanNumerals(text: string): string {
  return text.replace(NUMERAL_SERIES, (series, offset: number) => {
    const textBefore = text.slice(Math.max(0, offset - MAX_NOUN_LENGTH), offset);
    if (!isNumeralSeries(series, textBefore)) return series;
    return series
      .replace(NUMERAL_PATTERN, (numeral) => String(parseRomanNumeral(numeral)))
      .replace(/[-–]/g, ' to ')
      .replaceAll('/', ' or ');
  });
}

function isNumeralSeries(series: string, textBefore: string): boolean {
  if (PREGNANCY_CATEGORY.test(textBefore + series)) return false;
  return (
    CLASSIFYING_NOUN.test(textBefore) || DOCUMENT_NOUN.test(textBefore) || UNAMBIGUOUS_NUMERAL.test(series)
  );
}

function parseRomanNumeral(numeral: string): number {
  const units = numeral.replace(/^X+/, '');
  return (numeral.length - units.length) * 10 + UNIT_NUMERALS.indexOf(units);
}
