import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameDay } from 'date-fns/isSameDay';

/** In the phone's time, with the day when it is not today. */
export function updatedTime(fetchedAt: number, now: number): string {
  return format(fetchedAt, isSameDay(fetchedAt, now) ? 'HH:mm' : 'd MMM, HH:mm');
}

export function updatedAgo(fetchedAt: number, now: number): string {
  // The clock has been set back, so the age is unknown.
  if (fetchedAt > now) return `on ${format(fetchedAt, "d MMM 'at' HH:mm")}`;
  if (now - fetchedAt < 60_000) return 'less than a minute ago';
  return formatDistanceStrict(fetchedAt, now, { addSuffix: true, roundingMethod: 'floor' });
}
