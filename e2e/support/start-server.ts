import { runCommand } from '../../scripts/run-command';

import { SERVER_URL } from './environment';

const databaseUrl = new URL(process.env.TEST_DATABASE_URL ?? 'mysql://root@127.0.0.1:3306');
databaseUrl.pathname = '/bible_family_tree_e2e';

runCommand('tsx', ['scripts/translations/convert.ts']);
runCommand('go', ['-C', 'server', 'run', './dev'], {
  env: {
    DATABASE_URL: databaseUrl.href,
    REDIS_URL: process.env.TEST_REDIS_URL ?? 'redis://127.0.0.1:6379',
    REDIS_KEY_PREFIX: 'e2e:',
    HTTP_ADDRESS: new URL(SERVER_URL).host,
    LOG_LEVEL: 'warn',
  },
});
