import { describe, expect, it } from 'vitest';
import { describeTopic, formatTopic } from '../describeTopic.ts';
import { PhraseBook } from '../PhraseBook.ts';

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

    expect(topic && formatTopic(topic, new PhraseBook(0, []))).toBe(expected);
  });
});
