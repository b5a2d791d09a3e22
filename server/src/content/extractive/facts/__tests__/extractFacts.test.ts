import { describe, expect, it } from 'vitest';
import { createBlocks } from '../../../partition/__tests__/fixtures.ts';
import { extractFacts } from '../extractFacts.ts';
import { selectFactsInRange } from '../selectFactsInRange.ts';

function extractTexts(lines: string[]) {
  return extractFacts(createBlocks(lines)).map((fact) => fact.text);
}

describe('paragraphs', () => {
  it.each([
    {
      idea: 'makes a fact of each self-contained sentence',
      lines: ['Veins have valves. Arteries have thick walls.'],
      expected: ['Veins have valves.', 'Arteries have thick walls.'],
    },
    {
      idea: 'drops an example that is only set up',
      lines: ['Veins have valves. For example, suppose that a patient stands.'],
      expected: ['Veins have valves.'],
    },
    {
      idea: 'keeps a conclusion with its supposition',
      lines: ['Suppose that a bank fails. Savers lose their deposits.'],
      expected: ['Suppose that a bank fails. Savers lose their deposits.'],
    },
    {
      idea: 'says a label once when the sentence starts with it',
      lines: ['Dosage: dosage varies with weight.'],
      expected: ['Dosage varies with weight.'],
    },
    {
      idea: 'keeps an exception with its rule',
      lines: ['Pilots must carry a radio. However, gliders are exempt.'],
      expected: ['Pilots must carry a radio. However, gliders are exempt.'],
    },
    {
      idea: 'drops a sentence whose antecedent was dropped',
      lines: ['Veins have valves. See the diagram of the aorta. It is the largest.'],
      expected: ['Veins have valves.'],
    },
    {
      idea: 'joins a dependent line to the line before',
      lines: ['The liver makes bile.', 'It also stores iron.'],
      expected: ['The liver makes bile. It also stores iron.'],
    },
    {
      idea: 'keeps a phrase that continues a sentence',
      lines: ['A lease conveys possession. Requires a signature.'],
      expected: ['A lease conveys possession. Requires a signature.'],
    },
    {
      idea: 'resolves an opening pronoun to the heading',
      lines: ['# Insulin', 'It lowers blood glucose.'],
      expected: ['Insulin lowers blood glucose.'],
    },
    {
      idea: 'reads a phrase under a heading as its definition',
      lines: ['# Observer', 'A person who watches for other aircraft.'],
      expected: ['Observer: a person who watches for other aircraft.'],
    },
    {
      idea: 'keeps a question with its answer',
      lines: ['What is escrow? Money that a third party holds.'],
      expected: ['What is escrow? Money that a third party holds.'],
    },
    {
      idea: 'keeps a long sentence without the connective that led to a dropped one',
      lines: [
        'See Table 2. However, a pilot who flies at night must carry a working light on each wing of the aircraft.',
      ],
      expected: ['A pilot who flies at night must carry a working light on each wing of the aircraft.'],
    },
    { idea: 'drops a lead-in that has no list', lines: ['The causes of fever are:'], expected: [] },
    {
      idea: 'drops a line that every section repeats',
      lines: Array<string>(5).fill('Status: in use'),
      expected: [],
    },
    { idea: 'drops an epigraph', lines: ['“Time is money”', '- Benjamin Franklin'], expected: [] },
    {
      idea: 'reads a title before a period as a label',
      lines: ['Number of Visits. A higher count is not always better.'],
      expected: ['Number of Visits: a higher count is not always better.'],
    },
    {
      idea: 'reads "This is" after a label as its definition',
      lines: ['Sniffing: This is an attack on network traffic.'],
      expected: ['Sniffing is an attack on network traffic.'],
    },
    {
      idea: 'keeps an instruction that is mostly figures',
      lines: ['Store at 2° to 8°C (36° to 46°F).'],
      expected: ['Store at 2° to 8°C (36° to 46°F).'],
    },
    {
      idea: 'keeps a phrase that the next sentence explains',
      lines: ['Loss of hair. This can happen in the first month.'],
      expected: ['Loss of hair. This can happen in the first month.'],
    },
    {
      idea: 'keeps a supposition that the next item concludes',
      lines: ['- Suppose we toss many coins.', '- Then about half land heads.'],
      expected: ['Suppose we toss many coins. Then about half land heads.'],
    },
    {
      idea: 'keeps the quantity in the lead-in of a table',
      lines: ['# Pain score', 'Repeated every 4 hours:'],
      expected: ['Pain score: repeated every 4 hours.'],
    },
    {
      idea: 'keeps the claim of a sentence whose evidence makes it too long',
      lines: [`Food slows absorption, as shown by ${'a lower peak and '.repeat(20)}a later one.`],
      expected: ['Food slows absorption.'],
    },
    { idea: 'drops a bare section title', lines: ['Section 2: Safe Storage'], expected: [] },
    {
      idea: 'keeps a term that its description only mentions',
      lines: ['Authority: The caller claims to have authority.'],
      expected: ['Authority: the caller claims to have authority.'],
    },
    { idea: 'drops a bare supposition', lines: ['Suppose we sample 100 adults.'], expected: [] },
    {
      idea: 'drops a myth and keeps its correction',
      lines: ['Myth: Cold air causes colds.', 'Fact: Viruses are the cause of colds.'],
      expected: ['Viruses are the cause of colds.'],
    },
  ])('$idea', ({ lines, expected }) => {
    expect(extractTexts(lines)).toEqual(expected);
  });
});

it('drops a line of a diagram on a printed page', () => {
  const blocks = createBlocks(['Decision accept offer reject offer']).map((block) => ({
    ...block,
    pageNumber: 1,
  }));

  expect(extractFacts(blocks)).toEqual([]);
});

describe('lists', () => {
  it.each([
    {
      idea: 'completes a lead-in with its items',
      lines: ['Signs of shock include:', '- Confusion', '- Thirst', '- Cold skin'],
      expected: ['Signs of shock include confusion, thirst, and cold skin.'],
    },
    {
      idea: 'adds no "and" to items that may be alternatives',
      lines: ['Call for help if there is:', '- Chest pain', '- Fever'],
      expected: ['Call for help if there is: chest pain; fever.'],
    },
    {
      idea: 'keeps the source’s own "or"',
      lines: ['An applicant must show:', '- A passport; or', '- A license.'],
      expected: ['An applicant must show: a passport; or a license.'],
    },
    {
      idea: 'speaks steps in order',
      lines: ['Follow these steps:', '1. Pull the pin.', '2. Aim low.', '3. Squeeze the handle.'],
      expected: ['Follow these steps: first, pull the pin. Next, aim low. Finally, squeeze the handle.'],
    },
    {
      idea: 'gives phrases their heading as a subject',
      lines: ['# Tape storage', '- Low cost', '- Slow access'],
      expected: ['Tape storage: low cost and slow access.'],
    },
    {
      idea: 'gives nested phrases their parent as a subject',
      lines: ['# Storage', '- Tape', '  - Low cost', '  - Slow access'],
      expected: ['Tape: low cost and slow access.'],
    },
    {
      idea: 'gives a short instruction its heading',
      lines: ['# Digoxin', '- hold if the pulse is slow'],
      expected: ['Digoxin: hold if the pulse is slow.'],
    },
    {
      idea: 'gives an aspect label its heading',
      lines: ['# Morphine', '- Antidote: naloxone'],
      expected: ['For morphine, the antidote is naloxone.'],
    },
    {
      idea: 'keeps a heading that negates its items',
      lines: ['# Common myths', '- Cold air causes colds.', '- Sugar makes children wild.'],
      expected: ['Common myths: cold air causes colds; sugar makes children wild.'],
    },
    {
      idea: 'says that a list is partial when an item is dropped',
      lines: ['The kit contains:', '- Tape', '- The tools in Table 2', '- Gloves'],
      expected: ['The kit contains, among other things: tape and gloves.'],
    },
    {
      idea: 'names labeled items and then explains each',
      lines: ['The two forces are:', '- Lift: the upward force', '- Drag: the backward force'],
      expected: [
        'The two forces are lift and drag.',
        'Lift is the upward force.',
        'Drag is the backward force.',
      ],
    },
    {
      idea: 'moves a remark inside an item to after the list',
      lines: ['Tell the doctor if you:', '- are pregnant. The drug can harm a baby.', '- have asthma.'],
      expected: ['Tell the doctor if you: are pregnant; have asthma.', 'The drug can harm a baby.'],
    },
    {
      idea: 'keeps the values of items that share one label',
      lines: ['The drug is sold as:', '- tablets: 5 mg', '- tablets: 10 mg'],
      expected: ['The drug is sold as tablets: 5 mg; 10 mg.'],
    },
    {
      idea: 'makes a sentence of a heading and its predicates',
      lines: ['# Heparin', '- given IV', '- prevents clots'],
      expected: ['Heparin is given IV and prevents clots.'],
    },
    {
      idea: 'puts no "and" between a name and an instruction',
      lines: ['# Heparin', '- anticoagulant', '- check the platelets'],
      expected: ['Heparin: anticoagulant. Check the platelets.'],
    },
    {
      idea: 'joins a bullet that ends the sentence above it',
      lines: ['# Software', '- Tenants rent the software', '- Through a browser'],
      expected: ['Tenants rent the software, through a browser.'],
    },
    {
      idea: 'does not ask the question of a heading twice',
      lines: ['# What is rust?', '- Rust is an oxide of iron', '- Brown and brittle'],
      expected: ['Rust is an oxide of iron.', 'Rust: brown and brittle.'],
    },
    {
      idea: 'keeps a sentence among the steps of a process',
      lines: [
        '# Refund process',
        '1. Scan the receipt',
        '2. Open the till',
        '3. The clerk pays the customer',
      ],
      expected: [
        'Refund process: first, scan the receipt. Next, open the till. Finally, the clerk pays the customer.',
      ],
    },
    {
      idea: 'gives items that are named by adjectives their heading',
      lines: ['# Necessity', '- Public: a full defense', '- Private: a partial defense'],
      expected: ['Necessity: public: a full defense. Private: a partial defense.'],
    },
    {
      idea: 'gives "Pros:" the items at its own depth',
      lines: ['# Tape', '- Pros:', '- low cost', '- Cons:', '- slow access'],
      expected: ['Pros for tape: low cost.', 'Cons for tape: slow access.'],
    },
    {
      idea: 'keeps a negation with the items at its own depth',
      lines: ['# Insulin', '- Do not:', '- shake the vial'],
      expected: ['Do not: shake the vial.'],
    },
    {
      idea: 'continues a list after a note',
      lines: ['Report a crash that causes:', '- An injury', 'Note: A bruise is no injury.', '- A fire'],
      expected: ['Report a crash that causes: an injury and a fire.', 'A bruise is no injury.'],
    },
    {
      idea: 'keeps a list whose lead-in opens with a connective',
      lines: ['However, the rule does not apply to:', '- Kites', '- Balloons'],
      expected: ['The rule does not apply to: Kites; Balloons.'],
    },
    {
      idea: 'keeps whole sentences whose lead-in cannot be spoken',
      lines: ['This chapter has one message:', '- Every alert needs an owner.'],
      expected: ['Every alert needs an owner.'],
    },
    {
      idea: 'drops an empty lead-in when one sentence is left of its list',
      lines: ['Further facts include:', '- Veins have valves.', '- Table 2 shows the rest.'],
      expected: ['Veins have valves.'],
    },
    {
      idea: 'announces no steps before a single one',
      lines: ['After landing, the following steps should be taken:', '- Check the brakes.'],
      expected: ['After landing: check the brakes.'],
    },
  ])('$idea', ({ lines, expected }) => {
    expect(extractTexts(lines)).toEqual(expected);
  });

  it('repeats the negation of a lead-in before each item', () => {
    expect(extractTexts(['Do not:', '- shake the vial', '- freeze the pen'])).toEqual([
      'Do not: shake the vial; do not freeze the pen.',
    ]);
  });

  it('repeats a binding lead-in in each part of a long list', () => {
    const item = `- fly over ${'very '.repeat(35)}large crowds`;

    const texts = extractTexts(['A pilot must not:', item, item, item]);

    expect(texts.map((text) => text.split(':')[0])).toEqual(
      Array(3).fill('A pilot must not, among other things'),
    );
  });
});

describe('scope', () => {
  const blocks = createBlocks([
    '# 1. Drugs',
    '## OPIOIDS',
    'Side effects include:',
    '- Nausea',
    '- Sedation',
    'Naloxone is an antidote.',
  ]);

  it('records the cleaned headings and every cited block', () => {
    expect(extractFacts(blocks)[0]).toMatchObject({
      headingPath: ['Drugs', 'Opioids'],
      blockIndexes: [3, 4, 2],
    });
  });

  it('keeps the headings that precede a range', () => {
    const facts = extractFacts(blocks, { firstBlockIndex: 5, lastBlockIndex: 5 });

    expect(facts).toMatchObject([{ text: 'Naloxone is an antidote.', headingPath: ['Drugs', 'Opioids'] }]);
  });

  it('gives a lesson no fact that cites a later block', () => {
    expect(selectFactsInRange(extractFacts(blocks), { firstBlockIndex: 0, lastBlockIndex: 3 })).toEqual([]);
  });
});

describe('typed notes', () => {
  it.each([
    {
      idea: 'gives a predicate under a glossary entry its term',
      lines: ['- Escrow: money that a third party holds', '  - requires a written agreement'],
      expected: ['Escrow: money that a third party holds. Escrow requires a written agreement.'],
    },
    {
      idea: 'names the items that a sentence counts',
      lines: ['- A loan has 2 costs', '- Interest: paid every month', '- Fees: paid at closing'],
      expected: [
        'A loan has 2 costs: interest and fees.',
        'Interest: paid every month.',
        'Fees: paid at closing.',
      ],
    },
    {
      idea: 'gives a comment on the item before it a subject',
      lines: ['# Auditing', '- Every request is written to a log', '- Useful for tracing faults'],
      expected: ['Every request is written to a log. This is useful for tracing faults.'],
    },
    {
      idea: 'names the patients that a dosage heading means',
      lines: ['# Adult Dosage for Heparin', 'Starting dose: 80 units'],
      expected: ['For adult patients, the starting dose is 80 units.'],
    },
    {
      idea: 'speaks a parent item that is an instruction, and does not make it a heading',
      lines: [
        '# Benefits of leasing',
        '- Benefit from lower monthly payments',
        '  - Dealers carry the resale risk',
      ],
      expected: [
        'Benefits of leasing: benefit from lower monthly payments.',
        'Dealers carry the resale risk.',
      ],
    },
    {
      idea: 'takes a pair of comparatives for a statement',
      lines: ['# Sampling', '- The larger the sample, the smaller the error.'],
      expected: ['The larger the sample, the smaller the error.'],
    },
    {
      idea: 'joins the alternatives after "either" with "or"',
      lines: ['A fever is either:', '- viral', '- bacterial'],
      expected: ['A fever is either: viral; or bacterial.'],
    },
    {
      idea: 'says that one item is not all of an announced list',
      lines: ['Report any of the following:', '- fever'],
      expected: ['Report any of the following, among other things: fever.'],
    },
    {
      idea: 'keeps the capitals of a heading that is an acronym',
      lines: ['# DKA', 'tx: insulin'],
      expected: ['For DKA, the treatment is insulin.'],
    },
    { idea: 'keeps a labeled value', lines: ['pH: 7.35-7.45'], expected: ['pH: 7.35-7.45.'] },
    {
      idea: 'keeps a sentence whose subject ends in an adjective',
      lines: ['An easement in gross benefits a person.'],
      expected: ['An easement in gross benefits a person.'],
    },
    {
      idea: 'gives a list to the question above it, not to the heading',
      lines: ['# Warfarin', 'What should a client avoid?', '- spinach', '- aspirin'],
      expected: ['What should a client avoid? Spinach; aspirin.'],
    },
    {
      idea: 'drops a lone name between sentences',
      lines: ['# Veins', '- Veins have valves.', '- William Harvey'],
      expected: ['Veins have valves.'],
    },
    {
      idea: 'drops reminders to the learner',
      lines: ['Valves will be on the exam', 'Read ch 8 for Thursday.'],
      expected: [],
    },
  ])('$idea', ({ lines, expected }) => {
    expect(extractTexts(lines)).toEqual(expected);
  });

  it('speaks every header of a row that may have no subject', () => {
    const cells = [
      { header: 'TCP', value: 'reliable' },
      { header: 'UDP', value: 'fast' },
    ];

    const facts = extractFacts([{ kind: 'tableRow', index: 0, pageNumber: null, text: '', cells }]);

    expect(facts).toMatchObject([{ kind: 'statement', text: 'TCP: reliable; UDP: fast.' }]);
  });
});
