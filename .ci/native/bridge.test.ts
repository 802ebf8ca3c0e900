import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CATALOGUE_FILE } from '../../src/features/widgets/services/documents';
import { MODULE, TARGET, autolinked, captures, missing, read, sourceOf } from './project';

const bridge = read(`${MODULE}/index.ts`);
const pod = sourceOf(MODULE, '.swift');
const extension = sourceOf(TARGET, '.swift');

for (const [platform, source, notOffered] of [
  ['apple', pod + extension, captures(bridge, /(\w+): Platform\.OS === 'android'/g)],
  ['android', sourceOf(MODULE, '.kt'), []],
]) {
  test(`${platform}: the module is linked, and no dev launcher is`, () => {
    const modules = autolinked(platform);
    const ours = modules.find(({ packageName }) => packageName === 'stramash-widgets');
    const [className] = captures(JSON.stringify(ours), /(\w+Module)"/g);
    assert.match(source, new RegExp(`class ${className} ?: Module`));
    assert.doesNotMatch(
      modules.map(({ packageName }) => packageName).join(),
      /expo-dev-|apple-targets/,
    );
  });

  test(`${platform}: the module has the name and functions that TypeScript calls`, () => {
    assert.deepEqual(
      captures(source, /\bName\("(\w+)"\)/g),
      captures(bridge, /requireNativeModule<\w+>\('(\w+)'\)/g),
    );
    assert.deepEqual(
      captures(source, /AsyncFunction[^(]*\("(\w+)"\)/g),
      missing(captures(bridge, /native\.(\w+)\(/g), notOffered),
    );
  });

  test(`${platform}: the catalogue's file and the favourite's id are TypeScript's`, () => {
    assert.ok(source.includes(`"${CATALOGUE_FILE}"`));
    assert.ok(source.includes(`"${captures(bridge, /FAVOURITE = '(.+)'/g)[0]}"`));
  });
}

test("the pod and the extension agree on their folder and on the options' reader", () => {
  const folder = /appendingPathComponent\("(.+)", isDirectory: true\)/g;
  assert.deepEqual(captures(pod, folder), captures(extension, folder));
  assert.deepEqual(
    captures(pod, /NS(?:Class|Selector)FromString\("(.+?)"\)/g),
    captures(extension, /@objc\((.+)\)/g),
  );
  const [key] = captures(pod, /forInfoDictionaryKey: "(\w+)"/g);
  assert.ok(read('ios/Stramash/Info.plist').includes(`<key>${key}</key>`));
});
