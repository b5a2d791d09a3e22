import { describe, expect, it } from 'vitest';
import { createFacts } from '../../__tests__/fixtures.ts';
import { PhraseBook } from '../../PhraseBook.ts';
import { planExchanges } from '../../planExchanges.ts';
import { planRecallChecks } from '../planRecallChecks.ts';
import { formatRecallCheck } from '../formatRecallCheck.ts';

/** Formats the check that ends each part, where a part is a list of source lines. */
function formatChecks(...partLines: string[][]) {
  const partFacts = partLines.map(createFacts);
  const phraseBook = new PhraseBook(0, partFacts.flat());
  const parts = partFacts.map((facts) => planExchanges(facts, 'Flying', phraseBook));
  return planRecallChecks(parts, []).map((check) => check && formatRecallCheck(check, phraseBook));
}

describe('wording', () => {
  it.each([
    [
      'Report an accident within 10 days.',
      'Report an accident within how many days?',
      'Report an accident within 10 days.',
    ],
    [
      'The usual adult dose for a mild headache is 500 mg.',
      'The usual adult dose for a mild headache is how many milligrams?',
      '500 mg. The usual adult dose for a mild headache is 500 mg.',
    ],
    [
      'In 1903 the brothers flew a glider.',
      'When did the brothers fly a glider?',
      'In 1903 the brothers flew a glider.',
    ],
    [
      'A lien is a legal claim against property.',
      'What do we call a legal claim against property?',
      'The answer is a lien.',
    ],
    ['Lift depends on airspeed.', 'What does lift depend on?', 'Lift depends on airspeed.'],
    [
      'Antibiotics do not treat viruses.',
      'Do antibiotics treat viruses?',
      'No. Antibiotics do not treat viruses.',
    ],
    ['Oliguria: low urine output', 'Which term goes with "low urine output"?', 'The answer is oliguria.'],
    ['Calcium: 9 to 10.5 mg/dL', 'What figure did we give for calcium?', '9 to 10.5 mg/dL.'],
    ['Gliders are quiet.', 'How does this sentence end: "Gliders are…"?', 'Gliders are quiet.'],
    ['Loop diuretics lower potassium.', 'What do loop diuretics do?', 'Loop diuretics lower potassium.'],
  ])('checks %j', (line, question, answer) => {
    expect(formatChecks([line])).toEqual([{ question, answer }]);
  });

  it('answers with the whole fact when the short answer would change its quantity', () => {
    const line = 'The usual adult dose for a mild headache is 5 mg per kg.';

    expect(formatChecks([line])[0]?.answer).toBe(line);
  });

  it('hides an ending that the lesson mentions again', () => {
    const [check] = formatChecks([
      'Student pilots often get lost near the fuel depot.',
      'The fuel depot is red.',
      'Runways are long.',
    ]);

    expect(check?.question).toBe('How does this sentence end: "Student pilots often get lost near the…"?');
  });

  it('asks for an abbreviation that the lesson uses again', () => {
    const [check] = formatChecks([
      'Crews often forget about the emergency locator transmitter (ELT).',
      'The ELT is orange.',
    ]);

    expect(check).toEqual({ question: 'What does ELT stand for?', answer: 'Emergency locator transmitter.' });
  });

  it('names the topic of a short question', () => {
    const [check] = formatChecks(['# Digoxin', 'Hold the dose if the pulse is slow.']);

    expect(check?.question).toBe('Think back to digoxin. When should you hold the dose?');
  });
});

describe('choice', () => {
  const RULE = 'Report an accident within 10 days.';
  const REMARK = 'Gliders are quiet.';

  it('prefers a fact with a definite answer', () => {
    expect(formatChecks([REMARK, RULE])[0]?.answer).toBe(RULE);
  });

  it('prefers a question with a short answer', () => {
    const [check] = formatChecks([
      'A flight plan includes the route that the pilot intends to follow and the time of arrival at each airport.',
      'Ice causes drag.',
    ]);

    expect(check?.question).toBe('What does ice cause?');
  });

  it('does not ask a question that two facts answer differently', () => {
    const [check] = formatChecks([
      'Lift depends on airspeed.',
      'Lift depends on density.',
      'Ice causes drag.',
    ]);

    expect(check?.question).toBe('What does ice cause?');
  });

  it('leaves out a third check that is poor', () => {
    const checks = formatChecks([RULE], ['Renew the license every 24 months.'], [REMARK]);

    expect(checks.map((check) => check !== undefined)).toEqual([true, true, false]);
  });
});
