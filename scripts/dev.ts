import { existsSync } from 'node:fs';

import concurrently from 'concurrently';

import { runCommand } from './run-command';

if (existsSync('.env')) process.loadEnvFile('.env');
const serverPort = process.env.HTTP_ADDRESS?.split(':').at(-1) ?? '8080';

runCommand('tsx', ['scripts/translations/convert.ts']);
runCommand('go', ['-C', 'server', 'build', '-o', '../build/dev-server', './dev']);

// Raw mode gives Metro the terminal, for its QR code and keyboard shortcuts.
const { result } = concurrently(
  [
    { command: '../build/dev-server', cwd: 'server' },
    { command: 'expo start dev', env: { EXPO_PUBLIC_DEV_SERVER_PORT: serverPort } },
  ],
  { raw: true, killOthersOn: ['failure', 'success'] },
);
result.catch(() => {
  process.exitCode = 1;
});
