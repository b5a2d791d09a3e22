import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createDocument } from '../../partition/__tests__/fixtures.ts';
import { createLesson } from '../createLesson.ts';
import { createOutline } from '../createOutline.ts';
import { createLessonRequests, SHORT_NOTES } from './fixtures.ts';

describe('createLesson', () => {
  it('leaves out a fact with a quantity that the text of its block lacks', () => {
    const document = createDocument(SHORT_NOTES);
    const prompt = 'What is the dose?';
    document.blocks.push({
      kind: 'question',
      index: document.blocks.length,
      pageNumber: null,
      text: `${prompt} 0.5 mg`,
      prompt,
      answer: '5 mg',
      distractors: [],
    });
    const outline = createOutline({ document, fallbackTitle: null, examName: null });

    const [lesson] = outline ? createLessonRequests(document, outline).map(createLesson) : [];

    expect(lesson?.turns.filter(({ text }) => text.includes('5 mg'))).toEqual([]);
  });

  it.each([
    ['a parenthesis separates a number from its unit', ['The nurse gives 5 (e.g. small) mg of cold syrup.']],
    [
      'a content word is part of a unit',
      ['Discontinue the drug if clearance falls below 30 mL/minute/1.73 m²'],
    ],
    [
      'the fourth content word follows 20,000 characters of facts',
      [
        ...range(700).map((index) => `The pump is at ${index} and it is cold.`),
        'The valve moves warm water.',
      ],
    ],
  ])('asks four questions when %s', (_, lines) => {
    const document = createDocument(lines);
    const outline = createOutline({ document, fallbackTitle: null, examName: null });

    const [lesson] = outline ? createLessonRequests(document, outline).map(createLesson) : [];

    expect(lesson?.questions).toHaveLength(4);
  });
});
