import { expect, it } from 'vitest';
import { removeReferences } from '../removeReferences.ts';

it.each([
  ['Doses vary (see Table 2).', 'Doses vary.'],
  ['Avoid alcohol [see Warnings (5.1)].', 'Avoid alcohol.'],
  ['Lift rises with speed (Figure 3-1).', 'Lift rises with speed.'],
  ['Yield to gliders (§ 91.113).', 'Yield to gliders.'],
  ['Shred old disks; see section 4', 'Shred old disks'],
  ['Use the standard method, described in this guide.', 'Use the standard method.'],
  ['Yield to gliders (§§ 91.113(d) and 91.115).', 'Yield to gliders.'],
  ['Set a recovery time objective (RTO; see Backups).', 'Set a recovery time objective (RTO).'],
  ['Send a notice, as described in paragraph 2.1 above.', 'Send a notice.'],
  ['Learn the topics listed below:', 'Learn the topics:'],
  ['Bias is the gap to the truth (the population mean was 4).', 'Bias is the gap to the truth.'],
  ['The duty is absolute (emphasis added).', 'The duty is absolute.'],
  ['May 3, 2019 -- Measles is back.', 'Measles is back.'],
  ['Note: Doses vary.', 'Doses vary.'],
  ['Explanation: Doses vary.', 'Doses vary.'],
  ['2.1.3 Data labels', 'Data labels'],
  ['2.4 GHz is a shared band.', '2.4 GHz is a shared band.'],
  ['Give it slowly (over 2 minutes).', 'Give it slowly (over 2 minutes).'],
])('turns %j into %j', (text, expected) => {
  expect(removeReferences(text)).toBe(expected);
});
