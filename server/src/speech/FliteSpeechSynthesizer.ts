import { availableParallelism } from 'node:os';
import { createThreadPool } from '../threads/createThreadPool.ts';
import { joinMp3Clips } from './audio/mp3.ts';
import { FLITE_SAMPLE_RATE } from './flite/voices.ts';
import { TurnScheduler } from './TurnScheduler.ts';
import type { SpeechSynthesizer, SpeechTurn, SynthesisOptions, SynthesizedAudio } from './types.ts';

// A busy thread holds about 100 MB, and the whole process must stay under 1 GB.
const MAX_THREAD_COUNT = 4;

/** Speaks English offline. Each turn is normalized, spoken and encoded on a worker thread. */
export class FliteSpeechSynthesizer implements SpeechSynthesizer {
  private readonly pool = createThreadPool<SpeechTurn, Uint8Array>(
    new URL('./flite/synthesizeTurn', import.meta.url),
    {
      name: 'synthesizeTurn',
      maxThreads: Math.min(availableParallelism(), MAX_THREAD_COUNT),
    },
  );
  private readonly scheduler = new TurnScheduler(this.pool.maxThreads);

  async synthesizeScript(turns: SpeechTurn[], options: SynthesisOptions): Promise<SynthesizedAudio> {
    const clips = await this.scheduler.mapTurns(turns, options, (turn) => this.pool.run(turn));
    return joinMp3Clips(clips, FLITE_SAMPLE_RATE);
  }

  close(): Promise<void> {
    return this.pool.destroy();
  }
}
