import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { XML } from 'expo/config-plugins';

import { COMMON_METRICS } from '../../src/features/widgets/services/metrics';
import { WIDGET_SIZES } from '../../src/shared/api/widgetBridge';
import { ZONE_COLOURS } from '../../src/shared/styles/palette';
import { BADGES, MODULE, captures, filesIn, missing, read, sourceOf } from './project';

const ANDROID = `${MODULE}/android`;
const RES = `${ANDROID}/src/main/res`;
const GENERATED = `${ANDROID}/generated/res`;
const kotlin = sourceOf(ANDROID, '.kt');
const xml = sourceOf(ANDROID, '.xml');

const parse = (file) => XML.parseXMLAsync(read(file));
const nameOf = (element) => element.$['android:name'];
const actionsOf = (component) => component['intent-filter'][0].action.map(nameOf);
const manifestIn = async (folder) =>
  (await parse(`${folder}/src/main/AndroidManifest.xml`)).manifest;

/** Each as "type/name". */
async function resourcesIn(file) {
  const [type] = path.basename(path.dirname(file)).split('-');
  if (type !== 'values') return [`${type}/${path.parse(file).name}`];
  return Object.entries((await parse(file)).resources).flatMap(([kind, items]) =>
    items.map((item) => `${kind}/${item.$.name}`),
  );
}

test('every XML file parses', async () => {
  for (const file of filesIn(ANDROID, '.xml')) assert.ok(await parse(file), file);
});

test('each size has a receiver, and all share the configure activity', async () => {
  const [{ receiver: receivers, activity }] = (await manifestIn(ANDROID)).application;
  assert.deepEqual(actionsOf(activity[0]), ['android.appwidget.action.APPWIDGET_CONFIGURE']);
  assert.equal(activity[0].$['android:exported'], 'true');
  assert.equal(receivers.length, WIDGET_SIZES.length);
  for (const [index, size] of WIDGET_SIZES.entries()) {
    const receiver = receivers[index];
    assert.deepEqual(actionsOf(receiver), ['android.appwidget.action.APPWIDGET_UPDATE']);
    assert.equal(receiver['meta-data'][0].$['android:resource'], `@xml/stramash_${size}`);
    const className = nameOf(receiver).split('.').pop();
    assert.ok(kotlin.includes(`class ${className} : TableWidget(TableSize.${size.toUpperCase()})`));

    const provider = (await parse(`${RES}/xml/stramash_${size}.xml`))['appwidget-provider'].$;
    assert.equal(provider['android:configure'], nameOf(activity[0]));
    assert.equal(Number(provider['android:updatePeriodMillis']), 30 * 60_000);
    assert.match(provider['android:widgetFeatures'], /reconfigurable/);
  }
});

test('every class and import of ours that is named exists', () => {
  const declared = filesIn(ANDROID, '.kt').flatMap((file) => {
    const [home] = captures(read(file), /^package (.+)/gm);
    const names = captures(read(file), /^(?:\w+ )*(?:class|val|fun) (\w+)/gm);
    return names.map((name) => `${home}.${name}`);
  });
  const text = xml + kotlin + read(`${MODULE}/expo-module.config.json`);
  const named = captures(text, /(?:"|import )(scot\.stramash\.[\w.]+)/g);
  assert.deepEqual(missing(named, declared), []);
});

test('every resource that is named exists by day, and has a valid name', async () => {
  const files = [RES, GENERATED]
    .flatMap((folder) => ['.xml', '.png', '.json'].flatMap((ending) => filesIn(folder, ending)))
    .filter((file) => !file.includes('-night'));
  const defined = (await Promise.all(files.map(resourcesIn))).flat();
  assert.equal(new Set(defined).size, defined.length, 'A resource is defined twice');
  for (const name of defined) assert.match(name, /^style\/\w+$|^[a-z]+\/[a-z][a-z0-9_]*$/);

  const named = [
    ...captures(kotlin, /(?<![\w.])R\.(\w+\.\w+)/g).map((name) => name.replace('.', '/')),
    ...captures(xml, /@(\w+\/\w+)/g),
    ...captures(xml, /parent="(\w+)"/g).map((name) => `style/${name}`),
  ];
  assert.deepEqual(missing(named, [...defined, ...captures(xml, /@\+(id\/\w+)/g)]), []);
});

test("the widgets' layouts hold only what RemoteViews allows", () => {
  const layouts = filesIn(`${RES}/layout`, '.xml').filter((file) => !file.includes('_options'));
  const tags = captures(layouts.map(read).join(''), /<(\w[\w.]*)/g);
  const allowed = ['FrameLayout', 'LinearLayout', 'TextView', 'ImageView', 'include'];
  assert.deepEqual(missing(tags, allowed), []);
});

test('text that shrinks to fit starts above its least size, or its layout would not inflate', () => {
  const { textSize, captionSize, leastTextSize } = COMMON_METRICS;
  assert.ok(Math.min(textSize, captionSize) > leastTextSize);
});

test('a view and its twin in another colour are always in the same layouts', () => {
  const layouts = filesIn(`${RES}/layout`, '.xml');
  const holding = (id) => layouts.filter((file) => read(file).includes(`"@+id/${id}"`));
  for (const pair of captures(kotlin, /setTwinText\((R\.id\.\w+, R\.id\.\w+)/g)) {
    const [usual, twin] = captures(pair, /R\.id\.(\w+)/g);
    assert.deepEqual(holding(twin), holding(usual));
  }
});

test('every view has a width and a height, of its own or from its style', async () => {
  const styles = [];
  for (const file of filesIn(`${RES}/values`, 'styles.xml')) {
    styles.push(...(await parse(file)).resources.style);
  }
  const setBy = (name) => {
    const style = styles.find(({ $ }) => $.name === name);
    return style ? [...style.item.map(({ $ }) => $.name), ...setBy(style.$.parent)] : [];
  };
  for (const view of captures(sourceOf(`${RES}/layout`, '.xml'), /<([A-Z][^>]+)>/g)) {
    const attributes = [view, ...setBy(/@style\/(\w+)/.exec(view)?.[1])].join();
    assert.match(attributes, /layout_width/);
    assert.match(attributes, /layout_height/);
  }
});

test('the module has all 42 badges, and an edge for each zone', () => {
  assert.equal(BADGES.length, 42);
  for (const badge of BADGES) {
    const image = readFileSync(`${GENERATED}/drawable-nodpi/${badge}.png`);
    assert.ok(image.equals(readFileSync(`assets/badges/small/${badge}.png`)), badge);
  }
  const keys = captures(kotlin, /"([\w-]+)" to R\.drawable/g);
  assert.deepEqual(missing([...BADGES, ...Object.values(ZONE_COLOURS)], keys), []);
});

test("the app opens the widgets' links in its one task", async () => {
  const [main] = (await manifestIn('android/app')).application[0].activity;
  assert.equal(main.$['android:launchMode'], 'singleTask');
  const data = main['intent-filter'].flatMap((filter) => filter.data ?? []);
  assert.ok(data.some(({ $ }) => $['android:scheme'] === 'stramash'));
});

test("the app's manifest asks only for the internet and haptics", async () => {
  const permissions = (await manifestIn('android/app'))['uses-permission'];
  assert.deepEqual(permissions.filter(({ $ }) => $['tools:node'] !== 'remove').map(nameOf), [
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('nothing is backed up or moved to a new phone', async () => {
  const [{ $: application }] = (await manifestIn('android/app')).application;
  assert.equal(application['android:allowBackup'], 'false');
  const file = `android/app/src/main/res/${application['android:dataExtractionRules'].slice(1)}.xml`;
  const rules = (await parse(file))['data-extraction-rules'];
  for (const route of ['cloud-backup', 'device-transfer']) {
    const excluded = rules[route][0].exclude.map(({ $ }) => $.domain);
    assert.deepEqual(missing(['root', 'file', 'database', 'sharedpref'], excluded), []);
  }
});
