import { describe, expect, it } from 'vitest';
import { addTopic, describeTopic, wordTopic } from '../describeTopic.ts';
import { PhraseBook } from '../PhraseBook.ts';
import { createFact } from './fixtures.ts';

describe('describeTopic', () => {
  it.each([
    [['Drugs', 'Morphine (MS Contin)'], 'morphine'],
    [['Morphine', 'Side Effects'], 'the side effects of morphine'],
    [['Asthma', 'Treatment'], 'the treatment for asthma'],
    [['Morphine', 'Table 3'], 'morphine'],
    [['Morphine', 'Summary'], 'morphine'],
    [[], undefined],
  ])('names %j as %j', (headingPath, expected) => {
    const topic = describeTopic(headingPath);

    expect(topic && wordTopic(topic, new PhraseBook(0, []))).toBe(expected);
  });
});

describe('addTopic', () => {
  it.each([
    ['The aircraft must carry a light.', 'On night flights: the aircraft must carry a light.'],
    ['A night flight needs a light.', 'A night flight needs a light.'],
    ['A beacon is a flashing light.', 'A beacon is a flashing light.'],
    ['Fuel reserve: 45 minutes', 'Under night flights, fuel reserve: 45 minutes.'],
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

  it('does not name a heading that is a sentence', () => {
    const fact = createFact('# When the engine fails', 'The pilot must lower the nose.');

    expect(addTopic(fact.text, fact, new PhraseBook(0, [fact]))).toBe('The pilot must lower the nose.');
  });
});
