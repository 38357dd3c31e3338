import { createStore } from 'zustand/vanilla';

import type { Adapters } from '../../types/adapters';
import type {
  OpenRegion,
  RegionFile,
  RegionImportResult,
  RegionInfo,
  RegionRefusalCause,
  RegionService,
  RegionState,
  UnusableRegion,
} from '../../types/region';
import { BYTES_PER_GB } from '../../utils/units';
import { openRegion } from './openRegion';
import { checkRegionIntegrity, getRegionDefect } from './regionFormat';
import { selectRegions } from './selectRegions';

/** Recording stops below this much free space, so an import must not use it. */
const RESERVED_BYTES = BYTES_PER_GB;

type Dependencies = Pick<Adapters, 'regionFiles' | 'reportError'> & {
  filePicker: Pick<Adapters['filePicker'], 'pickFile'>;
  files: Pick<Adapters['files'], 'getFreeBytes'>;
};

function isSameRegion(first: RegionInfo, second: RegionInfo): boolean {
  return (
    first.name === second.name &&
    first.dataDate === second.dataDate &&
    first.sizeBytes === second.sizeBytes
  );
}

export function createRegionService({
  filePicker,
  files,
  regionFiles,
  reportError,
}: Dependencies): RegionService {
  const store = createStore<RegionState>(() => ({
    regions: [],
    unusableRegions: [],
    isImporting: false,
  }));
  const openRegions = new Map<string, OpenRegion>();
  const unusableRegions = new Map<string, UnusableRegion>();

  function publishRegions(): void {
    store.setState({
      regions: [...openRegions.values()]
        .map(({ info }) => info)
        .sort((first, second) => first.name.localeCompare(second.name)),
      unusableRegions: [...unusableRegions.values()],
    });
  }

  function loadRegion(file: RegionFile): void {
    try {
      openRegions.set(file.id, openRegion(file, regionFiles.openRegionFile(file.id)));
    } catch (error) {
      reportError(error);
      unusableRegions.set(file.id, { ...file, defect: getRegionDefect(error) });
    }
  }

  /** Null when `file` can be added. Leaves it closed. */
  function findRefusalCause(file: RegionFile): RegionRefusalCause | null {
    let region: OpenRegion | undefined;
    try {
      region = openRegion(file, regionFiles.openRegionFile(file.id));
      checkRegionIntegrity(region.database);
      const { info } = region;
      const isDuplicate = store.getState().regions.some((other) => isSameRegion(other, info));
      return isDuplicate ? 'duplicate' : null;
    } catch (error) {
      return getRegionDefect(error);
    } finally {
      region?.database.close();
    }
  }

  async function importPickedFile(): Promise<RegionImportResult> {
    const externalFile = await filePicker.pickFile();
    if (!externalFile) return { status: 'cancelled' };
    if (/\.(osm|pbf)$/i.test(externalFile.name)) return { status: 'refused', cause: 'extract' };
    if (files.getFreeBytes() - externalFile.sizeBytes < RESERVED_BYTES) {
      return { status: 'refused', cause: 'noSpace' };
    }
    const file = await regionFiles.addRegionFile(externalFile);
    const cause = findRefusalCause(file);
    if (cause) {
      await regionFiles.deleteRegionFile(file.id);
      return { status: 'refused', cause };
    }
    const region = openRegion(file, regionFiles.openRegionFile(file.id));
    openRegions.set(file.id, region);
    publishRegions();
    return { status: 'imported', region: region.info };
  }

  return {
    store,
    findRegions: (position) => selectRegions([...openRegions.values()], position),

    async loadRegions() {
      try {
        for (const file of await regionFiles.listRegionFiles()) {
          if (!openRegions.has(file.id)) loadRegion(file);
        }
        publishRegions();
      } catch (error) {
        reportError(error);
      }
    },

    async importRegion() {
      store.setState({ isImporting: true });
      try {
        return await importPickedFile();
      } catch (error) {
        reportError(error);
        return { status: 'refused', cause: 'copyFailed' };
      } finally {
        store.setState({ isImporting: false });
      }
    },

    async removeRegion(id) {
      const file = openRegions.get(id)?.info ?? unusableRegions.get(id);
      if (!file || file.isBundled)
        throw new Error(`id must name an imported region, received ${id}`);
      openRegions.get(id)?.database.close();
      openRegions.delete(id);
      unusableRegions.delete(id);
      try {
        await regionFiles.deleteRegionFile(id);
      } catch (error) {
        loadRegion(file);
        throw error;
      } finally {
        publishRegions();
      }
    },
  };
}
