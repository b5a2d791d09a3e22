import { describe, expect } from 'vitest';
import { it } from '../../../../test/support/fixtures.ts';

async function getAudioUrl(user, lesson) {
  return new URL((await user.getBody(`/lessons/${lesson.id}/audio`)).url);
}

describe('GET /media/:key', () => {
  it('serves the whole file as audio/mpeg without a token', async ({ user, lesson }) => {
    const response = await fetch(await getAudioUrl(user, lesson));

    expect(await response.blob()).toMatchObject({ type: 'audio/mpeg', size: 2_160_000 });
  });

  it.for([
    { range: 'bytes=0-1', status: 206, contentRange: 'bytes 0-1/2160000' },
    { range: 'bytes=2159000-', status: 206, contentRange: 'bytes 2159000-2159999/2160000' },
    { range: 'bytes=9999999-', status: 416, contentRange: 'bytes */2160000' },
  ])('answers Range $range with $status', async ({ range, status, contentRange }, { user, lesson }) => {
    const response = await fetch(await getAudioUrl(user, lesson), { headers: { range } });

    expect([response.status, response.headers.get('Content-Range')]).toEqual([status, contentRange]);
  });

  it.for([
    ['signature', '0'.repeat(64)],
    ['signature', 'é'],
    ['expires', '4102444800'],
  ])('returns 403 when %s is changed to %s', async ([name, value], { user, lesson }) => {
    const url = await getAudioUrl(user, lesson);
    url.searchParams.set(name, value);

    expect((await fetch(url)).status).toBe(403);
  });

  it("returns 403 for another object's signature", async ({ user, lesson }) => {
    const url = await getAudioUrl(user, lesson);
    url.search = new URL((await user.getBody(`/questions/${lesson.questions[0].id}/audio`)).url).search;

    expect((await fetch(url)).status).toBe(403);
  });

  it('returns 403 after 2 hours', async ({ server, user, lesson }) => {
    const url = await getAudioUrl(user, lesson);
    server.clock.advanceTime({ hours: 2 });

    expect((await fetch(url)).status).toBe(403);
  });
});
