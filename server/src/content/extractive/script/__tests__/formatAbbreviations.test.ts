import { expect, it } from 'vitest';
import { formatAbbreviations } from '../formatAbbreviations.ts';
import { createFacts } from './fixtures.ts';

const FULL_NAMES = new Map([['ELT', 'emergency locator transmitter']]);
const USES = ['The ELT is orange.', 'An ELT has a battery.', 'ELTs are tested every year.'];

it.each([
  [
    'spells out an abbreviation that the lesson keeps using',
    USES,
    "You'll hear ELT for emergency locator transmitter.",
  ],
  ['skips one that the lesson introduces', ['Carry an emergency locator transmitter (ELT).', ...USES], ''],
  ['skips one that the lesson hardly uses', USES.slice(0, 2), ''],
])('%s', (_, lines, expected) => {
  expect(formatAbbreviations(createFacts(lines), FULL_NAMES)).toBe(expected);
});
