// Runs the Go tests with the dev environment. Arguments are passed on to `go test`.
import { connectToMysql } from './database';
import { parseDsn } from './dsn';
import { requireGo, runProgram, runScript } from './script';

runScript(async () => {
  requireGo();
  const connection = await connectToMysql(parseDsn(process.env.DATABASE_DSN));
  await connection.end();
  runProgram('go', ['-C', 'server', 'test', ...process.argv.slice(2), './...']);
});
