import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { createRouteServices } from '../src/services/routes/createRouteServices';
import type { ExternalFile } from '../src/types/files';
import { systemClock } from '../src/utils/systemClock';
import { createTestDatabase } from '../test/fakes/createTestDatabase';
import { resolveArgumentPath } from './commandInput';

async function openFile(filePath: string): Promise<ExternalFile> {
  const uri = resolveArgumentPath(filePath);
  const { size } = await stat(uri);
  return { uri, name: path.basename(uri), sizeBytes: size, readBytes: () => readFile(uri) };
}

/** The app's route services on an in-memory database. `importUri` takes a file path. */
export async function createInMemoryRouteServices(): Promise<
  ReturnType<typeof createRouteServices>
> {
  return createRouteServices({
    clock: systemClock,
    createId: randomUUID,
    database: await createTestDatabase(),
    filePicker: { pickFile: async () => null, openFile },
    reportError: (error) => console.error(String(error)),
  });
}
