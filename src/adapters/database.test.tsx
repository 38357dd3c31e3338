import { sql } from 'drizzle-orm';
import { openDatabaseSync } from 'expo-sqlite';

import { FakeClock } from '../../test/fakes/FakeClock';
import * as fakeExpoSqlite from '../../test/phone/fakeExpoSqlite';
import { openAppDatabase } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

function openDatabase() {
  const connection = fakeExpoSqlite.openDatabaseSync();
  const prepareSync = jest.spyOn(connection, 'prepareSync');
  jest.mocked(openDatabaseSync).mockReturnValue(connection);
  return { ...openAppDatabase({ clock: new FakeClock() }), prepareSync };
}

beforeAll(() => fakeExpoSqlite.loadSqlite());

describe('the app database', () => {
  it('prepares a repeated query once', () => {
    const { database, prepareSync } = openDatabase();
    database.all(sql`SELECT ${1} AS value`);
    database.all(sql`SELECT ${2} AS value`);
    expect(prepareSync).toHaveBeenCalledTimes(1);
  });

  it('runs a repeated query with its new parameters', () => {
    const { database } = openDatabase();
    database.all(sql`SELECT ${1} AS value`);
    expect(database.all(sql`SELECT ${2} AS value`)).toEqual([{ value: 2 }]);
  });
});
