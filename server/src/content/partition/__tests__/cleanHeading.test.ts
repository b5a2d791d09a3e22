import { expect, it } from 'vitest';
import { cleanHeading } from '../cleanHeading.ts';
import { createAcronymTest } from '../createAcronymTest.ts';
import { createBlocks } from './fixtures.ts';

const isAcronym = createAcronymTest(createBlocks(['The ICU must never lack oxygen, NEVER.']));

it.each([
  ['5.3 Wound Care', 'Wound Care'],
  ['Chapter 4: Wound Care', 'Wound Care'],
  ['IV.b. Wound Care', 'Wound Care'],
  ['Wound Care (continued)', 'Wound Care'],
  ['Wound Care (textbook chapter 12)', 'Wound Care'],
  ['💊 Wound Care:', 'Wound Care'],
  ['OXYGEN IN THE ICU', 'Oxygen in the ICU'],
  ['NEVER EVENTS', 'Never Events'],
  ['TYPE II DIABETES', 'Type II Diabetes'],
  ['HEPATITIS A', 'Hepatitis A'],
  ['Patient COUNSELING in COPD', 'Patient Counseling in COPD'],
  ['2.4 GHz Antennas', '2.4 GHz Antennas'],
  ['Chapter 3', ''],
])('cleans %j to %j', (heading, expected) => {
  expect(cleanHeading(heading, isAcronym)).toBe(expected);
});
