// Runs the Go tests with the dev environment. Arguments are passed on to `go test`.
import { spawnSync } from 'node:child_process';

import { connectToMysql } from './database';
import { parseDsn } from './dsn';
import { requireGo, ROOT_DIRECTORY, runScript } from './script';

const GO_MODULE_DIRECTORIES = ['server', 'dev/basemap/extract'];

// Skipped tests appear only with -v, which also prints these lines for every test.
const PROGRESS_LINE_PATTERN = /^\s*(=== |--- PASS|PASS$|\?\s|$)/;

function testGoModule(directory: string): void {
  const { stdout, status } = spawnSync(
    'go',
    ['-C', directory, 'test', '-v', '-count=1', ...process.argv.slice(2), './...'],
    {
      cwd: ROOT_DIRECTORY,
      encoding: 'utf8',
      maxBuffer: Infinity,
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const lines = stdout.split('\n');
  const [passedCount, failedCount, skippedCount] = ['PASS', 'FAIL', 'SKIP'].map(
    (result) => lines.filter((line) => line.includes(`--- ${result}:`)).length,
  );

  console.log(lines.filter((line) => !PROGRESS_LINE_PATTERN.test(line)).join('\n'));
  console.log(`${passedCount} passed, ${failedCount} failed, ${skippedCount} skipped`);

  if (status !== 0) throw new Error(`go test exited with status ${status} in ${directory}`);
  if (skippedCount && process.env.CI && process.env.TEST_DATA_DIRECTORY) {
    throw new Error('No test may be skipped while TEST_DATA_DIRECTORY is set.');
  }
}

runScript(async () => {
  requireGo();
  const connection = await connectToMysql(parseDsn(process.env.DATABASE_DSN));
  await connection.end();
  GO_MODULE_DIRECTORIES.forEach(testGoModule);
});
