import { buildQuestion } from '@test/builders';
import { buildReviewCard } from '@test/studyBuilders';

import { calculateScore, createMissedConcept, parseCardBack } from '../quiz';

const NOW = new Date('2027-01-08T15:00');

it('scores one point for each correct option', () => {
  const answers = [2, 0, 2, 3].map((optionIndex) => ({
    question: buildQuestion({ correctIndex: 2 }),
    optionIndex,
  }));

  expect(calculateScore(answers)).toBe(2);
});

it('puts the correct option and the explanation on the back of a card', () => {
  const { card } = createMissedConcept(
    buildQuestion({ correctIndex: 1, explanation: 'First.\nSecond.' }),
    undefined,
    NOW,
  );

  expect(parseCardBack(card.back)).toEqual({
    correctOption: 'A pulse of 72',
    explanation: 'First.\nSecond.',
  });
});

it('resets the existing card of a concept that is missed again', () => {
  const concept = createMissedConcept(buildQuestion(), buildReviewCard({ intervalDays: 20 }), NOW);

  expect(concept).toMatchObject({ isNewCard: false, card: { intervalDays: 1, lapses: 1 } });
});

it('creates a removed card anew when its concept is missed again', () => {
  const removedCard = buildReviewCard({ lapses: 3, deletedAt: '2027-01-07T10:00:00.000Z' });

  const concept = createMissedConcept(buildQuestion(), removedCard, NOW);

  expect(concept).toMatchObject({ isNewCard: true, card: { lapses: 0, deletedAt: null } });
});
