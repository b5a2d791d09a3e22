import { describe, expect, it } from 'vitest';
import { listHiddenTexts } from '../../__tests__/fixtures.ts';
import { findQuantityBlanks } from '../quantityBlanks.ts';

describe('findQuantityBlanks', () => {
  it.each([
    ['Give 0.25 mg with food.', '0.25'],
    ['File the claim within 30 days.', '30 days'],
    ['The fee is $1,200.', '$1,200'],
    ['The fund holds $4.5 billion.', '$4.5 billion'],
    ['Keep the tank 80% full.', '80%'],
    ['The normal range is 3.5 to 5.0 mEq/L.', '3.5 to 5.0'],
    ['Treat a pressure above 180/120 mm Hg.', '180/120'],
    ['Store the vial at 36°F to 46°F.', '36°F to 46°F'],
    ['Telnet listens on port 23.', '23'],
    ['The canal opened in 1914.', '1914'],
    ['A cow has four stomachs.', 'four'],
  ])('hides the amount in "%s"', (sentence, expected) => {
    expect(listHiddenTexts(sentence, findQuantityBlanks(sentence))).toEqual([expected]);
  });

  it.each([
    ['a section number', 'The duty is stated in section 12 of the act.'],
    ['a part of a name', 'Highway 66 crosses the desert.'],
    ['a day of the month', 'The return is due on 15 April.'],
    ['an ordinal', 'The lobby is on the 3rd floor.'],
    ['an operand', 'The area is 4 × width.'],
    ['a member of a series', 'The usual levels are 90%, 95%, and 99%.'],
    ['a count of things that the sentence lists', 'Matter has three states: solid, liquid and gas.'],
    ['a year that another year narrows down', 'The canal opened in 1914 and closed in 1915.'],
    ['a figure that a close one points to', 'Mares live 28 years here, and geldings live 27 years.'],
    ['an amount that its singular unit reveals', 'Wait 1 hour.'],
  ])('ignores %s', (_, sentence) => {
    expect(findQuantityBlanks(sentence)).toEqual([]);
  });

  it('ignores the last member of a series with units', () => {
    const sentence = 'Vials hold 5 mL, 10 mL and 50 mL.';

    expect(listHiddenTexts(sentence, findQuantityBlanks(sentence))).not.toContain('50');
  });

  it('ignores a conversion in parentheses', () => {
    const sentence = 'The limit is 50 knots (58 mph).';

    expect(listHiddenTexts(sentence, findQuantityBlanks(sentence))).toEqual(['50']);
  });

  it.each([
    ['a threshold', 'Stay below 400 feet.', 10],
    ['a precise limit', 'The maximum dose is 2,550 mg.', 10],
    ['a plain measure', 'The tower stands 400 feet tall.', 0],
    ['a statistic', 'Oil makes up 31.7% of trade.', -14],
    ['a share of a group', 'About 40% of voters agree.', -28],
    ['the year of an event', 'The canal opened in 1914.', -14],
    ['the year of a figure', 'The canal had 950 ships in 1920.', -28],
    ['an amount that labels a row', '5 mg: peach and scored.', -28],
  ])('scores %s', (_, sentence, expected) => {
    expect(findQuantityBlanks(sentence).at(-1)?.bonus).toBe(expected);
  });
});
