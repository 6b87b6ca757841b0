import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** A calendar date, YYYY-MM-DD. */
export type Day = string;
type Moment = string | number | Date;

const DAY = 'YYYY-MM-DD';
const DAY_MS = 86_400_000;
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  let formatter = formatters.get(timeZone);
  if (!formatter) {
    const two = '2-digit';
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: two,
      day: two,
      hour: two,
      minute: two,
      second: two,
    });
    formatters.set(timeZone, formatter);
  }
  return formatter;
}

export function isTimezone(name: string): boolean {
  try {
    formatterFor(name);
    return true;
  } catch {
    return false;
  }
}

/**
 * The wall clock in a zone, as "YYYY-MM-DDTHH:mm:ss". It reads Intl's parts because dayjs's
 * timezone plugin parses locale text, which gives Invalid Date on Hermes.
 */
export function wallClock(moment: Moment, timezone: string): string {
  const part: Partial<Record<Intl.DateTimeFormatPartTypes, string>> = {};
  for (const { type, value } of formatterFor(timezone).formatToParts(new Date(moment))) part[type] = value;
  return `${part.year}-${part.month}-${part.day}T${part.hour}:${part.minute}:${part.second}`;
}

export const dayIn = (moment: Moment, timezone: string): Day => wallClock(moment, timezone).slice(0, 10);
export const timeIn = (moment: Moment, timezone: string): string => wallClock(moment, timezone).slice(11, 16);

/** The instant at which a zone's clocks show this day and time. */
export function instantAt(day: Day, time: string, timezone: string): string {
  const wall = dayjs.utc(`${day}T${time}`).valueOf();
  const offsetAt = (moment: number) => dayjs.utc(wallClock(moment, timezone)).valueOf() - moment;
  // Around a clock change, a time that comes twice is its first showing, and one that is skipped moves forward.
  const before = wall - offsetAt(wall - DAY_MS);
  const after = wall - offsetAt(wall + DAY_MS);
  const shows = (moment: number) => moment + offsetAt(moment) === wall;
  return new Date(before !== after && !shows(before) && shows(after) ? after : before).toISOString();
}

export const startOfDay = (day: Day, timezone: string): string => instantAt(day, '00:00', timezone);

/** Calendar arithmetic, free of any zone. */
export const calendar = (day: Day) => dayjs.utc(day);
export const toDay = (date: dayjs.Dayjs): Day => date.format(DAY);
export const addDays = (day: Day, days: number): Day => toDay(calendar(day).add(days, 'day'));
