import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { TurnScheduler } from '../TurnScheduler.ts';
import type { SynthesisOptions } from '../types.ts';
import { createTurns } from './audioUtilities.ts';

/** A script is written as its turns' texts, separated by spaces. The turn "fail" throws. */
function createScheduler(concurrency: number) {
  const scheduler = new TurnScheduler(concurrency);
  const startedTexts: string[] = [];
  const runScript = (script: string, priority: SynthesisOptions['priority'] = 'normal') =>
    scheduler.mapTurns(createTurns(...script.split(' ')), { priority }, async ({ text }) => {
      startedTexts.push(text);
      await yieldToEventLoop();
      if (text === 'fail') throw new Error('Synthesis failed');
      return text.toUpperCase();
    });
  return { runScript, startedTexts };
}

describe('TurnScheduler', () => {
  it('returns the results in the order of the turns', async () => {
    const { runScript } = createScheduler(2);

    expect(await runScript('a ccc bb')).toEqual(['A', 'CCC', 'BB']);
  });

  it('starts the longest turns first', async () => {
    const { runScript, startedTexts } = createScheduler(2);

    await runScript('a ccc bb');

    expect(startedTexts).toEqual(['ccc', 'bb', 'a']);
  });

  it('interleaves a new script with an earlier one', async () => {
    const { runScript, startedTexts } = createScheduler(1);

    await Promise.all([runScript('a1 a2 a3 a4 a5'), runScript('b1 b2')]);

    expect(startedTexts).toEqual(['a1', 'a2', 'b1', 'b2', 'a3', 'a4', 'a5']);
  });

  it('holds low-priority turns while a normal turn is pending', async () => {
    const { runScript, startedTexts } = createScheduler(1);

    await Promise.all([runScript('low1 low2', 'low'), runScript('a1 a2 a3')]);

    expect(startedTexts).toEqual(['low1', 'a1', 'a2', 'a3', 'low2']);
  });

  it('skips the waiting turns of a failed script', async () => {
    const { runScript, startedTexts } = createScheduler(1);

    await Promise.allSettled([runScript('fail a2 a3 a4'), runScript('b1', 'low')]);

    expect(startedTexts).not.toContain('a3');
  });

  it('completes other scripts when one fails', async () => {
    const { runScript } = createScheduler(1);

    const results = await Promise.allSettled([runScript('fail a2'), runScript('b1 b2')]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });
});
