import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { runExpoTool } from './runExpoTool';

/** The Hermes compiler has no Linux build for Arm. */
const isLinuxArm = process.platform === 'linux' && process.arch === 'arm64';
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'meshglass-export-'));

function readJson(fileName) {
  return JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8'));
}

/** Each path starts with a slash and is relative to the project directory. */
function listBundledSources(platform) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  return readJson(`${bundle}.map`).sources;
}

before(() => {
  runExpoTool('cli', [
    'export',
    '--platform=ios',
    '--platform=android',
    `--output-dir=${outputDirectory}`,
    '--source-maps',
    ...(isLinuxArm ? ['--no-bytecode'] : []),
  ]);
});

after(() => rmSync(outputDirectory, { recursive: true, force: true }));

for (const platform of ['ios', 'android']) {
  describe(`${platform} production bundle`, () => {
    test('contains the native transport', () => {
      assert.ok(
        listBundledSources(platform).includes('/src/services/home/createNativeTransport.ts'),
      );
    });

    test('contains nothing from dev/ or tests/', () => {
      const sources = listBundledSources(platform);

      assert.deepEqual(
        sources.filter((source) => /^\/(dev|tests)\//.test(source)),
        [],
      );
    });
  });
}
