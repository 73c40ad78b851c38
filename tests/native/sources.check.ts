import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { HOME_ERROR_CODES } from '../../src/services/home/HomeError';
import { PROJECT_DIRECTORY } from './runExpoTool';

const LANGUAGES = [
  {
    language: 'swift',
    directory: 'modules/home-gateway/ios',
    extension: '.swift',
    invalidSource: 'func run() { print(1 }',
  },
  {
    language: 'kotlin',
    directory: 'modules/home-gateway/android/src/main/java/app/meshglass/homegateway',
    extension: '.kt',
    invalidSource: 'fun run() { print(1 }',
  },
];

registerDynamicLanguage({ swift, kotlin });

function readSource(...segments) {
  return readFileSync(path.join(PROJECT_DIRECTORY, ...segments), 'utf8');
}

/** The parser marks unexpected text as an ERROR node and a missing token as an empty leaf. */
function findErrorLines(node) {
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isError ? [node.range().start.line + 1] : node.children().flatMap(findErrorLines);
}

function listCaptures(source, pattern) {
  return [...source.matchAll(pattern)].map(([, capture]) => capture);
}

for (const { language, directory, extension, invalidSource } of LANGUAGES) {
  describe(language, () => {
    const fileNames = readdirSync(path.join(PROJECT_DIRECTORY, directory));

    for (const fileName of fileNames.filter((name) => name.endsWith(extension))) {
      test(`${fileName} has no syntax error`, () => {
        const root = parse(language, readSource(directory, fileName)).root();

        assert.deepEqual(findErrorLines(root), []);
      });
    }

    test('the syntax check detects a missing parenthesis', () => {
      assert.deepEqual(findErrorLines(parse(language, invalidSource).root()), [1]);
    });

    test('the module defines the functions that its TypeScript interface declares', () => {
      const moduleSource = readSource(directory, `HomeGatewayModule${extension}`);
      const interfaceSource = readSource('src/services/home/native/HomeGatewayModule.ts');

      assert.deepEqual(
        listCaptures(moduleSource, /AsyncFunction\("(\w+)"\)/g),
        listCaptures(interfaceSource, /^ {2}(\w+): \(/gm),
      );
    });
  });
}

test('Swift declares every home error code except platformUnsupported', () => {
  const source = readSource('modules/home-gateway/ios/GatewayError.swift');

  assert.deepEqual(
    listCaptures(source, /case (\w+)/g),
    HOME_ERROR_CODES.filter((code) => code !== 'platformUnsupported'),
  );
});
