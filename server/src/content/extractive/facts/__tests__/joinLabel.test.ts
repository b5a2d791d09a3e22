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
  ['Degaussing', 'used on tapes, erases the data', 'Degaussing is used on tapes and erases the data'],
  ['Elasticity', 'ability to scale with demand', 'Elasticity is the ability to scale with demand'],
  ['Phishing', 'An attack by email', 'Phishing is an attack by email'],
  ['RAM', 'Random Access Memory; volatile', 'RAM stands for Random Access Memory; volatile'],
  ['Stroke', 'loss of speech', 'Stroke: loss of speech'],
  ['Private', 'must pay for the damage', 'Private: must pay for the damage'],
  ['Replay', 'The attacker captures packets', 'Replay: the attacker captures packets'],
  ['Statins', 'the usual choice', 'Statins: the usual choice'],
])('joins %j and %j', (label, phrase, expected) => {
  expect(joinLabel(label, phrase)).toBe(expected);
});
