import { waitForDelay } from '@core/async/abort';
import { buildQuotaEvent, buildStop } from '@tests/support/fixtures';
import { openTestSqlConnection } from '@tests/support/sqlConnection';

import { insertQuotaEvent, readAccount } from '../repositories/accountRepository';
import { insertStops } from '../repositories/stopRepository';
import { openDatabase } from './database';

it('rolls back a failed transaction without the one that was requested meanwhile', async () => {
  const database = await openDatabase(await openTestSqlConnection());
  const expectedEvent = buildQuotaEvent({ id: 'committed' });

  await Promise.allSettled([
    database.runTransaction(async (connection) => {
      await insertQuotaEvent(connection, buildQuotaEvent({ id: 'rolled-back' }));
      await waitForDelay(0);
      throw new Error('failure after the first statement');
    }),
    database.runTransaction((connection) => insertQuotaEvent(connection, expectedEvent)),
  ]);

  const { quotaEvents } = await database.runExclusive(readAccount);
  expect(quotaEvents).toEqual([expectedEvent]);
});

it('enforces foreign keys', async () => {
  const database = await openDatabase(await openTestSqlConnection());

  const write = database.runTransaction((connection) => insertStops(connection, [buildStop()]));

  await expect(write).rejects.toThrow('FOREIGN KEY');
});
