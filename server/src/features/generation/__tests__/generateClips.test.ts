import { describe, expect, vi } from 'vitest';
import { it } from '../../../../test/support/fixtures.ts';

describe('generateClips', () => {
  it('speaks the prompt, a pause and the answer at low priority', async ({ server, user }) => {
    const synthesizeScript = vi.spyOn(server.context.speechSynthesizer, 'synthesizeScript');

    await user.createReadyLesson();

    expect(synthesizeScript.mock.calls[2]).toMatchObject([
      [
        { text: 'Which condition makes a non-selective beta blocker unsafe?', pauseAfterSec: 4 },
        { text: 'Asthma' },
        { text: 'Non-selective beta blockers can narrow the airways, so they are avoided in asthma.' },
      ],
      { priority: 'low' },
    ]);
  });
});
