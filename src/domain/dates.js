// A day is a 'YYYY-MM-DD' string, and a moment is ISO 8601 with its offset.
import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {endOfMonth} from 'date-fns/endOfMonth';
import {formatISO} from 'date-fns/formatISO';
import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';

export const PERIODS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear'];

export const dayOf = date => formatISO(date, {representation: 'date'});

export const momentOf = date => formatISO(date);

/** Local noon, which no change of daylight saving moves to another day. */
export const noonOf = day => parseISO(`${day}T12:00`);

export const isDay = text =>
  /^[12]\d{3}-\d\d-\d\d$/.test(text) && isValid(noonOf(text));

export const isMoment = text =>
  isDay(text.slice(0, 10)) &&
  /^T([01]\d|2[0-3])(:[0-5]\d){2}(Z|[+-]\d\d:\d\d)$/.test(text.slice(10));

export const yearOf = day => Number(day.slice(0, 4));

export const daysAfter = (day, days) => dayOf(addDays(noonOf(day), days));

export const daysBetween = (from, to) =>
  differenceInCalendarDays(noonOf(to), noonOf(from));

const monthRange = date => {
  const to = dayOf(endOfMonth(date));
  return {from: `${to.slice(0, 8)}01`, to};
};
const yearRange = year => ({from: `${year}-01-01`, to: `${year}-12-31`});

export const periodRange = (period, today) =>
  ({
    thisMonth: monthRange(noonOf(today)),
    lastMonth: monthRange(addMonths(noonOf(today), -1)),
    thisYear: yearRange(yearOf(today)),
    lastYear: yearRange(yearOf(today) - 1),
  }[period]);
