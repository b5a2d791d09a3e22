import { expect, it } from 'vitest';
import { continuesSentence, needsDroppedText } from '../continuesSentence.ts';

it.each([
  ['Older adults are at the greatest risk.', 'Digoxin can be toxic.', true],
  ['Other drugs need no test.', 'Warfarin needs a blood test.', true],
  ['The notice states the reason.', 'A landlord must send a notice.', true],
  ['Dialysis is recommended.', 'Stop the drug after an overdose.', true],
  ['Check the level weekly.', 'Lithium can be toxic.', true],
  ['Symptoms include thirst and tremor.', 'Lithium can be toxic.', true],
  ['The drought led to a famine in the north.', 'The Long Drought began in 1930.', true],
  ['Pilots may use their discretion, however, and fly with lights.', 'Lights are optional by day.', true],
  ['The lower dose must be given twice.', 'Older adults may take a lower dose.', true],
  ['The revised plan guides the audit.', 'Managers revise the plan each year.', true],
  ['Can be spread by email.', 'A worm copies itself.', true],
  ['Older adults are at risk of falls.', 'Digoxin can be toxic.', false],
  ['The nurse records the dose.', 'The nurse checks the pulse.', false],
  ['The liver makes bile.', 'Veins have valves.', false],
])('finds whether %j continues %j: %s', (sentence, previousText, expected) => {
  expect(continuesSentence(sentence, previousText)).toBe(expected);
});

it.each([
  ['The notice gives a date.', true],
  ['Tenants complained, but such a delay was legal.', true],
  ['The notice must give a date.', false],
  ['Rent is due monthly.', false],
])('finds whether %j needs a dropped sentence about a notice: %s', (sentence, expected) => {
  expect(needsDroppedText(sentence, 'Figure 2 shows a notice.')).toBe(expected);
});

it('needs the dropped condition of an instruction', () => {
  expect(needsDroppedText('Give 2 mg of naloxone.', 'If breathing slows, see the chart.')).toBe(true);
});
