import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseSync } from 'expo-sqlite';

import { REGION_FILE_EXTENSION } from '../services/regions/regionFormat';
import type { RegionFile, RegionFileStore, SqlValue } from '../types/region';
import { getBundledRegionAssets } from './bundledRegionAssets';

const IMPORTED_FILE_NAME = new RegExp(`^imported-.+\\.${REGION_FILE_EXTENSION}$`);

function getRegionDirectory(): Directory {
  const directory = new Directory(Paths.document, 'regions');
  directory.create({ idempotent: true });
  return directory;
}

function getRegionFile(fileName: string): File {
  return new File(getRegionDirectory(), fileName);
}

/** Writes under a temporary name, so that a file called `fileName` is always complete. */
async function storeFile(sourceUri: string, fileName: string): Promise<void> {
  const source = new File(sourceUri);
  const temporaryFile = getRegionFile(`${fileName}.tmp`);
  try {
    // The picker and expo-asset hand over a copy in the cache, which would double the space used.
    if (sourceUri.startsWith(Paths.cache.uri)) await source.move(temporaryFile);
    else await source.copy(temporaryFile);
    temporaryFile.rename(fileName);
  } catch (error) {
    if (temporaryFile.exists) temporaryFile.delete();
    throw error;
  }
}

async function installBundledRegion(fileName: string, assetId: number): Promise<void> {
  if (getRegionFile(fileName).exists) return;
  const asset = await Asset.fromModule(assetId).downloadAsync();
  await storeFile(asset.localUri ?? asset.uri, fileName);
}

/**
 * Keeps regions in the document directory, since SQLite cannot open a file inside an Android
 * package. A bundled file's name changes with its content, so an app update replaces the copy.
 */
export function createRegionFileStore(): RegionFileStore {
  const assetIds = getBundledRegionAssets();
  const installErrors = new Map<string, unknown>();

  function describeFile(id: string): RegionFile {
    const file = getRegionFile(id);
    return { id, sizeBytes: file.exists ? file.size : 0, isBundled: assetIds.has(id) };
  }

  return {
    async listRegionFiles() {
      const importedNames: string[] = [];
      for (const entry of getRegionDirectory().list()) {
        if (IMPORTED_FILE_NAME.test(entry.name)) importedNames.push(entry.name);
        // Left by an earlier version of the app or by an interrupted copy.
        else if (!assetIds.has(entry.name)) entry.delete();
      }
      installErrors.clear();
      for (const [fileName, assetId] of assetIds) {
        // One failed copy must not hide the other regions, so opening that region reports it.
        await installBundledRegion(fileName, assetId).catch((error: unknown) =>
          installErrors.set(fileName, error),
        );
      }
      return [...assetIds.keys(), ...importedNames].map(describeFile);
    },

    openRegionFile(id) {
      if (installErrors.has(id)) throw installErrors.get(id);
      const database = openDatabaseSync(id, { useNewConnection: true }, getRegionDirectory().uri);
      return {
        selectRows: <Row>(sql: string, parameters: SqlValue[] = []) =>
          database.getAllSync<Row>(sql, parameters),
        close: () => database.closeSync(),
      };
    },

    async addRegionFile({ uri }) {
      const fileName = `imported-${randomUUID()}.${REGION_FILE_EXTENSION}`;
      await storeFile(uri, fileName);
      return describeFile(fileName);
    },

    async deleteRegionFile(id) {
      getRegionFile(id).delete();
    },
  };
}
