import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {describe, test} from 'node:test';
import {runCommand} from './files';

type Platform = 'android' | 'ios';

const PLATFORMS: Platform[] = ['android', 'ios'];
const {dependencies} = JSON.parse(readFileSync('package.json', 'utf8'));
// The Podfile and the Gradle plugin link React Native itself.
const libraryNames = Object.keys(dependencies).filter(
  name => name !== 'react-native',
);

function runAutolinking<Result>(command: string, platform: Platform): Result {
  const options = ['--platform', platform, '--json'];
  return JSON.parse(
    runCommand('expo-modules-autolinking', command, ...options),
  );
}

function hasNativeCode(packageName: string, platform: Platform): boolean {
  return readdirSync(`node_modules/${packageName}`).some(name =>
    platform === 'ios'
      ? name === 'ios' || name.endsWith('.podspec')
      : name === 'android',
  );
}

function listLinkedPackages(platform: Platform): string[] {
  const expoConfig = runAutolinking<{modules: {packageName: string}[]}>(
    'resolve',
    platform,
  );
  const reactNativeConfig = runAutolinking<{dependencies: object}>(
    'react-native-config',
    platform,
  );
  return [
    ...expoConfig.modules.map(({packageName}) => packageName),
    ...Object.keys(reactNativeConfig.dependencies),
  ];
}

for (const platform of PLATFORMS) {
  describe(`autolinking for ${platform}`, () => {
    const linkedPackages = listLinkedPackages(platform);

    test('links every dependency that has native code', () => {
      const unlinkedPackages = libraryNames.filter(
        name => hasNativeCode(name, platform) && !linkedPackages.includes(name),
      );
      assert.deepEqual(unlinkedPackages, []);
    });

    test('links every local module', () => {
      const unlinkedModules = readdirSync('modules').filter(
        name =>
          existsSync(`modules/${name}/${platform}`) &&
          !linkedPackages.includes(name),
      );
      assert.deepEqual(unlinkedModules, []);
    });

    test('finds one version of each native package', () => {
      const report = runAutolinking<{duplicates: unknown[]}>(
        'verify',
        platform,
      );
      assert.deepEqual(report.duplicates, []);
    });
  });
}
