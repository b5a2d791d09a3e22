import { expect, it } from 'vitest';
import { continuesSentence } from '../continuesSentence.ts';

it.each([
  ['Older adults are at the greatest risk.', 'Digoxin can be toxic.', true],
  ['Other drugs need no test.', 'Warfarin needs a blood test.', true],
  ['The notice states the reason.', 'A landlord must send a notice.', true],
  ['Older adults are at risk of falls.', 'Digoxin can be toxic.', false],
  ['The nurse records the dose.', 'The nurse checks the pulse.', false],
  ['The liver makes bile.', 'Veins have valves.', false],
])('finds whether %j continues %j: %s', (sentence, previousText, expected) => {
  expect(continuesSentence(sentence, previousText)).toBe(expected);
});
