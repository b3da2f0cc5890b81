import { type Connection, createConnection, type QueryError } from 'mysql2/promise';

import { type Dsn, formatDsn } from './dsn';

function describeConnectionFailure(error: QueryError, dsn: Dsn): string {
  const address = `${dsn.host}:${dsn.port}`;
  if (!error.code?.startsWith('ER_')) {
    return `A MySQL server is required, and none answers on ${address} (${error.code}). Start one, or set DATABASE_DSN in .env.`;
  }
  const devDsn = { ...dsn, user: 'wayside', password: 'wayside', database: 'wayside_dev' };
  return [
    `MySQL on ${address} refused the user "${dsn.user}". Run this as an administrator:`,
    '',
    `  CREATE USER 'wayside'@'%' IDENTIFIED BY 'wayside';`,
    "  GRANT ALL ON `wayside%`.* TO 'wayside'@'%';",
    '',
    'Then put this line in .env:',
    '',
    `  DATABASE_DSN=${formatDsn(devDsn)}`,
  ].join('\n');
}

/** Connects to the server of `dsn` without selecting a database. */
export async function connectToMysql(dsn: Dsn): Promise<Connection> {
  const { user, password, host, port, query } = dsn;
  // As in the Go driver: without TLS, MySQL 8 needs the password encrypted with its public key.
  const security =
    new URLSearchParams(query).get('tls') === 'true'
      ? { ssl: {} }
      : { allowPublicKeyRetrieval: true };
  return createConnection({ user, password, host, port, ...security }).catch(
    (error: QueryError) => {
      throw new Error(describeConnectionFailure(error, dsn));
    },
  );
}
