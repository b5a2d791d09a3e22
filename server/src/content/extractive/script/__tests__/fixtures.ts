import { createBlocks } from '../../../partition/__tests__/fixtures.ts';
import { extractFacts } from '../../facts/extractFacts.ts';

export function createFacts(lines: string[]) {
  return extractFacts(createBlocks(lines));
}

export function createFact(...lines: string[]) {
  const [fact] = createFacts(lines);
  if (!fact) throw new Error(`lines ${JSON.stringify(lines)} hold no fact`);
  return fact;
}
