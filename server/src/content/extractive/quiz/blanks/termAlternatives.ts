import { sum } from 'es-toolkit';
import { isPluralNoun } from '../../language/vocabulary.ts';
import type { DocumentIndex } from '../indexDocument.ts';
import { rankBy } from '../rankBy.ts';
import { scoreDistractor } from '../scoreDistractor.ts';
import type { NounPhrase } from '../text/nounPhrases.ts';
import type { Term } from '../text/terms.ts';

export interface HiddenTerm {
  term: Term;
  phrase: NounPhrase;
  document: DocumentIndex;
}

const SAME_SHAPE_BONUS = 3;
const MENTION_RATIO_WEIGHT = -1.5;

/** Other phrases with the same noun overlap, as "sterile gloves" and "surgical gloves" do, unless the document sets them apart. */
export function listSimilarTerms(hiddenTerm: HiddenTerm): string[] {
  const { term, document } = hiddenTerm;
  const isDistinct = (other: Term): boolean =>
    other.headLemma !== term.headLemma ||
    (isNamed(term) && isNamed(other)) ||
    document.areContrasted(term.text, other.text);
  const others = document.distractorTerms.filter(({ letterCase }) => letterCase === term.letterCase);
  return rankAlternatives(hiddenTerm, others.filter(isDistinct));
}

/** Prefers terms that look like `term` and are heard about as often. Gives each the number of `phrase`. */
export function rankAlternatives({ term, phrase, document }: HiddenTerm, others: Term[]): string[] {
  const form = isPluralNoun(phrase.head.text) ? 'plural' : 'singular';
  const fittingTerms = others.filter((other) => other[form] !== undefined);
  const rankedTerms = rankBy(fittingTerms, (other) =>
    sum([
      scoreDistractor(other.text, term.text, document),
      hasSameShape(other, term) ? SAME_SHAPE_BONUS : 0,
      Number(other.isAgent === term.isAgent),
      MENTION_RATIO_WEIGHT * Math.abs(Math.log(other.mentionCount / term.mentionCount)),
    ]),
  );
  return rankedTerms.flatMap((other) => other[form] ?? []);
}

function isNamed({ isKeyTerm, letterCase }: Term): boolean {
  return isKeyTerm || letterCase === 'name';
}

function hasSameShape(other: Term, term: Term): boolean {
  const hasSameArticle = !term.singular || !other.singular || other.takesArticle === term.takesArticle;
  return other.letterCase === term.letterCase && hasSameArticle;
}
