import { capitalizeSentence } from '../../language/words.ts';
import { listKinds } from '../lexicon/nounKinds.ts';

/** Formats the question that quotes `description` and has `term` as its answer. */
export function formatDescriptionPrompt(term: string, description: string): string {
  const noun = ['drug', 'person'].find((kind) => listKinds(term).includes(kind));
  const subject = noun === 'person' ? 'Who' : `Which ${noun ?? 'term'}`;
  return `${subject} fits this description: “${capitalizeSentence(description)}”?`;
}
