import { describe, expect, it } from 'vitest';
import type { TableRowFact } from '../../../facts/types.ts';
import { SCOPE } from '../../__tests__/fixtures.ts';
import { indexDocument } from '../../indexDocument.ts';
import { proposeTableCells } from '../tableQuestions.ts';

function createRow(name: string, value: string): TableRowFact {
  return {
    ...SCOPE,
    kind: 'tableRow',
    text: '',
    cells: [
      { header: 'Wood', value: name },
      { header: 'Use', value },
    ],
  };
}

function proposeAmong(row: TableRowFact, rows: TableRowFact[]) {
  return proposeTableCells(row, indexDocument(rows, []));
}

describe('proposeTableCells', () => {
  it.each([
    ['barrels', 'Use for Oak: ____.', 'barrels'],
    ['barrels that hold wine for many years', 'Use for ____: barrels that hold wine for many years.', 'Oak'],
    ['carpenter; site manager', 'Use for Oak: ____; site manager.', 'carpenter'],
  ])('asks about the cell "%s"', (value, prompt, correctOption) => {
    expect(proposeAmong(createRow('Oak', value), [])).toMatchObject([{ prompt, correctOption }]);
  });

  it('offers the different values of the same column', () => {
    const row = createRow('Oak', 'barrels');

    const [proposal] = proposeAmong(row, [
      row,
      createRow('Chestnut', 'small barrels'),
      createRow('Ash', 'handles'),
    ]);

    expect(proposal?.listAlternatives()).toEqual(['handles']);
  });

  it('offers no row whose list holds the described value', () => {
    const value = 'barrels that hold wine for many years';
    const row = createRow('Oak', value);

    const [proposal] = proposeAmong(row, [
      createRow('Chestnut', `${value}; fences`),
      createRow('Ash', 'handles'),
    ]);

    expect(proposal?.listAlternatives()).toEqual(['Ash']);
  });

  it.each([
    ['a row named by a number', createRow('12', 'barrels')],
    ['a cell that is a list', createRow('Oak', 'barrels; floors')],
  ])('skips %s', (_, row) => {
    expect(proposeAmong(row, [])).toEqual([]);
  });
});
