import { describe, expect, it } from 'vitest';
import { createBlocks, formatBlocks } from '../../__tests__/blocks.ts';
import { createTableRow } from '../../draftBlock.ts';
import { UNREADABLE } from '../../prose/characters.ts';
import { cleanBlocks, removeSectionReferences } from '../cleanBlocks.ts';
import { finishDocument } from '../finishDocument.ts';
import { markInterruptedSentences, removeDanglingSentences } from '../incompleteSentences.ts';
import { removeContents } from '../removeContents.ts';
import { removeByline, removeImprints } from '../removeCredits.ts';
import { removeExercises, removeObjectives } from '../removeExercises.ts';
import { removeEmptySections, removeFragments } from '../removeFragments.ts';
import { removeOverlays } from '../removeOverlays.ts';
import { removeFrontMatter, removeReferences } from '../removeSections.ts';
import {
  convertFragmentsToList,
  joinWrappedItems,
  nestIntroducedParagraphs,
  promoteHeadings,
  resolveLabels,
  resolveListMarkers,
} from '../structure.ts';

const SECTIONS = ['# Heart', 'It pumps.', '# Liver', 'It filters.', '# Skin', 'It protects.'];
const ORGAN_LIST = ['- Heart', '- Liver', '- Skin'];

function createPages(pages: string[][]) {
  return pages.flatMap((lines, index) => createBlocks(lines, index + 1));
}

describe('removeContents', () => {
  it.each([
    ['a list of the headings', ORGAN_LIST, []],
    ['entries under a title', ['# Table of Contents', 'Bones', 'Joints'], []],
    ['an entry with a dot leader', ['Bones ........ 12'], []],
    [
      'nothing from a list with a lead-in',
      ['Three organs:', ...ORGAN_LIST],
      ['Three organs:', ...ORGAN_LIST],
    ],
  ])('removes %s', (_, lines, expected) => {
    expect(formatBlocks(removeContents(createBlocks([...lines, ...SECTIONS])))).toEqual([
      ...expected,
      ...SECTIONS,
    ]);
  });
});

describe('removeFrontMatter', () => {
  it.each([
    [['# Acknowledgements', 'We thank everyone.', '## Funding', 'A grant paid.']],
    [['© 2020 A publisher']],
    [['# Appendix C—Change Log', 'We fixed a link.']],
    [['# How to use this book', 'Read it in order.']],
    [['# Announcements', '- The quiz is on Friday.']],
  ])('removes %j', (lines) => {
    expect(formatBlocks(removeFrontMatter(createBlocks([...lines, ...SECTIONS])))).toEqual(SECTIONS);
  });
});

describe('removeReferences', () => {
  it.each([
    [['# Appendix A References', 'A handbook, 2019.']],
    [['# See also', '- Lungs']],
    [['References: a handbook']],
    [['A trial. Journal 2010;12(3):45.']],
  ])('removes %j', (lines) => {
    expect(formatBlocks(removeReferences(createBlocks([...lines, ...SECTIONS])))).toEqual(SECTIONS);
  });

  it('keeps a section whose topic is references', () => {
    const lines = ['# References', 'A reference is an alias for a variable.'];

    expect(formatBlocks(removeReferences(createBlocks(lines)))).toEqual(lines);
  });
});

describe('removeOverlays', () => {
  it.each([
    [
      'a point that is repeated',
      [
        ['# Shock', '- Cold'],
        ['# Shock', '- Cold', '- Pale'],
      ],
      ['# Shock', '- Cold', '- Pale'],
    ],
    [
      'a sentence that is completed',
      [
        ['# Shock', 'The pulse is'],
        ['# Shock', 'The pulse is fast'],
      ],
      ['# Shock', 'The pulse is fast'],
    ],
    [
      'a label that is set as a heading',
      [
        ['# Shock', '- Cold'],
        ['# Shock', '- Cold', '## Pulse', '- Pale'],
      ],
      ['# Shock', '- Cold', '- Pale'],
    ],
    [
      'nothing under another title',
      [
        ['# Shock', '- Pale'],
        ['# Anemia', '- Pale'],
      ],
      ['# Shock', '- Pale', '# Anemia', '- Pale'],
    ],
  ])('merges %s', (_, pages, expected) => {
    expect(formatBlocks(removeOverlays(createPages(pages)))).toEqual(expected);
  });
});

describe.each([
  {
    step: promoteHeadings,
    cases: [
      [
        ['# Data', '- 2.1.1 Labels', '  - Public'],
        ['# Data', '## 2.1.1 Labels', '- Public'],
      ],
      [['- 2.5 Liters daily'], ['- 2.5 Liters daily']],
    ],
  },
  {
    step: convertFragmentsToList,
    cases: [
      [
        ['# Labs', 'Sodium 135-145', 'Potassium 3.5-5'],
        ['# Labs', '- Sodium 135-145', '- Potassium 3.5-5'],
      ],
      [
        ['# Labs', 'Fast first.', 'Then test.'],
        ['# Labs', 'Fast first.', 'Then test.'],
      ],
    ],
  },
  {
    step: resolveListMarkers,
    cases: [
      [
        ['- 1. Test', 'a) urine', 'b) blood'],
        ['- Test', '  - urine', '  - blood'],
      ],
      [['- + Babinski'], ['- + Babinski']],
    ],
  },
  {
    step: removeSectionReferences,
    cases: [
      [
        ['# 2.3 Dose', 'Take with food (2.3)'],
        ['# 2.3 Dose', 'Take with food'],
      ],
      [['The pH is normal (7.4)'], ['The pH is normal (7.4)']],
    ],
  },
  {
    step: markInterruptedSentences,
    cases: [
      [
        ['It equals', UNREADABLE, 'where n is even.'],
        [`It equals${UNREADABLE}`, UNREADABLE, `${UNREADABLE}where n is even.`],
      ],
      [
        ['It is small.', UNREADABLE],
        ['It is small.', UNREADABLE],
      ],
    ],
  },
  {
    step: removeDanglingSentences,
    cases: [
      [
        ['It varies. The steps are:', '# Next'],
        ['It varies.', '# Next'],
      ],
      [
        ['The steps are:', '- Wash'],
        ['The steps are:', '- Wash'],
      ],
    ],
  },
  {
    step: removeExercises,
    cases: [
      [
        [...SECTIONS, '# Exercises', 'Find the pulse.'],
        [...SECTIONS, '# Exercises'],
      ],
      [
        [...SECTIONS, '# Problems', 'Valves leak.'],
        [...SECTIONS, '# Problems', 'Valves leak.'],
      ],
      [
        ['# Exercises', 'Find the pulse.'],
        ['# Exercises', 'Find the pulse.'],
      ],
    ],
  },
  {
    step: removeObjectives,
    cases: [[['After this unit, you should be able to:', '- Name a valve', 'It pumps.'], ['It pumps.']]],
  },
  {
    step: removeFragments,
    cases: [
      [['Figure 2: The heart', '# Valves (continued)', 'Proof: a = b, so b = a.'], []],
      [['Table 2 salt is iodized.'], ['Table 2 salt is iodized.']],
    ],
  },
  {
    step: removeEmptySections,
    cases: [
      [
        ['# One', '## Empty', '# Two', '## Full', 'Text.'],
        ['# Two', '## Full', 'Text.'],
      ],
    ],
  },
])('$step.name', ({ step, cases }) => {
  it.each(cases)('%j becomes %j', (lines, expected) => {
    expect(formatBlocks(step(createBlocks(lines)))).toEqual(expected);
  });
});

describe('resolveLabels', () => {
  it.each([
    ['Preload: the stretch', undefined, 'Preload'],
    ['Stroke volume – blood per beat', undefined, 'Stroke volume'],
    ['Sick pay. It is taxed.', 'Sick pay.', 'Sick pay'],
    ['The signs are: fever', undefined, undefined],
    ['Unstable angina is urgent', 'Un', undefined],
  ])('%j with the emphasis %j has the label %j', (text, label, expected) => {
    expect(resolveLabels([{ kind: 'paragraph', pageNumber: null, text, label }])).toMatchObject([
      { label: expected },
    ]);
  });
});

describe('cleanBlocks', () => {
  it('removes a whole table row when one cell is unreadable', () => {
    expect(cleanBlocks([createTableRow(['Test', 'Formula'], ['Mean', UNREADABLE], null)])).toEqual([]);
  });

  it('joins the dashed items of a cell', () => {
    const [row] = cleanBlocks([createTableRow(['Metal', 'Traits'], ['Tin', '- soft - cheap'], null)]);

    expect(row.text).toBe('Metal: Tin; Traits: soft; cheap');
  });
});

describe('finishDocument', () => {
  it.each([
    ['duplicate', ['# Shock', 'Shock starves the tissues of oxygen.']],
    ['references', ['# Bibliography', 'A handbook.']],
    ['frontMatter', ['# About the author', 'She teaches.']],
    ['unansweredQuestions', ['Which is a sign?', 'A. Pallor', 'B. Hunger']],
    ['nothingToTeach', ['10 20 30']],
  ])('skips a page as %s', (reason, lines) => {
    const blocks = createPages([['# Shock', 'Shock starves the tissues of oxygen.'], lines]);

    const { skippedPages } = finishDocument({ title: null, pageCount: 2, blocks, skipReasons: new Map() });

    expect(skippedPages).toEqual([{ pageNumber: 2, reason }]);
  });
});

describe('joinWrappedItems', () => {
  const item = '- The left ventricle pumps the blood that it receives out into';

  it.each([
    ['joins a line in lower case to an unfinished item', [item, 'the aorta.'], [`${item} the aorta.`]],
    ['keeps a new sentence apart', [item, 'Veins have valves.'], [item, 'Veins have valves.']],
  ])('%s', (_, lines, expected) => {
    expect(formatBlocks(joinWrappedItems(createBlocks(lines, 1)))).toEqual(expected);
  });
});

describe('nestIntroducedParagraphs', () => {
  it.each([
    ['- Children:', { kind: 'listItem', depth: 1 }],
    ['- Children need less.', { kind: 'paragraph' }],
  ])('reads the paragraph after "%s"', (item, expected) => {
    const blocks = nestIntroducedParagraphs(createBlocks([item, 'Give 10 mg daily.'], 1));

    expect(blocks[1]).toMatchObject(expected);
  });
});

describe('removeByline', () => {
  it('removes the authors and the date under a title', () => {
    const blocks = createBlocks(['# Heart', '## Ann Lee and Bo Chan', 'May 4, 2021', 'It pumps.'], 1);

    expect(formatBlocks(removeByline(blocks))).toEqual(['# Heart', 'It pumps.']);
  });
});

describe('removeImprints', () => {
  it('removes a name and address up to the next sentence', () => {
    const blocks = createBlocks(['Distributed by:', 'Tablets Inc.', '1 High Street', 'Keep it dry.'], 1);

    expect(formatBlocks(removeImprints(blocks))).toEqual(['Keep it dry.']);
  });
});
