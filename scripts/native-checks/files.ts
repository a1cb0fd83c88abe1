import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';

const PLIST_TO_JSON =
  'import json, plistlib, sys; json.dump(plistlib.load(open(sys.argv[1], "rb")), sys.stdout)';

export function runCommand(command: string, ...options: string[]): string {
  return execFileSync(command, options, {encoding: 'utf8'});
}

/** Lists the files that match a Git pathspec in `patterns`, apart from ignored ones. */
export function listFiles(...patterns: string[]): string[] {
  const flags = ['--cached', '--others', '--exclude-standard'];
  const output = runCommand('git', 'ls-files', ...flags, ...patterns).trim();
  assert.ok(output, `no file matches patterns=${patterns}`);
  return output.split('\n').sort();
}

export function readPlist(filePath: string): Record<string, unknown> {
  return JSON.parse(runCommand('python3', '-c', PLIST_TO_JSON, filePath));
}
