import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DATASET_PATH } from './dataset-file';

const datasetText = readFileSync(DATASET_PATH, 'utf8');
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'dataset-check-'));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function runCheck(fileContent: string) {
  const filePath = path.join(temporaryDirectory, 'dataset.json');
  writeFileSync(filePath, fileContent);
  const scriptPath = path.join(__dirname, 'check.ts');
  return spawnSync(process.execPath, ['--import', 'tsx', scriptPath, filePath], {
    encoding: 'utf8',
  });
}

it('accepts a file saved with a byte order mark and CRLF line ends', () => {
  expect(runCheck(`\uFEFF${datasetText.replaceAll('\n', '\r\n')}`).status).toBe(0);
});

it('exits with status 1 and names the record of a violation', () => {
  const result = runCheck(datasetText.replace('"name": "Ruth"', '"name": ""'));

  expect(result.status).toBe(1);
  expect(result.stderr).toContain('figures.ruth.name: must not be blank');
});

it('exits with status 1 and reports a JSON syntax error', () => {
  const result = runCheck('{ "figures": [], }');

  expect(result.status).toBe(1);
  expect(result.stderr).toContain('unreadable as UTF-8 JSON: SyntaxError');
});
