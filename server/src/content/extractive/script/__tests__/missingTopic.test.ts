import { describe, expect, it } from 'vitest';
import { addTopic, lacksRestriction } from '../missingTopic.ts';
import { PhraseBook } from '../PhraseBook.ts';
import { createFact } from './fixtures.ts';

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

  it('names a long heading that restricts the fact to one group', () => {
    const fact = createFact(
      '# Pediatric patients of school age with a history of heart surgery',
      'The dose is 5 mg.',
    );

    expect(addTopic(fact.text, fact, new PhraseBook(0, [fact]))).toMatch(
      /^On pediatric patients of school age/,
    );
  });

  it('does not name a heading that is a sentence', () => {
    const fact = createFact('# When the engine fails', 'The pilot must lower the nose.');

    expect(addTopic(fact.text, fact, new PhraseBook(0, [fact]))).toBe('The pilot must lower the nose.');
  });
});

describe('lacksRestriction', () => {
  it.each([
    ['The maximum dose is 20 mg.', 'What is the maximum dose?', true],
    ['The maximum dose is 20 mg.', "Let's turn to pediatric use.", false],
    ['The syrup contains sugar.', 'What does the syrup contain?', false],
  ])('judges %j after %j: %j', (line, heardText, expected) => {
    expect(lacksRestriction(createFact('# Pediatric use', line), heardText)).toBe(expected);
  });
});
