import { createArtworkStrokes } from '../artwork';

const COURSE_ID = '0b9d6c1e-52f4-4a37-9c80-1d2e3f4a5b60';

it('draws the same strokes for the same course id', () => {
  expect(createArtworkStrokes(COURSE_ID)).toEqual(createArtworkStrokes(COURSE_ID));
});

it('draws different strokes for ids that differ in one character', () => {
  expect(createArtworkStrokes(COURSE_ID.replace(/0$/, '1'))).not.toEqual(createArtworkStrokes(COURSE_ID));
});

it('alternates nine dots between the bottom and the top', () => {
  const dotPositions = createArtworkStrokes(COURSE_ID).map(({ dotY, tailY }) => (dotY > tailY ? 'B' : 'T'));

  expect(dotPositions.join('')).toBe('BTBTBTBTB');
});
