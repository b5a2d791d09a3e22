import { applyReplacements, createAlternation, NUMBER, type Replacement } from './replacements.ts';
import { UNIT_NAMES_BY_SYMBOL, type UnitName } from './unitNames.ts';

/** The source of a pattern for any unit symbol. */
export const UNIT_SYMBOL = createAlternation(UNIT_NAMES_BY_SYMBOL.keys());

const SYMBOL_VARIANTS: Replacement[] = [
  [/\u03BC/g, 'µ'],
  [/\u2126/g, 'Ω'],
  [/℃/g, '°C'],
  [/℉/g, '°F'],
  [/[º˚]/g, '°'],
  [/\b(\d)['′] ?(\d{1,2})["″]/g, '$1 ft $2 inches'],
  [/(?:° |\bdeg(?:rees?)? )([CF])\b/g, '°$1'],
  [/\b(mm|cm) (Hg|H2O)\b/g, '$1$2'],
  [/(?<=[\d /])([kcm]?m|ft)\^?2\b/g, '$1²'],
  [/(?<=[\d /])([kcm]?m|ft)\^?3\b/g, '$1³'],
  [/\b(lbs?|oz|ft|hrs?|mins?|secs?)\.(?= [a-z])/g, '$1'],
];

const AT_MOST_ONE = /^[1¼-¾⅐-⅞]$/;
const POWER_PREFIXES: Record<string, string> = { '²': 'square ', '³': 'cubic ' };

// The lookahead excludes "2 U.S. states", "3 W-2 forms" and "12 V1 leads".
const UNIT = String.raw`(${UNIT_SYMBOL})([²³]?)(?![\p{L}\d&]|\.\p{Lu}\.|(?<=\b\p{L})-)`;
const COUNTED_NOUN =
  '(?:second|minute|hour|day|week|month|year|dose|shift|unit|beat|breath|cell|drop|gram|liter|request)';

// "1990s" and "30s" are plurals, and the TB of "5 TB cases" is tuberculosis.
const NOT_A_UNIT = String.raw`(?!(?<=0)s\b| TB (?:case|patient|test|drug|infection))`;
const UNIT_AFTER_NUMBER = new RegExp(
  String.raw`(?<![\p{L}\d])(\d{0,3}[¼-¾⅐-⅞]|${NUMBER}|blank\b|[mb]illion\b)${NOT_A_UNIT}([ -]?)${UNIT}`,
  'gu',
);
const SLASH_BEFORE_NOUN = new RegExp(
  String.raw`/(?<=\d(?: [a-z]{1,20}){0,4} ?/) ?(?=${COUNTED_NOUN}\b)`,
  'g',
);

const UNIT_WORD = createAlternation(
  [...UNIT_NAMES_BY_SYMBOL.values()].flatMap((name) => [name.singular, name.plural]),
);
const DENOMINATOR = new RegExp(
  String.raw`/(?<=(?:\d|\b${UNIT_WORD}|\b${COUNTED_NOUN}s?|dollars?|/${UNIT_SYMBOL}[²³]?) ?/) ?${UNIT}`,
  'gu',
);
const SLASH_BETWEEN_QUANTITIES = new RegExp(
  String.raw`/(?<=\b(${UNIT_WORD})/)(?=${NUMBER} (?!\1)(?:square |cubic )?(?:${UNIT_WORD}|days)\b)`,
  'g',
);

// These mean nothing else, so they are expanded without a number too, as in "Dose (mg)".
const STANDALONE_UNIT =
  /(?<![\p{L}\d/])(kg|mg|µg|mcg|ng|mL|dL|mEq|mmol|mmHg|cm|km|lbs|mph|bpm|[kMG]?Hz|[MG]bps|°[CF]|(?:[gLUm]|IU)(?=\/(?:d?L|min|kg|s)\b))([²³]?)(?![\p{L}\d])/gu;

/** Rewrites look-alike and spaced symbols to the form that the unit table uses. */
export function unifyUnitSymbols(text: string): string {
  return applyReplacements(text, SYMBOL_VARIANTS);
}

/** "5 mg/kg/day" becomes "5 milligrams per kilogram per day". */
export function expandUnits(text: string): string {
  return text
    .replace(
      UNIT_AFTER_NUMBER,
      (_match, amount: string, separator: string, symbol: string, power: string) => {
        const isSingular = AT_MOST_ONE.test(amount) || separator === '-';
        return `${amount} ${getUnitName(symbol, power, isSingular ? 'singular' : 'plural')}`;
      },
    )
    .replace(STANDALONE_UNIT, (_match, symbol: string, power: string) => getUnitName(symbol, power, 'plural'))
    .replace(
      DENOMINATOR,
      (_match, symbol: string, power: string) => ` per ${getUnitName(symbol, power, 'singular')}`,
    )
    .replace(SLASH_BETWEEN_QUANTITIES, ' per ')
    .replace(SLASH_BEFORE_NOUN, ' per ');
}

function getUnitName(symbol: string, power: string, form: keyof UnitName): string {
  const name = UNIT_NAMES_BY_SYMBOL.get(symbol)?.[form] ?? symbol;
  if (symbol === 's' && power === '²') return `${name} squared`;
  return (POWER_PREFIXES[power] ?? '') + name;
}
