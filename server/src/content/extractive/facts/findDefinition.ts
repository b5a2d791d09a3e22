import { parseClause, type Clause } from '../language/parseClause.ts';
import { decapitalizeSentence, tagTokens } from '../language/tagTokens.ts';
import { createWordSet } from '../language/vocabulary.ts';
import { countWords, removeParentheticals, trimPunctuation } from '../language/words.ts';
import type { DefinitionFact } from './types.ts';

type Definition = Pick<DefinitionFact, 'term' | 'definition'>;

const DEFINING_VERB =
  /^(?:(?:is|are) defined as|refers? to|means(?! that)|(?:occurs|happens)(?= when )|(?:is|are)(?: (?:generally|simply|essentially))?(?= (?:an?|any|the) (?!(?:\S+ ){0,2}(?:same|only|most|best|main|first|good|great|key|common|major|important|critical|essential|result|member)\b))) /;
const NAMING_VERB = /^(?:is|are) (?:\w+ly |often )?(?:called|known as|termed|referred to as) (?=[^,;:]+$)/;
const TERM_TAGS = createWordSet('NOUN PROPN ADJ VERB PUNCT NUM');
/** "Shock is an emergency and must be treated" and "X is a Y if…" state a rule and define nothing. */
const SECOND_CLAUSE = /^(?:(?!that|which|who)\S+ )+(?:if|when|and (?:must|should|can|is|are|has)) /;
const TERM_DECORATION = /^(?:the (?:term|word) |an? |the )|["“”]/gi;
const ALIAS = /, also (?:called|known as) [^,]{1,40},/;
/** "In law, a tort is…" limits a definition to a field, whereas "In winter, a coat is…" states a case. */
const FIELD_OPENER =
  /^In (?:this context|(?:\w+ )?(?:law|\w+ics|\w+ology|chemistry|medicine|computing|finance|accounting))$/;
const MAX_TERM_TOKEN_COUNT = 6;
/** A shorter subject of "is called" is another name: "The patella is called the kneecap". */
const MIN_DESCRIPTION_WORD_COUNT = 3;
const DESCRIPTIVE_WORD =
  /\b(?:first|second|next|last|most|best|main|primary|only|other|one|usual|purpose|goal|aim|reason|result|key|problem|answer|exception|example|following|concern|difference)\b|,/i;

/** Finds the term that `sentence` defines, as its subject or after "is called". */
export function findDefinition(sentence: string): Definition | undefined {
  const clause = parseClause(sentence.replace(ALIAS, ''));
  if (!clause || (clause.opener !== '' && !FIELD_OPENER.test(clause.opener))) return undefined;
  const verbPhrase = trimPunctuation(`${clause.verb.text} ${clause.predicate}`);
  const found = NAMING_VERB.test(verbPhrase)
    ? readNaming(clause.subject, verbPhrase)
    : readDefining(clause, verbPhrase);
  const term = found?.term.replace(TERM_DECORATION, '') ?? '';
  return found && isTerm(term) ? { term, definition: found.definition } : undefined;
}

function readNaming(subject: string, verbPhrase: string): Definition | undefined {
  if (countWords(subject) < MIN_DESCRIPTION_WORD_COUNT) return undefined;
  return {
    term: trimPunctuation(verbPhrase.replace(NAMING_VERB, '').replace(/["”]$/, '')),
    definition: decapitalizeSentence(subject),
  };
}

function readDefining(clause: Clause, verbPhrase: string): Definition | undefined {
  if (clause.adverbs !== '' || SECOND_CLAUSE.test(clause.predicate)) return undefined;
  if (isBareNounDefinition(clause))
    return { term: clause.subject, definition: trimPunctuation(clause.predicate) };
  if (!DEFINING_VERB.test(verbPhrase)) return undefined;
  return { term: clause.subject, definition: verbPhrase.replace(DEFINING_VERB, '') };
}

/** "Angina is chest pain that…" defines its subject with a noun that has no article. */
function isBareNounDefinition({ verb, predicateTokens }: Clause): boolean {
  const end = predicateTokens.findIndex(({ pos }) => pos !== 'NOUN' && pos !== 'ADJ');
  const isQualifiedNoun =
    predicateTokens[end - 1]?.pos === 'NOUN' &&
    ['that', 'to', 'of'].includes(predicateTokens[end]?.text ?? '');
  return ['is', 'are'].includes(verb.text) && isQualifiedNoun;
}

function isTerm(term: string): boolean {
  const name = removeParentheticals(term);
  if (name === '' || DESCRIPTIVE_WORD.test(name)) return false;
  const tokens = tagTokens(name);
  return tokens.length <= MAX_TERM_TOKEN_COUNT && tokens.every(({ pos }) => TERM_TAGS.has(pos));
}
