import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import process from 'node:process';
import plist from '@expo/plist';
import { XMLParser } from 'fast-xml-parser';
import packageJson from '../package.json';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'plugins', 'src/translations'];

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'nightlatch-prebuild-'));

beforeAll(() => {
  PREBUILD_INPUTS.forEach(input => cpSync(input, path.join(projectDirectory, input), { recursive: true }));
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

function readGeneratedFile(relativePath: string) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function parseManifest(xml: string) {
  return new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true }).parse(xml).manifest;
}

describe('generated Android project', () => {
  const readManifest = () => parseManifest(readGeneratedFile('android/app/src/main/AndroidManifest.xml'));

  /** Gradle merges these into the app's manifest. */
  function readLibraryManifests() {
    return Object.keys(packageJson.dependencies)
      .map(packageName => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .map(manifestPath => parseManifest(readFileSync(manifestPath, 'utf8')));
  }

  function listIntentData(intents, action: string) {
    return intents.filter(intent => intent.action.name === `android.intent.action.${action}`).flatMap(intent => intent.data);
  }

  it('has no SMS, call, contacts, location or photo-read permission', () => {
    const permissions = [readManifest(), ...readLibraryManifests()].flatMap(manifest => manifest['uses-permission'] ?? []);
    const removedNames = permissions.filter(permission => permission.node === 'remove').map(permission => permission.name);
    const mergedNames = new Set(permissions.map(permission => permission.name).filter(name => !removedNames.includes(name)));

    expect([...mergedNames].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.INTERNET',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('queries the tel scheme', () => {
    const intents = [readManifest().queries].flat().flatMap(query => query.intent);

    expect(listIntentData(intents, 'VIEW')).toContainEqual({ scheme: 'tel' });
  });

  it('is a share target for plain text', () => {
    expect(listIntentData(readManifest().application.activity['intent-filter'], 'SEND')).toEqual([{ mimeType: 'text/plain' }]);
  });

  it('opens nightlatch links', () => {
    expect(listIntentData(readManifest().application.activity['intent-filter'], 'VIEW')).toContainEqual({ scheme: 'nightlatch' });
  });

  it('allows cleartext traffic', () => {
    expect(readManifest().application.usesCleartextTraffic).toBe('true');
  });

  it('discards a redelivered intent before the activity reads it', () => {
    expect(readGeneratedFile('android/app/src/main/java/app/nightlatch/mobile/MainActivity.kt'))
      .toMatch(/FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY.*super\.onCreate/s);
  });
});

describe('generated iOS project', () => {
  const readInfoPlist = (target = 'Nightlatch') => plist.parse(readGeneratedFile(`ios/${target}/Info.plist`));

  it('has usage descriptions only for Face ID, the local network and photos', () => {
    const usageDescriptions = Object.entries(readInfoPlist()).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(usageDescriptions)).toEqual({
      NSFaceIDUsageDescription: expect.stringMatching(/^Nightlatch uses Face ID/),
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Nightlatch uses the local network/),
      NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Nightlatch adds the camera snapshots/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Nightlatch adds the camera snapshots/),
    });
  });

  it('queries the tel scheme', () => {
    expect(readInfoPlist().LSApplicationQueriesSchemes).toContain('tel');
  });

  it('allows cleartext traffic on the local network', () => {
    expect(readInfoPlist().NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
  });

  it('lists the Bonjour services of the permission check', () => {
    expect(readInfoPlist().NSBonjourServices).toEqual(expect.arrayContaining(['_bonjour._tcp', '_lnp._tcp.']));
  });

  it('has a share extension for text', () => {
    const { NSExtensionAttributes } = readInfoPlist('expo-sharing-extension').NSExtension;

    expect(NSExtensionAttributes.NSExtensionActivationRule.NSExtensionActivationSupportsText).toBe(true);
  });

  it('names the share extension after the app', () => {
    expect(readInfoPlist('expo-sharing-extension').CFBundleDisplayName).toBe('Nightlatch');
  });
});
