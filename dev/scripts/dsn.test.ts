import { formatDsn, parseDsn } from './dsn';

it('defaults to an empty password', () => {
  expect(parseDsn('root@tcp(127.0.0.1:3307)/wayside_dev').password).toBe('');
});

it('reads a password that contains delimiters', () => {
  expect(parseDsn('wayside:p@ss:/word@tcp(db)/wayside').password).toBe('p@ss:/word');
});

it('formats the text that it parsed', () => {
  const expectedText = 'wayside:secret@tcp(db:3307)/wayside?tls=true';

  expect(formatDsn(parseDsn(expectedText))).toBe(expectedText);
});

it('names the expected form when given a URL', () => {
  expect(() => parseDsn('mysql://root@localhost/wayside')).toThrow('@tcp(host:port)');
});
