import { describe, expect, it } from 'vitest';
import { findMeasure, nameAspect, nameDuty } from '../conceptName.ts';

describe('nameAspect', () => {
  it.each([
    ['Digoxin is held below 60 beats.', '60 beats', 'Digoxin: 60 beats'],
    ['Inspection of pressurized steel fuel tanks takes 8 hours.', '8 hours', 'Inspection: 8 hours'],
  ])('names the subject and the aspect of "%s"', (sentence, aspect, expected) => {
    expect(nameAspect(sentence, aspect)).toBe(expected);
  });
});

describe('findMeasure', () => {
  it('keeps a compound unit whole', () => {
    expect(findMeasure('Infuse at 20 mg/min.', { start: 10, end: 12 })).toBe('20 mg/min');
  });
});

describe('nameDuty', () => {
  it('names the role and what it acts on', () => {
    expect(nameDuty('The foreman signs the safety checklist.', { start: 4, end: 11 })).toBe(
      'Foreman: safety checklist',
    );
  });
});
