/* eslint-disable import/no-unresolved -- `run` installs the parser, in its copy of the project. */
import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';

import Parser from 'tree-sitter';
import Swift from 'tree-sitter-swift';

import { WIDGET_MODES, WIDGET_SIZES } from '../../src/shared/api/widgetBridge';
import { ZONE_COLOURS } from '../../src/shared/styles/palette';
import { aFixture } from '../../test/support/builders';
import { aSnapshot, aTable } from '../../test/unit/widgets/support';
import { MODULE, TARGET, captures, filesIn, missing, read, readJson, sourceOf } from './project';

const parser = new Parser();
parser.setLanguage(Swift);
const syntaxOf = (file) => parser.parse(read(file)).rootNode;

const source = sourceOf(TARGET, '.swift');
const catalogue = readJson(`${TARGET}/_shared/DefaultCatalogue.json`);

const nameOf = (node) => node.childForFieldName('name')?.text;
const typesIn = (folder) =>
  filesIn(folder, '.swift').flatMap((file) =>
    syntaxOf(file).descendantsOfType('class_declaration'),
  );
const types = typesIn(TARGET);
const membersOf = (typeName) =>
  types
    .filter((type) => nameOf(type) === typeName)
    .flatMap((type) => type.childForFieldName('body').namedChildren);
const namesIn = (member) => member.childrenForFieldName('name').map(({ text }) => text);
const casesOf = (typeName) =>
  membersOf(typeName)
    .filter(({ type }) => type === 'enum_entry')
    .flatMap(namesIn);

const SCALARS = {
  Int: Number.isInteger,
  Bool: (value) => typeof value === 'boolean',
  String: (value) => typeof value === 'string',
  URL: (value) => URL.canParse(value),
  Date: (value) => /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/.test(value),
};

/** Follows the Swift declarations through the value, as a synthesised decoder would. */
function assertDecodes(type, value, where = type) {
  if (type.endsWith('?')) return value === null || assertDecodes(type.slice(0, -1), value, where);
  assert.ok(value !== undefined && value !== null, `${where} is missing`);
  if (type in SCALARS) return assert.ok(SCALARS[type](value), `${where} is not ${type}`);

  const [, keyType, itemType] = /^\[(String: )?(.+)\]$/.exec(type) ?? [];
  if (itemType) {
    assert.equal(Array.isArray(value), !keyType, `${where} is not ${type}`);
    assert.ok(Object.keys(value).length > 0, `${where} is empty, so it checks nothing`);
    return Object.values(value).forEach((item) => assertDecodes(itemType, item, `${where}[]`));
  }
  assert.ok(membersOf(type).length > 0, `${type} is not declared`);
  for (const { text } of membersOf(type).filter((node) => node.type === 'property_declaration')) {
    const [, field, fieldType] = /^let (\w+): (.+)$/.exec(text);
    assertDecodes(fieldType, value[field], `${where}.${field}`);
  }
}

test('every Swift file parses', () => {
  const files = [...filesIn(TARGET, '.swift'), ...filesIn(MODULE, '.swift')];
  assert.deepEqual(
    files.filter((file) => syntaxOf(file).hasError),
    [],
  );
});

test('every field that Swift decodes is one that TypeScript writes, of the same kind', () => {
  const standings = aTable('prem').map((row) => ({ ...row, clubName: row.clubId }));
  const fixtures = [aFixture('celtic', 'hearts', { round: 30 })];
  assertDecodes('Catalogue', catalogue);
  assertDecodes('Snapshot', aSnapshot('prem', { season: '2026-27', standings, fixtures }));
  assertDecodes('StandingsPayload', { season: '2026-27', standings });
});

test('every member that is named on a type of ours exists', () => {
  const ours = types.filter(({ text }) => !text.startsWith('extension')).map(nameOf);
  const declared = ours.flatMap((type) =>
    ['self', 'swift', 'kt', ...membersOf(type).flatMap(namesIn)].map((name) => `${type}.${name}`),
  );
  const named = captures(source, new RegExp(`\\b((?:${ours.join('|')})\\.\\w+)`, 'g'));
  assert.deepEqual(missing(named, declared), []);
});

test('the files shared with the app name no type that only the extension has', () => {
  const extensionOnly = missing(types.map(nameOf), typesIn(`${TARGET}/_shared`).map(nameOf));
  const names = new RegExp(`\\b(${extensionOnly.join('|')})\\b`);
  assert.doesNotMatch(sourceOf(`${TARGET}/_shared`, '.swift'), names);
});

test('every colour and bundled document that is named exists', () => {
  const stems = (ending) => filesIn(TARGET, ending).map((file) => path.parse(file).name);
  const tokens = [...captures(source, /Palette\.named\("(.+)"\)/g), ...Object.values(ZONE_COLOURS)];
  const colours = tokens.map((token) => `palette-${token}`);
  assert.deepEqual(missing(colours, stems('.colorset')), []);
  assert.deepEqual(missing(captures(source, /named: "(\w+)"/g), stems('.json')), []);
});

test("the intent offers the app's divisions and modes, and the widget its sizes", () => {
  const { divisions } = catalogue;
  assert.deepEqual(casesOf('DivisionChoice'), ['appDefault', ...divisions.map(({ id }) => id)]);
  for (const { id, name } of divisions) assert.ok(source.includes(`.${id}: "${name}"`), name);
  assert.deepEqual(casesOf('ModeChoice'), ['appDefault', ...WIDGET_MODES]);
  assert.deepEqual(casesOf('TableSize'), WIDGET_SIZES);
});

test('every timeline schedules a reload', () => {
  assert.deepEqual(captures(source, /Timeline\(.*policy: \.(\w+)/g), ['after']);
});
