import { createWordSet } from '../../language/vocabulary.ts';
import { findKindBySuffix, isPerson, listKinds } from '../lexicon/nounKinds.ts';
import type { Term } from './terms.ts';

const ORGANIZATION_NOUNS = createWordSet(`
  administration agency association authority board bureau commission committee council court department institute
  office organization union
`);
const CONCRETE_KINDS = createWordSet('bodyPart condition organism substance');
const DOCUMENT_NOUNS = createWordSet('plan report statement agreement package');

/** Two terms of one family, such as "loop diuretic" and "thiazide diuretic", can stand in the same sentences. */
export function listTermFamilies(term: Term): string[] {
  const families = term.text.includes(' ')
    ? [`${term.letterCase} ending in ${term.headLemma}`, findKindFamily(term), findBrandFamily(term)]
    : [findKindBySuffix(term.text) ?? findConcreteKind(term)];
  return families.filter((family) => family !== undefined);
}

function findKindFamily({ text, headLemma, letterCase }: Term): string | undefined {
  if (isPerson(text)) return `${letterCase} role`;
  if (DOCUMENT_NOUNS.has(headLemma)) return `${letterCase} document`;
  return letterCase === 'name' && ORGANIZATION_NOUNS.has(headLemma) ? 'organization' : undefined;
}

function findBrandFamily({ text, letterCase }: Term): string | undefined {
  return letterCase === 'name' ? `name starting with ${text.split(' ')[0]}` : undefined;
}

function findConcreteKind({ text, isKeyTerm }: Term): string | undefined {
  const [kind = ''] = listKinds(text);
  return isKeyTerm && CONCRETE_KINDS.has(kind) ? kind : undefined;
}
