import type { Fact } from '../facts/types.ts';
import { canBeLowerCase, tagTokens } from '../language/tagTokens.ts';
import { createWordSet } from '../language/vocabulary.ts';
import { capitalizeSentence } from '../language/words.ts';
import { hasInnerCapital, lowerTitleCase } from '../questions/lowerTitleCase.ts';
import { countOccurrences } from './countOccurrences.ts';

/** A label repeats the capitals of a heading, so it says nothing about how the author writes a word. */
const LABEL = /^(?:For [^,:.]{1,80},|[^:.]{1,80}:)/;
const MID_SENTENCE_WORD = /(?<=[\p{L}\d,][ -])\p{L}+/gu;
const FIRST_WORD = /^(?!The|An?\b)[A-Z][a-z]+\b(?! [A-Z][a-z])/;
const PLURAL_ENDING = /(?<=\p{L}{3})s$/u;
const ARTICLE_BEFORE = /\b(the|an?) $/i;
/** Notes capitalize ordinary words freely, whereas a name is seldom written in lower case. */
const MIN_LOWER_CASE_SHARE = 0.25;
const ARTICLE_WINDOW_LENGTH = 5;
const PHRASE_END =
  /^(?:[.,;]| (?:is|are|was|has|can|may|must|should|will|in|to|that|which|with|and|or)\b| \(| [^a-z])/;
const HAS_DETERMINER = /^(?:an?|the|how|your|each|all|some|other|no|\S+['’]s)\b/i;
const NEEDS_DEFINITE_ARTICLE =
  /^(?:(?:two|three|four|five|six|seven|eight|nine|ten) \S+ |(?:key |main )?(?!\w+ing )[a-z]{4,} (?:of|between) |key \w+s (?:for|on) )/i;
/** In the singular, these nouns need an article. */
const COUNT_NOUNS = createWordSet(`
  act approach area convention curve cycle equation formula framework function glossary guideline interval law lifecycle limit list
  mechanism method model period phase plan policy principle procedure process program rate ratio requirement role rule
  stage statistic step strategy structure system team test theorem theory tier
`);
const POSTMODIFIER = / (?:for|of|in|on|with|during|to) .*/;
const NUMBERED_NAME = /(?:^| )\d+ /;

/** Knows how the text of one lesson writes its terms, and formats a heading or label in the same way. */
export class LessonUsage {
  private readonly prose: string;
  private readonly lowerCaseProse: string;
  private readonly wordCounts: Map<string, number>;

  constructor(facts: Fact[]) {
    this.prose = facts.map(({ text }) => text.replace(LABEL, '')).join('\n');
    this.lowerCaseProse = this.prose.toLowerCase();
    const words = this.prose.match(MID_SENTENCE_WORD) ?? [];
    this.wordCounts = countOccurrences(words.map(createKey));
  }

  /** Formats a heading or label for the middle of a sentence: "the ideal gas law" for "Ideal Gas Law". */
  formatPhrase(name: string): string {
    const phrase = this.matchCase(name);
    const article = HAS_DETERMINER.test(phrase) ? undefined : this.chooseArticle(phrase);
    return article ? `${article} ${phrase}` : phrase;
  }

  matchCase(name: string): string {
    const isName = hasInnerCapital(name) && this.isWrittenAsName(name);
    return lowerTitleCase(name, (word) => !isName && this.isOrdinaryWord(word));
  }

  /** Writes the first word of `fact`, where `text` repeats it, as the lesson does inside a sentence: "Python". */
  matchFirstWord(text: string, fact: Fact): string {
    const word = FIRST_WORD.exec(fact.text)?.[0];
    if (word === undefined) return text;
    const lowerCaseWord = word.toLowerCase();
    const replaceWord = (from: string, to: string): string =>
      text.replace(new RegExp(`(?<=^| )${from}\\b`), to);
    if (this.countWord(lowerCaseWord) === 0)
      return this.countWord(word) > 0 ? replaceWord(lowerCaseWord, word) : text;
    return this.countWord(word) === 0 && !text.startsWith(word) ? replaceWord(word, lowerCaseWord) : text;
  }

  private isOrdinaryWord(word: string): boolean {
    const [lowerCaseCount, capitalCount] = [this.countWord(word), this.countWord(capitalizeSentence(word))];
    if (lowerCaseCount + capitalCount === 0) return canBeLowerCase(word);
    return lowerCaseCount / (lowerCaseCount + capitalCount) > MIN_LOWER_CASE_SHARE;
  }

  private isWrittenAsName(name: string): boolean {
    return this.prose.includes(` ${name}`) && !this.prose.includes(name.toLowerCase());
  }

  private countWord(word: string): number {
    return this.wordCounts.get(createKey(word)) ?? 0;
  }

  private chooseArticle(phrase: string): string | undefined {
    const articles = this.listArticlesBefore(phrase.toLowerCase());
    const usedArticles = articles.filter((article) => article !== undefined);
    if (usedArticles.length > articles.length / 2)
      return usedArticles.includes('the') ? 'the' : usedArticles[0];
    const headPhrase = phrase.replace(POSTMODIFIER, '').toLowerCase();
    const isCountable =
      COUNT_NOUNS.has(headPhrase.split(' ').at(-1) ?? '') &&
      !NUMBERED_NAME.test(phrase) &&
      tagTokens(headPhrase)[0]?.pos !== 'VERB';
    return isCountable || NEEDS_DEFINITE_ARTICLE.test(phrase) ? 'the' : undefined;
  }

  /** Has one entry for each use of `phrase` as a whole noun phrase, and not as in "the risk assessment results". */
  private listArticlesBefore(phrase: string): (string | undefined)[] {
    const parts = this.lowerCaseProse.split(phrase);
    return parts
      .slice(0, -1)
      .filter((_part, index) => PHRASE_END.test(parts[index + 1] ?? ''))
      .map((part) => ARTICLE_BEFORE.exec(part.slice(-ARTICLE_WINDOW_LENGTH))?.[1]);
  }
}

/** A singular and its plural share a key. */
function createKey(word: string): string {
  return word.replace(PLURAL_ENDING, '');
}
