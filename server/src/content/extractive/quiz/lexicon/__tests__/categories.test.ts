import { uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { OPTION_COUNT } from '../../../../validation/validateLessonContent.ts';
import { overlapsOption } from '../../guards/distractorGuards.ts';
import { CATEGORIES } from '../categories.ts';
import { createPhraseMatcher } from '../createPhraseMatcher.ts';
import { parseLexicon } from '../parseLexicon.ts';

function listOptionSets(): string[][] {
  return parseLexicon(CATEGORIES).map(({ members, fillers }) => [...members, ...fillers]);
}

describe('CATEGORIES', () => {
  it('has only patterns that compile', () => {
    expect(() => parseLexicon(CATEGORIES)).not.toThrow();
  });

  it('repeats no option within a set', () => {
    expect(listOptionSets().filter((options) => uniq(options).length < options.length)).toEqual([]);
  });

  it('gives every member enough siblings that do not overlap it', () => {
    const shortMembers = parseLexicon(CATEGORIES).flatMap(({ members, fillers }) =>
      members.filter((member) => {
        const siblings = [...members, ...fillers].filter((option) => !overlapsOption(option, member));
        return siblings.length < OPTION_COUNT - 1;
      }),
    );

    expect(shortMembers).toEqual([]);
  });

  it('has only members that the matcher can find', () => {
    const members = parseLexicon(CATEGORIES).flatMap((set) => set.members);
    const findMatches = createPhraseMatcher(members.join('\n'));

    expect(members.filter((member) => findMatches(member)[0]?.end !== member.length)).toEqual([]);
  });

  it('has no member in two sets without a pattern, of which the second would never apply', () => {
    const members = parseLexicon(CATEGORIES).flatMap((set) => (set.patterns.length === 0 ? set.members : []));

    expect(members.filter((member, index) => members.indexOf(member) < index)).toEqual([]);
  });
});
