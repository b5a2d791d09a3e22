import { expect, it } from 'vitest';
import { getCourseStatus } from '../getCourseStatus.ts';

it.each([
  [[], 'outlining'],
  [['outlined', 'outlined'], 'outlined'],
  [['ready', 'queued'], 'generating'],
  [['failed', 'generating'], 'generating'],
  [['ready', 'ready'], 'ready'],
  [['ready', 'outlined'], 'partial'],
  [['ready', 'failed'], 'partial'],
  [['failed', 'outlined'], 'failed'],
])('derives from lesson states %j the status %s', (states, expected) => {
  expect(getCourseStatus(states.map((state) => ({ state })))).toBe(expected);
});
