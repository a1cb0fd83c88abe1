import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import type {WidgetSettings} from 'services/widget/homeWidget';
import {colors, fonts, type ColorName} from 'theme';
import {listFiles} from './files';

interface JsonSchema {
  $ref?: string;
  anyOf?: JsonSchema[];
  format?: string;
  items?: JsonSchema;
  type?: string;
}

const SWIFT_TYPES: Record<string, string> = {
  boolean: 'Bool',
  'date-time': 'Date',
  integer: 'Int',
  string: 'String',
  uuid: 'String',
  // SwiftUI already defines `Widget`.
  Widget: 'WidgetContent',
};

const {schemas} = JSON.parse(
  readFileSync('server/openapi.json', 'utf8'),
).components;
const swiftSource = listFiles('ios/ChangeoverWidget/*.swift')
  .map(filePath => readFileSync(filePath, 'utf8'))
  .join('\n');

/** Maps the first group of each `memberPattern` match in the type's body to the second. */
function readSwiftMembers(
  typeName: string,
  memberPattern = /let (\w+): (.+)/g,
): Record<string, string> {
  const body = swiftSource.match(
    new RegExp(`(?:struct|enum) ${typeName}\\b[^}]+`),
  )?.[0];
  assert.ok(body, `no Swift type has name=${typeName}`);
  return Object.fromEntries(
    [...body.matchAll(memberPattern)].map(match => match.slice(1)),
  );
}

function listSwiftRawValues(enumName: string): string[] {
  return Object.values(readSwiftMembers(enumName, /case (\w+) = "(.+)"/g));
}

function getSwiftType(schema: JsonSchema): string {
  // Pydantic writes a nullable field as `anyOf: [type, null]`.
  if (schema.anyOf?.[0]) {
    return `${getSwiftType(schema.anyOf[0])}?`;
  }
  if (schema.items) {
    return `[${getSwiftType(schema.items)}]`;
  }
  const name =
    schema.$ref?.split('/').pop() ?? schema.format ?? schema.type ?? '';
  return SWIFT_TYPES[name] ?? name;
}

for (const name of Object.keys(schemas).filter(key =>
  key.startsWith('Widget'),
)) {
  test(`Swift declares the fields of the ${name} schema`, () => {
    const expectedFields = Object.entries<JsonSchema>(
      schemas[name].properties,
    ).map(([field, schema]) => [field, getSwiftType(schema)]);
    assert.deepEqual(
      readSwiftMembers(SWIFT_TYPES[name] ?? name),
      Object.fromEntries(expectedFields),
    );
  });
}

test('Swift declares every StartTimeType', () => {
  assert.deepEqual(
    listSwiftRawValues('StartTimeType'),
    schemas.StartTimeType.enum,
  );
});

test('Swift declares the fields of WidgetSettings', () => {
  const expectedFields: Record<keyof WidgetSettings, string> = {
    url: 'URL',
    headers: '[String: String]',
    snapshotKey: 'String',
    timeZone: 'String?',
  };
  assert.deepEqual(readSwiftMembers('WidgetSettings'), expectedFields);
});

test("Swift uses the theme's colours", () => {
  const swiftColors = readSwiftMembers('Theme', /let (\w+) = .+0x(\w+)/g);
  assert.notDeepEqual(swiftColors, {});
  for (const [name, hex] of Object.entries(swiftColors)) {
    assert.equal(`#${hex}`, colors[name as ColorName]);
  }
});

test("Swift uses the theme's fonts", () => {
  assert.deepEqual(listSwiftRawValues('FontName'), Object.values(fonts));
});
