import { drizzle } from 'drizzle-orm/sql-js';
import type { Database } from 'sql.js';

import type { AppDatabase } from '../../../src/types/database';
import type { Clock } from '../../../src/types/device';
import type { FakeFileStore } from '../../fakes/FakeFileStore';

const FILE_WRITE_METHODS = ['createDirectory', 'deleteFile', 'writeFile'];

/** A process's access to the phone. After `kill` its timers stop and all of its I/O throws. */
export class FakeProcess {
  readonly clock: Clock;
  readonly database: AppDatabase;
  readonly files: FakeFileStore;
  isAlive = true;
  /** Runs before each database or file write, and may call `kill` or throw. */
  beforeWrite: (description: string) => void = () => {};
  private readonly sqlite: Database;
  private isInTransaction = false;

  constructor({ clock, files, sqlite }: { clock: Clock; files: FakeFileStore; sqlite: Database }) {
    this.sqlite = sqlite;
    this.clock = {
      getMonotonicMs: () => clock.getMonotonicMs(),
      getWallTimeMs: () => clock.getWallTimeMs(),
      getUtcOffsetMin: () => clock.getUtcOffsetMin(),
      startTimer: (callback, delayMs) =>
        clock.startTimer(() => this.isAlive && callback(), delayMs),
    };
    // Drizzle calls its logger just before it executes each statement.
    this.database = drizzle(sqlite, { logger: { logQuery: (query) => this.guardQuery(query) } });
    this.files = new Proxy(files, {
      get: (target, name: keyof FakeFileStore) => {
        const member = target[name];
        if (typeof member !== 'function') return member;
        return (...parameters: unknown[]) => {
          this.guardAccess(FILE_WRITE_METHODS.includes(name), `${name} ${parameters[0]}`);
          return Reflect.apply(member, target, parameters);
        };
      },
    });
  }

  kill(): void {
    if (this.isAlive && this.isInTransaction) this.sqlite.run('rollback');
    this.isAlive = false;
  }

  private guardQuery(query: string): void {
    this.guardAccess(!/^(select|rollback)/.test(query), query);
    if (/^(begin|commit|rollback)/.test(query)) this.isInTransaction = query.startsWith('begin');
  }

  private guardAccess(isWrite: boolean, description: string): void {
    if (this.isAlive && isWrite) this.beforeWrite(description);
    if (!this.isAlive) throw new Error(`The process was killed before: ${description}`);
  }
}
