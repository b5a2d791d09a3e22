import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createDocument } from '../../partition/__tests__/fixtures.ts';
import { createLesson } from '../createLesson.ts';
import { createOutline } from '../createOutline.ts';
import { createLessonRequests, SHORT_NOTES } from './fixtures.ts';

const MARKERS = ['', '', '# ', '## ', '- ', '  - ', '1. '];
const AWKWARD_SEGMENTS = [
  'It is heavy.',
  'Dose:',
  '0.5 mg',
  'include:',
  '(',
  '?',
  '\0',
  '\uD800',
  'constructor',
  '$&',
];

const segment = fc.oneof(
  fc.constantFrom(...SHORT_NOTES),
  fc.constantFrom(...AWKWARD_SEGMENTS),
  fc.string({ unit: 'binary' }),
);
const line = fc
  .tuple(fc.constantFrom(...MARKERS), fc.array(segment, { minLength: 1, maxLength: 3 }))
  .map(([marker, segments]) => marker + segments.join(' '));

it('gives four questions for every lesson that it outlines, whatever the text', () => {
  const property = fc.property(fc.array(line, { minLength: 4, maxLength: 12 }), (lines) => {
    const document = createDocument(lines);

    const outline = createOutline({ document, fallbackTitle: null, examName: null });
    const lessons = outline ? createLessonRequests(document, outline).map(createLesson) : [];

    expect(lessons.filter(({ questions }) => questions.length !== 4)).toEqual([]);
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
});
