/** Builds both release bundles as Hermes bytecode, and fails if either contains tooling. */
import {spawnSync} from 'node:child_process';
import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const ENTRY_MODULE = '/index.ts';
const TOOLING_MODULE_PATTERN = /^\/(dev|e2e|scripts|test)\/|\.test\.tsx?$/;
const BYTES_PER_MEGABYTE = 1_000_000;

interface ExportMetadata {
  fileMetadata: Record<string, {bundle: string}>;
}

function readOutputFile<Value>(fileName: string): Value {
  return JSON.parse(
    readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'),
  );
}

function checkBundle(platform: string, fileName: string): void {
  const {sources} = readOutputFile<{sources: string[]}>(`${fileName}.map`);
  // With another path format, TOOLING_MODULE_PATTERN would match nothing.
  if (!sources.includes(ENTRY_MODULE)) {
    throw new Error(`The ${platform} source map lacks ${ENTRY_MODULE}.`);
  }
  const toolingModules = sources.filter(source =>
    TOOLING_MODULE_PATTERN.test(source),
  );
  if (toolingModules.length > 0) {
    throw new Error(
      `The ${platform} release bundle contains ${toolingModules.join(', ')}.`,
    );
  }
  const {size} = statSync(path.join(OUTPUT_DIRECTORY, fileName));
  const megabytes = (size / BYTES_PER_MEGABYTE).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB of bytecode, ${sources.length} modules`,
  );
}

const {status} = spawnSync(
  'expo',
  ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  {stdio: ['ignore', 'ignore', 'inherit']},
);
if (status !== 0) {
  process.exit(status ?? 1);
}
const {fileMetadata} = readOutputFile<ExportMetadata>('metadata.json');
for (const [platform, {bundle}] of Object.entries(fileMetadata)) {
  checkBundle(platform, bundle);
}
