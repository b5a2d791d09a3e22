import { describe, expect, it } from 'vitest';
import { expandNotation } from '../expandNotation.ts';

describe('expandNotation', () => {
  it.each([
    ['50 µg', '50 micrograms'],
    ['50 μg', '50 micrograms'],
    ['1 mg', '1 milligram'],
    ['.5mg', '0.5 milligrams'],
    ['a 500-mg tablet', 'a 500 milligram tablet'],
    ['5 mg/kg/day', '5 milligrams per kilogram per day'],
    ['2 mcg/kg/min', '2 micrograms per kilogram per minute'],
    ['250 mg/5 mL', '250 milligrams per 5 milliliters'],
    ['10 units/hr', '10 units per hour'],
    ['45 mL/min/1.73 m²', '45 milliliters per minute per 1.73 square meters'],
    ['150,000/mm3', '150,000 per cubic millimeter'],
    ['9.8 m/s²', '9.8 meters per second squared'],
    ['98.6°F', '98.6 degrees Fahrenheit'],
    ['5′10″', '5 feet 10 inches'],
    ['0.9%', '0.9 percent'],
    ['Glucose (mg/dL)', 'Glucose (milligrams per deciliter)'],
  ])('expands a dose or unit: %j', (text, expected) => {
    expect(expandNotation(text)).toBe(expected);
  });

  it.each([
    ['5 mg PO q4-6h PRN', '5 milligrams by mouth every 4 to 6 hours as needed'],
    ['1 g b.i.d. with food', '1 gram twice a day with food'],
    ['TID x 7 days', 'three times a day for 7 days'],
    ['Na 140 Mg 2 Hgb 12', 'sodium 140 magnesium 2 hemoglobin 12'],
    ['2-3x/day', '2 to 3 times a day'],
    ['5 mg/d', '5 milligrams per day'],
    ['Keep NPO.', 'Keep nothing by mouth.'],
    ['K+ and Ca²⁺', 'potassium and calcium'],
    ['↑ HR → ↓ BP', 'increased HR, then decreased BP'],
    ['O- blood', 'O negative blood'],
  ])('expands clinical shorthand: %j', (text, expected) => {
    expect(expandNotation(text)).toBe(expected);
  });

  it.each([
    ['3–5 days', '3 to 5 days'],
    ['3.5-5.0 mEq/L', '3.5 to 5.0 milliequivalents per liter'],
    ['10%-20%', '10 percent to 20 percent'],
    ['$5–$10', '5 dollars to 10 dollars'],
    ['1/4-1/2 inch', 'one quarter to one half inch'],
    ['L4–L5', 'L4 to L5'],
    ['1990-95', '1990 to 95'],
    ['SP 800-53', 'SP 800 dash 53'],
    ['Table 3-5', 'Table 3 dash 5'],
  ])('expands a range: %j', (text, expected) => {
    expect(expandNotation(text)).toBe(expected);
  });

  it.each([
    ['≥65', 'greater than or equal to 65'],
    ['pH <7.35', 'pH less than 7.35'],
    ['n <= 30', 'n less than or equal to 30'],
    ['−20 °C to -5°C', 'negative 20 degrees Celsius to negative 5 degrees Celsius'],
    ['5 − 3 = 2', '5 minus 3 equals 2'],
    ['I = E/R', 'I equals E over R'],
    ['~7 ± 2', 'approximately 7 plus or minus 2'],
    ['x̄ and p̂', 'x bar and p hat'],
    ['μ̂, ŷ and t⋆', 'mu hat, y hat and t star'],
    ['y₁, ..., yₖ', 'y1 through y sub k'],
    ['f(x) = k(2 + x)', 'f of (x) equals k times (2 plus x)'],
    ['X ~ N(0, 1)', 'X distributed as normal with parameters (0, 1)'],
    ['Mᵀ', 'M transpose'],
    ['λ/2', 'lambda over 2'],
    ['β-blocker', 'beta-blocker'],
  ])('expands a comparison or sign: %j', (text, expected) => {
    expect(expandNotation(text)).toBe(expected);
  });

  it.each([
    ['10⁶', '10 to the power of 6'],
    ['4²', '4 squared'],
    ['2 × 10⁻³', '2 times 10 to the power of negative 3'],
    ['2^32', '2 to the power of 32'],
    ['CO₂', 'CO2'],
    ['It is rare.¹²', 'It is rare.'],
  ])('expands an exponent: %j', (text, expected) => {
    expect(expandNotation(text)).toBe(expected);
  });

  it.each([
    ['½ mg', 'one half milligram'],
    ['1½ tsp', '1 and one half teaspoons'],
    ['3/4 full', 'three quarters full'],
    ['120/80 mm Hg', '120 over 80 millimeters of mercury'],
    ['pain of 7/10', 'pain of 7 out of 10'],
    ['30:2', '30 to 2'],
    ['1:1,000', '1 to 1,000'],
    ['at 8:05 a.m. daily', 'at 8 oh 5 AM daily'],
    ['2024-04-15', 'April 15, 2024'],
    ['4/15/2024', '4 slash 15 slash 2024'],
  ])('expands a fraction, ratio, time or date: %j', (text, expected) => {
    expect(expandNotation(text)).toBe(expected);
  });

  it.each([
    ['$1', '1 dollar'],
    ['$1,500.50', '1,500 dollars and 50 cents'],
    ['$2.5 million', '2.5 million dollars'],
    ['€5M', '5 million euros'],
    ['$0.023/GB', '0.023 dollars per gigabyte'],
  ])('expands money: %j', (text, expected) => {
    expect(expandNotation(text)).toBe(expected);
  });

  it.each([
    ['10.0.0.0/16', '10 dot 0 dot 0 dot 0 slash 16'],
    ['a /24 subnet', 'a slash 24 subnet'],
    ['§ 61.23(a)(2)', 'section 61.23 A 2'],
    ['fe80::/10', 'FE80 colon colon slash 10'],
    ['ports 20/21', 'ports 20 and 21'],
    ['802.11g', '802.11 G'],
    ['800-555-0142', '8 0 0, 5 5 5, 0 1 4 2'],
  ])('expands an identifier: %j', (text, expected) => {
    expect(expandNotation(text)).toBe(expected);
  });

  it.each([
    ['Stage IV', 'Stage 4'],
    ['stage IIIb', 'stage 3b'],
    ['Types I and II', 'Types 1 and 2'],
    ['Schedules II–V', 'Schedules 2 to 5'],
    ['cranial nerve X', 'cranial nerve 10'],
    ['In Stage IV, IV fluids come first', 'In Stage 4, IV fluids come first'],
  ])('expands a Roman numeral: %j', (text, expected) => {
    expect(expandNotation(text)).toBe(expected);
  });

  it.each([
    ['fluids, e.g., saline', 'fluids, for example, saline'],
    ['TCP vs. UDP', 'TCP versus UDP'],
    ['gloves, gowns, etc. Then wash.', 'gloves, gowns, et cetera. Then wash.'],
  ])('expands an abbreviation: %j', (text, expected) => {
    expect(expandNotation(text)).toBe(expected);
  });

  it.each([
    ['Give ____ mg.', 'Give blank milligrams.'],
    ['The fee is $____.', 'The fee is blank.'],
  ])('speaks a quiz blank: %j', (text, expected) => {
    expect(expandNotation(text)).toBe(expected);
  });

  it.each([
    'Start an IV line.',
    'the part I missed',
    'Class C airspace',
    'pregnancy category X',
    'the lowest bid',
    'Approve the PO.',
    'the 1990s',
    '50 U.S. states',
    '3 W-2 forms',
  ])('keeps text that only resembles notation: %j', (text) => {
    expect(expandNotation(text)).toBe(text);
  });
});
