import { expect, it } from 'vitest';
import { findForbiddenText } from '../scriptFigures.ts';

it.each([
  ['Lift depends Flight Manual, page 3 on airspeed.', 'running header'],
  ['Register at example.gov first.', 'URL'],
  ['Lift is **essential**.', 'markup'],
  ['Lift . . . . 12', 'contents line'],
  ['Lift depends on airspeed.', undefined],
])('%j gives %j', (text, expected) => {
  expect(findForbiddenText(text, ['FLIGHT MANUAL Page 3'])).toBe(expected);
});
