import { availableParallelism } from 'node:os';
import { retry } from 'es-toolkit';
import type { SpeechCreateParams } from 'openai/resources/audio/speech';
import { isEnglish } from '../extraction/prose/isEnglish.ts';
import { EndpointClient, EndpointError, type EndpointOptions } from '../modelEndpoint/EndpointClient.ts';
import { createThreadPool, startThreads } from '../threads/createThreadPool.ts';
import type { TurnRecording } from './audio/encodeTurn.ts';
import { joinMp3Clips } from './audio/mp3.ts';
import { cleanText } from './normalization/cleanText.ts';
import { expandNotation } from './normalization/expandNotation.ts';
import { splitText } from './splitText.ts';
import { TurnScheduler } from './TurnScheduler.ts';
import type { SpeechSynthesizer, SpeechTurn, SynthesisOptions, SynthesizedAudio } from './types.ts';

interface HttpSpeechOptions extends EndpointOptions {
  model: string;
  voiceA: string;
  voiceB: string;
}

const MAX_INPUT_LENGTH = 4096;
const MAX_CONCURRENT_TURN_COUNT = 16;
const MAX_ENCODER_THREAD_COUNT = 4;
const INVALID_AUDIO_RETRY_COUNT = 2;
const DEFAULT_TIMEOUT_MS = 60_000;
const OUTPUT_SAMPLE_RATE = 24_000;

/** Speaks through an OpenAI-compatible `POST /audio/speech` endpoint, one request for each turn. */
export class HttpSpeechSynthesizer implements SpeechSynthesizer {
  private readonly client: EndpointClient;
  private readonly scheduler = new TurnScheduler(MAX_CONCURRENT_TURN_COUNT);
  private readonly encoderPool = createThreadPool<TurnRecording, Uint8Array>(
    new URL('./audio/encodeTurn', import.meta.url),
    { name: 'encodeTurn', maxThreads: Math.min(availableParallelism(), MAX_ENCODER_THREAD_COUNT) },
  );

  constructor(private readonly options: HttpSpeechOptions) {
    this.client = new EndpointClient({ timeoutMs: DEFAULT_TIMEOUT_MS, ...options });
  }

  async synthesizeScript(turns: SpeechTurn[], options: SynthesisOptions): Promise<SynthesizedAudio> {
    // expandNotation inserts English words, so any other language keeps its symbols for the model to read.
    const normalizeText = isEnglish(turns.map((turn) => turn.text).join(' ')) ? expandNotation : cleanText;
    const clips = await this.scheduler.mapTurns(turns, options, (turn) =>
      retry(() => this.synthesizeTurn({ ...turn, text: normalizeText(turn.text) }), {
        retries: INVALID_AUDIO_RETRY_COUNT,
        // The client has already retried a failed request.
        shouldRetry: (error) => !(error instanceof EndpointError),
      }),
    );
    return joinMp3Clips(clips, OUTPUT_SAMPLE_RATE);
  }

  warmUp(): Promise<void> {
    return startThreads(this.encoderPool, this.encoderPool.maxThreads);
  }

  close(): Promise<void> {
    this.client.close();
    return this.encoderPool.destroy();
  }

  private async synthesizeTurn({ speaker, text, pauseAfterSec }: SpeechTurn): Promise<Uint8Array> {
    const { model, voiceA, voiceB } = this.options;
    const voice = speaker === 'hostA' ? voiceA : voiceB;
    const wavFiles: Uint8Array[] = [];
    for (const input of splitText(text, MAX_INPUT_LENGTH)) {
      const body: SpeechCreateParams = { model, voice, input, response_format: 'wav' };
      wavFiles.push(await this.client.postJson('audio/speech', body));
    }
    return this.encoderPool.run({ wavFiles, pauseAfterSec, outputSampleRate: OUTPUT_SAMPLE_RATE });
  }
}
