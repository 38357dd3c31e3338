import { createStore } from 'zustand/vanilla';

import type { Adapters } from '../../types/adapters';
import type { ExternalFile } from '../../types/files';
import type {
  RouteImportResult,
  RouteImportService,
  RouteImportState,
  RouteRejection,
} from '../../types/routeImport';
import { runInSlices } from '../../utils/runInSlices';
import { BYTES_PER_MB } from '../../utils/units';
import type { RouteRepository } from '../routes/createRouteRepository';
import { type PreparedRoute, prepareRoute } from './prepareRoute';
import { RouteFileError } from './routeFileError';

const MAX_FILE_SIZE_BYTES = 20 * BYTES_PER_MB;

type Dependencies = Pick<Adapters, 'clock' | 'createId' | 'filePicker' | 'reportError'> & {
  routes: Pick<RouteRepository, 'addRoute' | 'findDuplicateId'>;
};

export function createRouteImportService(dependencies: Dependencies): RouteImportService {
  const { clock, createId, filePicker, reportError, routes } = dependencies;
  const store = createStore<RouteImportState>(() => ({ progress: null, result: null }));
  let lastImport: Promise<unknown> = Promise.resolve();
  let abortController: AbortController | null = null;

  function getRejection(error: unknown, fallback: RouteRejection): RouteRejection {
    if (error instanceof RouteFileError) return error.rejection;
    reportError(error);
    return fallback;
  }

  /** Publishes whole percents, so that a long import causes at most 100 renders. */
  function publishProgress(fileName: string, exactFraction: number): void {
    const fraction = Math.floor(exactFraction * 100) / 100;
    if (store.getState().progress?.fraction === fraction) return;
    store.setState({ progress: { fileName, fraction }, result: null });
  }

  async function readRoute(file: ExternalFile, signal: AbortSignal): Promise<PreparedRoute | null> {
    if (file.sizeBytes > MAX_FILE_SIZE_BYTES) throw new RouteFileError({ cause: 'tooLarge' });
    // A file in a cloud drive is downloaded when it is read, which can take any time.
    const aborted = new Promise<null>((resolve) =>
      signal.addEventListener('abort', () => resolve(null)),
    );
    const bytes = await Promise.race([file.readBytes(), aborted]);
    if (!bytes) return null;
    // An Android content provider can report a wrong size, or none.
    if (bytes.length > MAX_FILE_SIZE_BYTES) throw new RouteFileError({ cause: 'tooLarge' });
    const onProgress = (fraction: number): void => publishProgress(file.name, fraction);
    return runInSlices(prepareRoute(bytes, file.name), { clock, signal, onProgress });
  }

  function saveRoute({ route, content }: PreparedRoute): RouteImportResult {
    const duplicateId = routes.findDuplicateId(route.pointCount, content);
    if (duplicateId !== null) return { outcome: 'duplicate', routeId: duplicateId };
    const id = createId();
    routes.addRoute(
      { ...route, id, importedAt: new Date(clock.getWallTimeMs()).toISOString() },
      content,
    );
    return { outcome: 'imported', routeId: id };
  }

  async function readAndSave(file: ExternalFile, signal: AbortSignal): Promise<RouteImportResult> {
    let prepared: PreparedRoute | null = null;
    try {
      prepared = await readRoute(file, signal);
      return prepared ? saveRoute(prepared) : { outcome: 'cancelled' };
    } catch (error) {
      const rejection = getRejection(error, { cause: prepared ? 'saveFailed' : 'unreadable' });
      return { outcome: 'rejected', rejection };
    }
  }

  function importFile(file: ExternalFile): Promise<RouteImportResult> {
    const nextImport = lastImport.then(async () => {
      abortController = new AbortController();
      publishProgress(file.name, 0);
      const result = await readAndSave(file, abortController.signal);
      store.setState({ progress: null, result });
      return result;
    });
    lastImport = nextImport;
    return nextImport;
  }

  async function openAndImport(
    openFile: () => Promise<ExternalFile | null>,
  ): Promise<RouteImportResult> {
    try {
      const file = await openFile();
      return file ? importFile(file) : { outcome: 'cancelled' };
    } catch (error) {
      const rejection = getRejection(error, { cause: 'unreadable' });
      const result: RouteImportResult = { outcome: 'rejected', rejection };
      store.setState({ result });
      return result;
    }
  }

  return {
    store,
    importFile,
    importPickedFile: () => openAndImport(() => filePicker.pickFile()),
    importUri: (uri) => openAndImport(() => filePicker.openFile(uri)),
    cancelImport: () => abortController?.abort(),
    dismissResult: () => store.setState({ result: null }),
  };
}
