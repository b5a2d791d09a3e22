import { expect, it } from 'vitest';
import { createBlocks } from '../../../partition/__tests__/fixtures.ts';
import { extractFacts } from '../extractFacts.ts';

function extractTexts(lines: string[]) {
  return extractFacts(createBlocks(lines)).map((fact) => fact.text);
}

it('leaves out the text between the blanks of a sample', () => {
  const lines = [
    'A manual must name the product.',
    'The [product name] boils water.',
    'The lid opens with a red button.',
    'Clean the [product name] weekly.',
    'Store the [product name] upright.',
    'Write to [company address] for parts.',
    'A manual must be in English.',
  ];

  expect(extractTexts(lines)).toEqual(['A manual must name the product.', 'A manual must be in English.']);
});

it('keeps the text between two insertions in quotations', () => {
  const lines = ['He saw [his own] car.', 'Theft requires intent.', 'She took [her own] coat.'];

  expect(extractTexts(lines)).toEqual(['Theft requires intent.']);
});
