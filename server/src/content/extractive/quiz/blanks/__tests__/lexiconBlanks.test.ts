import { describe, expect, it } from 'vitest';
import { listHiddenTexts } from '../../__tests__/fixtures.ts';
import { findCategoryBlanks, findContrastBlanks } from '../lexiconBlanks.ts';

describe('findCategoryBlanks', () => {
  it.each([
    ['Bile is made in the liver.', ['liver']],
    ['Check the potassium level first.', ['potassium']],
    ['Frames belong to the data link layer.', ['data link']],
    ['The tablet contains magnesium stearate.', []],
    ['Send the application today.', []],
    ['The Acme Liver Trust funds research.', []],
  ])('finds the set members in "%s"', (sentence, expected) => {
    expect(listHiddenTexts(sentence, findCategoryBlanks(sentence))).toEqual(expected);
  });

  it.each([
    ['that a specific word modifies', 'Store naproxen sodium in a dry room.'],
    ['that a compound modifies', 'Treat exercise-induced asthma early.'],
    ['that only says which people are meant', 'The clinic has a leaflet for people with asthma.'],
    ['that is coordinated', 'The drug can damage the liver and the skin.'],
    ['that is an example', 'Use other measures, including compensating controls.'],
    ['in a list without a conjunction', 'Adverse effects: rash, angioedema, nausea.'],
    ['that is a drug but not the subject', 'Weigh the patients who take furosemide.'],
  ])('skips a member %s', (_, sentence) => {
    expect(findCategoryBlanks(sentence)).toEqual([]);
  });

  it.each([
    ['after a neutral modifier', 'An overdose leads to severe hypoglycemia.', ['hypoglycemia']],
    ['after a relational noun', 'Muscle cramps are a sign of hypokalemia.', ['hypokalemia']],
    ['after a verb in a note', 'Licorice: causes hypokalemia.', ['hypokalemia']],
    ['that is a drug and the subject', 'Furosemide can harm hearing.', ['Furosemide']],
    ['in a slot of a rule', 'Permits are issued on a rolling basis.', ['rolling']],
  ])('finds a member %s', (_, sentence, expected) => {
    expect(listHiddenTexts(sentence, findCategoryBlanks(sentence))).toEqual(expected);
  });
});

describe('findContrastBlanks', () => {
  it.each([
    ['Ice constricts the vessels and slows the pulse.', ['constricts', 'slows']],
    ['Training reduces the risk of falls.', []],
    ['The permit is no longer valid.', []],
  ])('finds the words with an opposite in "%s"', (sentence, expected) => {
    expect(listHiddenTexts(sentence, findContrastBlanks(sentence))).toEqual(expected);
  });
});
