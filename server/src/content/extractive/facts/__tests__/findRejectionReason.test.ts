import { describe, expect, it } from 'vitest';
import { findRejectionReason } from '../findRejectionReason.ts';

describe('findRejectionReason', () => {
  it.each([
    ['Register at https://example.com first.', 'address'],
    ['Call 800-555-0100 to report it.', 'address'],
    ['See the boxed warning.', 'crossReference'],
    ['The limits are in Table 4.', 'crossReference'],
    ['Use the method described above.', 'crossReference'],
    ['Task B-2 follows the audit.', 'crossReference'],
    ['For convenience, below is a chart of doses.', 'crossReference'],
    ['The rules described in this SOP bind all staff.', 'selfReference'],
    ['A remarks section provides background information.', 'selfReference'],
    ['The clerk will tick the “Paid” box.', 'selfReference'],
    ['This chapter explains lift.', 'selfReference'],
    ['The header row lists the years.', 'crossReference'],
    ['Know the valves for the exam.', 'courseRemark'],
    ['Describe how the valve opens.', 'courseRemark'],
    ['The essay is due Friday.', 'courseRemark'],
    ['We are 90% confident that the coin is fair.', 'exampleResult'],
    ['4 pens × $2 each = $8 in total.', 'exampleResult'],
    ['Set {timeout} to 5.', 'markup'],
    ['Why does it matter?', 'question'],
    ['The dose (in adults is 5 mg.', 'unclosedParenthesis'],
    ['word '.repeat(71), 'tooLong'],
  ])('rejects %j as %s', (sentence, expected) => {
    expect(findRejectionReason(sentence)).toBe(expected);
  });

  it.each([
    'Iron can be found in spinach.',
    'Pilots must see and avoid other aircraft.',
    'Stay 500 feet below the clouds.',
    'If the rash spreads, see a doctor.',
    'Wear gloves for the exam.',
    'Keep the following guidelines in mind:',
    'The drug exhibits 2 phases of clearance.',
    'Cranial nerve #7 moves the face.',
  ])('accepts %j', (sentence) => {
    expect(findRejectionReason(sentence)).toBeUndefined();
  });
});
