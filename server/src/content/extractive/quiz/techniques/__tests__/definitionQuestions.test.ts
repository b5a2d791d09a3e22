import { describe, expect, it } from 'vitest';
import type { DefinitionFact } from '../../../facts/types.ts';
import { createDefinition } from '../../__tests__/fixtures.ts';
import { indexDocument } from '../../indexDocument.ts';
import { proposeDefinition } from '../definitionQuestions.ts';

function proposeAmong(fact: DefinitionFact, otherFacts: DefinitionFact[] = []) {
  return proposeDefinition(fact, indexDocument([fact, ...otherFacts], []))[0];
}

describe('proposeDefinition', () => {
  it.each([
    ['Lien', 'a claim that secures a debt', 'What is the term for a claim that secures a debt?'],
    ['Lien', 'secures a debt', 'Which term fits this description: “Secures a debt”?'],
    ['Warfarin', 'an oral blood thinner', 'Which drug is an oral blood thinner?'],
    ['Thirst', 'an early sign of dehydration', 'What is an early sign of dehydration?'],
  ])('words the prompt for %s, "%s"', (term, definition, expected) => {
    expect(proposeAmong(createDefinition(term, definition))?.prompt).toBe(expected);
  });

  it('offers no term with nearly the same definition', () => {
    const otherFacts = [
      createDefinition('Charge', 'a legal claim that secures a debt'),
      createDefinition('Deed', 'a record of title'),
    ];

    const proposal = proposeAmong(createDefinition('Lien', 'a claim that secures a debt'), otherFacts);

    expect(proposal?.listAlternatives()).toEqual(['Deed']);
  });
});
