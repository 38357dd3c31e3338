import type { RouteRejection } from '../../types/routeImport';

/** A fault of the imported file, as opposed to a fault of the app. */
export class RouteFileError extends Error {
  constructor(readonly rejection: RouteRejection) {
    super(`Route file rejected: ${JSON.stringify(rejection)}`);
    this.name = 'RouteFileError';
  }
}
