// Generates the release's native projects in a copy, and checks what they promise. It needs no phone SDK.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { before, test } = require('node:test');
const plist = require('@expo/plist').default;
const { XML } = require('expo/config-plugins');
const { autolinking, expo, ROOT, temporaryFolder } = require('./tools');

const ALLOWED_PERMISSIONS = [
  // expo-screen-capture crashes without it on Android 14.
  'android.permission.DETECT_SCREEN_CAPTURE',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
];
const LINKED = [
  '@op-engineering/op-sqlite',
  '@react-native-community/datetimepicker',
  'expo-clipboard',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-keep-awake',
  'expo-local-authentication',
  'expo-localization',
  'expo-notifications',
  'expo-print',
  'expo-screen-capture',
  'expo-secure-store',
  'expo-sharing',
  'react-native-keyboard-controller',
  'react-native-nitro-modules',
  'react-native-quick-base64',
  'react-native-quick-crypto',
  'roundbook-device',
];

const copy = temporaryFolder();
const read = (file) => fs.readFileSync(path.resolve(copy, file), 'utf8');
const readXml = (file) => XML.parseXMLAsync(read(file));
const nameOf = ({ $ }) => $['android:name'];
const libraries = {};
let manifest, application, info;

before(async () => {
  for (const name of ['package.json', 'app.json', 'app.config.ts', 'assets', 'locales', 'modules', 'plugins']) {
    fs.cpSync(path.join(ROOT, name), path.join(copy, name), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(copy, 'node_modules'));
  expo(copy, ['prebuild', '--no-install']);

  for (const platform of ['ios', 'android']) {
    libraries[platform] = [
      ...autolinking(copy, 'resolve', platform === 'ios' ? 'apple' : platform).modules.map((each) => each.packageName),
      ...Object.keys(autolinking(copy, 'react-native-config', platform).dependencies),
    ];
  }
  ({ manifest } = await readXml('android/app/src/main/AndroidManifest.xml'));
  [application] = manifest.application;
  info = plist.parse(read('ios/Roundbook/Info.plist'));
});

test('both platforms link every device library, with SQLCipher and without remote updates', () => {
  for (const linked of Object.values(libraries)) {
    const missing = LINKED.filter((name) => !linked.includes(name));
    assert.deepEqual(missing, []);
    assert.ok(!linked.includes('expo-updates'));
  }
  assert.deepEqual(JSON.parse(read('package.json'))['op-sqlite'], { sqlcipher: true });
});

test('Android: the app and its libraries together hold exactly the allowed permissions', async () => {
  const files = libraries.android
    .flatMap((name) => ['node_modules', 'modules'].map((home) => path.join(copy, home, name, 'android/src/main')))
    .flatMap((folder) => ['AndroidManifest.xml', 'AndroidManifestNew.xml'].map((name) => path.join(folder, name)))
    .filter((file) => fs.existsSync(file));
  const manifests = [manifest, ...(await Promise.all(files.map(readXml))).map((xml) => xml.manifest)];
  const asked = manifests.flatMap((each) =>
    [each['uses-permission'] ?? [], each['uses-permission-sdk-23'] ?? []].flat(),
  );
  const blocked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
  const held = [...new Set(asked.map(nameOf))].filter((name) => !blocked.includes(name));
  assert.deepEqual(held.sort(), ALLOWED_PERMISSIONS);

  // These arrive with Firebase from Maven, whose manifests only a real build fetches.
  for (const name of ['.INTERNET', '.ACCESS_NETWORK_STATE', '.WAKE_LOCK', '.c2dm.permission.RECEIVE']) {
    assert.ok(
      blocked.some((each) => each.endsWith(name)),
      `${name} is not blocked`,
    );
  }
});

test('Android: nothing goes into a cloud backup or a transfer to a new phone', async () => {
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:fullBackupContent'], 'false');
  const rules = await readXml(`android/app/src/main/res/${application.$['android:dataExtractionRules'].slice(1)}.xml`);
  for (const route of ['cloud-backup', 'device-transfer']) {
    const [{ include, exclude }] = rules['data-extraction-rules'][route];
    assert.equal(include, undefined);
    const whole = exclude.filter(({ $ }) => $.path === '.').map(({ $ }) => $.domain);
    for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) assert.ok(whole.includes(domain));
  }
});

test('Android: Firebase stays off, and the app turns and mirrors', () => {
  const autoInit = application['meta-data'].find((item) => nameOf(item) === 'firebase_messaging_auto_init_enabled');
  assert.equal(autoInit.$['android:value'], 'false');
  assert.equal(application.activity[0].$['android:screenOrientation'], 'unspecified');
  assert.equal(application.$['android:supportsRtl'], 'true');
});

test('iOS: the one entitlement is for time-sensitive reminders, so there is no push and no iCloud', () => {
  assert.deepEqual(Object.entries(plist.parse(read('ios/Roundbook/Roundbook.entitlements'))), [
    ['com.apple.developer.usernotifications.time-sensitive', true],
  ]);
});

test('iOS: the app starts in one scene, as iOS 27 requires', () => {
  const { UIApplicationSupportsMultipleScenes, UISceneConfigurations } = info.UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.equal(UIApplicationSupportsMultipleScenes, false);
  assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
  assert.match(read('ios/Roundbook/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(read('ios/Roundbook/AppDelegate.swift'), /startReactNative/);
});

test('iOS: the app asks for Face ID alone, and opens neither the network nor its folders', () => {
  const requests = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(requests, ['NSFaceIDUsageDescription']);
  assert.match(info.NSFaceIDUsageDescription, /^Roundbook /);
  for (const key of ['NSAppTransportSecurity', 'NSBonjourServices', 'UIBackgroundModes', 'UIFileSharingEnabled']) {
    assert.equal(info[key], undefined, key);
  }
  assert.equal(info.ITSAppUsesNonExemptEncryption, undefined, 'The publisher answers for the encryption');
});

test('iOS: the app runs on tablets and in both orientations', () => {
  assert.match(read('ios/Roundbook.xcodeproj/project.pbxproj'), /TARGETED_DEVICE_FAMILY = "1,2"/);
  for (const turn of ['Portrait', 'LandscapeLeft', 'LandscapeRight']) {
    assert.ok(info.UISupportedInterfaceOrientations.includes(`UIInterfaceOrientation${turn}`));
  }
});

test('the name and the Face ID text are in Arabic too', () => {
  assert.deepEqual(info.CFBundleLocalizations, ['en', 'ar']);
  const texts = read('ios/Roundbook/Supporting/ar.lproj/InfoPlist.strings');
  assert.match(texts, /CFBundleDisplayName = "راوندبوك";\nNSFaceIDUsageDescription = "يستخدم/);
  assert.match(read('android/app/src/main/res/values-b+ar/strings.xml'), /"app_name">"راوندبوك"/);
});

test('a development build is a separate app, which may reach its bundler', () => {
  const config = JSON.parse(expo(ROOT, ['config', '--type', 'introspect', '--json'], 'development'));
  assert.match(config.ios.bundleIdentifier, /\.dev$/);
  assert.match(config.android.package, /\.dev$/);
  assert.ok(config.android.permissions.includes('android.permission.INTERNET'));
  assert.ok(config.ios.infoPlist.NSLocalNetworkUsageDescription);
});
