import { expect, it } from 'vitest';
import { createRecallCheck } from '../createRecallCheck.ts';
import { PhraseBook } from '../PhraseBook.ts';
import { createFacts } from './fixtures.ts';

it.each([
  [
    'Report an accident within 10 days.',
    'Report an accident within how many days?',
    '10 days. Report an accident within 10 days.',
  ],
  [
    'In 1903 the brothers flew a glider.',
    'The brothers flew a glider, in which year?',
    '1903. In 1903 the brothers flew a glider.',
  ],
  ['A lien is a legal claim against property.', 'What do we call a legal claim against property?', 'A lien.'],
  ['Lift depends on airspeed.', 'What does lift depend on?', 'Lift depends on airspeed.'],
  ['Oliguria: low urine output', 'Which term goes with "low urine output"?', 'Oliguria.'],
  ['Calcium: 9 to 10.5 mg/dL', 'What do you remember about calcium?', 'Calcium: 9 to 10.5 mg/dL.'],
  [
    'Gliders often circle in rising air.',
    'How does this end: "Gliders often circle in…"?',
    'Gliders often circle in rising air.',
  ],
])('checks %j', (line, question, answer) => {
  expect(createRecallCheck(createFacts([line]), () => 0, new PhraseBook(0, []))).toMatchObject({
    question,
    answer,
  });
});

it('prefers a fact with a definite answer', () => {
  const facts = createFacts(['Gliders often circle in rising air.', 'Report an accident within 10 days.']);

  expect(createRecallCheck(facts, () => 0, new PhraseBook(0, []))?.fact.text).toBe(
    'Report an accident within 10 days.',
  );
});
