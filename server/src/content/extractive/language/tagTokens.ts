import { once } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import model from 'wink-eng-lite-web-model';
import winkNLP from 'wink-nlp';

export interface Token {
  text: string;
  /** The lower-case dictionary form: "be" for "is". */
  lemma: string;
  /** A Universal Dependencies tag, such as NOUN, PROPN, VERB, AUX, ADJ, ADP, DET or NUM. */
  pos: string;
  /** `text` is `source.slice(start, end)`. */
  start: number;
  end: number;
}

const MAX_CACHED_TOKEN_COUNT = 200_000;
const SECOND_WORD_ENDS_IN_S = /^\w+(?<!s|ing) \w+s /;
const CAPITALIZED_FIRST_WORD = /^(?:A(?= (?![=+×−]|(?:is|and|or|has) ))|[A-Z][a-z]+(?![\p{L}\d]))/u;
const EMPHASIZED_WORD = /\b(?:NEVER|ALWAYS|(?:DO )?NOT|MUST|ONLY)\b/g;
const TECHNICAL_WORD =
  /^(?:non|anti|hyper|hypo|pre|post|after|sub|back)[a-z]{3}|(?:ol|ine|ide|one|ase|ibe|mab|ril|grel|arin|statin|sartan|mycin|cillin|azole|atran|xaban|sis|emia|itis|tics?|tions?|ives?|opes?|isms?)$/;
// "New Zealand" and "Class B" are names although their first word is a common one.
const MULTIWORD_NAME =
  /^(?!(?:A|An|The|All|Any|Both|Each|Many|Most|Some|Other|Common|If|In|On|At|For|To|When|Before|After|Under|Vitamin) )\p{L}+[ -](?:(?:of|in|and|or) (?=\S+(?: (?:and )?\p{Lu}|[.,;]|$)))?\p{Lu}(?!\p{Lu})/u;

// One instance for the thread's lifetime: the model throws a RangeError once it has been loaded many times.
const getPipeline = once(() => winkNLP(model, ['pos']));

// wink-nlp exposes its vocabulary only through a document.
const getEmptyDocument = once(() => getPipeline().readDoc(''));

const getTokenCache = once(
  () =>
    new LRUCache<string, Token[]>({
      maxSize: MAX_CACHED_TOKEN_COUNT,
      sizeCalculation: (tokens) => tokens.length + 1,
      memoMethod: runTagger,
    }),
);

/** The result is cached by `text` and shared between callers. */
export function tagTokens(text: string): readonly Token[] {
  return getTokenCache().memo(text);
}

/** Prepares `text` for the middle of a sentence. Names, acronyms and unknown words keep their capital. */
export function decapitalizeSentence(text: string): string {
  if (MULTIWORD_NAME.test(text)) return text;
  return text.replace(CAPITALIZED_FIRST_WORD, (word) => {
    const lowerCaseWord = word.toLowerCase();
    return canBeLowerCase(lowerCaseWord) ? lowerCaseWord : word;
  });
}

/** False when the lower-case `word` may be a name. */
export function canBeLowerCase(word: string): boolean {
  return isCommonWord(word) || (TECHNICAL_WORD.test(word) && getEmptyDocument().isOOV(word));
}

/** `word` is in lower case. */
export function isCommonWord(word: string): boolean {
  return !getEmptyDocument().isOOV(word) && tagTokens(word)[0]?.pos !== 'PROPN';
}

function runTagger(source: string): Token[] {
  const pipeline = getPipeline();
  // The model tags most capitalized words as proper nouns, even at the start of a sentence.
  const input = decapitalizeSentence(source)
    .replaceAll('’', "'")
    .replace(EMPHASIZED_WORD, (word) => word.toLowerCase());
  const tokens = pipeline.readDoc(input).tokens();
  const tags: string[] = tokens.out(pipeline.its.pos);
  // In "Lift depends on speed" the first word is the subject, although it can be a verb.
  const isSecondWordVerb = SECOND_WORD_ENDS_IN_S.test(input) && ['VERB', 'AUX'].includes(tags[1] ?? '');
  if (tags[0] === 'VERB' && isSecondWordVerb) tags[0] = 'NOUN';
  // @ts-expect-error wink-nlp's declaration of its.lemma does not match its own ItsFunction type.
  const lemmas: string[] = tokens.out(pipeline.its.lemma);
  let end = 0;
  return tokens.out().map((text, index) => {
    const start = Math.max(input.indexOf(text, end), end);
    end = start + text.length;
    return {
      text: source.slice(start, end),
      lemma: lemmas[index] ?? text,
      pos: tags[index] ?? 'X',
      start,
      end,
    };
  });
}
