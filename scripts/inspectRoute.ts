// Usage: npm run -s route:inspect -- FILE...
import { describeRejection } from '../src/services/routeImport/describeRejection';
import { createInMemoryRouteServices } from './routeFiles';

async function inspectRoutes(filePaths: string[]): Promise<void> {
  if (filePaths.length === 0) {
    console.error('Usage: npm run -s route:inspect -- FILE...');
    process.exitCode = 2;
    return;
  }
  const { routes, routeImport } = await createInMemoryRouteServices();
  for (const file of filePaths) {
    const result = await routeImport.importUri(file);
    if (result.outcome === 'rejected') {
      const { title, cause } = describeRejection(result.rejection);
      console.log(JSON.stringify({ file, outcome: 'reject', message: `${title}\n${cause}` }));
    }
    // Deleting the route keeps a later file with the same points from being a duplicate.
    for (const { id, name, pointCount, distanceM } of routes.store.getState().routes) {
      console.log(JSON.stringify({ file, outcome: 'accept', name, pointCount, distanceM }));
      routes.deleteRoute(id);
    }
  }
}

void inspectRoutes(process.argv.slice(2));
