import { expect, it } from 'vitest';
import { PhraseBook } from '../PhraseBook.ts';
import { planExchanges } from '../planExchanges.ts';
import { createFacts } from './fixtures.ts';

it.each([
  {
    idea: 'announces a heading before a question that does not name it',
    lines: ['# Night Flights', 'The pilot must carry a light.'],
    expected: [['First up: night flights. What must the pilot carry?', 'The pilot must carry a light.']],
  },
  {
    idea: 'skips the announcement when the question names the heading',
    lines: ['# Lift', 'Lift depends on airspeed.'],
    expected: [['What does lift depend on?', 'Lift depends on airspeed.']],
  },
  {
    idea: 'asks about the heading when a fact has no question of its own',
    lines: ['# Night Flights', 'The runway looks closer in the dark.'],
    expected: [['What should we know about night flights?', 'The runway looks closer in the dark.']],
  },
  {
    idea: 'never asks the same question twice',
    lines: ['Lift depends on airspeed. Lift depends on air density.'],
    expected: [['What does lift depend on?', 'Lift depends on airspeed. Lift depends on air density.']],
  },
  {
    idea: 'varies the question for consecutive definitions',
    lines: ['Lift is an upward force. Drag is a backward force.'],
    expected: [
      ['What is lift?', 'Lift is an upward force.'],
      ['What do we mean by drag?', 'Drag is a backward force.'],
    ],
  },
  {
    idea: 'splits a keyed question between the hosts',
    lines: ['What is escrow? Money that a third party holds.'],
    expected: [['What is escrow?', 'Money that a third party holds.']],
  },
  {
    idea: 'does not repeat a heading within one reply',
    lines: ['# Tape', '- Low cost', '- Drives are rare.', '- Long life'],
    expected: [['What should we know about tape?', 'Tape: low cost. Drives are rare. Also: long life.']],
  },
])('$idea', ({ lines, expected }) => {
  const facts = createFacts(lines);

  const exchanges = planExchanges(facts, 'Flying', new PhraseBook(0, facts));

  expect(exchanges.map(({ prompt, reply }) => [prompt, reply])).toEqual(expected);
});

it('announces a new chapter together with its first section', () => {
  const facts = createFacts([
    '# Gliders',
    'Lift depends on airspeed.',
    '# Balloons',
    '## Landing',
    'The pilot must release hot air.',
  ]);

  const [, exchange] = planExchanges(facts, 'Flying', new PhraseBook(0, facts));

  expect(exchange?.prompt).toBe('Next up: balloons. To begin: landing. What must the pilot release?');
});

it('names the group that a dose is for when the question does not', () => {
  const facts = createFacts(['# Pediatric use', 'The syrup contains sugar.', 'The maximum dose is 20 mg.']);

  const exchanges = planExchanges(facts, 'Dosage', new PhraseBook(0, facts));

  expect(exchanges.at(-1)?.reply).toBe('On pediatric use: the maximum dose is 20 mg.');
});

it('asks what else a subject does after a fact about it', () => {
  const facts = createFacts([
    'Thiazide diuretics block sodium uptake.',
    'Thiazide diuretics reduce the loss of calcium.',
  ]);

  const exchanges = planExchanges(facts, 'Diuretics', new PhraseBook(0, facts));

  expect(exchanges.at(-1)?.prompt).toBe('What else do thiazide diuretics do?');
});
