import { formatBytes, formatCount, formatDuration, formatMinutes, joinDetails } from '../format';

describe('formatCount', () => {
  it.each([
    [0, '0 lessons'],
    [1, '1 lesson'],
    [1200, '1,200 lessons'],
  ])('formats %d as "%s"', (count, expected) => {
    expect(formatCount(count, 'lesson')).toBe(expected);
  });

  it('uses an irregular plural', () => {
    expect(formatCount(2, 'quiz', 'quizzes')).toBe('2 quizzes');
  });
});

describe('formatDuration', () => {
  it.each([
    [-2, '0:00'],
    [250.9, '4:10'],
    [3725, '1:02:05'],
  ])('formats %d seconds as "%s"', (durationSec, expected) => {
    expect(formatDuration(durationSec)).toBe(expected);
  });
});

describe('formatMinutes', () => {
  it.each([
    [0, '0 min'],
    [0.2, '1 min'],
    [6.4, '6 min'],
    [59.6, '1 h'],
    [95, '1 h 35 min'],
  ])('formats %d minutes as "%s"', (minutes, expected) => {
    expect(formatMinutes(minutes)).toBe(expected);
  });
});

describe('formatBytes', () => {
  it.each([
    [0, '0 B'],
    [2_240_000, '2.2 MB'],
    [48_200_000, '48 MB'],
  ])('formats %d bytes as "%s"', (byteCount, expected) => {
    expect(formatBytes(byteCount)).toBe(expected);
  });
});

describe('joinDetails', () => {
  it('omits absent parts', () => {
    expect(joinDetails(['6:05', false, null, 'Quiz 4/4'])).toBe('6:05 · Quiz 4/4');
  });
});
