import { uniqBy } from 'es-toolkit';
import { stemmer } from 'stemmer';
import type { Fact } from '../../facts/types.ts';
import { tagTokens, type Token } from '../../language/tagTokens.ts';

export function findKeyWords(facts: Fact[]): { fact: Fact; token: Token }[] {
  const words = facts.flatMap((fact) =>
    tagTokens(fact.text)
      .filter(({ pos }) => ['NOUN', 'PROPN', 'ADJ', 'VERB'].includes(pos))
      .map((token) => ({ fact, token })),
  );
  return uniqBy(words, ({ token }) => stemmer(token.text));
}
