// Runs the Go tests with the dev environment. Arguments are passed on to `go test`.
import { spawnSync } from 'node:child_process';

import { connectToMysql } from './database';
import { parseDsn } from './dsn';
import { requireGo, ROOT_DIRECTORY, runScript } from './script';

// Skipped tests appear only with -v, which also prints these lines for every test.
const PROGRESS_LINE_PATTERN = /^\s*(=== |--- PASS|PASS$|\?\s)/;

runScript(async () => {
  requireGo();
  const connection = await connectToMysql(parseDsn(process.env.DATABASE_DSN));
  await connection.end();

  const { stdout, status } = spawnSync(
    'go',
    ['-C', 'server', 'test', '-v', '-count=1', ...process.argv.slice(2), './...'],
    {
      cwd: ROOT_DIRECTORY,
      encoding: 'utf8',
      maxBuffer: Infinity,
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const lines = stdout.split('\n');
  const countResults = (result: string) =>
    lines.filter((line) => line.includes(`--- ${result}:`)).length;
  const skippedCount = countResults('SKIP');

  console.log(lines.filter((line) => !PROGRESS_LINE_PATTERN.test(line)).join('\n'));
  console.log(
    `server: ${countResults('PASS')} passed, ${countResults('FAIL')} failed, ${skippedCount} skipped`,
  );

  if (status !== 0) throw new Error(`go test exited with status ${status}`);
  if (skippedCount > 0 && process.env.CI && process.env.TEST_DATA_DIRECTORY) {
    throw new Error('No test may be skipped while TEST_DATA_DIRECTORY is set.');
  }
});
