import { expect, it } from 'vitest';
import { createTableRowFacts, hasIndependentColumns, hasSubjectColumn } from '../createTableRowFacts.ts';

function speakRow(row: Record<string, string>) {
  const cells = Object.entries(row).map(([header, value]) => ({ header, value }));
  return createTableRowFacts(cells, { blockIndexes: [0], headingPath: [] }).map((fact) => fact.text);
}

it.each([
  [
    { Drug: 'Morphine', Onset: '5 minutes', Peak: '20 minutes' },
    'For morphine, the onset is 5 minutes and the peak is 20 minutes.',
  ],
  [{ Reaction: 'Rash', Aspirin: '9%', Placebo: '2%' }, 'Rash: 9% for Aspirin and 2% for Placebo.'],
  [{ Feature: 'Valves', Veins: 'Yes', Arteries: 'No' }, 'Valves: for veins, yes; for arteries, no.'],
  [
    { Symptom: 'The engine is rough', Remedy: 'Apply heat' },
    'Symptom: the engine is rough. Remedy: apply heat.',
  ],
  [{ Drug: 'Morphine', Signs: 'Nausea, itching' }, 'For morphine, the signs include nausea and itching.'],
  [{ Drug: 'Morphine', Teaching: 'Avoid alcohol' }, 'Teaching for morphine: avoid alcohol.'],
  [{ Drug: 'Alcohol', Impact: 'Alcohol adds to the sedation' }, 'Alcohol adds to the sedation.'],
  [{ Degree: 'First', Sign: 'Redness' }, 'For first degree, the sign is redness.'],
  [{ Stage: '2', Sign: 'Pain' }, 'For stage 2, the sign is pain.'],
  [
    { 'Side Effects': 'Rash', Drug: '4%', Placebo: '1%' },
    'Rash, among the side effects: 4% for Drug and 1% for Placebo.',
  ],
  [{ Drug: 'Morphine', Onset: '5 minutes', Peak: '—' }, 'For morphine, the onset is 5 minutes.'],
])('speaks %j with its headers', (row, expected) => {
  expect(speakRow(row)).toEqual([expected]);
});

it('leaves out values whose headers do not name them', () => {
  expect(speakRow({ Reaction: 'Rash', '(n=40)': '9%' })).toEqual([]);
});

it('leaves out a row of bare figures', () => {
  expect(speakRow({ Weight: '2.0', Light: '13', Heavy: '19' })).toEqual([]);
});

it.each([
  [['Pros', 'Cons'], true],
  [['Civil law', 'Criminal law'], true],
  [['Landlord', 'You'], true],
  [['Symptom', 'Cause'], false],
  [['Generic name', 'Brand name'], false],
])('finds whether the columns %j are independent: %s', (headers, expected) => {
  expect(hasIndependentColumns(headers.map((header) => ({ header, value: 'text' })))).toBe(expected);
});

it.each([
  [['Drug', 'Notes'], true],
  [['Reflex', '0', '1'], true],
  [['Poison', 'Antidote'], true],
  [['', 'Mitosis', 'Meiosis'], true],
  [['Mitosis', 'Meiosis'], false],
])('finds whether the first of the columns %j is the subject: %s', (headers, expected) => {
  expect(hasSubjectColumn(headers.map((header) => ({ header, value: 'text' })))).toBe(expected);
});
