/** The parts of a Go MySQL driver DSN: `user[:password]@tcp(host[:port])/database[?parameters]`. */
export interface Dsn {
  user: string;
  password: string;
  host: string;
  port: number;
  database: string;
  /** Empty, or starts with `?`. */
  query: string;
}

const DSN_PATTERN = /^([^:@]+)(?::(.*))?@tcp\(([^:)]+)(?::(\d+))?\)\/(\w+)(\?.*)?$/;

export function parseDsn(text = ''): Dsn {
  const [, user, password = '', host, port = '3306', database, query = ''] =
    DSN_PATTERN.exec(text) ?? [];
  if (!user || !host || !database) {
    throw new Error('DATABASE_DSN must have the form user:password@tcp(host:port)/database');
  }
  return { user, password, host, port: Number(port), database, query };
}

export function formatDsn({ user, password, host, port, database, query }: Dsn): string {
  return `${user}:${password}@tcp(${host}:${port})/${database}${query}`;
}
