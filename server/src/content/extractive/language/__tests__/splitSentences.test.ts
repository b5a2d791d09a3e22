import { expect, it } from 'vitest';
import { splitSentences } from '../splitSentences.ts';

it.each([
  [['Check the pulse.', 'Then give the dose.']],
  [['Give 0.5 mg.', 'Wait an hour.']],
  [['Give vitamin K.', 'It acts slowly.']],
  [['Avoid Class B.', 'It needs a clearance.']],
  [['Most pass.', '12% retake the test.']],
  [['bile is made in the liver.', 'it digests fat.']],
  [['Ask Dr. Lee about the U.S. Army.']],
  [['It was signed by John F. Kennedy.']],
  [['Use a barrier (e.g. Gloves. Gowns are optional) each time.']],
  [['Stay 500 ft. below clouds, fog, etc. at night.']],
  [['E. coli lives in the gut.']],
  [[]],
])('splits into %j', (sentences) => {
  expect(splitSentences(sentences.join(' '))).toEqual(sentences);
});
