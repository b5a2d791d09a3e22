import { describe, expect, it } from 'vitest';
import { formatBlocks } from '../../__tests__/blocks.ts';
import { UNREADABLE } from '../../prose/characters.ts';
import { parseText } from '../parseText.ts';

function parseToLines(text: string) {
  return formatBlocks(parseText(text).blocks);
}

describe('readTextLines', () => {
  it.each([
    ['a BOM and CRLF', '\uFEFF# Heart\r\n\r\nIt pumps.\r\n', ['# Heart', 'It pumps.']],
    ['terminal color codes', '\u001B[31mIt pumps.\u001B[0m', ['It pumps.']],
    ['YAML front matter', '---\ntags: exam\n---\nIt pumps.', ['It pumps.']],
    ['a code listing', '```js\nrun();\n```', [UNREADABLE]],
    ['an underlined heading', 'Heart\n=====\nIt pumps.', ['# Heart', 'It pumps.']],
    ['separators', 'It pumps.\n--\n~~\nIt rests.', ['It pumps.', 'It rests.']],
    ['a page number', 'It pumps.\nPage 3 of 9\nIt rests.', ['It pumps.', 'It rests.']],
    ['a block quote', '> It pumps.', ['It pumps.']],
    ["Word's bullets", '•\tInsulin\no\tLispro\n\uF0A7\tRapid', ['- Insulin', '  - Lispro', '    - Rapid']],
  ])('reads %s', (_, text, expected) => {
    expect(parseToLines(text)).toEqual(expected);
  });
});

describe('convertDialects', () => {
  it.each([
    ['nested Pandoc spans', 'It is [[never]{.underline} still]{.mark}.', ['It is never still.']],
    ['a kramdown attribute list', 'The **aorta**{: .term} is wide.', ['The aorta is wide.']],
    ['a container', '::: tip\nIt pumps.\n:::', ['It pumps.']],
    ['wiki links', 'The [[Aorta|aorta]] leaves the [[heart]].![[a.png]]', ['The aorta leaves the heart.']],
    ['a highlight', 'It ==never== rests.', ['It never rests.']],
    ['a superscript', 'Listen at the 5^th^ rib.', ['Listen at the 5th rib.']],
    ['a definition list', 'Aorta\n: the largest artery', ['Aorta: the largest artery']],
    [
      'an HTML table of several lines',
      '<table>\n<tr>\n<th>Valve</th>\n<th>Cusps</th>\n</tr>\n\n<tr>\n<td>Mitral</td>\n<td>2</td>\n</tr>\n</table>',
      ['| Valve: Mitral; Cusps: 2'],
    ],
    [
      'a folded answer',
      'What pumps?\n<details><summary>Show answer</summary>\nThe heart\n</details>',
      ['What pumps?', 'Answer: The heart'],
    ],
  ])('reads %s', (_, text, expected) => {
    expect(parseToLines(text)).toEqual(expected);
  });

  it.each(['The set is {a, b}.', 'It holds if a == b or b == c.', 'The matrix is [[1, 2]].'])(
    'keeps %j',
    (text) => {
      expect(parseToLines(text)).toEqual([text]);
    },
  );
});

describe('readFrontMatterTitle', () => {
  it('names the document', () => {
    expect(parseText('---\ntitle: "The heart"\n---\nIt pumps.').title).toBe('The heart');
  });
});

describe('unwrapLines', () => {
  it.each([
    [
      'hard wrapping',
      'The heart pumps blood through two cir-\ncuits that carry it to the lungs and to\nthe body.',
    ],
    [
      'a page break',
      'The heart pumps blood through two\ncircuits that carry it to the lungs and\n\n12\n\nto the body.',
    ],
  ])('joins a sentence across %s', (_, text) => {
    expect(parseToLines(text)).toEqual([
      'The heart pumps blood through two circuits that carry it to the lungs and to the body.',
    ]);
  });

  it.each([
    [['beta blockers slow the heart and lower pressure', 'loop diuretics waste potassium and sodium']],
    [['Systole: blood goes out, none in', 'Diastole: the heart fills']],
    [['Warfarin needs INR checks', 'Heparin needs aPTT checks']],
  ])('keeps the notes %j apart', (lines) => {
    expect(parseToLines(lines.join('\n'))).toEqual(lines);
  });
});

describe('parsePlainHeading', () => {
  it('reads a few words between a line of notes and a list', () => {
    expect(parseToLines('Systole: contraction\nHeart failure\n- edema')).toEqual([
      'Systole: contraction',
      '## Heart failure',
      '- edema',
    ]);
  });

  it.each(['\n', '\n\n'])('reads the subject of a field that follows after %j', (separator) => {
    expect(parseToLines(`Sodium in older adults${separator}normal: 135-145`)).toEqual([
      '## Sodium in older adults',
      'normal: 135-145',
    ]);
  });

  it.each([
    ['HEART VALVES', '# HEART VALVES'],
    ['Chapter 2: Valves', '# Chapter 2: Valves'],
    ['2.1 Valves', '### 2.1 Valves'],
    ['Heart valves', '## Heart valves'],
    ['NEVER CRUSH TABLETS', 'NEVER CRUSH TABLETS'],
    ['Mitral: two cusps', 'Mitral: two cusps'],
  ])('%j above a sentence becomes %j', (line, expected) => {
    expect(parseToLines(`${line}\nFour valves guide the blood.`)).toEqual([
      expected,
      'Four valves guide the blood.',
    ]);
  });
});

describe('convertToMarkdown', () => {
  it.each([
    ['a Markdown table', '| Drug | Peak |\n|---|---|\n| NPH | 6 h |', ['| Drug: NPH; Peak: 6 h']],
    ['a tab-separated table', 'Drug\tOnset\tPeak\nNPH\t2 h\t6 h', ['| Drug: NPH; Onset: 2 h; Peak: 6 h']],
    [
      'tab-separated flashcards',
      'apnea\tno breathing\nanuria\tno urine',
      ['apnea: no breathing', 'anuria: no urine'],
    ],
    [
      'a list without bullets',
      'Signs of shock:\nPallor\nWeak pulse',
      ['Signs of shock:', '- Pallor', '- Weak pulse'],
    ],
    [
      'a list with deep indents',
      '- Insulin\n\t\t- Lispro\n- Metformin',
      ['- Insulin', '  - Lispro', '- Metformin'],
    ],
    ['an indented paragraph', 'It pumps.\n\n\tIt rests.', ['It pumps.', 'It rests.']],
  ])('reads %s', (_, text, expected) => {
    expect(parseToLines(text)).toEqual(expected);
  });
});

describe('renderMarkdown', () => {
  it.each([
    'a < b and c > d',
    'x<b and y>c',
    '<5 mg',
    '5 * 3 * 2',
    '5*3*2',
    '2**3 or 4**2',
    '~10 to ~20',
    '> 140 is high',
    '+ 3 edema',
    '- + Babinski',
    '$5 to $10',
    'List<String>',
    'max_heart_rate',
    '1914. The war began.',
  ])('keeps %j', (text) => {
    expect(parseToLines(text)).toEqual([text]);
  });

  it.each([
    ['**Bold**, _italic_ and `a<b`', 'Bold, italic and a<b'],
    ['A [link](https://example.com)![picture](a.png)', 'A link'],
    ['10<sup>6</sup> and CO<sub>2</sub>', '10⁶ and CO₂'],
    ['Give ~~50~~ 5 mg<!-- check -->', 'Give 5 mg'],
    ['Area is $r^2$', 'Area is r²'],
  ])('%j becomes %j', (text, expected) => {
    expect(parseToLines(text)).toEqual([expected]);
  });
});

describe('findTitle', () => {
  it.each([
    ['# Anatomy\n## Heart\nIt pumps.', 'Anatomy'],
    ['# Heart\nIt pumps.\n# Liver\nIt filters.', null],
    ['It pumps.', null],
  ])('%j has the title %j', (text, expected) => {
    expect(parseText(text).title).toBe(expected);
  });
});

describe('typed notes', () => {
  it.each([
    ['a card', 'Drug: Digoxin\nRoute: oral', ['## Digoxin', 'Route: oral']],
    [
      'an outline without indents',
      'I. Torts\nA. Battery\n1. Intent',
      ['## I. Torts', '### A. Battery', '- 1. Intent'],
    ],
    ['a title line', 'Fluids - exam 3\n\nVeins have valves.', ['Veins have valves.']],
    [
      'a first entry that ends like a title',
      'Audit - a review\n\nLien - a claim',
      ['Audit - a review', 'Lien - a claim'],
    ],
  ])('reads %s', (_, text, expected) => {
    expect(parseToLines(text)).toEqual(expected);
  });

  it('takes the title from a title line', () => {
    expect(parseText('Accounting vocab\n\nLien - a claim').title).toBe('Accounting vocab');
  });
});
