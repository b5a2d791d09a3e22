import { capitalizeSentence } from '../../language/words.ts';
import { countRepeatedRoots } from '../guards/distractorGuards.ts';
import { listNameSubstitutes } from '../lexicon/nameWords.ts';

/**
 * Returns three wrong versions of `name`, or none. Two words take two values each, so that no word is more
 * frequent among the options than its substitute.
 */
export function varyName(name: string, { keepsInitials }: { keepsInitials: boolean }): string[] {
  const words = name.split(' ');
  const [first, ...others] = words.flatMap((word, index) =>
    listSubstitutes(word, name)
      .filter((substitute) => !keepsInitials || substitute.startsWith(word.charAt(0)))
      .map((substitute) => ({ index, substitute })),
  );
  const second = others.find(
    ({ index, substitute }) => index !== first?.index && substitute !== first?.substitute,
  );
  if (!first || !second) return [];
  const variant = words.with(first.index, first.substitute);
  return [variant, ...[words, variant].map((base) => base.with(second.index, second.substitute))].map(
    (variantWords) => variantWords.join(' '),
  );
}

function listSubstitutes(word: string, name: string): string[] {
  return listNameSubstitutes(word.toLowerCase())
    .filter((substitute) => countRepeatedRoots(name, substitute) === 0)
    .map((substitute) => (word === word.toLowerCase() ? substitute : capitalizeSentence(substitute)));
}
