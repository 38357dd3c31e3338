import type { Adapters } from '../../types/adapters';
import type { RouteService } from '../../types/route';
import type { RouteImportService } from '../../types/routeImport';
import { createRouteImportService } from '../routeImport/createRouteImportService';
import { createRouteRepository } from './createRouteRepository';

export function createRouteServices(
  dependencies: Pick<Adapters, 'clock' | 'createId' | 'database' | 'filePicker' | 'reportError'>,
): { routes: RouteService; routeImport: RouteImportService } {
  const routes = createRouteRepository(dependencies);
  return { routes, routeImport: createRouteImportService({ ...dependencies, routes }) };
}
