import { availableParallelism } from 'node:os';
import { once, range } from 'es-toolkit';
import { createThreadPool } from '../threads/createThreadPool.ts';
import { joinMp3Clips } from './audio/mp3.ts';
import { loadFliteProgram } from './flite/fliteProgram.ts';
import type { FliteTask } from './flite/synthesizeTurn.ts';
import { FLITE_SAMPLE_RATE } from './flite/voices.ts';
import { TurnScheduler } from './TurnScheduler.ts';
import type { SpeechSynthesizer, SpeechTurn, SynthesisOptions, SynthesizedAudio } from './types.ts';

// A busy thread holds about 80 MB, and the whole process must stay under 1 GB.
const MAX_THREAD_COUNT = 4;
// A small young generation is collected often, which frees each turn's sample buffers promptly.
const YOUNG_GENERATION_SIZE_MB = 2;
// Speech yields the cores to the API and the database. Only Linux sets a priority for a single thread.
const NICE_INCREMENT = process.platform === 'linux' ? 10 : 0;
const WARM_UP_TURN: SpeechTurn = { speaker: 'hostA', text: 'Welcome to lesson 1.', pauseAfterSec: 0 };

/** Speaks English offline. Each turn is normalized, spoken and encoded on a worker thread. */
export class FliteSpeechSynthesizer implements SpeechSynthesizer {
  private readonly pool = createThreadPool<FliteTask, Uint8Array>(
    new URL('./flite/synthesizeTurn', import.meta.url),
    {
      name: 'synthesizeTurn',
      maxThreads: Math.min(availableParallelism(), MAX_THREAD_COUNT),
      niceIncrement: NICE_INCREMENT,
      resourceLimits: { maxYoungGenerationSizeMb: YOUNG_GENERATION_SIZE_MB },
    },
  );
  private readonly scheduler = new TurnScheduler(this.pool.maxThreads);
  private readonly loadProgram = once(loadFliteProgram);

  async synthesizeScript(turns: SpeechTurn[], options: SynthesisOptions): Promise<SynthesizedAudio> {
    const program = await this.loadProgram();
    const clips = await this.scheduler.mapTurns(turns, options, (turn) => this.pool.run({ program, turn }));
    return joinMp3Clips(clips, FLITE_SAMPLE_RATE);
  }

  async warmUp(): Promise<void> {
    const turns = range(this.pool.maxThreads).map(() => WARM_UP_TURN);
    await this.synthesizeScript(turns, { priority: 'low' });
  }

  close(): Promise<void> {
    return this.pool.destroy();
  }
}
