import { describe, expect, it } from 'vitest';
import { createBlocks, formatBlocks } from '../../__tests__/blocks.ts';
import { convertAnsweredQuestions } from '../convertAnsweredQuestions.ts';
import { convertMultipleChoice } from '../convertMultipleChoice.ts';

const STEM = 'What stores bile?';
const OPTIONS = ['A. Liver', 'B. Gallbladder', 'C. Spleen'];

describe('convertMultipleChoice', () => {
  it.each([
    ['a pool header', ['N1A01 (B) [4.2]', STEM, ...OPTIONS]],
    ['an answer line with a letter', [STEM, ...OPTIONS, 'Answer: B']],
    ['an answer line with the text', [STEM, ...OPTIONS, 'Correct answer: gallbladder']],
    ['an answer key', [`7. ${STEM}`, ...OPTIONS, '# Answer Key', '6. A 7. B']],
    ['an asterisk', [STEM, 'a) Liver', '*b) Gallbladder']],
    ['a checkbox', [STEM, '- [ ] Liver', '- [x] Gallbladder']],
    ['an answer line after inline options', [`${STEM} A) Liver B) Gallbladder C) Spleen`, 'Ans: b']],
    ['an answer line after numbered options', [STEM, '- 1. Liver', '- 2. Gallbladder', 'Answer: 2']],
  ])('takes the key from %s', (_, lines) => {
    expect(formatBlocks(convertMultipleChoice(createBlocks(lines)))).toEqual([
      'What stores bile? => Gallbladder',
    ]);
  });

  it('keeps the wrong options out of the text', () => {
    const blocks = convertMultipleChoice(
      createBlocks(['What stores {bile}?', ...OPTIONS, 'D. All of the above', 'Answer: B']),
    );

    expect(blocks).toMatchObject([
      { text: 'What stores bile? Gallbladder', distractors: ['Liver', 'Spleen'] },
    ]);
  });

  it('expands "all of the above" to the options', () => {
    const blocks = convertMultipleChoice(
      createBlocks(['Which is an organ?', ...OPTIONS, 'D. All of the above', 'Answer: D']),
    );

    expect(blocks).toMatchObject([{ answer: 'Liver; Gallbladder; Spleen', distractors: [] }]);
  });

  it('joins the answers of a question with several, without its instruction', () => {
    const lines = [
      'Which are glands? (Select TWO)',
      'A. The liver.',
      'B. The femur.',
      'C. The thyroid.',
      'Answer: A, C',
    ];

    expect(formatBlocks(convertMultipleChoice(createBlocks(lines)))).toEqual([
      'Which are glands? => The liver; The thyroid',
    ]);
  });

  it("makes a heading of a pool's group line", () => {
    const blocks = convertMultipleChoice(createBlocks(['N1A - Digestion', 'N1A01 (B)', STEM, ...OPTIONS]));

    expect(formatBlocks(blocks)).toEqual(['## Digestion', 'What stores bile? => Gallbladder']);
  });

  it.each([
    ['no key', [STEM, ...OPTIONS]],
    ['no key and bulleted options', ['Which of the following stores bile?', '- Liver', '- Gallbladder']],
    ['no key and a stem in two parts', ['Which of these is true?', 'Bile is stored in the', ...OPTIONS]],
    [
      'no key and an unfinished stem, in a test',
      [1, 2, 3, 4, 5].flatMap((number) => [`${number}. Bile is in the`, ...OPTIONS]),
    ],
    ['a key that names no option', [STEM, ...OPTIONS, 'Answer: F']],
    ['"none of the above" as its key', [STEM, 'A. Skin', 'B. None of the above', 'Answer: B']],
    ['a figure', ['What is organ 2 in figure 4?', ...OPTIONS, 'Answer: B']],
  ])('removes a question with %s', (_, lines) => {
    expect(convertMultipleChoice(createBlocks(lines))).toEqual([]);
  });

  it.each([[['Abdominal organs include:', ...OPTIONS]], [['# How do I wash?', '- 1. Wet', '- 2. Rub']]])(
    'keeps the list %j',
    (lines) => {
      expect(formatBlocks(convertMultipleChoice(createBlocks(lines)))).toEqual(lines);
    },
  );
});

describe('convertAnsweredQuestions', () => {
  it.each([
    [['Q: Define apnea', 'A: No breathing'], ['Define apnea => No breathing']],
    [['Q: What is apnea? A: No breathing'], ['What is apnea? => No breathing']],
    [
      ['# Lobes?', 'Five', '# Chambers?', 'Four', '# Circuits?', 'Lung', 'Body'],
      ['Lobes? => Five', 'Chambers? => Four', 'Circuits? => Lung; Body'],
    ],
    [
      ['# Why rest?', 'Rest saves oxygen.'],
      ['# Why rest?', 'Rest saves oxygen.'],
    ],
  ])('%j becomes %j', (lines, expected) => {
    expect(formatBlocks(convertAnsweredQuestions(createBlocks(lines)))).toEqual(expected);
  });
});

describe('a lone unfinished sentence with lettered items', () => {
  it.each(['The organ that stores bile is:', '7. A surgeon should remove the'])(
    'is removed as an unkeyed question: %j',
    (stem) => {
      expect(convertMultipleChoice(createBlocks([stem, ...OPTIONS]))).toEqual([]);
    },
  );

  it.each(['Abdominal organs include:', '7. Abdominal organs'])('is kept as a list: %j', (stem) => {
    expect(formatBlocks(convertMultipleChoice(createBlocks([stem, ...OPTIONS])))).toEqual([stem, ...OPTIONS]);
  });
});
