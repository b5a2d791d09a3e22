import { describe, expect, it } from 'vitest';
import { addTopic, describeTopic } from '../describeTopic.ts';
import { PhraseBook } from '../PhraseBook.ts';
import { createFact } from './fixtures.ts';

describe('describeTopic', () => {
  it.each([
    [['Drugs', 'Morphine (MS Contin)'], 'Morphine'],
    [['Morphine', 'Side Effects'], 'The side effects for Morphine'],
    [['Morphine', 'Table 3'], 'Morphine'],
    [[], undefined],
  ])('names %j as %j', (headingPath, expected) => {
    expect(describeTopic(headingPath)).toBe(expected);
  });
});

describe('addTopic', () => {
  it.each([
    ['The aircraft must carry a light.', 'On night flights: the aircraft must carry a light.'],
    ['A night flight needs a light.', 'A night flight needs a light.'],
    ['A beacon is a flashing light.', 'A beacon is a flashing light.'],
  ])('repeats %j as %j', (sentence, expected) => {
    const fact = createFact('# Night Flights', sentence);

    expect(addTopic(fact.text, fact, new PhraseBook(0, [fact]))).toBe(expected);
  });

  it('names an outer heading that restricts the fact to one group', () => {
    const fact = createFact('# Pediatric Use', '## Morphine', 'Morphine is limited to 5 mg.');

    expect(addTopic(fact.text, fact, new PhraseBook(0, [fact]))).toBe(
      'On pediatric use: morphine is limited to 5 mg.',
    );
  });
});
