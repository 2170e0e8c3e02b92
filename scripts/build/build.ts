import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from '../run-command';

import { findDevPaths } from './find-dev-paths';

const APP_OUTPUT_DIRECTORY = 'build/app';
const PLATFORMS = ['ios', 'android'];

function rejectDevPaths(artifactName: string, sourcePaths: string[]): void {
  const devPaths = findDevPaths(sourcePaths);
  if (devPaths.length > 0) throw new Error(`${artifactName} contains ${devPaths.join(', ')}`);
}

function checkBundle(platform: string): void {
  const directory = path.join(APP_OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (bundleName === undefined) throw new Error(`${directory} contains no Hermes bundle`);
  const bundlePath = path.join(directory, bundleName);
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  rejectDevPaths(`the ${platform} bundle`, sourceMap.sources);
  console.log(`${platform} Hermes bundle: ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB`);
}

function buildApp(): void {
  // Metro caches inlined EXPO_PUBLIC_ values, so a cached transform could keep an old server URL.
  runCommand('expo', ['export', '--clear', '--source-maps', '--output-dir', APP_OUTPUT_DIRECTORY]);
  PLATFORMS.forEach(checkBundle);
}

function buildServer(): void {
  runCommand('go', ['-C', 'server', 'build', '-o', '../build/server', './cmd/server']);
  const packages = execFileSync('go', ['-C', 'server', 'list', '-deps', './cmd/server'], {
    encoding: 'utf8',
  });
  rejectDevPaths(
    'the server binary',
    packages.split('\n').filter((name) => name.startsWith('biblefamilytree/')),
  );
}

buildApp();
buildServer();
