import { calendar, type Day } from '../time/index.ts';

/** A Monday-to-Sunday week, numbered so that the next is one higher. */
export type Week = number;

const A_MONDAY = calendar('1970-01-05');

export const weekOf = (day: Day): Week => Math.floor(calendar(day).diff(A_MONDAY, 'day') / 7);

export interface WeekSpan {
  first: Week;
  last: Week;
}

/** The weeks that lie wholly in a period and ended before today. There may be none. */
export function endedWeeks({ from, to }: { from: Day; to: Day }, today: Day): WeekSpan {
  const [MONDAY, SUNDAY] = [1, 0];
  return {
    first: weekOf(from) + (calendar(from).day() === MONDAY ? 0 : 1),
    last: Math.min(weekOf(to) - (calendar(to).day() === SUNDAY ? 0 : 1), weekOf(today) - 1),
  };
}
