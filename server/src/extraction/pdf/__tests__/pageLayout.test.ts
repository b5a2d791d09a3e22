import { describe, expect, it } from 'vitest';
import { UNREADABLE } from '../../prose/characters.ts';
import { createColumn, createRow, createRun, FULL_LINE, parseRuns, parseToLines } from './runs.ts';

const BOLD = { fontStyle: 'bold' } as const;

describe('removeRunningText', () => {
  it.each([
    ['a header', createRun('Anatomy Review', 70, 40), createRun('Anatomy Review', 70, 40)],
    ['a numbered footer', createRun('Unit 1, page 7', 70, 760), createRun('Unit 1, page 8', 70, 760)],
    ['page numbers', createRun('ix', 300, 760), createRun('1', 300, 760)],
  ])('continues a sentence past %s', (_, first, second) => {
    const lines = parseToLines(
      [first, createRun('The heart pumps blood to the', 70, 700)],
      [second, createRun('lungs and the whole body.', 70, 100)],
    );

    expect(lines).toEqual(['The heart pumps blood to the lungs and the whole body.']);
  });

  it('keeps numbered headings at the top of each page', () => {
    const lines = parseToLines(
      [createRun('Case 1', 70, 60, { fontSize: 16 }), createRun(FULL_LINE, 70, 100)],
      [createRun('Case 2', 70, 60, { fontSize: 16 }), createRun('It rests.', 70, 100)],
    );

    expect(lines).toEqual(['# Case 1', FULL_LINE, '# Case 2', 'It rests.']);
  });
});

describe('removeFootnotes', () => {
  it('removes small print that starts with a note number', () => {
    const footnote = [
      createRun('3', 70, 697, { fontSize: 5 }),
      createRun('In adults only.', 74, 700, { fontSize: 8 }),
    ];

    expect(parseToLines([createRun(FULL_LINE, 70, 200), ...footnote])).toEqual([FULL_LINE]);
  });
});

describe('removeMarginNotes', () => {
  it('removes a note beside the prose', () => {
    const prose = Array.from({ length: 8 }, () => FULL_LINE);

    const lines = parseToLines([...createColumn(prose), ...createColumn(['Key', 'idea'], 420)]);

    expect(lines).toEqual([prose.join(' ')]);
  });
});

describe('removeFormFields', () => {
  it("keeps only a checklist's statements", () => {
    const header = [createRun('Item', 70, 180, BOLD), createRun('Result', 400, 180, BOLD)];
    const row = [createRun(FULL_LINE, 70, 200), createRun('Yes', 400, 200), createRun('No', 435, 200)];

    expect(parseToLines([...header, ...row])).toEqual([FULL_LINE]);
  });
});

describe('splitColumns', () => {
  it('reads a wide heading, then the left column, then the right', () => {
    const heading = createRun('How the Blood Moves Around', 70, 170, { fontSize: 16 });
    const left = createColumn(['Blood leaves the left', 'side of the heart and', 'flows out through the']);
    const right = createColumn(
      ['aorta to the organs and', 'then back through the', 'veins to the right side.'],
      200,
    );

    expect(parseToLines([heading, ...right, ...left])).toEqual([
      '# How the Blood Moves Around',
      'Blood leaves the left side of the heart and flows out through the aorta to the organs and then back through the veins to the right side.',
    ]);
  });
});

describe('readTable', () => {
  it.each([
    [
      'rows under a bold header',
      [...createRow(['Drug', 'Onset', 'Peak'], 200, BOLD), ...createRow(['NPH', '2 h', '6 h'], 215)],
      ['| Drug: NPH; Onset: 2 h; Peak: 6 h'],
    ],
    [
      'a header with an empty corner',
      [...createRow(['', 'Drug', 'Placebo'], 200, BOLD), ...createRow(['Rash', '9%', '2%'], 215)],
      ['| Rash; Drug: 9%; Placebo: 2%'],
    ],
    [
      'a wrapped cell',
      [
        ...createRow(['Drug', 'Use'], 200, BOLD),
        createRun('NPH', 70, 215),
        ...createColumn(['Covers the', 'whole night'], 190, 215),
      ],
      ['| Drug: NPH; Use: Covers the whole night'],
    ],
    [
      'lists side by side',
      [
        ...createRow(['Pros', 'Cons'], 200, BOLD),
        ...createRow(['Cheap', 'Slow'], 220),
        ...createRow(['Small', 'Hot'], 240),
      ],
      ['- Pros:', '  - Cheap', '  - Small', '- Cons:', '  - Slow', '  - Hot'],
    ],
    [
      'a cell with a title',
      [
        ...createRow(['Step', 'Task'], 200, BOLD),
        createRun('One', 70, 215),
        createRun('Airway', 190, 215, BOLD),
        createRun('Tilt the head.', 190, 227),
      ],
      ['| Step: One; Task: Airway: Tilt the head.'],
    ],
    [
      'a glossary with a plain header',
      [...createRow(['Term', 'Meaning'], 200), ...createRow(['anuria', 'No urine output.'], 215)],
      ['anuria: No urine output.'],
    ],
    [
      'a glossary',
      [...createRow(['apnea', 'No breathing.'], 200), ...createRow(['anuria', 'No urine output.'], 215)],
      ['apnea: No breathing.', 'anuria: No urine output.'],
    ],
    [
      'options side by side',
      [...createRow(['A. Liver', 'B. Skin'], 200), ...createRow(['C. Lung', 'D. Bone'], 215)],
      ['A. Liver', 'B. Skin', 'C. Lung', 'D. Bone'],
    ],
  ])('reads %s', (_, runs, expected) => {
    expect(parseToLines(runs)).toEqual(expected);
  });

  it.each([
    ['no header', [...createRow(['Rash', '9%', '2%'], 200), ...createRow(['Cough', '7%', '1%'], 215)]],
    [
      'repeated row labels',
      [
        ...createRow(['Time', 'Drug'], 200, BOLD),
        ...createRow(['Start', '240'], 215),
        ...createRow(['Start', '8.4'], 230),
      ],
    ],
  ])('leaves out a table with %s', (_, runs) => {
    expect(parseToLines(runs)).toEqual([UNREADABLE]);
  });
});

describe('findSkippedPages', () => {
  const ORGANS = ['Heart', 'Liver', 'Lungs', 'Skin'];
  const CONTENT_PAGES = ORGANS.map((organ) => createColumn([`• ${organ} tissue needs oxygen.`]));

  it.each([
    ['contents', ORGANS.map((organ) => `${organ} ........ 12`)],
    ['contents', ['Contents', ...ORGANS.map((organ) => `${organ} 12`)]],
    ['references', ORGANS.map((organ) => `${organ}, 12, 40`)],
    ['frontMatter', ['A Guide to Anatomy', 'Second edition']],
    ['noText', []],
  ])('gives %s for the first page %j', (reason, texts) => {
    expect([...parseRuns([createColumn(texts), ...CONTENT_PAGES]).skipReasons]).toEqual([[1, reason]]);
  });
});

describe('findPdfTitle', () => {
  it.each([
    ['Heart Anatomy: the Lungs', 'Heart Anatomy: the Lungs'],
    ['Microsoft Word - heart.docx', 'Heart Anatomy'],
    ['Quarterly Report Template', 'Heart Anatomy'],
    [null, 'Heart Anatomy'],
  ])('the metadata %j gives %j', (metadataTitle, expected) => {
    const page = [createRun('Heart Anatomy', 70, 150, { fontSize: 20 }), createRun(FULL_LINE, 70, 200)];

    expect(parseRuns([page], metadataTitle).title).toBe(expected);
  });
});
