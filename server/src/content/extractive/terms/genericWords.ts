import { createWordSet } from '../language/vocabulary.ts';

/** Modifiers that describe or count a thing without naming a kind of it. */
const DESCRIPTIVE_WORDS = createWordSet(`
  acceptable accurate actual additional adequate applicable appropriate associated available bad best better certain
  clear complete comprehensive considerable consistent corresponding current designated desired detailed different
  easy effective efficient enough entire essential excellent existing few fewer following further given good great
  greater important intended interesting key least less likely main many more most much multiple necessary new next numerous other
  overall own particular possible potential previous proper reasonable recent related relevant required respective
  resulting same selected several significant similar simple single specific such sufficient suitable timely typical
  useful usual various whole term one correct organizational primary proposed responsible safe
`);

/** Nouns so general that two phrases ending in one need not be the same kind of thing. */
const VAGUE_NOUNS = createWordSet(`
  ability activity amount approach area aspect basis case change concept condition consideration detail effect effort
  element example fact factor form idea information issue kind level lot manner matter need number one option part
  people period place point problem purpose range reason result role set situation term thing time type use value
  variety way work year facility individual organization person
`);

export function isVagueNoun(lemma: string): boolean {
  return VAGUE_NOUNS.has(lemma);
}

export function isDescriptiveWord(word: string): boolean {
  return DESCRIPTIVE_WORDS.has(word.toLowerCase());
}
