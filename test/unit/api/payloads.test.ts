import { fetchPair } from '@/shared/api/feedPair';

import { aRow, clubIdsOf } from '../../support/builders';
import { feedFiles } from '../../support/feedSamples';
import { launchedWithTable } from '../../support/runtimeHarness';
import { loopbackFeed } from '../../support/scriptedFeed';

let app, before;

beforeEach(async () => {
  app = await launchedWithTable({ feed: await loopbackFeed() });
  app.pick('r2g0', 'H');
  before = app.cached();
});
afterEach(() => app.feed.close());

/** Publishes the sample after `edit` has changed it in place. */
function publish(edit) {
  const files = feedFiles();
  edit({ files, rows: files.standings.standings, games: files.fixtures.fixtures });
  app.feed.publish('prem', files);
}
const row =
  (fields) =>
  ({ rows }) =>
    Object.assign(rows[0], fields);
const game =
  (fields) =>
  ({ games }) =>
    Object.assign(games[0], fields);
const scorer =
  (fields) =>
  ({ files }) =>
    Object.assign(files.fixtures.scorers[0], fields);
const text =
  (rewrite) =>
  ({ files }) =>
    (files.standings = rewrite(JSON.stringify(files.standings, null, 1)));

test.each([
  ['unknown fields in a row', row({ form: 'WWD' })],
  ['unknown fields in a fixture', game({ venue: { name: 'Pittodrie' } })],
  ['any row order', ({ rows, games }) => [rows.reverse(), games.reverse()]],
  ['a byte-order mark', text((json) => `\uFEFF${json}`)],
  ['CRLF line ends', text((json) => json.replaceAll('\n', '\r\n'))],
  ['CR line ends', text((json) => json.replaceAll('\n', '\r'))],
  ['a kickoff with Z', game({ kickoff: '2026-08-01T14:00Z' })],
  ['a kickoff with an offset', game({ kickoff: '2026-08-01T15:00:00+01:00' })],
  ['a kickoff with a compact offset', game({ kickoff: '2026-08-01T09:30:00.000000-0430' })],
  ['a null club name', row({ clubName: null })],
])('reads the same table from %s', async (_name, edit) => {
  publish(edit);
  expect(await app.sync.pull('prem')).toBe('unchanged');
  expect(app.feed.requests.map(({ status }) => status)).toContain(200);
  expect(app.cached().data).toBe(before.data);
});

const withBrora = ({ files }) =>
  Object.assign(files, feedFiles('prem', { clubIds: ['brora', ...clubIdsOf('prem').slice(1)] }));
const beforeTheSeason = ({ files }) => {
  files.standings = { standings: clubIdsOf('prem').map((id) => aRow(id)) };
  files.fixtures = { fixtures: [] };
};

test.each([
  ['negative points', row({ points: -12 }), (data) => data.standings[11].points, -12],
  ['an unknown club', withBrora, (data) => data.standings[0].clubId, 'brora'],
  ['a club name', row({ clubName: 'Dons' }), (data) => data.standings[0].clubName, 'Dons'],
  ['no scorers', ({ files }) => delete files.fixtures.scorers, (data) => data.scorers, []],
  [
    'any script',
    scorer({ playerName: '山田 علي' }),
    (data) => data.scorers[0].playerName,
    '山田 علي',
  ],
  ['no fixtures before the season', beforeTheSeason, (data) => data.fixtures, []],
  ['an abandoned match', game({ status: 'postponed' }), (data) => data.fixtures[0].homeGoals, null],
])('accepts %s', async (_name, edit, read, expected) => {
  publish(edit);
  expect(await app.sync.pull('prem')).toBe('updated');
  expect(read(app.cached().data)).toEqual(expected);
  expect(read((await app.restart()).cached().data)).toEqual(expected);
  expect(app.picks()).toEqual({ r2g0: 'H' });
});

test.each([
  ['standings/prem.json: not valid JSON', text(() => '<html>Sign in to Wi-Fi</html>')],
  ['standings/prem.json: not valid JSON', text((json) => json.slice(0, -40))],
  ['standings/prem.json: not valid JSON', text(() => '')],
  ['standings/prem.json: expected an object, got null', text(() => 'null')],
  ['standings/prem.json: larger than the 1 MB limit', text((json) => json.padEnd(1_100_000))],
  ['standings/prem.json: standings: missing', text(() => '{}')],
  ['standings[0].points: missing', row({ points: undefined })],
  ['standings[0].points: expected a whole number, got "3"', row({ points: '3' })],
  ['standings[0].won: expected a whole number of 0 or more, got -1', row({ won: -1 })],
  ['standings[0].played: expected a whole number of 0 or more, got 1.5', row({ played: 1.5 })],
  ['standings[0].position: expected a whole number of 1 or more, got 0', row({ position: 0 })],
  ['standings[0].clubId: expected text that is not blank', row({ clubId: ' ' })],
  ['standings: expected 12 rows, got 11', ({ rows }) => rows.pop()],
  ['standings: expected 12 rows, got 13', ({ rows }) => rows.push(aRow('brora'))],
  ['standings[0].divisionId: expected "prem", got "l1"', row({ divisionId: 'l1' })],
  ['clubId: "celtic" is repeated', row({ clubId: 'celtic' })],
  [
    'fixtures[0].kickoff: expected a date and time with Z',
    game({ kickoff: '2026-08-01T15:00:00' }),
  ],
  ['kickoff: expected a date and time that exists', game({ kickoff: '2026-02-30T15:00:00Z' })],
  ['fixtures[0].status: expected one of scheduled, live', game({ status: 'abandoned' })],
  ['fixtures[0].divisionId: expected "prem", got "l2"', game({ divisionId: 'l2' })],
  ['fixtures[1].id: "r1g1" is repeated', game({ id: 'r1g1' })],
  [
    'fixtures/prem.json: fixtures[0].awayId: "brora" is not in the table',
    game({ awayId: 'brora' }),
  ],
  ['fixtures[0].awayId: "aberdeen" is also the home club', game({ awayId: 'aberdeen' })],
  ['fixtures: empty, though the table shows games played', ({ games }) => games.splice(0)],
  ['fixtures[0].awayGoals: a finished match needs a score', game({ awayGoals: null })],
  ['scorers[0].divisionId: expected "prem", got "champ"', scorer({ divisionId: 'champ' })],
  [/got "\\u001bx{53}…$/, game({ round: `\u001b${'x'.repeat(5000)}` })],
])('rejects a payload whole, loses nothing and recovers: %s', async (message, edit) => {
  publish(edit);
  await expect(fetchPair(app.services.feed, 'prem')).rejects.toThrow(message);
  expect(await app.sync.pull('prem')).toBe('failed');
  expect(app.cached()).toBe(before);
  expect(app.picks()).toEqual({ r2g0: 'H' });
  expect(app.activity().isPulling).toBe(false);

  publish(row({ points: 30 }));
  expect(await app.sync.pull('prem')).toBe('updated');
});
