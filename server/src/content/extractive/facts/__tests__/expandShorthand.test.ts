import { expect, it } from 'vitest';
import { expandShorthand } from '../expandShorthand.ts';

it.each([
  ['low sodium -> confusion', 'low sodium: confusion'],
  ['3 stages: encode => store --> retrieve', '3 stages: encode, then store, then retrieve'],
  ['atrium → ventricle → aorta', 'atrium, then ventricle, then aorta'],
  ['never crush!! swallow whole', 'never crush; swallow whole'],
  ['The pulse is slow → hold the dose.', 'If the pulse is slow, hold the dose.'],
  ['Ports can be 80, 443…', 'Ports can be 80, 443, and so on'],
  ['never crush!!!', 'never crush.'],
  ['take w/ food, w/o milk', 'take with food, without milk'],
  ['pt c/o n/v d/t opioids', 'pt complains of nausea and vomiting due to opioids'],
  ['speed = d/t', 'speed = d/t'],
  ['I/O in m/s', 'I/O in m/s'],
  ['S/S: thirst', 'signs and symptoms: thirst'],
  ['tx - fluids', 'treatment - fluids'],
  ['MOA: blocks calcium', 'mechanism of action: blocks calcium'],
  ['Mental---the usual standard', 'Mental – the usual standard'],
  ['SE: cough, rash', 'side effects: cough, rash'],
  ['It rests at about - 70 mV', 'It rests at about minus 70 mV'],
  ['The change was - 2 kg and -3 kg', 'The change was minus 2 kg and -3 kg'],
  ['normal: 135-145', 'normal value: 135-145'],
])('writes %j as %j', (text, expected) => {
  expect(expandShorthand(text)).toBe(expected);
});

it.each([
  'SE = s/n',
  'the limit is - 4 g',
  'TX: Austin',
  'normal: bell-shaped',
  'water <-> ice',
  'pulse >= 60',
])('keeps %j', (text) => {
  expect(expandShorthand(text)).toBe(text);
});
