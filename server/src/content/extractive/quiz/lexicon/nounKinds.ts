import { sumBy, uniq } from 'es-toolkit';
import { createWordSet } from '../../language/vocabulary.ts';
import { isAcronym } from '../../terms/abbreviations.ts';
import { removeArticle } from '../../terms/articles.ts';
import { cacheByText } from '../text/cacheByText.ts';
import { listSenses, type Sense } from './wordNet.ts';

const LEXICOGRAPHER_FILES_BY_KIND = {
  activity: [4, 11, 22],
  organism: [5, 20],
  object: [6],
  property: [7, 19, 23, 24, 25],
  bodyPart: [8],
  concept: [9],
  message: [10],
  group: [14],
  place: [15, 17],
  person: [18],
  asset: [21],
  condition: [12, 26],
  substance: [13, 27],
  time: [28],
};

/** WordNet lacks most drugs, and files the others with tools and machines. */
const KINDS_BY_SUFFIX: [kind: string, suffix: RegExp][] = [
  [
    'drug',
    /\w(?:[oa]lol|pril|itril|sartan|statin|dipine|semide|thiazide|parin|farin|goxin|formin|cillin|m[yi]cin|cycline|floxacin|azole|azepam|oxetine|lactone|odarone|isone|[tu]erol(?<!sterol)|phine|profen|spirin|glycerin|ytoin|ithium|azosin|onidine|[lz]azine|apamil|iazem|grel|xaban|gatran|teplase|utamine|tolamine|rinone|tropine|oxone|caine|ophen|prusside|styramine|mab)$/,
  ],
  ['condition', /\w{3}(?:itis|emia|pathy|penia|uria|cardia|pnea|plegia|edema|toxicity)$/],
  ['enzyme', /\w{2}(?:[lnpt]ase|erase|idase)s?$/],
  ['cell', /\w{3}(?:cyte|ophage|phil|blast)s?$/],
];

/** People whose noun also names a thing, as "server" does, or names a group. */
const PERSON_NOUNS = createWordSet(`
  adult architect broker child children client lead counsel controller custodian director engineer executive individual manager
  manufacturer member minor nurse officer official operator patient people person personnel pic pilot provider staff
  steward team user worker
`);
/** WordNet scatters these among ideas, messages, objects and activities. */
const RECORD_NOUNS = createWordSet(`
  agreement certificate charter checklist contract declaration deed guideline invoice label letter license log
  logbook manual memorandum notice package permit plan policy profile record report statement strategy summary waiver
`);
const ORGANIZATION_NAME =
  /\b(?:Administration|Agency|Association|Authority|Board|Bureau|Centers?|Commission|Committee|Council|Court|Department|Institute|Office|Organi[sz]ation|Society|Union)$/;
const COMPLEMENT = / (?:of|in|for|with|on|to|over|by|from|at|about|under) .*| ?\(.*/i;
const PLURAL_ENDINGS: [ending: RegExp, replacement: string][] = [
  [/(?<!s)s$/, ''],
  [/es$/, ''],
  [/ies$/, 'y'],
];
const USUAL_SENSE_COUNT = 2;
const MAX_RARE_OCCURRENCE_COUNT = 5;

/** Returns what kinds of thing a noun phrase usually names, such as "drug" or "activity"; none when unknown. */
export const listKinds = cacheByText((phrase): string[] => {
  const name = removeArticle(phrase).replace(COMPLEMENT, '');
  const head = name.split(/[ -]/).at(-1) ?? '';
  const suffixKind = findKindBySuffix(head);
  if (suffixKind) return [suffixKind];
  if (ORGANIZATION_NAME.test(name)) return ['organization'];
  if (listBaseForms(head).some((form) => PERSON_NOUNS.has(form))) return ['person'];
  if (listBaseForms(head).some((form) => RECORD_NOUNS.has(form))) return ['record'];
  if (isAcronym(head))
    return listSenses(head.toLowerCase()).map(getKind).join() === 'group' ? ['organization'] : [];

  const senses = [name, head].map(listNounSenses).find(({ length }) => length > 0) ?? [];
  const kinds = senses.map(getKind);
  if (kinds.length > 0 && kinds.every((kind) => kind === 'person')) return ['person'];
  const usualKinds = kinds.filter((kind) => kind !== 'person').slice(0, USUAL_SENSE_COUNT);
  const isActionNoun =
    head.endsWith('ing') || (head.endsWith('ation') && kinds.includes('activity') && !isEverydayWord(head));
  return uniq(isActionNoun ? ['activity', ...usualKinds] : usualKinds);
});

export function findKindBySuffix(word: string): string | undefined {
  return KINDS_BY_SUFFIX.find(([, suffix]) => suffix.test(word))?.[0];
}

export function isPerson(phrase: string): boolean {
  return listKinds(phrase).includes('person');
}

/** True for a single word that general English uses often, which is unlikely to be a term of the field. */
export const isEverydayWord = cacheByText((text): boolean => {
  const senses = text.includes(' ') ? [] : listBaseForms(text).flatMap(listSenses);
  return sumBy(senses, ({ occurrenceCount }) => occurrenceCount) > MAX_RARE_OCCURRENCE_COUNT;
});

function listBaseForms(text: string): string[] {
  const lowerCaseText = text.toLowerCase();
  const singulars = PLURAL_ENDINGS.map(([ending, replacement]) => lowerCaseText.replace(ending, replacement));
  return uniq([...singulars, lowerCaseText]);
}

export function listNounSenses(text: string): Sense[] {
  return listBaseForms(text)
    .flatMap(listSenses)
    .filter(({ isNoun }) => isNoun);
}

function getKind({ lexicographerFile }: Sense): string {
  const entries = Object.entries(LEXICOGRAPHER_FILES_BY_KIND);
  return entries.find(([, files]) => files.includes(lexicographerFile))?.[0] ?? 'concept';
}
