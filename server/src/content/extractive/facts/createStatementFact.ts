import { isInstruction } from '../language/phraseShape.ts';
import { splitSentences } from '../language/splitSentences.ts';
import { findDefinition } from './findDefinition.ts';
import type { DefinitionFact, FactScope, StatementFact, StatementKind } from './types.ts';

const KIND_CUES: [StatementKind, RegExp][] = [
  [
    'rule',
    /\b(?:must|shall|should|never|always|do not|may not|cannot|required?s?|prohibit\w*|contraindicated|at least|(?:no|not) (?:more|less|later) than|maximum|minimum)\b/i,
  ],
  [
    'contrast',
    /\b(?:unlike|whereas|in contrast|rather than|instead of|differs?|difference between|however)\b/i,
  ],
  [
    'cause',
    /\b(?:because|causes?|caused|leads? to|results? (?:in|from)|due to|therefore|prevents?|increases|reduces)\b|, so /i,
  ],
  ['example', /\b(?:for example|for instance|examples?|such as)\b|\be\.g\./i],
];

const EXAMPLE_HEADING = /^(?:(?:worked )?example|scenario|case study|exercise) ?\d*(?::|$)/i;

export function createStatementFact(text: string, scope: FactScope): StatementFact | DefinitionFact {
  const definition = findDefinition(splitSentences(text)[0] ?? text);
  if (definition) return { ...scope, ...definition, kind: 'definition', text };
  return { ...scope, kind: classifyStatement(text, scope), text };
}

export function classifyStatement(text: string, { headingPath }: FactScope): StatementKind {
  if (headingPath.some((heading) => EXAMPLE_HEADING.test(heading))) return 'example';
  if (isInstruction(splitSentences(text)[0] ?? text)) return 'rule';
  return KIND_CUES.find(([, cue]) => cue.test(text))?.[0] ?? 'statement';
}
