import { francAll } from 'franc-min';

const ENGLISH_FUNCTION_WORDS = new Set(
  'the and of to with for that are from this not or by if when which it than after before'.split(' '),
);
// German, Dutch, French, Spanish, Portuguese and Italian, without words that are also English abbreviations.
const FOREIGN_FUNCTION_WORDS = new Set(
  'der das und ist nicht ein eine mit von zu den bei het een van zijn le la les des est une du dans pour de el los las que y en del por una para se não uma os di che della il sono'.split(
    ' ',
  ),
);
const ACCENTED_LETTER = /[ß-ɏḀ-ỿ]/;
const SAMPLE_LENGTH = 30_000;
const MIN_ENGLISH_WORD_RATIO = 0.03;
const MIN_FOREIGN_WORD_RATIO = 0.1;
const MIN_ENGLISH_TRIGRAM_SCORE = 0.72;

/**
 * Trigram detection takes terse notes full of Latin and Greek terms for a Romance language, so function words
 * decide first. Text with too few is English unless its trigrams are far from English.
 */
export function isEnglish(text: string): boolean {
  const words =
    text
      .slice(0, SAMPLE_LENGTH)
      .toLowerCase()
      .match(/\p{L}+/gu) ?? [];
  const letters = words.join('');
  if (letters.replace(/[a-z]/g, '').length > letters.length / 2) return false;

  const englishRatio = measureWordRatio(words, (word) => ENGLISH_FUNCTION_WORDS.has(word));
  const foreignRatio = measureWordRatio(
    words,
    (word) => FOREIGN_FUNCTION_WORDS.has(word) || ACCENTED_LETTER.test(word),
  );
  if (foreignRatio > Math.max(englishRatio, MIN_FOREIGN_WORD_RATIO)) return false;
  if (englishRatio >= MIN_ENGLISH_WORD_RATIO) return true;
  return francAll(text).some(
    ([language, score]) => language === 'und' || (language === 'eng' && score >= MIN_ENGLISH_TRIGRAM_SCORE),
  );
}

/** One word, however often it occurs, can be a coincidence, as in "de facto" and "de jure". */
function measureWordRatio(words: string[], isCounted: (word: string) => boolean): number {
  const countedWords = words.filter(isCounted);
  return new Set(countedWords).size > 1 ? countedWords.length / words.length : 0;
}
