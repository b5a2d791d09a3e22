import { minBy, once } from 'es-toolkit';
import type { Fact } from '../facts/types.ts';
import { LessonUsage } from './LessonUsage.ts';

const MAX_USE_COUNT = 2;
const PLACEHOLDER = '{}';

/** Provides the stock phrases of one lesson, none of them more than twice. */
export class PhraseBook {
  private readonly getUsage: () => LessonUsage;
  private readonly useCounts = new Map<string, number>();

  /** `offset` rotates each list of templates, so that consecutive lessons do not sound alike. */
  constructor(
    private readonly offset: number,
    facts: Fact[],
  ) {
    // Lazy, because the takeaways of an outline seldom need it.
    this.getUsage = once(() => new LessonUsage(facts));
  }

  get usage(): LessonUsage {
    return this.getUsage();
  }

  /** Fills the least used of `templates` with `value`. Returns undefined when all are used up. */
  takePhrase(templates: readonly string[], value = ''): string | undefined {
    if (templates.length === 0) return undefined;
    const start = this.offset % templates.length;
    const available = [...templates.slice(start), ...templates.slice(0, start)].filter(
      (candidate) => this.useCounts.get(candidate) !== MAX_USE_COUNT,
    );
    const template = minBy(available, (candidate) => this.useCounts.get(candidate) ?? 0);
    if (template === undefined) return undefined;
    this.useCounts.set(template, (this.useCounts.get(template) ?? 0) + 1);
    return template.split(PLACEHOLDER).join(value);
  }
}
