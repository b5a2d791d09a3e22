import { minBy } from 'es-toolkit';

const MAX_USE_COUNT = 2;
const PLACEHOLDER = '{}';

/** Hands out the stock phrases of one lesson, none of them more than twice. */
export class PhraseBook {
  private readonly useCounts = new Map<string, number>();

  /** `offset` rotates each list of templates, so that consecutive lessons do not sound alike. */
  constructor(private readonly offset: number) {}

  /** Fills the least used of `templates` with `value`. Returns undefined when all are used up. */
  takePhrase(templates: readonly string[], value = ''): string | undefined {
    const start = this.offset % templates.length;
    const rotated = [...templates.slice(start), ...templates.slice(0, start)];
    const template = minBy(rotated, (candidate) => this.getUseCount(candidate));
    if (template === undefined || this.getUseCount(template) >= MAX_USE_COUNT) return undefined;
    this.useCounts.set(template, this.getUseCount(template) + 1);
    return template.split(PLACEHOLDER).join(value);
  }

  private getUseCount(template: string): number {
    return this.useCounts.get(template) ?? 0;
  }
}
