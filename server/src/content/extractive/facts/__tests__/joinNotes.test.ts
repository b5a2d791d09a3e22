import { expect, it } from 'vitest';
import { joinNotes } from '../joinNotes.ts';

it.each([
  [['beta blocker', 'check the pulse first'], 'beta blocker. Check the pulse first'],
  [['beta blocker', 'can cause fatigue'], 'beta blocker. Atenolol can cause fatigue'],
  [
    ['beta blocker', '50 mg tablets', 'used for angina'],
    'beta blocker; 50 mg tablets. Atenolol is used for angina',
  ],
  [['beta blocker', 'must taper the dose'], 'beta blocker. Must taper the dose'],
])('words %j as %j', (notes, expected) => {
  expect(joinNotes('Atenolol', notes)).toBe(expected);
});
