import { minBy } from 'es-toolkit';
import type { Fact } from '../facts/types.ts';
import { canBeLowerCase } from '../language/tagTokens.ts';

const MAX_USE_COUNT = 2;
const PLACEHOLDER = '{}';
const CAPITALIZED_WORD = /(?<![\p{L}\d])(?:\p{Lu}\p{Ll}+|^A)(?![\p{L}\d])/gu;
const INNER_CAPITAL = / \p{Lu}\p{Ll}/u;
const MID_SENTENCE_WORD = /(?<=[\p{L}\d,][ -])\p{L}+/gu;

/** Hands out the stock phrases of one lesson, none of them more than twice. */
export class PhraseBook {
  private readonly useCounts = new Map<string, number>();
  private readonly lessonText: string;
  private readonly wordCounts = new Map<string, number>();

  /** `offset` rotates each list of templates, so that consecutive lessons do not sound alike. */
  constructor(
    private readonly offset: number,
    facts: Fact[],
  ) {
    this.lessonText = facts.map((fact) => fact.text).join('\n');
    for (const [word] of this.lessonText.matchAll(MID_SENTENCE_WORD)) incrementCount(this.wordCounts, word);
  }

  /** Fills the least used of `templates` with `value`. Returns undefined when all are used up. */
  takePhrase(templates: readonly string[], value = ''): string | undefined {
    const start = this.offset % templates.length;
    const available = [...templates.slice(start), ...templates.slice(0, start)].filter(
      (candidate) => this.useCounts.get(candidate) !== MAX_USE_COUNT,
    );
    const template = minBy(available, (candidate) => this.useCounts.get(candidate) ?? 0);
    if (template === undefined) return undefined;
    incrementCount(this.useCounts, template);
    return template.split(PLACEHOLDER).join(value);
  }

  /** Lowers the capitals of a heading or term, except in words that the lesson's text capitalizes too. */
  matchCase(phrase: string): string {
    if (INNER_CAPITAL.test(phrase) && this.lessonText.includes(phrase)) return phrase;
    return phrase.replace(CAPITALIZED_WORD, (word) => {
      const lowerCaseWord = word.toLowerCase();
      const balance = (this.wordCounts.get(lowerCaseWord) ?? 0) - (this.wordCounts.get(word) ?? 0);
      return balance > 0 || (balance === 0 && canBeLowerCase(lowerCaseWord)) ? lowerCaseWord : word;
    });
  }
}

function incrementCount(counts: Map<string, number>, key: string): void {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}
