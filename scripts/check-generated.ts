import { readFileSync } from 'node:fs';

import { runCommand } from './run-command';

const GENERATED_PATHS = ['server/api/api.gen.go', 'src/services/api/schema.ts'];

const previousContents = GENERATED_PATHS.map((path) => readFileSync(path, 'utf8'));
runCommand('npm', ['run', '--silent', 'generate']);
const stalePaths = GENERATED_PATHS.filter(
  (path, index) => readFileSync(path, 'utf8') !== previousContents[index],
);

if (stalePaths.length > 0) {
  console.error(
    `${stalePaths.join(' and ')} did not match server/api/openapi.yaml: commit the regenerated code`,
  );
  process.exitCode = 1;
}
