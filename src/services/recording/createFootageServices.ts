import type { Adapters } from '../../types/adapters';
import type { LibraryService } from '../../types/library';
import type { RecordingService } from '../../types/recording';
import type { StorageService } from '../../types/storage';
import { createLibraryService } from '../library/createLibraryService';
import { ClipStorage } from '../storage/ClipStorage';
import { createStorageService } from '../storage/createStorageService';
import { createRecordingService } from './createRecordingService';
import type { RecordingDependencies } from './recordingContext';

type Dependencies = Omit<RecordingDependencies, 'clipStorage'> &
  Pick<Adapters, 'database' | 'fileExporter'>;

export interface FootageServices {
  recording: RecordingService;
  storage: StorageService;
  library: LibraryService;
}

/** The three services share one `ClipStorage`, so that each knows which clips the others use. */
export function createFootageServices(dependencies: Dependencies): FootageServices {
  const shared = { ...dependencies, clipStorage: new ClipStorage(dependencies) };
  const recording = createRecordingService(shared);
  return {
    recording,
    storage: createStorageService({ ...shared, recording }),
    library: createLibraryService(shared),
  };
}
