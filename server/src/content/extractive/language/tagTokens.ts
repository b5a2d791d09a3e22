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

const getPipeline = once(() => winkNLP(model, ['pos']));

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

function runTagger(source: string): Token[] {
  const pipeline = getPipeline();
  const tokens = pipeline.readDoc(source).tokens();
  const tags = tokens.out(pipeline.its.pos);
  // @ts-expect-error wink-nlp's declaration of its.lemma does not match its own ItsFunction type.
  const lemmas: string[] = tokens.out(pipeline.its.lemma);
  let end = 0;
  return tokens.out().map((text, index) => {
    const start = Math.max(source.indexOf(text, end), end);
    end = start + text.length;
    return { text, lemma: lemmas[index] ?? text, pos: tags[index] ?? 'X', start, end };
  });
}
