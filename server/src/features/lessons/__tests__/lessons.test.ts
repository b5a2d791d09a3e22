import { describe, expect } from 'vitest';
import { it } from '../../../../test/support/fixtures.ts';

describe('GET /lessons/:id', () => {
  it('gives each segment its start time', ({ lesson }) => {
    expect(lesson.transcript.map((segment) => segment.startSec)).toEqual([
      0, 45, 90, 135, 180, 225, 270, 315,
    ]);
  });

  it('points correctIndex at the right option after shuffling', ({ lesson }) => {
    const correctOptions = lesson.questions.map(({ options, correctIndex }) => options[correctIndex]);

    expect(correctOptions).toEqual(['Apical pulse of 54', 'Asthma', 'Rebound tachycardia', 'A rapid pulse']);
  });

  it('includes each cited passage once', ({ lesson }) => {
    expect(lesson.passages.map((passage) => passage.blockIndex)).toEqual([0, 1, 2, 3]);
  });
});

describe('GET /lessons/:id/audio', () => {
  it('returns a URL whose path ends in .mp3', async ({ user, lesson }) => {
    const { url } = await user.getBody(`/lessons/${lesson.id}/audio`);

    expect(new URL(url).pathname).toMatch(/\.mp3$/);
  });

  it('returns 404 for a lesson that is only outlined', async ({ user }) => {
    const { lessons } = await user.insertCourse();

    const response = await user.api.get(`/lessons/${lessons[0].id}/audio`);

    expect(response.status).toBe(404);
  });
});

describe('GET /questions/:id/audio', () => {
  it('serves the clip of a question', async ({ user, lesson }) => {
    const [question] = lesson.questions;
    const { url } = await user.getBody(`/questions/${question.id}/audio`);

    const clip = await (await fetch(url)).arrayBuffer();

    expect(clip.byteLength).toBe(question.clipByteCount);
  });
});
