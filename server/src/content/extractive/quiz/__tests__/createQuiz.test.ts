import { range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { SourceBlock } from '../../../../extraction/types.ts';
import { canCreateQuiz } from '../canCreateQuiz.ts';
import { createQuiz } from '../createQuiz.ts';
import { createStatement } from './fixtures.ts';

function createRequest(texts: string[]) {
  const blocks = texts.map((text, index): SourceBlock => ({
    kind: 'paragraph',
    index,
    pageNumber: null,
    text,
  }));
  const facts = texts.map((text, index) => ({ ...createStatement(text), blockIndexes: [index] }));
  return { lessonFacts: facts, documentFacts: facts, blocks };
}

function countDistinct(texts: string[]) {
  return new Set(texts.map((text) => text.toLowerCase())).size;
}

const SHORT_NOTES = [
  'Digoxin slows the heart rate and strengthens each contraction.',
  'Hold the dose if the apical pulse is below 60 beats per minute.',
  'Low potassium raises the risk of toxicity, which causes yellow vision.',
];

const WORDS =
  `the a an is are of and not called Valve valves pump seals opens rusty liver Type II 0 2 0.5 1,000 mg days
  $5 50% ( ) , : - café 水 constructor non-stop`.split(/\s+/);
const sentenceArbitrary = fc
  .array(fc.constantFrom(...WORDS), { minLength: 3, maxLength: 14 })
  .map((words) => `${words.join(' ')}.`);
const viableRequestArbitrary = fc
  .array(sentenceArbitrary, { minLength: 1, maxLength: 4 })
  .map(createRequest)
  .filter(({ lessonFacts }) => canCreateQuiz(lessonFacts));

describe('createQuiz', () => {
  it('asks four questions on notes of three sentences', () => {
    expect(createQuiz(createRequest(SHORT_NOTES)).map(({ prompt }) => prompt)).toEqual([
      'Digoxin ____ the heart rate and ____ each contraction.',
      'Hold the dose if the apical pulse is below ____ beats per minute.',
      'Low ____ raises the risk of toxicity.',
      'Low potassium raises the risk of toxicity, which causes ____ vision.',
    ]);
  });

  it('cites the block of each tested fact', () => {
    expect(createQuiz(createRequest(SHORT_NOTES)).map(({ blockIndexes }) => blockIndexes)).toEqual([
      [0],
      [1],
      [2],
      [2],
    ]);
  });

  it('asks four questions when most statements test one concept', () => {
    const repeats = range(40).map((index) => `Heparin is reversed by protamine in ward w${index}.`);

    expect(createQuiz(createRequest([...repeats, ...SHORT_NOTES]))).toHaveLength(4);
  });

  it('tests no fact outside the lesson', () => {
    const request = createRequest([...SHORT_NOTES, 'Renew the permit within 30 days.']);

    const quiz = createQuiz({ ...request, lessonFacts: request.lessonFacts.slice(0, 3) });

    expect(quiz.flatMap(({ blockIndexes }) => blockIndexes)).not.toContain(3);
  });

  it('returns the same quiz for the same facts', () => {
    expect(createQuiz(createRequest(SHORT_NOTES))).toEqual(createQuiz(createRequest(SHORT_NOTES)));
  });

  it('returns four concepts whenever canCreateQuiz is true', () => {
    fc.assert(
      fc.property(viableRequestArbitrary, (request) => {
        expect(countDistinct(createQuiz(request).map(({ conceptName }) => conceptName))).toBe(4);
      }),
    );
  });

  it('gives every question four distinct options', () => {
    fc.assert(
      fc.property(viableRequestArbitrary, (request) => {
        const optionCounts = createQuiz(request).map(({ correctOption, distractors }) =>
          countDistinct([correctOption, ...distractors]),
        );

        expect(optionCounts).toEqual([4, 4, 4, 4]);
      }),
    );
  });
});

describe('canCreateQuiz', () => {
  it.each([
    [['The pump moves cold water.'], true],
    [['It is a pump.', 'They are pumps.'], false],
    [[], false],
  ])('judges %j', (texts, expected) => {
    expect(canCreateQuiz(createRequest(texts).lessonFacts)).toBe(expected);
  });

  it('looks past facts that add no word', () => {
    const figures = range(20).map((count) => `It is ${count}.`);

    expect(canCreateQuiz(createRequest([...figures, 'The pump moves cold water.']).lessonFacts)).toBe(true);
  });
});
