import { describe, expect, it } from 'vitest';
import { createStatement } from '../../__tests__/fixtures.ts';
import { prependTopic, isScopeHeading, listTopics } from '../topic.ts';

describe('listTopics', () => {
  it.each([
    ['the innermost heading first', ['Opioids', 'Morphine'], ['Morphine', 'Opioids']],
    ['an aspect with its parent', ['Morphine', 'Side effects'], ['Morphine, side effects', 'Morphine']],
    ['a limiting heading first', ['Pediatric use', 'Morphine'], ['Pediatric use', 'Morphine']],
    [
      'a long heading that limits the fact',
      ['Children who are of school age and have had heart surgery'],
      ['Children who are of school age and have had heart surgery'],
    ],
    ['no generic heading', ['Morphine', 'Overview'], ['Morphine']],
    ['no quantity that the cited blocks lack', ['Morphine', 'After 3 days'], ['Morphine']],
  ])('lists %s', (_, headingPath, expected) => {
    expect(listTopics(createStatement('Check breathing.', headingPath), [])).toEqual(expected);
  });
});

describe('prependTopic', () => {
  it.each([
    ['Check breathing.', 'Morphine', 'Morphine: Check breathing.'],
    ['Antidote: naloxone.', 'Morphine', 'Antidote for morphine: naloxone.'],
    ['Normal: 98 to 106.', 'Chloride', 'Normal chloride: 98 to 106.'],
    ['Remember: check breathing.', 'Morphine', 'Morphine. Remember: check breathing.'],
    ['Morphine slows breathing.', 'Morphine and Codeine', 'Morphine slows breathing.'],
    ['Inject morphine slowly.', 'Giving Morphine', 'Inject morphine slowly.'],
  ])('scopes "%s" by "%s"', (text, topic, expected) => {
    expect(prependTopic(text, topic)).toBe(expected);
  });
});

describe('isScopeHeading', () => {
  it.each([
    ['Morphine', true],
    ['Dosing for Children', true],
    ['Giving Morphine', false],
    ['Signs and Treatment', false],
  ])('judges "%s"', (heading, expected) => {
    expect(isScopeHeading(heading)).toBe(expected);
  });
});
