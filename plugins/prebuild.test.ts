import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const ROOT = join(__dirname, '..');
const project = fs.mkdtempSync(join(tmpdir(), 'trade-estimate-prebuild-'));

const read = (path: string) => fs.readFileSync(join(project, path), 'utf8');
const mainManifest = () => read('android/app/src/main/AndroidManifest.xml');
const releaseManifest = () => read('android/app/src/release/AndroidManifest.xml');
const allMatches = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map((match) => match[1]);

const run = (cwd: string, program: string, ...args: string[]) =>
  execFileSync(process.execPath, [require.resolve(program), ...args], {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });

/** The manifests of the libraries that the Android build links, which Gradle merges into the app's. */
function libraryManifests(): string[] {
  const linked = (command: string) =>
    run(ROOT, 'expo/bin/autolinking', command, '--platform', 'android', '--json');
  const folders = allMatches(linked('resolve') + linked('react-native-config'), /"sourceDir":("[^"]+")/g);
  return folders
    .map((folder) => join(JSON.parse(String(folder)), 'src/main/AndroidManifest.xml'))
    .filter((path) => path.includes('node_modules') && fs.existsSync(path))
    .map((path) => fs.readFileSync(path, 'utf8'));
}

function mergedPermissions(manifests: string[]) {
  const entries = manifests.flatMap((xml) => xml.match(/<uses-permission[^>]*>/g) ?? []);
  const names = (tags: string[]) =>
    allMatches(tags.join(), /android:name="(?:android\.permission\.)?([^"]+)"/g);
  const removed = names(entries.filter((tag) => tag.includes('tools:node="remove"')));
  return [...new Set(names(entries))].filter((name) => !removed.includes(name)).sort();
}

beforeAll(() => {
  for (const path of ['app.json', 'package.json', 'plugins', 'assets/images'])
    fs.cpSync(join(ROOT, path), join(project, path), { recursive: true });
  fs.symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  run(project, 'expo/bin/cli', 'prebuild', '--no-install');
}, 180_000);

afterAll(() => fs.rmSync(project, { recursive: true }));

describe('the Android project', () => {
  it('gets only the camera and vibration in release, whatever the libraries ask for', () => {
    const libraries = libraryManifests();
    expect(mergedPermissions(libraries)).toContain('ACCESS_NETWORK_STATE');
    expect(mergedPermissions([...libraries, mainManifest(), releaseManifest()])).toEqual([
      'CAMERA',
      'VIBRATE',
    ]);
  });

  it('can still reach Metro in development', () => {
    expect(mergedPermissions([mainManifest()])).toContain('INTERNET');
  });

  it.each(['cloud-backup', 'device-transfer'])('keeps every domain out of %s', (section) => {
    expect(mainManifest()).toContain('android:allowBackup="false"');
    expect(mainManifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    const rules = read('android/app/src/main/res/xml/data_extraction_rules.xml').split(section)[1] ?? '';
    expect(allMatches(rules, /<exclude domain="(\w+)" path="\."/g).sort()).toEqual([
      'database',
      'device_database',
      'device_file',
      'device_root',
      'device_sharedpref',
      'external',
      'file',
      'root',
      'sharedpref',
    ]);
  });

  it.each([
    ['android.webkit.WebView.MetricsOptOut', true],
    ['android.webkit.WebView.EnableSafeBrowsing', false],
    ['expo.modules.updates.ENABLED', false],
  ])('sets %s to %s', (name, value) => {
    expect(mainManifest()).toContain(`android:name="${name}" android:value="${value}"`);
  });

  it('leaves out ML Kit', () => {
    expect(read('android/gradle.properties')).toContain('expo.camera.barcode-scanner-enabled=false');
    // The prebuilt library has ML Kit in it whatever the flag says.
    expect(JSON.parse(read('package.json')).expo.autolinking.android.buildFromSource).toContain(
      'expo-camera',
    );
    expect(releaseManifest()).toContain('"com.google.mlkit.vision.DEPENDENCIES" tools:node="remove"');
  });
});

describe('the iOS project', () => {
  it('asks for the camera and photos alone, and says why', () => {
    const info = read('ios/TradeEstimate/Info.plist');
    expect(allMatches(info, /<key>(\w+)UsageDescription</g).sort()).toEqual(['NSCamera', 'NSPhotoLibrary']);
    expect(info.match(/stay on this phone/g)).toHaveLength(2);
  });

  it('excludes the files and the database from backup before the app starts', () => {
    expect(read('ios/TradeEstimate/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^]*\["files", "SQLite"\][^]*isExcludedFromBackup = true[^]*startReactNative/,
    );
  });

  it('shares nothing with iCloud, Files or a computer', () => {
    expect(read('ios/TradeEstimate/TradeEstimate.entitlements')).not.toContain('<key>');
    expect(read('ios/TradeEstimate/Info.plist')).not.toMatch(
      /UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace|RCTAsyncStorageExcludeFromBackup/,
    );
  });

  it('has no over-the-air updates and no barcode scanner', () => {
    expect(read('ios/TradeEstimate/Supporting/Expo.plist')).toMatch(/EXUpdatesEnabled<\/key>\s*<false\/>/);
    expect(read('ios/Podfile.properties.json')).toContain('"expo.camera.barcode-scanner-enabled": "false"');
  });
});
