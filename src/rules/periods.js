import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {endOfMonth} from 'date-fns/endOfMonth';
import {format} from 'date-fns/format';
import {fromCalendarDate, toCalendarDate} from './dates';

const monthOf = moment => ({
  min: format(moment, 'yyyy-MM-01'),
  max: toCalendarDate(endOfMonth(moment)),
});
const yearOf = moment => ({
  min: format(moment, 'yyyy-01-01'),
  max: format(moment, 'yyyy-12-31'),
});

/** By name, the `{min, max}` that each preset means at a moment. */
export const PERIODS = {
  'This month': monthOf,
  'Last month': now => monthOf(addMonths(now, -1)),
  'This year': yearOf,
  'Last year': now => yearOf(addMonths(now, -12)),
  'Next 30 days': now => ({
    min: toCalendarDate(now),
    max: toCalendarDate(addDays(now, 30)),
  }),
};

export const monthAround = date => monthOf(fromCalendarDate(date));

export const showMonth = date => format(fromCalendarDate(date), 'MMMM yyyy');
