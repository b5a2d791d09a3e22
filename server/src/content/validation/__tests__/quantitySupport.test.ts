import { describe, expect, it } from 'vitest';
import { findUnsupportedQuantityIndex, listSupportedQuantities } from '../quantitySupport.ts';

function isSupported(sourceText: string, statement: string): boolean {
  const supported = listSupportedQuantities({
    kind: 'paragraph',
    index: 0,
    pageNumber: null,
    text: sourceText,
  });
  return findUnsupportedQuantityIndex(statement, supported) === -1;
}

describe('quantity support', () => {
  it.each([
    ['Give .5mg.', '0.50 milligrams'],
    ['Give 0.5 mg.', 'zero point five milligrams'],
    ['Give 50 µg.', '50 mcg'],
    ['Give 2,500 mL.', 'two thousand five hundred millilitres'],
    ['Give ½ tablet.', '1/2 tablet'],
    ['Wait three days.', 'a 3-day wait'],
    ['Wait 3–5 days.', 'at least 3 days'],
    ['Use 250, 500 or 850 mg.', '250 mg'],
    ['Give 5 mg/kg.', '5 mg for each kilogram'],
    ['At most 2 g/day.', '2 g daily'],
    ['The limit is 100 mph.', '100 miles per hour'],
    ['It costs $1.1 million.', '1,100,000 dollars'],
    ['Normal is 120/80 mmHg.', '120 over 80'],
    ['Repeat q4h.', 'every 4 hours'],
    ['Wash, rinse and dry.', 'There are three steps.'],
  ])('%j supports %j', (sourceText, statement) => {
    expect(isSupported(sourceText, statement)).toBe(true);
  });

  it.each([
    ['Give 0.5 mg.', '5 mg'],
    ['Give .5 mg.', '5 mg'],
    ['Give 0.5 mg.', '0.5 g'],
    ['Give 0.5 mg.', '0.5 mcg'],
    ['Give 0.5 mg.', 'five milligrams'],
    ['Give 0.5 mg for 5 days.', '5 mg'],
    ['Give 5 mg/kg.', '5 mg'],
    ['Give 5 mg/day.', '5 mg per hour'],
    ['Give 1,500 mg.', '500 mg'],
    ['Give 1/2 tablet.', '3/4 tablet'],
    ['Store at −20 °C.', '20 °C'],
    ['Store at 20 °C.', '20 °F'],
    ['About 10⁶ cells.', '106 cells'],
    ['It costs $5 million.', '$5 billion'],
    ['It affects 5 patients.', '5%'],
  ])('%j does not support %j', (sourceText, statement) => {
    expect(isSupported(sourceText, statement)).toBe(false);
  });

  it('gives a table cell the unit of its column', () => {
    const cells = [
      { header: 'Drug', value: 'Cardiol' },
      { header: 'Dose (mg)', value: '25' },
    ];

    const quantities = listSupportedQuantities({
      kind: 'tableRow',
      index: 0,
      pageNumber: 1,
      text: 'Cardiol 25',
      cells,
    });

    expect(quantities).toContainEqual({ value: 25, unit: 'milligram' });
  });
});
