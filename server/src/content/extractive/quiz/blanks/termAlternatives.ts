import { sum, uniq } from 'es-toolkit';
import { isPluralNoun } from '../../language/vocabulary.ts';
import type { DocumentIndex } from '../indexDocument.ts';
import { areOpposites } from '../lexicon/opposites.ts';
import { rankBy } from '../rankBy.ts';
import type { NounPhrase } from '../text/nounPhrases.ts';
import { scoreNameSimilarity } from '../text/similarity.ts';
import { listTermFamilies } from '../text/termFamilies.ts';
import type { Term } from '../text/terms.ts';

const KEY_TERM_WEIGHT = 2;
const LAST_WORD = /\p{L}+$/u;

export function listSiblingTerms(term: Term, document: DocumentIndex): Term[] {
  const siblings = listTermFamilies(term).flatMap((family) => document.termsByFamily.get(family) ?? []);
  return rankAlternatives(term, uniq(siblings));
}

/** Includes the terms that the document mentions only once. */
export function listSameHeadTerms(term: Term, document: DocumentIndex): Term[] {
  return rankAlternatives(term, document.termsByHead.get(term.headLemma) ?? []);
}

/** Returns "uncontrolled airspace" for "controlled airspace", if the document mentions it. */
export function listOppositeTerms(term: Term, document: DocumentIndex): Term[] {
  const sameHeadTerms = term.text.includes(' ') ? (document.termsByHead.get(term.headLemma) ?? []) : [];
  return sameHeadTerms.filter((other) => areOpposites(getFirstWord(term), getFirstWord(other)));
}

export function listSameShapeTerms(term: Term, hasArticle: boolean, document: DocumentIndex): Term[] {
  const sameShapeTerms = document.distractorTerms.filter(
    (other) => other.letterCase === term.letterCase && (other.isPlural || other.takesArticle === hasArticle),
  );
  return rankAlternatives(term, sameShapeTerms);
}

/** Returns the texts of the `terms` that have, or can be given, the grammatical number of `phrase`. */
export function inflectLike({ head }: NounPhrase, terms: Term[]): string[] {
  const isPlural = isPluralNoun(head.text);
  return terms
    .filter((term) => term.isPlural === isPlural || term.headLemma === head.lemma)
    .map((term) => (term.isPlural === isPlural ? term.text : term.text.replace(LAST_WORD, head.text)));
}

/** Prefers key terms that look like `term` and that the listener hears about as often. */
function rankAlternatives(term: Term, others: Term[]): Term[] {
  return rankBy(others, (other) =>
    sum([
      scoreNameSimilarity(term.text, other.text),
      KEY_TERM_WEIGHT * Number(other.isKeyTerm),
      -Math.abs(Math.log(other.mentionCount / term.mentionCount)),
    ]),
  );
}

function getFirstWord({ text }: Term): string {
  return text.slice(0, text.indexOf(' ')).toLowerCase();
}
