import { expect, it } from 'vitest';
import { PhraseBook } from '../PhraseBook.ts';
import { planExchanges } from '../planExchanges.ts';
import { createFacts } from './fixtures.ts';

it.each([
  {
    idea: 'announces a heading before a question that does not name it',
    lines: ['# Night Flights', 'The pilot must carry a light.'],
    expected: [
      ["Let's start with night flights. What must the pilot carry?", 'The pilot must carry a light.'],
    ],
  },
  {
    idea: 'skips the announcement when the question names the heading',
    lines: ['# Lift', 'Lift depends on airspeed.'],
    expected: [['What does lift depend on?', 'Lift depends on airspeed.']],
  },
  {
    idea: 'asks about the heading when the fact is about it',
    lines: ['# Night Flights', 'The runway looks closer at night.'],
    expected: [['What should we know about night flights?', 'The runway looks closer at night.']],
  },
  {
    idea: 'only announces a heading that the fact does not mention',
    lines: ['# Night Flights', 'The runway looks closer in the dark.'],
    expected: [["Let's start with night flights.", 'The runway looks closer in the dark.']],
  },
  {
    idea: 'announces a heading that is no noun phrase',
    lines: ['# When the sun sets', 'The runway looks closer in the dark.'],
    expected: [['Next topic: when the sun sets.', 'The runway looks closer in the dark.']],
  },
  {
    idea: 'skips a heading that lists topics when a question follows',
    lines: ['# Wings; Engines; Tires', 'Lift depends on airspeed.'],
    expected: [['What does lift depend on?', 'Lift depends on airspeed.']],
  },
  {
    idea: 'asks about the subject of a rule that has no question of its own',
    lines: ['Fuel tanks must be full.'],
    expected: [["What's the rule on fuel tanks?", 'Fuel tanks must be full.']],
  },
  {
    idea: 'does not repeat the label that the question names',
    lines: ['Visibility (VIS): at least 3 miles'],
    expected: [['What about visibility (VIS)?', 'At least 3 miles.']],
  },
  {
    idea: 'does not repeat the row and column that the question names',
    lines: ['# Aspirin', '- Contraindications: the patient has an ulcer'],
    expected: [['What are the contraindications for aspirin?', 'The patient has an ulcer.']],
  },
  {
    idea: 'opens the reply to a negated fact with "No"',
    lines: ['Balloons do not carry fuel.'],
    expected: [['Do balloons carry fuel?', 'No. Balloons do not carry fuel.']],
  },
  {
    idea: 'asks a follow-up question instead of reading on',
    lines: ['- Gliders are quiet.', '- Runways are long.'],
    expected: [
      ['', 'Gliders are quiet.'],
      ['What else should we know?', 'Runways are long.'],
    ],
  },
  {
    idea: 'never asks the same question twice',
    lines: ['Lift depends on airspeed. Lift depends on air density.'],
    expected: [
      ['What does lift depend on?', 'Lift depends on airspeed.'],
      ['What else does lift depend on?', 'Lift depends on air density.'],
    ],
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
    expected: [['What should we know about tape?', 'Low cost. Drives are rare. Also: long life.']],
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

  expect(exchange?.prompt).toBe('Next up: balloons. First, landing. What must the pilot release?');
});

it('does not announce a heading whose opposite the fact is about', () => {
  const facts = createFacts(['# Texts', 'Texts are cheap.', '# Calls out', 'Calls in are free.']);

  const exchanges = planExchanges(facts, 'Roaming', new PhraseBook(0, facts));

  expect(exchanges.at(-1)?.prompt).toBe('');
});

it('names the group that a dose is for when the question does not', () => {
  const facts = createFacts(['# Pediatric use', 'The syrup contains sugar.', 'The maximum dose is 20 mg.']);

  const exchanges = planExchanges(facts, 'Dosage', new PhraseBook(0, facts));

  expect(exchanges.at(-1)?.reply).toBe('On pediatric use: the maximum dose is 20 mg.');
});
