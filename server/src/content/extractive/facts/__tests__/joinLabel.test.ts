import { expect, it } from 'vitest';
import { joinLabel } from '../joinLabel.ts';

it.each([
  ['Preload', 'The stretch of the ventricle', 'Preload is the stretch of the ventricle'],
  ['Hashing', 'produces a fixed-length digest', 'Hashing produces a fixed-length digest'],
  ['PIC', 'Pilot in Command', 'PIC stands for Pilot in Command'],
  ['Botnet', 'A network of hijacked devices', 'Botnet: a network of hijacked devices'],
  [
    'Old age',
    'The cases mostly occurred in frail patients',
    'Old age: the cases mostly occurred in frail patients',
  ],
  ['Statins', 'the usual choice', 'Statins: the usual choice'],
])('joins %j and %j', (label, phrase, expected) => {
  expect(joinLabel(label, phrase)).toBe(expected);
});
