import { describe, expect, it } from 'vitest';
import { scoreDistractor } from '../scoreDistractor.ts';
import { indexTexts } from './fixtures.ts';

describe('scoreDistractor', () => {
  it.each([
    ['is listed with the answer', 'chisel', 'lathe', ['Buy a mallet or a chisel.', 'Oil the lathe.']],
    ['names the same kind of thing', 'chisel', 'tinnitus', ['Oil the chisel.', 'Avoid tinnitus.']],
    ['the document uses', 'chisel', 'lathe', ['Oil the chisel.']],
    ['is no everyday word', 'chisel', 'table', ['Oil the chisel.', 'A table is a stand.']],
    ['abbreviates the same kind of thing', 'CNC', 'CQP', ['Use a carbide notching chisel (CNC), not a CQP.']],
  ])('prefers a term that %s', (_, betterTerm, worseTerm, texts) => {
    const document = indexTexts(texts);

    expect(scoreDistractor(betterTerm, 'mallet', document)).toBeGreaterThan(
      scoreDistractor(worseTerm, 'mallet', document),
    );
  });
});
