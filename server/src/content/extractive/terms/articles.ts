const LEADING_ARTICLE = /^(?:an?|the) /i;
const SPELLED_OUT_WORD = /^[A-Z](?:[A-Z\d]|\b)/;
const VOWEL_LETTER_NAME = /^[AEFHILMNORSX]/;
const VOWEL_SOUND = /^(?:[aio](?!ne\b)|e(?!u)|u(?!ni|s[aeu]|ti|r[aei])|hour|honest|8|1[18]\b)/i;

export function chooseIndefiniteArticle(phrase: string): string {
  const vowelPattern = SPELLED_OUT_WORD.test(phrase) ? VOWEL_LETTER_NAME : VOWEL_SOUND;
  return vowelPattern.test(phrase) ? 'an' : 'a';
}

export function removeArticle(text: string): string {
  return text.replace(LEADING_ARTICLE, '');
}
