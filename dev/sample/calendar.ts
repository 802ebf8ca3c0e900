import { fromZonedTime } from 'date-fns-tz';

const HOUR = 60 * 60 * 1000;
const DAY = 24 * HOUR;
const SATURDAY = 6;

/** `day` counts from 1970. */
function ukTime(day: number, time: string): string {
  const date = new Date(day * DAY).toISOString().slice(0, 10);
  return fromZonedTime(`${date}T${time}`, 'Europe/London').toISOString();
}

/**
 * Lays weekly rounds around `now`: those played lie wholly behind it, and the rest wholly ahead.
 * The dates hold all day, so the feed's ETags do too.
 */
export function calendarAround(now: number, roundsPlayed: number) {
  const today = Math.floor(now / DAY);
  const nextSaturday = today + (SATURDAY - new Date(now).getUTCDay() || 7);
  const isWeekend = nextSaturday - today >= 6;
  const lastSaturday = nextSaturday - (isWeekend ? 14 : 7);

  const saturdayOf = (round: number) =>
    round <= roundsPlayed
      ? lastSaturday - (roundsPlayed - round) * 7
      : nextSaturday + (round - roundsPlayed - 1) * 7;
  const onTheHour = (hoursAgo: number) =>
    new Date(Math.floor(now / HOUR - hoursAgo) * HOUR).toISOString();

  return {
    saturday: (round: number) => ukTime(saturdayOf(round), '15:00'),
    sunday: (round: number) => ukTime(saturdayOf(round) + 1, '12:00'),
    comingMidweek: ukTime(nextSaturday + 4, '19:45'),
    tomorrow: ukTime(today + 1, '15:00'),
    underWay: onTheHour(0.75),
    justFinished: onTheHour(2),
  };
}
