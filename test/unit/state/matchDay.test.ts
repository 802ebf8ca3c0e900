import { isStale } from '@/league/freshness';

import { feedFiles, finished, live } from '../../support/feedSamples';
import { controlTheClock, launch, wait } from '../../support/runtimeHarness';

controlTheClock();

const ukTime = (time) => Date.parse(`2026-08-08T${time}+01:00`);

test('a match day, with its requests counted', async () => {
  jest.setSystemTime(ukTime('14:30'));
  const app = launch();
  let everPulling = false;
  app.league.subscribe(({ activity }) => (everPulling ||= activity.prem.isPulling));

  /** Runs the clock on, and returns how many times the division was fetched meanwhile. */
  async function fetchesUntil(time) {
    const before = app.feed.fetchesOf('prem');
    await wait(ukTime(time) - Date.now());
    return app.feed.fetchesOf('prem') - before;
  }
  function publishRound(state, leadersGoals) {
    const scores = [0, 1, 2, 3, 4, 5].map((n) => [`r2g${n}`, state(n === 1 ? leadersGoals : 0, 0)]);
    app.feed.publish('prem', feedFiles('prem', { games: Object.fromEntries(scores) }));
  }
  const leader = () => app.cached().data.standings[0];
  const looksStale = () => isStale(app.cached().data, app.cached().fetchedAt, Date.now());

  // Before kickoff: one fetch at launch, then silence until three o'clock.
  app.sync.watch('prem');
  app.pick('r2g1', 'A');
  app.pick('r3g1', 'H');
  expect(await fetchesUntil('14:59')).toBe(1);
  publishRound(live, 0);
  expect(await fetchesUntil('15:00')).toBe(1);

  // A goal shows within the minute.
  expect(await fetchesUntil('15:20')).toBe(20);
  publishRound(live, 1);
  expect(await fetchesUntil('15:21')).toBe(1);
  expect(leader()).toMatchObject({ clubId: 'celtic', points: 6, goalDiff: 2 });

  // One bar of signal: attempts at 15:22, 15:24, 15:28, 15:33 and 15:38 all fail.
  app.feed.fail();
  expect(await fetchesUntil('15:40')).toBe(5);
  expect(looksStale()).toBe(true);

  // No signal, then a good one.
  app.setOnline(false);
  expect(await fetchesUntil('16:00')).toBe(0);
  app.feed.recover();
  publishRound(live, 2);
  app.setOnline(true);
  expect(await fetchesUntil('16:00')).toBe(1);
  expect([leader().goalDiff, looksStale()]).toEqual([3, false]);
  expect(await fetchesUntil('16:10')).toBe(10);

  // In a pocket for half an hour.
  app.sync.setForeground(false);
  expect(await fetchesUntil('16:40')).toBe(0);
  app.sync.setForeground(true);
  expect(await fetchesUntil('16:50')).toBe(11);
  expect(app.picks()).toEqual({ r2g1: 'A', r3g1: 'H' });

  // Full time is seen at 16:51, and polling lasts five minutes more.
  publishRound(finished, 3);
  expect(await fetchesUntil('16:56')).toBe(6);
  expect(await fetchesUntil('23:00')).toBe(0);

  expect([leader().goalDiff, looksStale()]).toEqual([4, false]);
  expect(app.picks()).toEqual({ r3g1: 'H' });
  expect(app.feed.requests).toHaveLength(112);
  expect(app.notices).toEqual([{ kind: 'autoRefreshFailed', divisionId: 'prem' }]);
  expect(everPulling).toBe(false);
});
