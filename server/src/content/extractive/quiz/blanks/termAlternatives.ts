import { sum } from 'es-toolkit';
import { isPluralNoun } from '../../language/vocabulary.ts';
import type { DocumentIndex } from '../indexDocument.ts';
import { isPerson } from '../lexicon/nounKinds.ts';
import { rankBy } from '../rankBy.ts';
import type { NounPhrase } from '../text/nounPhrases.ts';
import { scoreNameSimilarity } from '../text/similarity.ts';
import { listStems } from '../text/stems.ts';
import type { Term } from '../text/terms.ts';

type HiddenTerm = { term: Term; phrase: NounPhrase; document: DocumentIndex };

const AGREEMENT_WEIGHT = 2;
const GENERIC_ROLE = /^(?:member|participant|stakeholder|team|user)s?$/i;

/** "Charge nurse", "nurse" and "charge RN" may all be one person, so only clearly different roles are offered. */
export function listOtherRoles({ term, phrase, document }: HiddenTerm): string[] {
  const people = document.distractorTerms.filter(
    ({ text, letterCase }) => isPerson(text) && letterCase !== 'name',
  );
  const aliases = people.filter(({ text }) => listStems(text)[0] === listStems(term.text)[0]);
  const roles = people
    .filter((role) => ![term, ...aliases].some(({ headLemma }) => headLemma === role.headLemma))
    .filter((role) => (role.isAgent ? !GENERIC_ROLE.test(role.text) : role.text.includes(' ')));
  return rankAlternatives(term, phrase, roles);
}

/** Returns the terms that surely differ from `term`: those of its family, and those that the document contrasts it with. */
export function listSiblingTerms({ term, phrase, document }: HiddenTerm): string[] {
  const siblings = document.distractorTerms.filter(
    (other) =>
      (term.family !== undefined && other.family === term.family) ||
      (hasSameShape(other, term) && document.areContrasted(term.text, other.text)),
  );
  return rankAlternatives(term, phrase, siblings);
}

/** Other phrases with the same noun overlap, as "sterile gloves" and "surgical gloves" do, so only siblings share it. */
export function listSimilarTerms({ term, phrase, document }: HiddenTerm): string[] {
  const others = document.distractorTerms.filter(
    ({ letterCase, headLemma }) => letterCase === term.letterCase && headLemma !== term.headLemma,
  );
  return [...listSiblingTerms({ term, phrase, document }), ...rankAlternatives(term, phrase, others)];
}

/** Prefers terms that look like `term` and are heard about as often. Gives each the number of `phrase`. */
function rankAlternatives(term: Term, phrase: NounPhrase, others: Term[]): string[] {
  const form = isPluralNoun(phrase.head.text) ? 'plural' : 'singular';
  const fittingTerms = others.filter((other) => other[form] !== undefined);
  const rankedTerms = rankBy(fittingTerms, (other) =>
    sum([
      scoreNameSimilarity(term.text, other.text),
      AGREEMENT_WEIGHT * (Number(other.isKeyTerm === term.isKeyTerm) + Number(hasSameShape(other, term))),
      Number(other.isAgent === term.isAgent),
      -Math.abs(Math.log(other.mentionCount / term.mentionCount)),
    ]),
  );
  return rankedTerms.flatMap((other) => other[form] ?? []);
}

function hasSameShape(other: Term, term: Term): boolean {
  const hasSameArticle = !term.singular || !other.singular || other.takesArticle === term.takesArticle;
  return other.letterCase === term.letterCase && hasSameArticle;
}
