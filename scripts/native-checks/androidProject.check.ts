import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import {listFiles} from './files';

const SOURCE_DIRECTORY = 'android/app/src/main';
const MANIFEST_FILE = `${SOURCE_DIRECTORY}/AndroidManifest.xml`;
// Defined by AppCompat and react-native-android-widget.
const LIBRARY_RESOURCE_PATTERN = /\/(abc_|rn_widget$)/;

/** Returns the capture groups of each match, joined by slashes. */
function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match.slice(1).join('/'));
}

test('every referenced resource is defined', () => {
  const xml = listFiles(`${SOURCE_DIRECTORY}/*.xml`)
    .map(filePath => readFileSync(filePath, 'utf8'))
    .join('\n');
  const filePaths = listFiles(`${SOURCE_DIRECTORY}/res`).join('\n');
  const definitions = new Set([
    ...listMatches(filePaths, /\/res\/([a-z]+)[\w-]*\/(\w+)/g),
    ...listMatches(xml, /<(color|string|style) name="([\w.]+)"/g),
  ]);

  const undefinedResources = listMatches(xml, /@([a-z]+)\/([\w.]+)/g).filter(
    name => !definitions.has(name) && !LIBRARY_RESOURCE_PATTERN.test(name),
  );

  assert.deepEqual(undefinedResources, []);
});

test("the manifest declares exactly the app's Kotlin classes", () => {
  const manifest = readFileSync(MANIFEST_FILE, 'utf8');
  const filePaths = listFiles(`${SOURCE_DIRECTORY}/*.kt`).join('\n');

  assert.deepEqual(
    listMatches(manifest, /android:name="(?:\.\w+)*\.(\w+)"/g).sort(),
    listMatches(filePaths, /(\w+)\.kt/g).sort(),
  );
});
