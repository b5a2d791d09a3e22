import { uniq } from 'es-toolkit';
import { listKinds } from '../lexicon/nounKinds.ts';

const CAPITALS = /\b[A-Z]{3,6}\b/g;

/** Returns the abbreviations in `text` that name an organization, by their full name or else by WordNet. */
export function findAgencies(text: string, fullNames: Map<string, string>): string[] {
  const abbreviations = uniq(text.match(CAPITALS) ?? []);
  return abbreviations.filter((name) => listKinds(fullNames.get(name) ?? name).includes('organization'));
}
