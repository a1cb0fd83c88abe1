/** Writes the app's API client and input limits from server/openapi.json. */
import {mkdir, readFile, writeFile} from 'node:fs/promises';
import {generateEndpoints} from '@rtk-query/codegen-openapi';
import {format, resolveConfig} from 'prettier';

const SCHEMA_FILE = 'server/openapi.json';
const OUTPUT_DIRECTORY = 'src/data/api/generated';
const HEADER = `// Generated from ${SCHEMA_FILE} by \`npm run generate:api\`. Do not edit.\n`;
const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'minItems', 'maxItems'];

interface JsonSchema {
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
  anyOf?: JsonSchema[];
}

/** Returns the length limits of `schema`, nested by property name and `items`. */
function extractLimits(schema: JsonSchema): object {
  if (schema.anyOf) {
    return Object.assign({}, ...schema.anyOf.map(extractLimits));
  }
  const ownLimits = Object.entries(schema).filter(([keyword]) =>
    LIMIT_KEYWORDS.includes(keyword),
  );
  const children = schema.items ? {items: schema.items} : schema.properties;
  const childLimits = Object.entries(children ?? {})
    .map(([name, child]) => [name, extractLimits(child)] as const)
    .filter(([, limits]) => Object.keys(limits).length > 0);
  return Object.fromEntries([...ownLimits, ...childLimits]);
}

async function writeSourceFile(
  filepath: string,
  source: string,
): Promise<void> {
  const options = await resolveConfig(filepath);
  await writeFile(
    filepath,
    await format(HEADER + source, {...options, filepath}),
  );
}

async function writeClient(): Promise<void> {
  const outputFile = `${OUTPUT_DIRECTORY}/client.ts`;
  await generateEndpoints({
    schemaFile: SCHEMA_FILE,
    outputFile,
    apiFile: 'data/api/baseApi',
    apiImport: 'baseApi',
    exportName: 'generatedApi',
    useUnknown: true,
    encodePathParams: true,
    filterEndpoints: (_name, {operation}) =>
      !operation.security?.some(requirement => 'OperatorToken' in requirement),
    // The base query adds the follow and block headers to every request.
    endpointOverrides: [
      {
        pattern: /.*/,
        parameterFilter: (_name, parameter) => parameter.in !== 'header',
      },
    ],
  });
  await writeSourceFile(outputFile, await readFile(outputFile, 'utf8'));
}

async function writeInputLimits(): Promise<void> {
  const schemas: Record<string, JsonSchema> = JSON.parse(
    await readFile(SCHEMA_FILE, 'utf8'),
  ).components.schemas;
  const limits = JSON.stringify(extractLimits({properties: schemas}));
  await writeSourceFile(
    `${OUTPUT_DIRECTORY}/inputLimits.ts`,
    `export const inputLimits = ${limits};`,
  );
}

async function generateClient(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  await writeClient();
  await writeInputLimits();
}

generateClient();
