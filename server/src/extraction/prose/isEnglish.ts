import { francAll } from 'franc-min';

const ENGLISH_FUNCTION_WORDS = new Set(
  'the and of to with for that are from this not or by if when which be it at than after before'.split(' '),
);
// German, Dutch, French, Spanish, Portuguese and Italian, without words that are also English abbreviations.
const FOREIGN_FUNCTION_WORDS = new Set(
  'der das und ist nicht ein eine mit von zu den bei het een van zijn le la les des est une du dans pour de el los las que y en del por una para se não uma os di che della il sono'.split(
    ' ',
  ),
);
const MIN_ENGLISH_WORD_RATIO = 0.04;
const MIN_FOREIGN_WORD_RATIO = 0.1;
const MIN_ENGLISH_TRIGRAM_SCORE = 0.8;

/**
 * Trigram detection takes terse notes full of Latin and Greek terms for a Romance language, so function words
 * decide first. Text with none is English unless its trigrams are far from English.
 */
export function isEnglish(text: string): boolean {
  const words = text.toLowerCase().match(/\p{L}+/gu) ?? [];
  const letters = words.join('');
  if (letters.replace(/[a-z]/g, '').length > letters.length / 2) return false;

  const englishCount = words.filter((word) => ENGLISH_FUNCTION_WORDS.has(word)).length;
  const foreignCount = words.filter(
    (word) => FOREIGN_FUNCTION_WORDS.has(word) || /[ß-ɏḀ-ỿ]/.test(word),
  ).length;
  if (foreignCount > Math.max(englishCount, words.length * MIN_FOREIGN_WORD_RATIO)) return false;
  if (englishCount >= words.length * MIN_ENGLISH_WORD_RATIO) return true;
  return francAll(text).some(
    ([language, score]) => language === 'und' || (language === 'eng' && score >= MIN_ENGLISH_TRIGRAM_SCORE),
  );
}
