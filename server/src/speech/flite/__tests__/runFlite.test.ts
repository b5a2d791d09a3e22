import { describe, expect, it } from 'vitest';
import { normalizeForFlite } from '../../normalization/normalizeForFlite.ts';
import { runFlite } from '../runFlite.ts';

describe('runFlite on normalized text', () => {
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
  ])('speaks %j as /%s/', async (text, expected) => {
    const { phones } = await runFlite(normalizeForFlite(text), 'slt');

    expect(phones).toBe(`pau ${expected} pau`);
  });

  it('speaks a run of 400 dots as one pause', async () => {
    const { phones } = await runFlite(normalizeForFlite(`Dose${'.'.repeat(400)}9`), 'slt');

    expect(phones).toBe('pau d ow s pau n ay n pau');
  });
});
