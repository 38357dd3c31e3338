// Usage: npm run -s route:inspect -- FILE...
import { describeRejection } from '../src/services/routeImport/describeRejection';
import { createInMemoryRouteServices } from './routeFiles';
import { runCommand } from './runCommand';

runCommand(async () => {
  const filePaths = process.argv.slice(2);
  if (filePaths.length === 0) throw new Error('Usage: npm run -s route:inspect -- FILE...');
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
});
