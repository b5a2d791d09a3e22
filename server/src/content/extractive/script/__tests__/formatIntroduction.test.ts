import { expect, it } from 'vitest';
import { PhraseBook } from '../PhraseBook.ts';
import { formatAgenda, formatWelcome } from '../formatIntroduction.ts';
import { createFacts } from './fixtures.ts';

const facts = createFacts([
  '# Gliders',
  'A glider has no engine.',
  '# Inspect the wings',
  'Ice on the wing causes drag.',
  '# When the wind drops',
  'The pilot must land soon.',
]);

it.each([
  {
    idea: 'leaves out a topic that no fact teaches',
    title: 'Flying',
    topics: ['Gliders', 'Balloons', 'Inspect the wings'],
    expected: "And I'm Theo. We'll cover gliders and how to inspect the wings.",
  },
  {
    idea: 'does not repeat the title',
    title: 'Gliders',
    topics: ['Gliders', 'Inspect the wings'],
    expected: "And I'm Theo. Along the way, we'll cover how to inspect the wings.",
  },
  {
    idea: 'takes headings when the outline has no topics',
    title: 'Flying',
    topics: [],
    expected: "And I'm Theo. We'll cover gliders and how to inspect the wings.",
  },
])('$idea', ({ title, topics, expected }) => {
  expect(formatAgenda({ title, topics, lessonIndex: 0 }, facts, new PhraseBook(0, facts))).toBe(expected);
});

it('names key terms when the lesson has no sections', () => {
  const glossary = createFacts([
    'A lien is a claim against property.',
    'An easement is a right to use land.',
  ]);

  expect(
    formatAgenda({ title: 'Property', topics: [], lessonIndex: 0 }, glossary, new PhraseBook(0, glossary)),
  ).toBe("And I'm Theo. Key terms include lien and easement.");
});

it('joins the two halves of a title with "and"', () => {
  expect(formatWelcome({ title: 'Lift and Drag; Stalls', topics: [], lessonIndex: 1 })).toBe(
    "Welcome to lesson 2: Lift and Drag, and Stalls. I'm Maya.",
  );
});
