import type { SourceBlock } from '../../../../extraction/types.ts';
import { isPluralNoun } from '../../language/vocabulary.ts';
import { removeParentheticals } from '../../language/words.ts';
import { isPerson } from '../lexicon/nounKinds.ts';
import { isTerm } from './glossary.ts';
import type { Term } from './terms.ts';

/** A single word in a heading is as often a surname as a role. */
const PLAIN_NAME = /^(?!.* (?:and|or|of|for|in|to|the) )[\p{L}-]+(?: [\p{L}-]+)+$/iu;
const CAPITALIZED_WORD = /\b\p{Lu}\p{Ll}+/gu;

/** Returns the headings and the run-in labels. A glossary far from a lesson still shows which phrases are terms. */
export function listLabels(blocks: SourceBlock[]): string[] {
  return blocks.flatMap((block) => {
    if (block.kind === 'heading') return block.text;
    return 'label' in block && block.label ? block.label : [];
  });
}

/** Returns the roles among `labels` as terms, since the text around a lesson seldom names four. */
export function listRoleTerms(labels: string[]): Term[] {
  return labels
    .map(removeParentheticals)
    .filter((label) => PLAIN_NAME.test(label) && isTerm(label) && !isPluralNoun(label) && isPerson(label))
    .map((label) => label.replace(CAPITALIZED_WORD, (word) => word.toLowerCase()))
    .map((text) => ({
      text,
      headLemma: text.toLowerCase().split(' ').at(-1) ?? '',
      letterCase: 'lowerCase',
      singular: text,
      plural: `${text}s`,
      takesArticle: true,
      isKeyTerm: true,
      isAgent: true,
      mentionCount: 1,
    }));
}
