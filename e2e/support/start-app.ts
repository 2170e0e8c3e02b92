import path from 'node:path';

import { runCommand } from '../../scripts/run-command';

import { APP_URL, SERVER_URL } from './environment';

// Expo writes an export only inside its project root.
const OUTPUT_DIRECTORY = '.expo/web-export';

runCommand('expo', ['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY], {
  cwd: 'dev',
  env: { EXPO_PUBLIC_DEV_SERVER_PORT: new URL(SERVER_URL).port },
});
const { hostname, port } = new URL(APP_URL);
runCommand('sirv', [
  path.join('dev', OUTPUT_DIRECTORY),
  '--host',
  hostname,
  '--port',
  port,
  '--quiet',
]);
