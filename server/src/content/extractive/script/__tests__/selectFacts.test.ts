import { describe, expect, it } from 'vitest';
import { selectFacts } from '../selectFacts.ts';
import { selectHighlights } from '../selectHighlights.ts';
import { createFacts } from './fixtures.ts';

const RULE = 'A pilot must report an accident within 10 days.';
const OTHER_RULE = 'A pilot must renew the license every 24 months.';
const REMARK = 'Many people enjoy flying in the early morning.';

function listTexts(facts: { text: string }[]) {
  return facts.map((fact) => fact.text);
}

describe('selectFacts', () => {
  it('keeps everything that fits, in document order', () => {
    expect(listTexts(selectFacts(createFacts([REMARK, RULE]), [], 100))).toEqual([REMARK, RULE]);
  });

  it('prefers a rule to a remark', () => {
    expect(listTexts(selectFacts(createFacts([REMARK, RULE]), [], 50))).toEqual([RULE]);
  });

  it('keeps a required fact over a better one', () => {
    const facts = createFacts([REMARK, RULE]);

    expect(listTexts(selectFacts(facts, facts.slice(0, 1), 50))).toEqual([REMARK]);
  });

  it('leaves out a repetition within a section', () => {
    expect(listTexts(selectFacts(createFacts([RULE, RULE]), [], 100))).toEqual([RULE]);
  });

  it('prefers a dated event in a lesson on history', () => {
    const DATED = 'The first airport of the city was opened in 1925.';
    const facts = createFacts([
      'The fields were wet for most of the long year.',
      'The roads were poor in most parts of the land.',
      DATED,
    ]);

    expect(listTexts(selectFacts(facts, [], 50))).toEqual([DATED]);
  });

  it('keeps a repetition under another heading', () => {
    const facts = createFacts(['# Gliders', RULE, '# Balloons', RULE]);

    expect(listTexts(selectFacts(facts, [], 100))).toEqual([RULE, RULE]);
  });
});

describe('selectHighlights', () => {
  const DEFINITION = 'A stall is a sudden loss of lift.';
  const EXAMPLE = 'Some aircraft, such as gliders, have no engine.';
  const facts = createFacts([REMARK, RULE, DEFINITION, EXAMPLE, OTHER_RULE]);

  it('takes the three best facts as takeaways', () => {
    expect(listTexts(selectHighlights(facts).takeaways)).toEqual([RULE, DEFINITION, OTHER_RULE]);
  });

  it('passes over a takeaway that is a chain of labels', () => {
    const chained = createFacts([
      'Fuel: reserve: a pilot must land with 45 minutes of it.',
      RULE,
      DEFINITION,
      OTHER_RULE,
    ]);

    expect(listTexts(selectHighlights(chained).takeaways)).toEqual([RULE, DEFINITION, OTHER_RULE]);
  });

  it('takes only the source’s own examples', () => {
    expect(listTexts(selectHighlights(facts).examples)).toEqual([EXAMPLE]);
  });
});
