/** Builds and launches the debug app for `ios` or `android`, against a running `npm run dev`. */
import {spawnSync} from 'node:child_process';
import {exitWithError, loadEnvFile} from './environment';

// The ports of server/dev/settings.py, before DEV_PORT_OFFSET.
const API_PORT = 8000;
const SERVICES_PORT = 8001;
const METRO_PORT = 8081;

/** Makes 127.0.0.1:`port` on the Android device reach this machine. */
function forwardPort(port: number): void {
  const {status} = spawnSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`]);
  if (status !== 0) {
    exitWithError(
      `\`adb reverse\` failed for port=${port}. Put adb on PATH, and start an emulator or ` +
        'connect a phone. With several devices, set ANDROID_SERIAL.',
    );
  }
}

function runDebugBuild([platform, ...expoArguments]: string[]): void {
  loadEnvFile();
  const portOffset = Number(process.env.DEV_PORT_OFFSET ?? 0);
  if (platform === 'android') {
    forwardPort(API_PORT + portOffset);
    forwardPort(SERVICES_PORT + portOffset);
  }
  const metroPort = String(METRO_PORT + portOffset);
  const {status} = spawnSync(
    'expo',
    [`run:${platform}`, '--port', metroPort, ...expoArguments],
    {stdio: 'inherit'},
  );
  process.exit(status ?? 1);
}

runDebugBuild(process.argv.slice(2));
