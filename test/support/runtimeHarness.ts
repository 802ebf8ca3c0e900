import { createHttpFeed } from '../../src/shared/api/httpFeed';
import { createRuntime } from '../../src/state/runtime';
import { HOUR, KICKOFF } from './feedSamples';
import { memoryFeed } from './scriptedFeed';

/** `before(operation, key)` runs first on every call, and may wait or throw. */
export function faultyStorage(initial = {}) {
  const items = new Map(Object.entries(initial));
  const operation =
    (name, run) =>
    async (key, ...rest) => {
      await storage.before(name, key);
      return run(key, ...rest);
    };
  const storage = {
    items,
    before: (_operation, _key) => undefined,
    getItem: operation('get', (key) => items.get(key) ?? null),
    setItem: operation('set', (key, value) => void items.set(key, value)),
    removeItem: operation('remove', (key) => void items.delete(key)),
    refuse(refused) {
      storage.before = (name) => name === refused && Promise.reject(new Error('storage failed'));
    },
    recover: () => storage.refuse(null),
  };
  return storage;
}

/** The production runtime and feed client, over a scripted feed, storage and network. */
export function launch({ feed = memoryFeed(), storage = faultyStorage() } = {}) {
  let setOnline;
  const network = {
    subscribe(listener) {
      setOnline = listener;
      return () => {};
    },
  };
  const runtime = createRuntime({ feed: createHttpFeed(feed.url, feed.fetcher), storage, network });
  const notices = [];
  runtime.onNotice((notice) => notices.push(notice));
  return {
    ...runtime,
    feed,
    storage,
    notices,
    setOnline,
    cached: (id = 'prem') => runtime.league.getState().cached[id],
    activity: (id = 'prem') => runtime.league.getState().activity[id],
    pick: (fixtureId, outcome, id = 'prem') =>
      runtime.predictions.getState().toggle(id, fixtureId, outcome),
    picks: (id = 'prem') =>
      Object.fromEntries(
        [...runtime.predictions.getState().picks[id]].map(([key, { outcome }]) => [key, outcome]),
      ),
    /** Another launch, on what storage holds at this instant. */
    restart: () => launched({ feed, storage: faultyStorage(Object.fromEntries(storage.items)) }),
  };
}

export async function launched(parts) {
  const app = launch(parts);
  await app.hydrated;
  return app;
}

/** With the Premiership cached, and the request log empty. */
export async function launchedWithTable(parts) {
  const app = launch(parts);
  await app.sync.fetchQuietly('prem');
  app.feed.requests.length = 0;
  return app;
}

/** Fake timers for each test in the file, starting two days before any match. */
export function controlTheClock() {
  beforeEach(() => jest.useFakeTimers({ now: KICKOFF - 48 * HOUR }));
  afterEach(() => jest.useRealTimers());
}

export const wait = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);
