import PQueue from 'p-queue';
import type { SpeechTurn, SynthesisOptions } from './types.ts';

const QUEUE_PRIORITIES: Record<SynthesisOptions['priority'], number> = { normal: 1, low: 0 };

/**
 * Shares a fixed concurrency among scripts. A script has at most `concurrency + 1` turns in the shared queue:
 * enough to fill every slot and claim the next free one ahead of a low-priority turn, and few enough that a
 * new script starts within one round.
 */
export class TurnScheduler {
  private readonly sharedQueue: PQueue;

  constructor(private readonly concurrency: number) {
    this.sharedQueue = new PQueue({ concurrency });
  }

  /** Resolves with the results in the order of `turns`. The first failure cancels the turns not yet started. */
  async mapTurns<Result>(
    turns: SpeechTurn[],
    options: SynthesisOptions,
    processTurn: (turn: SpeechTurn) => Promise<Result>,
  ): Promise<Result[]> {
    const cancellation = new AbortController();
    const processUnlessCancelled = (turn: SpeechTurn): Promise<Result> => {
      cancellation.signal.throwIfAborted();
      return processTurn(turn);
    };
    const submitTurn = (turn: SpeechTurn): Promise<Result> =>
      this.sharedQueue.add(() => processUnlessCancelled(turn), {
        priority: QUEUE_PRIORITIES[options.priority],
      });

    // The longest turns go first, so that no slot idles while a long last turn finishes.
    const scriptQueue = new PQueue({ concurrency: this.concurrency + 1, autoStart: false });
    const results = turns.map((turn) =>
      scriptQueue.add(() => submitTurn(turn), { priority: turn.text.length }),
    );
    scriptQueue.start();
    try {
      return await Promise.all(results);
    } finally {
      cancellation.abort();
    }
  }
}
