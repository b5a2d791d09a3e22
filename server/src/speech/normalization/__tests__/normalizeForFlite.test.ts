import { describe, expect, it } from 'vitest';
import { normalizeForFlite } from '../normalizeForFlite.ts';

describe('normalizeForFlite', () => {
  it.each([
    ['IT in the US', 'i t in the u s'],
    ['COPD', 'c o p d'],
    ['APIs', "ay p i's"],
    ['eGFR', 'e g f r'],
    ['HbA1c', 'h b ay one c'],
    ['U.S. law', 'u s law'],
    ['in the OR', 'in the o r'],
    ['DynamoDB', 'dynamo d b'],
  ])('spells an initialism: %j', (text, expected) => {
    expect(normalizeForFlite(text)).toBe(expected);
  });

  it.each([
    ['DO NOT CRUSH OR CHEW', 'do not crush or chew'],
    ["DON'T STOP", "don't stop"],
    ['OSHA', 'osha'],
    ['HIPAA', 'hippa'],
  ])('keeps a word in capitals: %j', (text, expected) => {
    expect(normalizeForFlite(text)).toBe(expected);
  });

  it.each([
    ['vitamin A deficiency', 'vitamin ay deficiency'],
    ['A nurse calls. A doctor comes.', 'a nurse calls. a doctor comes.'],
    ['A is for airway', 'ay is for airway'],
  ])('tells the letter A from the article: %j', (text, expected) => {
    expect(normalizeForFlite(text)).toBe(expected);
  });

  it.each([
    ['32', 'thirty two'],
    ['0.05', 'zero point zero five'],
    ['12,500', 'twelve thousand five hundred'],
    ['0800', 'zero eight zero zero'],
    ['21st', 'twenty first'],
    ['May 3, 1905', 'may third, nineteen oh five'],
    ['the 1990s', "the nineteen ninety's"],
    ['1750 mg', 'one thousand seven hundred fifty milligrams'],
    ['Form 1040', 'form ten forty'],
    ['401(k)', 'four oh one k'],
  ])('spells a number: %j', (text, expected) => {
    expect(normalizeForFlite(text)).toBe(expected);
  });

  it.each([
    ['Café', 'cafe'],
    ['nausea/vomiting', 'nausea vomiting'],
    ['the pulse (apical) first', 'the pulse, apical, first'],
    ['Wait...... what?!', 'wait. what?'],
    ['Take it 💊', 'take it'],
    ['血压', 'xue ya'],
  ])('leaves only what Flite can read: %j', (text, expected) => {
    expect(normalizeForFlite(text)).toBe(expected);
  });
});
