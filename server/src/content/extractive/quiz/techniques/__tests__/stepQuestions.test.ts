import { describe, expect, it } from 'vitest';
import type { ListFact } from '../../../facts/types.ts';
import { SCOPE } from '../../__tests__/fixtures.ts';
import { proposeStepOrder } from '../stepQuestions.ts';

const items = ['Mix', 'Knead', 'Prove', 'Bake'];
const list: ListFact = {
  ...SCOPE,
  kind: 'list',
  text: '',
  spokenItems: '',
  leadIn: 'Steps for bread',
  items,
  isOrdered: true,
};

describe('proposeStepOrder', () => {
  it.each([
    [items, 'Steps for bread. What comes second?'],
    [[...items, 'Cool'], 'Steps for bread. What comes right after “Mix”?'],
  ])('asks for the second of the steps %j', (steps, prompt) => {
    expect(proposeStepOrder({ ...list, items: steps })[0]).toMatchObject({ prompt, correctOption: 'Knead' });
  });

  it('does not offer the step that the prompt names', () => {
    const [proposal] = proposeStepOrder({ ...list, items: [...items, 'Cool'] });

    expect(proposal?.listAlternatives()).toEqual(['Prove', 'Bake', 'Cool']);
  });

  it.each([
    ['an unordered list', { isOrdered: false }],
    ['a numbered list that is no sequence', { leadIn: 'Skills of a baker' }],
    ['three steps', { items: ['Mix', 'Knead', 'Bake'] }],
  ])('skips %s', (_, change) => {
    expect(proposeStepOrder({ ...list, ...change })).toEqual([]);
  });
});
