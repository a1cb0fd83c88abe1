/** Runs `python -m <module> <arguments>` in the server's virtualenv. */
import {spawn, spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {constants} from 'node:os';
import path from 'node:path';
import {exitWithError, loadEnvFile, ROOT_DIRECTORY} from './environment';

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const INSTALL_COMMAND = '`poetry -C server install`';
// One package of each dependency group, so that a partial install is detected.
const REQUIRED_PACKAGES = ['apiflask', 'aiosmtpd'];
const FORWARDED_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const SIGNAL_EXIT_CODE_BASE = 128;

function findVirtualenv(): string {
  const projectVirtualenv = path.join(SERVER_DIRECTORY, '.venv');
  if (existsSync(projectVirtualenv)) {
    return projectVirtualenv;
  }
  // Poetry installs into an activated virtualenv instead of creating one.
  const poetry = spawnSync('poetry', ['env', 'info', '--path'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  if (poetry.error) {
    exitWithError(
      `Poetry is not on PATH. Install it with \`pipx install poetry\`, then run ${INSTALL_COMMAND}.`,
    );
  }
  return poetry.stdout.trim() || projectVirtualenv;
}

function hasRequiredPackages(pythonPath: string): boolean {
  const script =
    'import importlib.util, sys; sys.exit(not all(map(importlib.util.find_spec, sys.argv[1:])))';
  const check = spawnSync(pythonPath, ['-c', script, ...REQUIRED_PACKAGES]);
  return check.status === 0;
}

/** Operator commands and benchmarks take the user's file paths; tools read server/pyproject.toml. */
function getWorkingDirectory(moduleName: string): string {
  return ['benchmarks', 'flask'].includes(moduleName)
    ? (process.env.INIT_CWD ?? process.cwd())
    : SERVER_DIRECTORY;
}

function runServerModule([moduleName, ...moduleArguments]: string[]): void {
  if (!moduleName) {
    exitWithError('Usage: runServerModule.ts <module> [arguments]');
  }
  loadEnvFile();
  const pythonPath = path.join(findVirtualenv(), 'bin', 'python');
  if (!hasRequiredPackages(pythonPath)) {
    exitWithError(
      `The server's packages are not installed. Run ${INSTALL_COMMAND}.`,
    );
  }

  const child = spawn(pythonPath, ['-m', moduleName, ...moduleArguments], {
    cwd: getWorkingDirectory(moduleName),
    env: {...process.env, PYTHONPATH: SERVER_DIRECTORY},
    stdio: 'inherit',
  });
  for (const signal of FORWARDED_SIGNALS) {
    process.on(signal, () => child.kill(signal));
  }
  child.on('exit', (exitCode, signal) => {
    process.exit(
      signal ? SIGNAL_EXIT_CODE_BASE + constants.signals[signal] : exitCode,
    );
  });
}

runServerModule(process.argv.slice(2));
