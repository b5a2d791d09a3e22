import { describe, expect, it } from 'vitest';
import { UNREADABLE } from '../../prose/characters.ts';
import { createColumn, createRun, FULL_LINE, parseRuns, parseToLines } from './runs.ts';

const BOLD = { fontStyle: 'bold' } as const;
const CODE = { fontStyle: 'monospace', fontFamily: 'Courier' } as const;
const OPEN_LINE = 'The heart pumps blood through the lungs and then around the';

describe('buildParagraphs', () => {
  it.each([
    [
      'a vertical gap',
      [createRun(FULL_LINE, 70, 200), createRun('It rests.', 70, 224)],
      [FULL_LINE, 'It rests.'],
    ],
    ['a short line', createColumn(['It rests.', FULL_LINE]), ['It rests.', FULL_LINE]],
    ['an indent', [createRun(FULL_LINE, 70, 200), createRun('It rests.', 85, 212)], [FULL_LINE, 'It rests.']],
    [
      'a line of code',
      [...createColumn([FULL_LINE, 'Print the total']), createRun('print(total)', 70, 224, CODE)],
      [`${FULL_LINE} Print the total`, UNREADABLE],
    ],
    ['a bullet', createColumn([FULL_LINE, '• Rest']), [FULL_LINE, '- • Rest']],
  ])('breaks at %s', (_, runs, expected) => {
    expect(parseToLines(runs)).toEqual(expected);
  });

  it.each([
    [[FULL_LINE, 'It rests.']],
    [[OPEN_LINE, '2) body.']],
    [['A fever (over', `38 °C) is common. ${FULL_LINE}`]],
  ])('joins %j', (texts) => {
    expect(parseToLines(createColumn(texts))).toEqual([texts.join(' ')]);
  });

  it('records the last page of a paragraph that continues', () => {
    const { blocks } = parseRuns([[createRun(OPEN_LINE, 70, 700)], [createRun('body.', 70, 100)]]);

    expect(blocks).toMatchObject([{ pageNumber: 1, lastPageNumber: 2 }]);
  });
});

describe('removeRepeatedLines', () => {
  it('keeps one copy of a line that is printed on two pages', () => {
    expect(
      parseToLines(
        [createRun('Vegan diets lower vitamin B levels.', 70, 700)],
        [createRun('Vegan diets lower vitamin B₁₂ levels.', 70, 100)],
      ),
    ).toEqual(['Vegan diets lower vitamin B₁₂ levels.']);
  });
});

describe('repairParagraphs', () => {
  it.each([
    ['a label in small print', createRun('Left atrium', 200, 300, { fontSize: 6 }), []],
    ['a note under a table', createRun('† Not significant', 70, 300), []],
    ['a displayed formula', createRun('x = y + 2', 200, 300, { fontStyle: 'math' }), [UNREADABLE]],
    ['a code listing', createRun('print(total)', 70, 300, CODE), [UNREADABLE]],
    ['the arguments of a command', createRun('sort -r <file>', 70, 300, CODE), ['sort:']],
    [
      'a centered formula in words',
      createRun('pressure × volume', 200, 300, { fontStyle: 'math' }),
      [UNREADABLE],
    ],
  ])('leaves out %s', (_, run, expected) => {
    expect(parseToLines([createRun(FULL_LINE, 70, 200), run])).toEqual([FULL_LINE, ...expected]);
  });

  it('finishes a sentence that a box interrupts at a page break', () => {
    const lines = parseToLines(
      [createRun(OPEN_LINE, 70, 500), createRun('Check the pulse.', 70, 600)],
      [createRun('body.', 70, 100)],
    );

    expect(lines).toEqual([`${OPEN_LINE} body.`, 'Check the pulse.']);
  });
});

describe('parseHeading', () => {
  it.each([
    ['Blood flow', { fontSize: 14 }, ['# Blood flow']],
    ['Blood flow', BOLD, ['# Blood flow']],
    ['Blood flow', { fontFamily: 'Arial' }, ['# Blood flow']],
    ['Blood Flow', {}, ['# Blood Flow']],
    ['4.2 Blood Flow. It never stops.', {}, ['# 4.2 Blood Flow', 'It never stops.']],
    ['Do not stop the drug.', BOLD, ['Do not stop the drug.']],
    ['Call for help if you:', BOLD, ['Call for help if you:']],
  ])('%j in %j gives %j', (text, font, expected) => {
    expect(parseToLines([createRun(text, 70, 170, font), createRun(FULL_LINE, 70, 200)])).toEqual([
      ...expected,
      FULL_LINE,
    ]);
  });

  it('reads a bold section title with a remark in the regular weight', () => {
    const runs = [
      createRun('IV.a. Valves ', 70, 170, BOLD),
      createRun('(of the left heart only)', 135, 170),
      createRun(FULL_LINE, 70, 200),
    ];

    expect(parseToLines(runs)).toEqual(['# IV.a. Valves (of the left heart only)', FULL_LINE]);
  });
});

describe('assignHeadingLevels', () => {
  it.each([
    ['size', { Heart: 18, Valves: 14, Lungs: 18 }, ['# Heart', '## Valves', '# Lungs']],
    [
      'numbering',
      { '1 Heart': 14, '1.1 Valves': 14, '1.1.1 Cusps': 14 },
      ['# 1 Heart', '## 1.1 Valves', '### 1.1.1 Cusps'],
    ],
    [
      'the sections around them',
      { '1.1 Valves': 14, Example: 18, '1.2 Walls': 14 },
      ['# 1.1 Valves', '## Example', '# 1.2 Walls'],
    ],
  ])('nests headings by %s', (_, fontSizes, expected) => {
    const headings = Object.entries(fontSizes).map(([text, fontSize], index) =>
      createRun(text, 70, 100 + index * 50, { fontSize }),
    );

    expect(parseToLines([...headings, createRun(FULL_LINE, 70, 300)])).toEqual([...expected, FULL_LINE]);
  });
});

describe('classifyParagraphs', () => {
  it('nests list items by their indent', () => {
    const runs = [
      createRun('• Heart', 70, 200),
      createRun('• Atria', 90, 212),
      createRun('• Lungs', 70, 224),
    ];

    expect(parseToLines(runs)).toEqual(['- • Heart', '  - • Atria', '- • Lungs']);
  });

  it('takes a label from the bold start of a paragraph', () => {
    const { blocks } = parseRuns([
      [createRun('Preload', 70, 200, BOLD), createRun('is the stretch before a beat.', 108, 200)],
    ]);

    expect(blocks).toMatchObject([{ label: 'Preload' }]);
  });
});
