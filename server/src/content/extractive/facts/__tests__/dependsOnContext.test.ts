import { describe, expect, it } from 'vitest';
import { dependsOnContext, removeAdditiveConnective } from '../dependsOnContext.ts';

describe('dependsOnContext', () => {
  it.each([
    'It slows the heart.',
    'It is unsafe in pregnancy.',
    'Even as late as the war it made a profit.',
    'At high doses, it is toxic.',
    'However, children need less.',
    'For example, aspirin causes bleeding.',
    'The nurse reports these signs.',
    '“But nobody knows why.”',
    'The advantage is that nothing moves.',
    'Such drugs need monitoring.',
    'The dose is therefore halved.',
    'In 1905, he moved to Bern.',
    'If B is square, then A is invertible.',
    'Because the buyer has no obligation.',
    'The resulting famine killed thousands.',
    'Elsewhere the coast is flat.',
    'Tariffs account for 12% of its revenue.',
    'Wages doubled over the same period.',
  ])('is true for %j', (sentence) => {
    expect(dependsOnContext(sentence)).toBe(true);
  });

  it.each([
    'Digoxin is risky because it accumulates.',
    'It is important to wash your hands.',
    'Drugs such as aspirin cause bleeding.',
    'Both arteries and veins dilate.',
    'Because insulin acts fast, meals must be ready.',
    'The second stage of labor ends with birth.',
    'List the rules and then learn these rules.',
    'It is the night nurse’s responsibility to count the pills.',
    'Vials expire unless the label gives a date for that opened vial.',
    'IT staff rotate the keys.',
    'A cell divides when its DNA is copied.',
    'Keys expire; this limits the damage of a leak.',
  ])('is false for %j', (sentence) => {
    expect(dependsOnContext(sentence)).toBe(false);
  });
});

describe('removeAdditiveConnective', () => {
  it.each([
    ['In addition, keys expire.', 'Keys expire.'],
    ['Note that keys expire.', 'Keys expire.'],
    ['Also, recall that keys expire.', 'Keys expire.'],
    ['As noted above, keys expire.', 'Keys expire.'],
    ['As stated earlier, keys expire.', 'Keys expire.'],
    ['However, keys expire.', 'However, keys expire.'],
  ])('turns %j into %j', (sentence, expected) => {
    expect(removeAdditiveConnective(sentence)).toBe(expected);
  });
});
