import { describe, expect, it } from 'vitest';
import { normalizeForFlite } from '../../normalization/normalizeForFlite.ts';
import { FliteEngine } from '../FliteEngine.ts';
import { loadFliteProgram } from '../fliteProgram.ts';

const program = await loadFliteProgram();
const engine = new FliteEngine(program);

describe('FliteEngine', () => {
  it.each([
    ['50 µg', 'f ih f t iy m ay k r ow g r ae m z'],
    ['CO₂', 's iy ow t uw'],
    ['3–5 days', 'th r iy t ax f ay v d ey z'],
    ['< 9', 'l eh s dh ae n n ay n'],
    ['Stage IV', 's t ey jh f ao r'],
    ['IV push', 'ay v iy p uh sh'],
    ['option A is', 'aa p sh ax n ey ih z'],
    ['AWS', 'ey d ah b ax l y uw eh s'],
    ['café', 'k ax f ey'],
    ['do\0not', 'd uw n aa t'],
  ])('speaks %j as /%s/', (text, expected) => {
    const { phones } = engine.speakText(normalizeForFlite(text), 'slt');

    expect(phones).toBe(`pau ${expected} pau`);
  });

  it('speaks a run of 400 dots as one pause', () => {
    const { phones } = engine.speakText(normalizeForFlite(`Dose${'.'.repeat(400)}9`), 'slt');

    expect(phones).toBe('pau d ow s pau n ay n pau');
  });

  it('produces the same audio whatever it spoke before', () => {
    const expected = new FliteEngine(program).speakText('hello.', 'slt');
    engine.speakText('check the pulse for one full minute before you give the first dose of the day.', 'rms');

    const { wavFile } = engine.speakText('hello.', 'slt');

    expect(Buffer.compare(wavFile, expected.wavFile)).toBe(0);
  });

  it('recovers from a crash', () => {
    expect(() => engine.speakText(`dose${'.'.repeat(400)}`, 'slt')).toThrow();

    expect(engine.speakText('nine', 'slt').phones).toBe('pau n ay n pau');
  });
});
