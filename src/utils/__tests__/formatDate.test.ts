import { formatDate, formatRelativeDay, formatTime } from '../formatDate';

const NOW = new Date('2027-01-08T23:30');

describe('formatDate', () => {
  it.each([
    ['2027-02-08T12:00', '8 Feb'],
    ['2028-01-08T12:00', '8 Jan 2028'],
  ])('formats %s as "%s"', (date, expected) => {
    expect(formatDate(new Date(date), NOW)).toBe(expected);
  });
});

describe('formatRelativeDay', () => {
  it.each([
    ['2027-01-07T23:59', 'yesterday'],
    ['2027-01-08T00:00', 'today'],
    ['2027-01-09T04:00', 'tomorrow'],
    ['2027-01-12T04:00', 'on Tue 12 Jan'],
  ])('formats %s as "%s"', (date, expected) => {
    expect(formatRelativeDay(new Date(date), NOW)).toBe(expected);
  });
});

describe('formatTime', () => {
  it('uses the 12-hour clock', () => {
    expect(formatTime(NOW)).toBe('11:30 PM');
  });
});
