import { range, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import * as phrases from '../phrases.ts';
import { predictDurationSec, writeScript } from '../writeScript.ts';
import { createFacts } from './fixtures.ts';

const header = { title: 'Forces of Flight', topics: ['Lift', 'Drag'], lessonIndex: 0 };

describe('a short lesson', () => {
  const facts = createFacts([
    '# Lift',
    'Lift depends on airspeed.',
    '# Drag',
    'Ice on the wing causes drag.',
  ]);
  const { turns, turnIndexByFact } = writeScript(header, facts, []);

  it('says what it covers', () => {
    expect(turns.slice(0, 2).map((turn) => turn.text)).toEqual([
      "Welcome to lesson 1: Forces of Flight. I'm Maya.",
      "And I'm Theo. We'll cover lift and drag.",
    ]);
  });

  it('lets each host answer', () => {
    const answers = turns.filter((turn) => turn.role === 'fact');

    expect(answers.map((turn) => turn.speaker)).toEqual(['hostB', 'hostA']);
  });

  it('asks the listener twice, with a three-second pause before each answer', () => {
    const checks = turns.flatMap((turn, index) => (turn.role === 'answer' ? [turns[index - 1]] : []));

    expect(checks).toMatchObject([
      { role: 'question', pauseAfterSec: 3 },
      { role: 'question', pauseAfterSec: 3 },
    ]);
  });

  it('closes with the takeaways', () => {
    expect(turns.slice(-4).map((turn) => turn.role)).toEqual(['framing', 'recap', 'recap', 'framing']);
  });

  it('records the turn that first teaches each fact', () => {
    expect([...turnIndexByFact.values()]).toEqual([3, 7]);
  });
});

it('replays a fact from its question when the reply leaves out its term', () => {
  const facts = createFacts(['Oliguria: low urine output']);

  const { turns, turnIndexByFact } = writeScript(header, facts, []);

  expect(turns[turnIndexByFact.get(facts[0]) ?? -1]?.text).toBe('What about oliguria?');
});

describe('a lesson with too many facts', () => {
  const facts = createFacts(
    range(120).flatMap((index) => [
      `# Runway ${index}`,
      `The surface looks darker after ${index + 2} days of rain. Many people enjoy the view from the tower.`,
    ]),
  );
  const quizFacts = facts.slice(-1);
  const { turns, turnIndexByFact, durationSec } = writeScript(header, facts, quizFacts);

  it('is condensed to between nine and ten minutes', () => {
    expect(Math.floor(durationSec / 60)).toBe(9);
  });

  it('lasts within 5% of its predicted duration', () => {
    expect(predictDurationSec(header, facts) / durationSec).toBeCloseTo(1, 1);
  });

  it('still teaches the facts of its quiz', () => {
    expect(quizFacts.map((fact) => turnIndexByFact.has(fact))).toEqual([true]);
  });

  it('uses no stock phrase more than twice', () => {
    const transcript = turns.map((turn) => turn.text).join(' ');
    const openings = uniq(
      Object.values(phrases).flatMap((templates) => templates.flatMap((template) => template.split('{}', 1))),
    );

    expect(openings.filter((opening) => transcript.split(opening).length - 1 > 2)).toEqual([]);
  });
});
