import { createStay, formatStay, resolveStay } from './stay.service';

const WEDNESDAY = new Date(2027, 5, 16, 23);

it.each([
  [{ dateFrom: '2027-09-25', dateTo: '2027-09-27' }, 'Sep 25–27'],
  [{ dateFrom: '2027-09-30', dateTo: '2027-10-02' }, 'Sep 30 – Oct 2'],
])('formats %j as %s', (stay, expected) => {
  expect(formatStay(stay)).toBe(expected);
});

it.each([
  [0, '2027-06-17'],
  [45, '2027-07-16'],
])('limits a stay of %i nights to depart on %s', (nightCount, expected) => {
  expect(createStay(WEDNESDAY, nightCount).dateTo).toBe(expected);
});

it('keeps a chosen stay that starts today', () => {
  const stay = createStay(WEDNESDAY, 1);

  expect(resolveStay(stay, WEDNESDAY.getTime())).toBe(stay);
});

it('replaces a past stay with the coming weekend', () => {
  const stay = resolveStay({ dateFrom: '2027-06-15', dateTo: '2027-06-17' }, WEDNESDAY.getTime());

  expect(stay).toEqual({ dateFrom: '2027-06-18', dateTo: '2027-06-20' });
});
