import { expect, it } from 'vitest';
import { parseClause } from '../parseClause.ts';

it.each([
  ['The pilot must yield.', '', 'The pilot', 'must'],
  ['Check the apical pulse.', '', '', 'Check'],
  ['Never give potassium by push.', '', '', 'give'],
  ['Test results are confidential.', '', 'Test results', 'are'],
  ['If the pulse is slow, hold the dose.', 'If the pulse is slow', '', 'hold'],
  ['In 1903 the brothers flew a glider.', 'In 1903', 'the brothers', 'flew'],
  ['A client who takes a statin reports pain.', '', 'A client who takes a statin', 'reports'],
  ['Data stored on tape is encrypted.', '', 'Data stored on tape', 'is'],
  ['Warfarin blocks vitamin K.', '', 'Warfarin', 'blocks'],
  ['Beta blockers slow the heart.', '', 'Beta blockers', 'slow'],
  ['The project sponsor signs the charter.', '', 'The project sponsor', 'signs'],
])('parses %j', (sentence, opener, subject, verb) => {
  expect(parseClause(sentence)).toMatchObject({ opener, subject, verb: { text: verb } });
});

it.each([
  'Low latency and high throughput',
  'A device designed to block noise',
  'A person who holds a license',
  'The time it takes to answer',
  'Use cases: backups',
  'If the pulse is slow',
  'Role based access',
  'Password Reset',
  'Data transfer between regions',
  'Cheap storage meant for archives',
])('finds no main clause in %j', (fragment) => {
  expect(parseClause(fragment)).toBeUndefined();
});
