import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import { createConnection } from 'mysql2/promise';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const DATABASE_SERVER_URL = process.env.TEST_DATABASE_URL || 'mysql://root@127.0.0.1:3306';
const REDIS_URL = process.env.TEST_REDIS_URL || 'redis://127.0.0.1:6379';

export interface TestServer {
  url: string;
  /** Stops the process and drops its database. */
  stop(): Promise<void>;
}

/** Builds the Go dev server and runs it on a free port and a new database. */
export async function startTestServer(): Promise<TestServer> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'bible-family-tree-'));
  const executablePath = path.join(outputDirectory, 'server');
  execFileSync('go', ['build', '-o', executablePath, './dev'], { cwd: SERVER_DIRECTORY });
  execFileSync('npx', ['tsx', 'scripts/translations/convert.ts'], { cwd: ROOT_DIRECTORY });

  const databaseName = `bible_family_tree_test_${randomUUID().replaceAll('-', '')}`;
  const serverProcess = spawn(executablePath, {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: getDatabaseUrl(databaseName),
      REDIS_URL,
      REDIS_KEY_PREFIX: 'sync-test:',
      HTTP_ADDRESS: '127.0.0.1:0',
      LOG_LEVEL: 'error',
    },
  });

  async function stop(): Promise<void> {
    await stopProcess(serverProcess);
    await rm(outputDirectory, { recursive: true });
    await dropDatabase(databaseName);
  }

  const address = await readListenAddress(serverProcess.stdout);
  if (address === null) {
    await stop();
    throw new Error('The dev server exited before listening; its error is printed above.');
  }
  return { url: `http://${address}`, stop };
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_SERVER_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Resolves to null when `output` ends first. Later lines are read and discarded. */
function readListenAddress(output: Readable): Promise<string | null> {
  return new Promise((resolve) => {
    createInterface({ input: output })
      .on('line', (line) => {
        const address = /listening on ([\d.]+:\d+)/.exec(line)?.[1];
        if (address) resolve(address);
      })
      .on('close', () => resolve(null));
  });
}

async function stopProcess(childProcess: ChildProcess): Promise<void> {
  if (childProcess.kill('SIGTERM')) await once(childProcess, 'exit');
}

async function dropDatabase(databaseName: string): Promise<void> {
  const connection = await createConnection(getDatabaseUrl(''));
  await connection.query('DROP DATABASE IF EXISTS ??', [databaseName]);
  await connection.end();
}
