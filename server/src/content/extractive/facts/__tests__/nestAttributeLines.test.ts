import { expect, it } from 'vitest';
import { createBlocks } from '../../../partition/__tests__/fixtures.ts';
import { extractFacts } from '../extractFacts.ts';

it.each([
  {
    idea: 'gives an attribute to the heading directly above it',
    lines: ['# Sodium', '- normal: 135-145 mEq/L'],
    expected: ['For sodium, the normal value is 135-145 mEq/L.'],
  },
  {
    idea: 'gives a repeated attribute to the term above it',
    lines: [
      '# Glucose',
      '- hypoglycemia - too much insulin',
      '- signs: sweating',
      '- hyperglycemia - too little insulin',
      '- signs: thirst',
    ],
    expected: [
      'Hypoglycemia: too much insulin.',
      'For hypoglycemia, the signs include sweating.',
      'Hyperglycemia: too little insulin.',
      'For hyperglycemia, the signs include thirst.',
    ],
  },
  {
    idea: 'gives an attribute to a bare name when there is no heading',
    lines: ['heparin', 'antidote: protamine'],
    expected: ['For heparin, the antidote is protamine.'],
  },
  {
    idea: 'gives an attribute to a bare name under a plural heading',
    lines: ['# Anticoagulants', '- heparin', '- antidote: protamine'],
    expected: ['For heparin, the antidote is protamine.'],
  },
  {
    idea: 'passes over a description of the heading',
    lines: ['# Morphine', '- opioid', '- antidote: naloxone'],
    expected: ['Morphine: opioid.', 'For morphine, the antidote is naloxone.'],
  },
  {
    idea: 'names no subject when both the heading and a term could be it',
    lines: ['# Anemia', '- pernicious - lack of intrinsic factor', '- treatment: vitamin B12'],
    expected: ['Pernicious: lack of intrinsic factor. The treatment is vitamin B12.'],
  },
  {
    idea: 'does not give the fields of a second card to the first',
    lines: ['# Morphine', 'Antidote: naloxone', 'Drug: heparin', 'Antidote: protamine'],
    expected: ['For morphine, the antidote is naloxone.', 'Drug: heparin. The antidote is protamine.'],
  },
  {
    idea: 'keeps an unknown field that recurs with the line above it',
    lines: ['RAID 0: striping', 'min disks: 2', 'RAID 5: parity', 'min disks: 3'],
    expected: ['RAID 0: striping. Min disks: 2.', 'RAID 5: parity. Min disks: 3.'],
  },
  {
    idea: 'does not take an item of another field for the subject',
    lines: ['# Morphine', 'Side effects:', '- nausea', '- sedation', 'Antidote: naloxone'],
    expected: ['Side effects for morphine: nausea and sedation.', 'For morphine, the antidote is naloxone.'],
  },
  {
    idea: 'gives a repeated list to the term above it',
    lines: [
      '# Thyroid',
      'Excess - too much hormone',
      'Signs:',
      '- tremor',
      'Deficiency - too little hormone',
      'Signs:',
      '- fatigue',
    ],
    expected: [
      'Excess: too much hormone.',
      'Signs for excess: tremor.',
      'Deficiency: too little hormone.',
      'Signs for deficiency: fatigue.',
    ],
  },
  {
    idea: 'passes over a line that says something about a plural heading',
    lines: ['# Narcotics', '- used for pain', '- antidote: naloxone'],
    expected: ['Narcotics: used for pain.', 'For narcotics, the antidote is naloxone.'],
  },
  {
    idea: 'gives a line at the margin to the heading, not to the last item of its list',
    lines: ['# Shock', '- Septic: follows an infection', 'Treatment: fluids'],
    expected: ['Septic: follows an infection.', 'For shock, the treatment is fluids.'],
  },
  {
    idea: 'reads a label in a glossary as a term',
    lines: ['# Definitions', 'Monitoring: watching a system over time'],
    expected: ['Monitoring: watching a system over time.'],
  },
])('$idea', ({ lines, expected }) => {
  expect(extractFacts(createBlocks(lines)).map((fact) => fact.text)).toEqual(expected);
});
