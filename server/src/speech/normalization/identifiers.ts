import { applyReplacements, type Replacement } from './replacements.ts';

const DOTTED_NUMBER = /(?<![\d.])\d{1,4}(?:\.\d{1,4}){2,9}(?:\/\d{1,2}\b)?/g;
const IPV6_ADDRESS = /\b(?:[\da-f]{1,4}:){1,7}:(?:[\da-f]{1,4}\b:?){0,6}(?:\/\d{1,3})?/gi;
const PHONE_NUMBER = /(?<![\d-])(?:1-)?(?:\d{3}-|\(\d{3}\) )\d{3}-\d{4}\b/g;
const ISO_DATE = /\b([12]\d{3})-(0[1-9]|1[0-2])-([0-3]\d)\b/g;
export const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(' ');
const ABBREVIATED_MONTH = /\b(Jan|Feb|Mar|Apr|Jun|Jul|Aug|Sept?|Oct|Nov|Dec)\.?(?= \d)/g;

const REFERENCES: Replacement[] = [
  [/§§ ?/g, ' sections '],
  [/(?:\b[Ss]ection )?§ ?/g, ' section '],
  [/¶ ?/g, ' paragraph '],
  [/#(?=\d)/g, ' number '],
  [/\b(ports? \d{1,5})\/(?=\d)/gi, '$1 and '],
];
// These suffixes get an underscore, which expandSymbols removes, so that the "m" of 162(m) and the "g" of
// 802.11g are not taken for units.
const SUBSECTION = /\((?<=(?:\d\d|\(\w{1,2}\))\()(\d{1,2}|[a-zA-Z])\)/g;
const WIFI_AMENDMENT = /(?<=\b802\.11)[a-z]{1,2}\b/g;

const TIMES_AND_RATIOS: Replacement[] = [
  [/(?<=\d) ?(?:a\.m\b(?:\.(?! [A-Z]|$))?|am\b)/g, ' AM'],
  [/(?<=\d) ?(?:p\.m\b(?:\.(?! [A-Z]|$))?|pm\b)/g, ' PM'],
  [/(?<=\d:\d\d) ?[-–] ?(?=\d{1,2}:\d\d)/g, ' to '],
  [/\b(\d{1,2}):00(?= [AP]M\b)/g, '$1'],
  [/\b(\d{1,2}):00\b/g, "$1 o'clock"],
  [/\b(\d{1,2}):0(\d)\b/g, '$1 oh $2'],
  [/\b(\d{1,2}):([1-5]\d)(?= (?:[AP]M|UTC)\b)/g, '$1 $2'],
  [/(?<=\b(?:[Aa]t|[Bb]y|until|before|after) )([2-9]|1\d|2[0-3]):([1-5]\d)\b/g, '$1 $2'],
  [/(?<=\b\d{1,6}):(?=[\d,]{1,9}\b(?!:\D))/g, ' to '],
];

/** Covers network addresses, version numbers, phone numbers and legal references. */
export function expandIdentifiers(text: string): string {
  return applyReplacements(text, REFERENCES)
    .replace(SUBSECTION, (_match, label: string) => `_${label.toUpperCase()}`)
    .replace(WIFI_AMENDMENT, (letters) => `_${letters.toUpperCase()}`)
    .replace(DOTTED_NUMBER, (number) => number.replaceAll('.', ' dot ').replace('/', ' slash '))
    .replace(IPV6_ADDRESS, (address) =>
      address.toUpperCase().replaceAll(':', ' colon ').replace('/', ' slash '),
    )
    .replace(PHONE_NUMBER, (number) =>
      (number.match(/\d+/g) ?? []).map((group) => [...group].join(' ')).join(', '),
    );
}

export function expandDates(text: string): string {
  return text
    .replace(
      ISO_DATE,
      (_match, year: string, month: string, day: string) =>
        `${MONTH_NAMES[Number(month) - 1]} ${Number(day)}, ${year}`,
    )
    .replace(
      ABBREVIATED_MONTH,
      (match, prefix: string) => MONTH_NAMES.find((name) => name.startsWith(prefix)) ?? match,
    );
}

/** A colon between numbers is a ratio, as in 30:2, unless its context marks a time of day. */
export function expandTimesAndRatios(text: string): string {
  return applyReplacements(text, TIMES_AND_RATIOS);
}
