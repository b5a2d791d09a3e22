import { expect, it } from 'vitest';
import { createBlocks } from '../../../partition/__tests__/fixtures.ts';
import { extractFacts } from '../../facts/extractFacts.ts';
import { askAboutFact } from '../askAboutFact.ts';

it.each([
  [['A lien is a claim against property.'], 'What is a lien?'],
  [['Torque refers to a turning force.'], 'What does torque mean?'],
  [['Easement: a right to use land'], 'What does easement mean?'],
  [['# Morphine', '- Antidote: naloxone'], 'What is the antidote for morphine?'],
  [['There are two kinds of drag:', '- Induced', '- Parasite'], 'What are the two kinds of drag?'],
  [['The pilot checks these items:', '- Fuel', '- Oil'], 'Which items does the pilot check?'],
  [['The nurse gives insulin in two steps:', '1. Test.', '2. Inject.'], 'How does the nurse give insulin?'],
  [['# Narcotics', '- Examples: morphine and codeine'], 'Can you give examples for narcotics?'],
  [['# Five rights', '- Right drug', '- Right dose'], undefined],
  [['Calcium: 9 to 10.5 mg/dL'], undefined],
])('asks about %j: %s', (lines, expected) => {
  const [question] = extractFacts(createBlocks(lines)).flatMap(askAboutFact);

  expect(question?.text).toBe(expected);
});

it('asks who has a responsibility', () => {
  const cells = [
    { header: 'Task', value: 'Refueling' },
    { header: 'Primary responsibility', value: 'Captain' },
  ];

  const [question] = askAboutFact({ kind: 'tableRow', cells, text: '', blockIndexes: [0], headingPath: [] });

  expect(question?.text).toBe('Who has primary responsibility for refueling?');
});
