export const SPEAKERS = ['hostA', 'hostB'] as const;

export type Speaker = (typeof SPEAKERS)[number];

export interface SpeechTurn {
  speaker: Speaker;
  /** The written form. The synthesizer normalizes it for speech. */
  text: string;
  /** Silence after the turn, in addition to the usual gap between turns. */
  pauseAfterSec: number;
}

export interface SynthesizedAudio {
  mp3: Buffer;
  durationSec: number;
  /** The start time of each turn in `mp3`, in the order of the turns. */
  turnStartSecs: number[];
}

export interface SynthesisOptions {
  /** Turns of a 'low' script wait while any turn of a 'normal' script is pending. */
  priority: 'normal' | 'low';
}

export interface SpeechSynthesizer {
  synthesizeScript(turns: SpeechTurn[], options: SynthesisOptions): Promise<SynthesizedAudio>;
  /** Loads in advance what the first call would otherwise wait for. */
  warmUp?(): Promise<void>;
  close(): Promise<void>;
}
