import { describe, expect, it } from 'vitest';
import { UNREADABLE } from '../../prose/characters.ts';
import { buildSegments } from '../buildSegments.ts';
import { classifyFont } from '../classifyFont.ts';
import { repairRuns } from '../repairRuns.ts';
import { createColumn, createRun } from './runs.ts';

const SMALL = { fontSize: 7 };
const MATH = { fontStyle: 'math' } as const;

describe('classifyFont', () => {
  it.each([
    ['ABCDEF+TimesNewRomanPS-BoldMT', 'TimesNewRoman', 'bold'],
    ['ArialMT', 'Arial', 'regular'],
    ['Calibri-Italic', 'Calibri', 'italic'],
    ['CMBX12', 'CMBX', 'bold'],
    ['CMMI10', 'CMMI', 'math'],
    ['CourierNewPSMT', 'CourierNew', 'monospace'],
    ['Wingdings-Regular', 'Wingdings', 'dingbat'],
  ])('%s is %s %s', (name, fontFamily, fontStyle) => {
    expect(classifyFont(name)).toEqual({ fontFamily, fontStyle });
  });
});

describe('buildSegments', () => {
  it.each([
    ['a kerned word', [createRun('Val', 70, 200), createRun('ve', 85, 200)], ['Valve']],
    ['two words', [createRun('Left', 70, 200), createRun('side', 93, 200)], ['Left side']],
    ['two cells', [createRun('Left', 70, 200), createRun('side', 150, 200)], ['Left', 'side']],
    ['an exponent', [createRun('4', 70, 200), createRun('2', 75, 196, SMALL)], ['4²']],
    ['a subscript', [createRun('CO', 70, 200), createRun('2', 80, 202, SMALL)], ['CO₂']],
    [
      'an exponent drawn after its line',
      [createRun('per m , daily', 70, 200), createRun('2', 95, 196, SMALL)],
      ['per m², daily'],
    ],
    [
      'a stacked fraction',
      [createRun('x', 70, 200), createRun('1', 75, 196, SMALL), createRun('2', 75, 203, SMALL)],
      [`x¹${UNREADABLE}`],
    ],
    [
      'an index and a star',
      [
        createRun('x', 70, 200, MATH),
        createRun('i', 75, 202, SMALL),
        createRun('t', 82, 200, MATH),
        createRun('∗', 87, 196, { ...SMALL, ...MATH }),
      ],
      ['xᵢ t⋆'],
    ],
    [
      'a lost space after a bold sentence',
      [createRun('Rest.', 70, 200, { fontStyle: 'bold' }), createRun('Then eat.', 95, 200)],
      ['Rest. Then eat.'],
    ],
    ['text drawn twice', [createRun('Bold', 70, 200), createRun('Bold', 70.3, 200)], ['Bold']],
    [
      'a dingbat bullet',
      [createRun('r', 70, 200, { fontStyle: 'dingbat' }), createRun('Rest', 80, 200)],
      ['• Rest'],
    ],
    [
      'an unmapped symbol',
      [createRun('p', 70, 200), createRun(',', 78, 200, { fontStyle: 'math' })],
      [`p ${UNREADABLE}`],
    ],
  ])('reads %s', (_, runs, expected) => {
    expect(buildSegments(runs).map((segment) => segment.text)).toEqual(expected);
  });
});

describe('repairRuns', () => {
  it.each([
    [
      'a drop cap',
      [createRun('B', 70, 212, { fontSize: 30 }), ...createColumn(['lood is', 'red.'], 86)],
      [],
      ['Blood is', 'red.'],
    ],
    [
      'a drawn bullet',
      [createRun('Rest', 80, 200)],
      [{ left: 70, top: 195, right: 73, bottom: 198 }],
      ['•', 'Rest'],
    ],
    ['an accent', [createRun('ˆ', 71, 198), createRun('μ', 70, 200, MATH)], [], ['μ̂']],
    [
      'an overline',
      [createRun('X', 70, 200, { fontStyle: 'math' })],
      [{ left: 70, top: 192, right: 75, bottom: 192 }],
      [UNREADABLE],
    ],
  ])('reads %s', (_, runs, shapes, expected) => {
    expect(repairRuns({ runs, shapes }).map((run) => run.text)).toEqual(expected);
  });

  it('moves a centered label to the first line of its cell', () => {
    const runs = [createRun('Dose:', 70, 206), ...createColumn(['One tablet', 'with food.'], 99)];

    expect(repairRuns({ runs, shapes: [] }).map((run) => run.baseline)).toEqual([200, 200, 212]);
  });
});
