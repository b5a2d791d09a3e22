import { createWordSet } from '../../language/vocabulary.ts';

// Words that sound at home in any technical or official name. For each initial, the most versatile comes first.

export const NAME_ADJECTIVES = createWordSet(`
  advanced automatic basic central critical direct digital extended external federal functional general global hybrid
  integrated internal joint local limited minimum multiple national normal operational official primary preventive
  qualified regional relative standard special technical temporary unified universal variable virtual wide
`);

export const NAME_NOUNS = createWordSet(`
  access assessment agency baseline board control certification command council data document device evaluation
  emergency equipment facility function guidance group hazard handling information inspection index knowledge limit
  load management monitoring method module network notice operation office officer order performance program plan
  provider quality response resource report system service standard testing training transfer unit utility
  verification value warning
`);
