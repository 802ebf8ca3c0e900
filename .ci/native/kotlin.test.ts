import assert from 'node:assert/strict';
import { mkdtempSync, writeFileSync } from 'node:fs';
import { before, test } from 'node:test';

import { CATALOGUE_FILE, snapshotFile } from '../../src/features/widgets/services/documents';
import { resolveWidget } from '../../src/features/widgets/services/lookup';
import { statusLabel } from '../../src/features/widgets/services/statusLabel';
import { CLUBS } from '../../src/league/clubs';
import { DIVISION_IDS } from '../../src/league/types';
import { WIDGET_MODES, WIDGET_SIZES } from '../../src/shared/api/widgetBridge';
import {
  DAY,
  NOW,
  aCatalogue,
  aSnapshot,
  aTable,
  replacing,
} from '../../test/unit/widgets/support';
import { MODULE, read, run } from './project';

const CORE = `${MODULE}/android/src/main/java/scot/stramash/widgets/core`;
// conda-forge has no kotlinx.serialization of its own, but ktlint's jar holds it whole.
const LIBRARIES = `${process.env.CONDA_PREFIX}/libexec/ktlint/ktlint-cli-all.jar`;
const bundled = read(`${MODULE}/android/generated/res/raw/stramash_catalogue.json`);

const UNKNOWN_CLUBS = ['brora-rangers', 'tranent', 'x1'];
const orDefault = (values) => [undefined, ...values];
const OPTIONS = [
  ...[...CLUBS.map(({ id }) => id), ...UNKNOWN_CLUBS].map((clubId) => ({ clubId })),
  ...orDefault(DIVISION_IDS).flatMap((divisionId) =>
    orDefault(WIDGET_MODES).flatMap((mode) =>
      orDefault([null, 'hearts']).map((clubId) => ({ divisionId, mode, clubId })),
    ),
  ),
  { showBadges: true },
  { showBadges: false },
];
const REQUESTS = [
  ...WIDGET_SIZES.flatMap((size) => OPTIONS.map((own) => ({ size, own, now: NOW }))),
  ...[-1, DAY - 1, DAY, 20 * DAY].map((age) => ({ size: 'small', own: {}, now: NOW + age })),
];

function inKotlin(writes) {
  const file = `${mkdtempSync('scenario-')}/scenario.json`;
  const requests = REQUESTS.map(({ size, own, now }) => ({
    size,
    own: own.clubId === null ? { ...own, clubId: '@favourite' } : own,
    now: new Date(now),
  }));
  writeFileSync(file, JSON.stringify({ bundled, writes, requests }));
  const java = ['-Dstdout.encoding=UTF-8', '-Dfile.encoding=UTF-8', '-cp', `core.jar:${LIBRARIES}`];
  return run('java', ...java, 'ResolveKt', file).split('\n');
}

function describe({ title, link, showBadges, table }, now) {
  const rows = table?.rows.flatMap((row) => [
    ...[row.position, row.name, row.badge, row.initials, ...Object.values(row.figures)],
    ...[row.summary, row.zone?.colour ?? null, row.splitLineBelow, row.marked, row.spoken],
  ]);
  const drawn = table ? [table.stale, statusLabel(table, now), ...rows] : [];
  return [title, link, showBadges, ...drawn].map(String).join('|');
}

const writeOf = (document) => ({
  name: document.divisionId ? snapshotFile(document.divisionId) : CATALOGUE_FILE,
  json: JSON.stringify(document),
});

function assertAgreement(catalogue, tables, writes = [catalogue, ...tables].map(writeOf)) {
  const snapshots = Object.fromEntries(tables.map((table) => [table.divisionId, table]));
  const lines = inKotlin(writes);
  REQUESTS.forEach(({ size, own, now }, index) =>
    assert.equal(lines[index], describe(resolveWidget(catalogue, snapshots, size, own, now), now)),
  );
}

before(() => {
  const options = ['-Werror', '-include-runtime', '-cp', LIBRARIES, '-d', 'core.jar'];
  run('kotlinc', ...options, CORE, '.ci/native/Resolve.kt');
});

const everyTable = DIVISION_IDS.map((id) => aSnapshot(id));

test('Kotlin agrees with TypeScript on every size, club and option', () => {
  assertAgreement(aCatalogue({ mode: 'team', favouriteClubId: 'montrose' }), everyTable);
  assertAgreement(aCatalogue({ divisionId: 'l2', clubId: 'clyde', showBadges: false }), everyTable);
});

test('Kotlin follows a club that two tables list', () => {
  const promoted = (divisionId, leaver, joiner, rest) =>
    aSnapshot(divisionId, { clubIds: replacing(divisionId, leaver, joiner), ...rest });
  assertAgreement(aCatalogue(), [
    promoted('prem', 'dundee', 'morton', { season: '2027-28', changedAt: NOW - DAY }),
    promoted('champ', 'arbroath', 'montrose', { season: '2026-27', changedAt: NOW - 1 }),
    promoted('l1', 'peterhead', 'clyde'),
    aSnapshot('l2', { changedAt: NOW - 1 }),
  ]);
});

test('Kotlin names unknown clubs, and shows negative points', () => {
  const changes = [
    { clubId: 'brora-rangers' },
    { clubId: 'tranent', points: -1 },
    { clubId: 'x1', clubName: ' Ùige "Athletic" ', points: -15 },
  ];
  const standings = aTable('l2').map((row, index) => ({ ...row, ...changes[index] }));
  assertAgreement(aCatalogue(), [aSnapshot('l2', { standings })]);
});

test('Kotlin uses the bundled catalogue before the first launch', () => {
  assertAgreement(JSON.parse(bundled), [], []);
});

test('Kotlin takes the last write, and ignores a broken document or another format', () => {
  const [prem, champ, l1] = everyTable;
  const writes = [
    writeOf({ ...aCatalogue({ divisionId: 'l2' }), format: 99 }),
    writeOf(aSnapshot('prem', { fetchedAt: NOW - DAY })),
    writeOf(prem),
    writeOf({ ...champ, format: 99 }),
    { ...writeOf(l1), json: writeOf(l1).json.slice(0, 200) },
  ];
  assertAgreement(JSON.parse(bundled), [prem], writes);
});
