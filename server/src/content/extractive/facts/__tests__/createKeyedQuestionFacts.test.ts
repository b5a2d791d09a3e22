import { expect, it } from 'vitest';
import { createKeyedQuestionFacts } from '../createKeyedQuestionFacts.ts';

function speakQuestion(prompt: string, answer: string) {
  const facts = createKeyedQuestionFacts(
    { prompt, answer, distractors: ['Glass'] },
    { blockIndexes: [0], headingPath: [] },
  );
  return facts.map((fact) => fact.text);
}

it.each([
  ['Which of the following is a conductor?', 'What is a conductor? Copper.'],
  ['Which of the following metals is red?', 'Which metal is red? Copper.'],
  ['Which is softer, copper or iron?', 'Which is softer, copper or iron? Copper.'],
  ['House wiring is made of', 'House wiring is made of: copper.'],
])('speaks %j without its options', (prompt, expected) => {
  expect(speakQuestion(prompt, 'Copper')).toEqual([expected]);
});

it.each([
  ['Which of the following is NOT an insulator?', 'Copper'],
  ['What is part 3 in figure 2?', 'A fuse'],
  ['What conducts?', 'All of the above'],
])('leaves out %j answered by %j', (prompt, answer) => {
  expect(speakQuestion(prompt, answer)).toEqual([]);
});

it.each([
  ['Copper; Silver', 'What conducts? Copper and silver.'],
  ['No; only metal', 'What conducts? No; only metal.'],
])('speaks the answer %j', (answer, expected) => {
  expect(speakQuestion('What conducts?', answer)).toEqual([expected]);
});

it.each([
  ['Which of the following drugs can reverse morphine?', 'Naloxone', 'Which drug can reverse morphine?'],
  ['Which of the following drugs can thin blood?', 'Heparin; Warfarin', 'Which drugs can thin blood?'],
  ['Which of the following are required for a will?', 'Two witnesses', 'What is required for a will?'],
])('makes %j agree with the answer %j', (prompt, answer, expected) => {
  const [fact] = createKeyedQuestionFacts(
    { prompt, answer, distractors: [] },
    { blockIndexes: [0], headingPath: [] },
  );

  expect(fact?.prompt).toBe(expected);
});
