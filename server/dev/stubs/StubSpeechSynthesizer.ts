import type { SpeechSynthesizer, SpeechTurn, SynthesizedAudio } from '../../src/speech/types.ts';

// One MPEG-2 Layer III frame of silence (16 kHz, mono, 48 kbit/s): a header followed by zeros.
const SILENT_FRAME = Buffer.concat([Buffer.from([0xff, 0xf3, 0x68, 0xc0])], 216);
const FRAME_DURATION_SEC = 0.036;

/** Makes a playable, silent MP3 in which each turn lasts only as long as its pause. */
export class StubSpeechSynthesizer implements SpeechSynthesizer {
  async synthesizeScript(turns: SpeechTurn[]): Promise<SynthesizedAudio> {
    const turnStartSecs: number[] = [];
    let durationSec = 0;
    for (const turn of turns) {
      turnStartSecs.push(durationSec);
      durationSec += turn.pauseAfterSec;
    }
    const frameCount = Math.round(durationSec / FRAME_DURATION_SEC);
    return { mp3: Buffer.alloc(frameCount * SILENT_FRAME.length, SILENT_FRAME), durationSec, turnStartSecs };
  }

  async close(): Promise<void> {}
}
