// Collects drizzle-kit's SQL files into one JSON module that the phone bundle can import.
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { writeFileSync } from 'node:fs';

const MIGRATIONS_DIRECTORY = 'src/services/database/migrations';

const statementsByVersion = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map(
  (migration) => migration.sql.map((statement) => statement.trim()),
);
writeFileSync(
  `${MIGRATIONS_DIRECTORY}/statements.json`,
  `${JSON.stringify(statementsByVersion, null, 2)}\n`,
);
