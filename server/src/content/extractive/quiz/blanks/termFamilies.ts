import { createWordSet } from '../../language/vocabulary.ts';
import { isTerm } from '../text/glossary.ts';
import { isVagueNoun } from '../text/nounPhrases.ts';
import type { Term } from '../text/terms.ts';

const ROLE_NOUNS = createWordSet(`
  administrator analyst architect assessor auditor broker controller coordinator custodian director engineer examiner
  inspector instructor manager manufacturer nurse observer officer official operator owner pharmacist physician pilot
  processor provider sponsor steward supervisor technician therapist trustee
`);
const ORGANIZATION_NOUNS = createWordSet(`
  administration agency association authority board bureau commission committee council court department institute
  office organization union
`);
const PERSON_NOUNS = createWordSet(`
  adult applicant buyer child children client customer doctor employee employer individual member minor organization
  patient people person personnel pic seller staff student team user women worker
`);
const PREPOSITION = / (?:of|in|for|with|on) /;
const DOCUMENT_NOUNS = createWordSet('plan report statement agreement package');
const SUFFIX_FAMILIES: [family: string, pattern: RegExp][] = [
  [
    'drug',
    /\w(?:olol|pril|sartan|statin|dipine|semide|thiazide|parin|farin|oxin|formin|cillin|mycin|micin|cycline|floxacin|azole|azepam|oxetine|lactone|odarone|isone|terol|phine|profen|spirin|glycerin|ytoin|ithium)$/,
  ],
  ['condition', /\w{3}(?:itis|emia|pathy|penia|uria|cardia|pnea|plegia|edema)$/],
  ['enzyme', /\w{2}(?:[lnprt]ase|idase)s?$/],
  ['cell', /\w{3}(?:cyte|phage|phil|blast)s?$|\w cells?$/],
  ['discipline', /\w{3}ology$/],
];

/** Two terms of one family, such as "loop diuretic" and "thiazide diuretic", are the same kind of thing. */
export function listTermFamilies(term: Term): string[] {
  const suffixFamilies = SUFFIX_FAMILIES.filter(([, pattern]) => pattern.test(term.text));
  const families = [findHeadFamily(term), findKindFamily(term), findBrandFamily(term)];
  return [...families.filter((family) => family !== undefined), ...suffixFamilies.map(([family]) => family)];
}

export function isPerson(name: string): boolean {
  const [headPhrase = name] = name.toLowerCase().split(PREPOSITION);
  const headNoun = headPhrase.split(' ').at(-1)?.replace(/s$/, '') ?? '';
  return ROLE_NOUNS.has(headNoun) || PERSON_NOUNS.has(headNoun);
}

export function isTechnicalWord({ text }: Term): boolean {
  return !text.includes(' ') && SUFFIX_FAMILIES.some(([, pattern]) => pattern.test(text));
}

export function isVagueTerm(term: Term): boolean {
  return !isTerm(term.text) || (isVagueNoun(term.headLemma) && !term.isKeyTerm);
}

function findHeadFamily(term: Term): string | undefined {
  if (!term.text.includes(' ') || isVagueTerm(term)) return undefined;
  return `${term.letterCase} ending in ${term.headLemma}`;
}

function findKindFamily({ text, headLemma, letterCase }: Term): string | undefined {
  if (!text.includes(' ')) return undefined;
  if (ROLE_NOUNS.has(headLemma)) return `${letterCase} role`;
  if (DOCUMENT_NOUNS.has(headLemma)) return `${letterCase} document`;
  return letterCase === 'name' && ORGANIZATION_NOUNS.has(headLemma) ? 'organization' : undefined;
}

function findBrandFamily({ text, letterCase }: Term): string | undefined {
  const [firstWord, secondWord] = text.split(' ');
  return letterCase === 'name' && secondWord ? `name starting with ${firstWord}` : undefined;
}
