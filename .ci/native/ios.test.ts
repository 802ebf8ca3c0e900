import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';

import { version } from '../../package.json';
import { APP_GROUP, BUNDLE_ID } from '../../plugins/identity';
import { BADGES, TARGET, read, readJson } from './project';

// Through JSON, because the parser's objects have no prototype.
const readPlist = (file) => JSON.parse(JSON.stringify(plist.parse(read(file))));

const { targets } = XcodeProject.open('ios/Stramash.xcodeproj/project.pbxproj').rootObject.props;
const ofType = (type) => targets.find(({ props }) => props.productType.endsWith(type));
const app = ofType('.application');
const extension = ofType('.app-extension');
const settingsOf = (target) =>
  target.props.buildConfigurationList.props.buildConfigurations.map(
    ({ props }) => props.buildSettings,
  );
const filesOf = (phase) => phase.props.files.map(({ props }) => props.fileRef.props.path);
const info = readPlist('ios/Stramash/Info.plist');

test('the app builds and embeds the widget extension', () => {
  const PLUG_INS_FOLDER = 13;
  const embed = app.props.buildPhases.find(
    ({ props }) => props.dstSubfolderSpec === PLUG_INS_FOLDER,
  );
  assert.deepEqual(filesOf(embed), [`${extension.props.name}.appex`]);
  assert.ok(app.props.dependencies.some(({ props }) => props.target === extension));
});

test('the extension is a widget, at the version of the app', () => {
  assert.equal(info.CFBundleShortVersionString, version);
  for (const settings of settingsOf(extension)) {
    const { NSExtension } = readPlist(`ios/${settings.INFOPLIST_FILE}`);
    assert.equal(NSExtension.NSExtensionPointIdentifier, 'com.apple.widgetkit-extension');
    assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, `${BUNDLE_ID}.widget`);
    assert.equal(settings.MARKETING_VERSION, version);
    assert.equal(`${settings.CURRENT_PROJECT_VERSION}`, info.CFBundleVersion);
  }
});

test('both targets and the pods are built for iOS 17, which the intent needs', () => {
  for (const settings of [app, extension].flatMap(settingsOf)) {
    assert.equal(Number(settings.IPHONEOS_DEPLOYMENT_TARGET), 17);
  }
  assert.equal(readJson('ios/Podfile.properties.json')['ios.deploymentTarget'], '17.0');
});

test("the colours that the extension's settings name exist, light and dark", () => {
  for (const settings of settingsOf(extension)) {
    for (const role of ['GLOBAL_ACCENT', 'WIDGET_BACKGROUND']) {
      const name = settings[`ASSETCATALOG_COMPILER_${role}_COLOR_NAME`];
      const { colors } = readJson(`${TARGET}/Assets.xcassets/${name}.colorset/Contents.json`);
      assert.equal(colors.length, 2);
    }
  }
});

test('both targets have the team and the App Group, and their code is told its name', () => {
  for (const settings of [app, extension].flatMap(settingsOf)) {
    assert.equal(settings.DEVELOPMENT_TEAM, process.env.APPLE_TEAM_ID);
    assert.deepEqual(readPlist(`ios/${settings.CODE_SIGN_ENTITLEMENTS}`), {
      'com.apple.security.application-groups': [APP_GROUP],
    });
  }
  assert.equal(info.StramashAppGroup, APP_GROUP);
  assert.ok(read(`${TARGET}/_shared/AppGroup.swift`).includes(`"${APP_GROUP}"`));
});

test('the intent and all that it needs are linked to the app too', () => {
  const [folder] = extension.props.fileSystemSynchronizedGroups;
  const linked = folder.props.exceptions.find(({ props }) => props.target === app);
  const shared = readdirSync(`${TARGET}/_shared`).map((file) => `_shared/${file}`);
  assert.ok(shared.includes('_shared/TableIntent.swift'));
  assert.deepEqual(linked.props.membershipExceptions, shared.sort());
});

test('the background task is permitted, and no other mode is asked for', () => {
  assert.deepEqual(info.UIBackgroundModes, ['processing']);
  assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [
    'com.expo.modules.backgroundtask.processing',
  ]);
});

test("the app uses scenes, and opens the widgets' links", () => {
  assert.ok(info.UIApplicationSceneManifest);
  const schemes = info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
  for (const { link } of readJson(`${TARGET}/_shared/DefaultCatalogue.json`).divisions) {
    assert.ok(schemes.includes(link.split(':')[0]), link);
  }
});

test('the extension knows the feed before the first launch', () => {
  assert.equal(readJson(`${TARGET}/_shared/DefaultCatalogue.json`).feedUrl, process.env.FEED_URL);
});

test('the extension has all 42 badges', () => {
  assert.equal(BADGES.length, 42);
  for (const badge of BADGES) {
    const set = `${TARGET}/Generated/Assets.xcassets/${badge}.imageset`;
    const image = readFileSync(`${set}/${readJson(`${set}/Contents.json`).images[0].filename}`);
    assert.ok(image.equals(readFileSync(`assets/badges/small/${badge}.png`)), badge);
  }
});

test('both privacy manifests declare no tracking and no collection', () => {
  assert.ok(app.props.buildPhases.flatMap(filesOf).some((file) => file.endsWith('.xcprivacy')));
  for (const folder of ['ios/Stramash', TARGET]) {
    const manifest = readPlist(`${folder}/PrivacyInfo.xcprivacy`);
    assert.equal(manifest.NSPrivacyTracking, false);
    assert.deepEqual(manifest.NSPrivacyTrackingDomains, []);
    assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
  }
});

test('the app asks for no permission, local network or backup', () => {
  assert.doesNotMatch(Object.keys(info).join(), /UsageDescription|Bonjour/);
  assert.deepEqual(info.NSAppTransportSecurity, { NSAllowsArbitraryLoads: false });
  assert.equal(info.RCTAsyncStorageExcludeFromBackup, true);
});
