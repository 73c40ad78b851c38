import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { PROJECT_DIRECTORY, runExpoTool } from './runExpoTool';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'modules', 'plugins', 'src/assets'];

// Prebuild runs in a copy, because it would overwrite a developer's own ios/ and android/.
const copyDirectory = mkdtempSync(path.join(tmpdir(), 'meshglass-prebuild-'));

const readOutput = (filePath) => readFileSync(path.join(copyDirectory, filePath), 'utf8');
const readPlist = (fileName) => ({ ...plist.parse(readOutput(`ios/Meshglass/${fileName}`)) });

function resolveModules(platform) {
  const toolArguments = ['resolve', '--platform', platform, '--json'];
  return JSON.parse(runExpoTool('autolinking', toolArguments, copyDirectory)).modules;
}

function resolveHomeGateway(platform) {
  return resolveModules(platform).find(({ packageName }) => packageName === 'home-gateway');
}

async function readPermissions(sourceDirectory) {
  const manifestPath = path.join(sourceDirectory, 'src/main/AndroidManifest.xml');
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return (manifest['uses-permission'] ?? []).map((permission) => permission.$);
}

before(() => {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(copyDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(copyDirectory, 'node_modules'),
    'junction',
  );
  runExpoTool('cli', ['prebuild', '--no-install'], copyDirectory);
});

after(() => rmSync(copyDirectory, { recursive: true }));

describe('iOS project', () => {
  test('links the home gateway module', () => {
    const { pods, modules } = resolveHomeGateway('apple');

    assert.equal(pods[0].podName, 'HomeGateway');
    assert.equal(modules[0].class, 'HomeGatewayModule');
  });

  test('has only the HomeKit entitlement', () => {
    assert.deepEqual(readPlist('Meshglass.entitlements'), { 'com.apple.developer.homekit': true });
  });

  test('has usage descriptions only for HomeKit and the local network', () => {
    const keys = Object.keys(readPlist('Info.plist'));

    assert.deepEqual(
      keys.filter((key) => key.endsWith('UsageDescription')),
      ['NSHomeKitUsageDescription', 'NSLocalNetworkUsageDescription'],
    );
  });

  test('replaces the default local network description, which release builds remove', () => {
    assert.match(readPlist('Info.plist').NSLocalNetworkUsageDescription, /^Meshglass /);
  });

  test('declares the Bonjour service of border routers', () => {
    assert.ok(readPlist('Info.plist').NSBonjourServices.includes('_meshcop._udp'));
  });

  test('adopts the scene life cycle, which the iOS 27 SDK requires', () => {
    assert.ok('UIApplicationSceneManifest' in readPlist('Info.plist'));
  });

  test('keeps App Transport Security enabled', () => {
    assert.equal(readPlist('Info.plist').NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  });
});

describe('Android project', () => {
  test('links the home gateway module', () => {
    const [{ modules }] = resolveHomeGateway('android').projects;

    assert.equal(modules[0].classifier, 'app.meshglass.homegateway.HomeGatewayModule');
  });

  test('requests, with its Expo modules, only network, vibration and billing permissions', async () => {
    const libraries = resolveModules('android').flatMap(({ projects }) => projects);
    const directories = [
      path.join(copyDirectory, 'android/app'),
      ...libraries.map(({ sourceDir }) => sourceDir),
    ];
    const permissions = (await Promise.all(directories.map(readPermissions))).flat();

    const names = new Set(permissions.map((permission) => permission['android:name']));
    for (const permission of permissions) {
      if (permission['tools:node'] === 'remove') names.delete(permission['android:name']);
    }

    assert.deepEqual([...names].sort(), [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CHANGE_WIFI_MULTICAST_STATE',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  test('raises the AsyncStorage size limit to 256 MB', () => {
    assert.match(readOutput('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=256$/m);
  });
});
