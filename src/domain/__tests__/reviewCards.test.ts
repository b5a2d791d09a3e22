import type { ReviewCard } from '@/data/types';
import { buildReviewCard } from '@test/studyBuilders';

import {
  forecastReviews,
  getNextDueDate,
  selectCardsDueAfter,
  selectDueCards,
  selectWeakestCards,
} from '../reviewCards';

const NOW = new Date('2027-01-08T15:00');

function buildCardsDueAt(...dueAts: string[]) {
  return dueAts.map((dueAt) => buildReviewCard({ dueAt }));
}

function getDueAts(cards: ReviewCard[]) {
  return cards.map(({ dueAt }) => dueAt);
}

it('lists the due cards with the longest overdue first', () => {
  const cards = buildCardsDueAt('2027-01-08T04:00', '2027-01-09T04:00', '2027-01-05T04:00');

  expect(getDueAts(selectDueCards(cards, NOW))).toEqual(['2027-01-05T04:00', '2027-01-08T04:00']);
});

it('never lists a removed card as due', () => {
  expect(selectDueCards([buildReviewCard({ deletedAt: '2027-01-07T10:00' })], NOW)).toEqual([]);
});

it('finds the earliest due date', () => {
  const cards = buildCardsDueAt('2027-01-12T04:00', '2027-01-09T04:00');

  expect(getNextDueDate(cards)).toEqual(new Date('2027-01-09T04:00'));
});

it('ranks weakness by lapses, then ease, then interval', () => {
  const cards = [
    buildReviewCard({ conceptId: 'long-interval', intervalDays: 8 }),
    buildReviewCard({ conceptId: 'short-interval' }),
    buildReviewCard({ conceptId: 'low-ease', ease: 2.1 }),
    buildReviewCard({ conceptId: 'lapsed', lapses: 2 }),
  ];

  const conceptIds = selectWeakestCards(cards).map(({ conceptId }) => conceptId);

  expect(conceptIds).toEqual(['lapsed', 'low-ease', 'short-interval', 'long-interval']);
});

it('selects for the final review only the cards due after exam day', () => {
  const cards = buildCardsDueAt('2027-01-09T04:00', '2027-01-10T04:00', '2027-01-11T04:00');

  expect(getDueAts(selectCardsDueAfter(cards, new Date('2027-01-10T00:00')))).toEqual(['2027-01-11T04:00']);
});

it('forecasts seven days and counts overdue cards for today', () => {
  const cards = buildCardsDueAt(
    '2027-01-02T04:00',
    '2027-01-08T04:00',
    '2027-01-10T04:00',
    '2027-01-14T04:00',
    '2027-01-15T04:00',
  );

  expect(forecastReviews(cards, NOW).map(({ dueCount }) => dueCount)).toEqual([2, 0, 1, 0, 0, 0, 1]);
});
