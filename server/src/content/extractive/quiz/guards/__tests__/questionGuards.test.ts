import { describe, expect, it } from 'vitest';
import { isFair, narrowsOptions } from '../questionGuards.ts';

const wording = {
  prompt: 'What flows one way through a wire?',
  correctOption: 'Direct current',
  distractors: ['Eddy current', 'Leakage current', 'Ripple current'],
};

describe('isFair', () => {
  it.each([
    ['a prompt that shares no word with the options', {}],
    ['a prompt that shares a word with every option', { prompt: 'Which current flows one way?' }],
  ])('accepts %s', (_, change) => {
    expect(isFair({ ...wording, ...change })).toBe(true);
  });

  it.each([
    ['a prompt that shares a root with the answer alone', { prompt: 'What flows in one direction?' }],
    ['a prompt with the abbreviation of the answer', { prompt: 'What does a DC motor run on?' }],
    [
      'a prompt that spells out the answer',
      { prompt: 'What is a light emitting diode?', correctOption: 'LED' },
    ],
    [
      'a prompt with the number of the answer',
      { prompt: 'Which unit gives level 2 care?', correctOption: 'Ward 2' },
    ],
    ['a prompt without content', { prompt: 'It is ____.' }],
    ['an answer much longer than the others', { correctOption: 'Steady and smooth direct current' }],
    ['two distractors', { distractors: ['Eddy current', 'Ripple current'] }],
    ['a repeated option', { distractors: ['Eddy current', 'eddy current.', 'Ripple current'] }],
  ])('rejects %s', (_, change) => {
    expect(isFair({ ...wording, ...change })).toBe(false);
  });
});

describe('narrowsOptions', () => {
  it.each([
    ['Direct current', true],
    ['Eddy currents', true],
    ['Electricity', false],
  ])('judges the topic "%s"', (topic, expected) => {
    expect(narrowsOptions({ ...wording, prompt: topic })).toBe(expected);
  });
});
