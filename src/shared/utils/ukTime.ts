import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { format } from 'date-fns/format';

interface UkTime {
  weekday: string;
  day: string;
  month: string;
  time: string;
}

// Time-zone look-ups are slow on Hermes, and a season has only a few hundred kickoffs.
const known = new Map<string, UkTime>();

export function ukTime(kickoff: string): UkTime {
  let parts = known.get(kickoff);
  if (!parts) {
    // Not formatInTimeZone, which brings the whole of date-fns into the bundle.
    const text = format(toZonedTime(new Date(kickoff), 'Europe/London'), 'EEE d MMM HH:mm');
    const [weekday = '', day = '', month = '', time = ''] = text.split(' ');
    parts = { weekday, day, month, time };
    known.set(kickoff, parts);
  }
  return parts;
}

export function ukDate(kickoff: string): string {
  const { weekday, day, month } = ukTime(kickoff);
  return `${weekday} ${day} ${month}`;
}

export const ukKickoff = (kickoff: string) => `${ukDate(kickoff)}, ${ukTime(kickoff).time}`;

export function ukDateRange(first: string, last: string): string {
  return [...new Set([ukDate(first), ukDate(last)])].join(' – ');
}
