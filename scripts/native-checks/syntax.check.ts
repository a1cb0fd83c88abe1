import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import {XML} from 'expo/config-plugins';
import {Language, Parser, type Node} from 'web-tree-sitter';
import {listFiles, readPlist} from './files';

const PATTERNS_BY_LANGUAGE = {
  kotlin: ['*.kt'],
  ruby: ['*.podspec', 'ios/Podfile'],
  swift: ['*.swift'],
};

async function createParser(languageName: string): Promise<Parser> {
  await Parser.init();
  const language = await Language.load(
    require.resolve(`tree-sitter-wasms/out/tree-sitter-${languageName}.wasm`),
  );
  return new Parser().setLanguage(language);
}

function findErrorLine(node: Node): number {
  const child = node.children.find(candidate => candidate?.hasError);
  return child ? findErrorLine(child) : node.startPosition.row + 1;
}

function listSyntaxErrors(parser: Parser, filePath: string): string[] {
  const tree = parser.parse(readFileSync(filePath, 'utf8'));
  assert.ok(tree);
  return tree.rootNode.hasError
    ? [`${filePath}:${findErrorLine(tree.rootNode)}`]
    : [];
}

for (const [languageName, patterns] of Object.entries(PATTERNS_BY_LANGUAGE)) {
  test(`${languageName} files have no syntax error`, async () => {
    const parser = await createParser(languageName);
    const errors = listFiles(...patterns).flatMap(filePath =>
      listSyntaxErrors(parser, filePath),
    );
    assert.deepEqual(errors, []);
  });
}

test('property lists parse', () => {
  for (const filePath of listFiles(
    '*.plist',
    '*.entitlements',
    '*.xcprivacy',
  )) {
    assert.doesNotThrow(() => readPlist(filePath), filePath);
  }
});

test('XML files are well formed', async () => {
  const patterns = ['*android/*.xml', '*.storyboard', '*.xcscheme'];
  for (const filePath of listFiles(...patterns)) {
    const xml = readFileSync(filePath, 'utf8');
    await assert.doesNotReject(XML.parseXMLAsync(xml), filePath);
  }
});
