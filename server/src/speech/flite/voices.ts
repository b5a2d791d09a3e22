import type { Speaker } from '../types.ts';
import type { FliteVoice } from './FliteEngine.ts';

export const FLITE_VOICES: Record<Speaker, FliteVoice> = { hostA: 'slt', hostB: 'rms' };

export const FLITE_SAMPLE_RATE = 16_000;
