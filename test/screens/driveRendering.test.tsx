import { type ComponentType, Profiler } from 'react';

import { createTestServices } from '../fakes/createTestServices';
import { createTrackTarget, driveNorth, emitFix, getPosition } from '../fakes/driving';
import { getMapProps } from './interactions';
import { renderApp, runAndRender } from './renderApp';

const mockRenderedParts = new Set<string>();

/** The module with each of its components inside a React Profiler. */
function mockProfileModule(moduleName: string) {
  const components = jest.requireActual<Record<string, ComponentType>>(
    `../../src/components/drive/${moduleName}`,
  );
  const entries = Object.entries(components).map(([name, Component]) => [
    name,
    (props: object) => (
      <Profiler id={name} onRender={() => mockRenderedParts.add(name)}>
        <Component {...props} />
      </Profiler>
    ),
  ]);
  return Object.fromEntries(entries);
}

jest.mock('../../src/components/drive/DriveCamera', () => mockProfileModule('DriveCamera'));
jest.mock('../../src/components/drive/DriveMap', () => mockProfileModule('DriveMap'));
jest.mock('../../src/components/drive/DriveNotice', () => mockProfileModule('DriveNotice'));
jest.mock('../../src/components/drive/DriveToolbar', () => mockProfileModule('DriveToolbar'));
jest.mock('../../src/components/drive/LiveOverlay', () => mockProfileModule('LiveOverlay'));
jest.mock('../../src/components/drive/ManeuverBanner', () => mockProfileModule('ManeuverBanner'));
jest.mock('../../src/components/drive/RecordingControls', () =>
  mockProfileModule('RecordingControls'),
);
jest.mock('../../src/components/drive/RecordingPill', () => mockProfileModule('RecordingPill'));
jest.mock('../../src/components/drive/RouteEstimate', () => mockProfileModule('RouteEstimate'));
jest.mock('../../src/components/drive/Speedometer', () => mockProfileModule('Speedometer'));
jest.mock('../../src/components/drive/StatusPills', () => mockProfileModule('StatusPills'));

async function openDrive() {
  const app = await createTestServices();
  app.directions.failure = 'outsideRegions';
  await app.services.drive.startDrive({ target: createTrackTarget(), shouldRecord: true });
  await driveNorth(app, { toM: 100 });
  await renderApp(app, '/drive');
  return app;
}

test('a location update renders only the parts of Drive that show it', async () => {
  const app = await openDrive();
  mockRenderedParts.clear();

  await runAndRender(() => emitFix(app, getPosition(120)));

  expect([...mockRenderedParts].sort()).toEqual([
    'DriveMap',
    'LiveOverlay',
    'ManeuverBanner',
    'RouteEstimate',
    'Speedometer',
  ]);
});

test('location updates do not resend the route line to the map', async () => {
  const app = await openDrive();
  const { sources } = getMapProps();
  expect(sources.flatMap((source) => source.shape.features)).toHaveLength(1);

  await runAndRender(() => driveNorth(app, { fromM: 120, toM: 300 }));

  getMapProps().sources.forEach((source, index) => expect(source.shape).toBe(sources[index].shape));
});
