import { describe, expect, it } from 'vitest';
import { indexTexts, listHiddenTexts } from '../../__tests__/fixtures.ts';
import { findTermBlanks } from '../termBlanks.ts';

function findRoleBlanks(sentence: string, otherSentences: string[] = []) {
  const blanks = findTermBlanks(sentence, indexTexts([sentence, ...otherSentences]));
  return blanks.filter(({ technique }) => technique === 'actor');
}

describe('findRoleBlank', () => {
  it.each([
    ['The site foreman signs the permit.', ['site foreman']],
    ['The permit is signed by the site foreman.', ['site foreman']],
    ['Submit the permit to the site foreman.', ['site foreman']],
    ['The permit names the site foreman.', []],
    ['The team signs the permit.', []],
  ])('finds the role in "%s"', (sentence, expected) => {
    expect(listHiddenTexts(sentence, findRoleBlanks(sentence))).toEqual(expected);
  });

  it.each([
    ['The safety inspector is strict.', ['safety inspector']],
    ['The foreman is strict.', []],
    ['The site manager is strict.', []],
    ['The user is strict.', []],
  ])('offers only a different role from "%s"', (otherSentence, expected) => {
    const [blank] = findRoleBlanks('The site foreman signs the permit.', [otherSentence]);

    expect(blank?.listAlternatives()).toEqual(expected);
  });

  it.each([
    ['that one role has', 'The site foreman approves the permit.', 0],
    ['that several roles could share', 'The site foreman reads the permit.', -10],
  ])('scores a duty %s', (_, sentence, expected) => {
    expect(findRoleBlanks(sentence)[0]?.bonus).toBe(expected);
  });
});
