import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {describe, test} from 'node:test';
import {PBXFileReference, PBXNativeTarget, XcodeProject} from '@bacons/xcode';
import {listFiles, readPlist} from './files';

const APP_TARGET = 'Changeover';
const WIDGET_TARGET = 'ChangeoverWidget';
// CocoaPods copies this font, so the project does not list it.
const ICON_FONT = 'MaterialDesignIcons.ttf';

const project = XcodeProject.open('ios/Changeover.xcodeproj/project.pbxproj');

function getTarget(targetName: string): PBXNativeTarget {
  const target = project.rootObject.props.targets.find(
    candidate => candidate.props.name === targetName,
  );
  assert.ok(PBXNativeTarget.is(target), `no target has name=${targetName}`);
  return target;
}

function listPhaseFiles(targetName: string, phaseType: string): string[] {
  return getTarget(targetName)
    .props.buildPhases.filter(phase => phase.props.isa === phaseType)
    .flatMap(phase => phase.props.files.map(file => file.props.fileRef))
    .filter(reference => PBXFileReference.is(reference))
    .map(reference => path.relative('.', reference.getRealPath()))
    .sort();
}

for (const targetName of [APP_TARGET, WIDGET_TARGET]) {
  describe(`target ${targetName}`, () => {
    const resources = listPhaseFiles(targetName, 'PBXResourcesBuildPhase');
    const info = readPlist(`ios/${targetName}/Info.plist`);

    test('compiles every Swift file in its directory', () => {
      assert.deepEqual(
        listPhaseFiles(targetName, 'PBXSourcesBuildPhase'),
        listFiles(`ios/${targetName}/*.swift`),
      );
    });

    test('lists only resources that exist', () => {
      assert.deepEqual(resources.filter(existsSync), resources);
    });

    test('bundles the fonts that it registers', () => {
      assert.deepEqual(
        resources
          .filter(filePath => filePath.endsWith('.ttf'))
          .map(filePath => path.basename(filePath)),
        (info.UIAppFonts as string[]).filter(name => name !== ICON_FONT),
      );
    });

    test('is entitled to the App Group that its code opens', () => {
      const fileName = getTarget(targetName).getDefaultBuildSetting(
        'CODE_SIGN_ENTITLEMENTS',
      );
      assert.equal(info.AppGroupIdentifier, '$(APP_GROUP_IDENTIFIER)');
      assert.deepEqual(
        readPlist(`ios/${fileName}`)['com.apple.security.application-groups'],
        [info.AppGroupIdentifier],
      );
    });
  });
}

test('the app depends on the widget target', () => {
  const {dependencies} = getTarget(APP_TARGET).props;
  assert.deepEqual(
    dependencies.map(dependency => dependency.props.target?.props.name),
    [WIDGET_TARGET],
  );
});

test('the app embeds the widget extension', () => {
  const files = listPhaseFiles(APP_TARGET, 'PBXCopyFilesBuildPhase');
  assert.deepEqual(
    files.map(filePath => path.basename(filePath)),
    [`${WIDGET_TARGET}.appex`],
  );
});
