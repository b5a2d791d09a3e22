import { parseClause, type Clause } from '../language/parseClause.ts';
import { splitSentences } from '../language/splitSentences.ts';
import { createWordSet } from '../language/vocabulary.ts';
import { trimPunctuation } from '../language/words.ts';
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

const DEFINING_VERB =
  /^(?:(?:is|are) defined as|refers? to|means(?! that)|(?:is|are)(?= (?:an?|any|the) (?!(?:\S+ )?(?:same|only|most|best|main|first|good|great|key|common|major|important|critical|essential|result|member)\b))) /;
const TERM_TAGS = createWordSet('NOUN PROPN ADJ VERB PUNCT NUM');
/** "Shock is an emergency and must be treated" and "X is a Y if…" state a rule and define nothing. */
const SECOND_CLAUSE = /^(?:(?!that|which|who)\S+ )+(?:if|when|and (?:must|should|can|is|are|has)) /;
const ARTICLE = /^(?:an?|the) /i;
const MAX_TERM_TOKEN_COUNT = 6;
const DESCRIPTIVE_WORD =
  /\b(?:first|second|next|last|most|best|main|primary|only|other|one|usual|purpose|goal|reason|result|key|problem|answer|exception|example|following)\b|,/i;

export function createStatementFact(text: string, scope: FactScope): StatementFact | DefinitionFact {
  const [firstSentence = text] = splitSentences(text);
  const definition = findDefinition(firstSentence);
  if (definition) return { ...scope, ...definition, kind: 'definition', text };
  const isInstruction = parseClause(firstSentence)?.subject === '';
  const kind = isInstruction ? 'rule' : KIND_CUES.find(([, cue]) => cue.test(text))?.[0];
  return { ...scope, kind: kind ?? 'statement', text };
}

/** "Angina is chest pain that…" defines its subject with a noun that has no article. */
function isBareNounDefinition({ verb, predicateTokens }: Clause): boolean {
  const end = predicateTokens.findIndex(({ pos }) => pos !== 'NOUN' && pos !== 'ADJ');
  const isQualifiedNoun =
    predicateTokens[end - 1]?.pos === 'NOUN' &&
    ['that', 'to', 'of'].includes(predicateTokens[end]?.text ?? '');
  return ['is', 'are'].includes(verb.text) && isQualifiedNoun;
}

function findDefinition(sentence: string): Pick<DefinitionFact, 'term' | 'definition'> | undefined {
  const clause = parseClause(sentence);
  if (!clause || clause.opener !== '' || clause.adverbs !== '' || SECOND_CLAUSE.test(clause.predicate))
    return undefined;
  const verbPhrase = `${clause.verb.text} ${clause.predicate}`;
  const term = clause.subject.replace(ARTICLE, '');
  const termTokens = clause.subjectTokens.slice(term === clause.subject ? 0 : 1);
  const isTerm =
    term !== '' &&
    termTokens.length <= MAX_TERM_TOKEN_COUNT &&
    termTokens.every(({ pos }) => TERM_TAGS.has(pos)) &&
    !DESCRIPTIVE_WORD.test(term);
  if (!isTerm) return undefined;
  if (isBareNounDefinition(clause)) return { term, definition: trimPunctuation(clause.predicate) };
  if (!DEFINING_VERB.test(verbPhrase)) return undefined;
  return { term, definition: trimPunctuation(verbPhrase.replace(DEFINING_VERB, '')) };
}
