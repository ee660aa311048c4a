/** Generates both native projects, as a release build does, and reads what they declare. */
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { XMLParser } from 'fast-xml-parser';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const CONFIG_PATHS = ['app.json', 'app.config.ts', 'package.json', 'plugins', 'assets'];
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'aminote-prebuild-'));

function readText(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function readPlist(fileName) {
  return plist.parse(readText(`ios/Aminote/${fileName}`));
}

function readAndroidXml(relativePath) {
  const options = { ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true };
  return new XMLParser(options).parse(readText(`android/app/src/main/${relativePath}`));
}

beforeAll(() => {
  for (const name of CONFIG_PATHS) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', API_URL: 'https://api.example.org' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('iOS', () => {
  test('declares the scene delegate that the iOS 27 SDK requires', () => {
    const { UISceneConfigurations } = readPlist('Info.plist').UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
  });

  test('is entitled to HealthKit and time-sensitive reminders, and not to push', () => {
    expect(Object.keys(readPlist('Aminote.entitlements')).sort()).toEqual([
      'com.apple.developer.healthkit',
      'com.apple.developer.usernotifications.time-sensitive',
    ]);
  });

  test('has a purpose string only for the permissions that it requests', () => {
    const keys = Object.keys(readPlist('Info.plist'));

    expect(keys.filter((key) => key.endsWith('UsageDescription')).sort()).toEqual([
      'NSHealthShareUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  test('permits the background task', () => {
    expect(readPlist('Info.plist')).toMatchObject({
      UIBackgroundModes: expect.arrayContaining(['processing']),
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    });
  });

  test('excludes Documents from backups before the launch returns', () => {
    expect(readText('ios/Aminote/AppDelegate.swift')).toMatch(
      /isExcludedFromBackup = true[^}]+return super.application\(application, didFinishLaunching/,
    );
  });
});

describe('Android', () => {
  test('requests only the permissions that it uses', () => {
    const names = readAndroidXml('AndroidManifest.xml')
      .manifest['uses-permission'].filter(({ node }) => node !== 'remove')
      .map(({ name }) => name.replace('android.permission.', ''));

    expect(names.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'health.READ_RESTING_HEART_RATE',
      'health.READ_SLEEP',
      'health.READ_STEPS',
    ]);
  });

  test('turns backups off and names its extraction rules', () => {
    expect(readAndroidXml('AndroidManifest.xml').manifest.application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes all data from a %s', (section) => {
    const rules = readAndroidXml('res/xml/data_extraction_rules.xml')['data-extraction-rules'];

    expect(rules[section].exclude.map(({ domain }) => domain)).toEqual(
      expect.arrayContaining(['root', 'file', 'database', 'sharedpref']),
    );
  });

  test('raises the size limit of AsyncStorage', () => {
    expect(readText('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=1024');
  });
});
