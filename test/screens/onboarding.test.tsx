import { screen } from 'expo-router/testing-library';

import { createPermissionState } from '../fakes/FakePermissionGateway';
import type { TripSeed } from '../fakes/seedFootage';
import { createAppWithTrips, startRecording } from './footageScreens';
import { doubleTap, pressControl } from './interactions';
import { renderApp, runAndRender } from './renderApp';
import type { PermissionState } from '../../src/types/permissions';

async function openOnboarding(
  statuses: Partial<PermissionState> = {},
  trips: Partial<TripSeed>[] = [],
) {
  const app = await createAppWithTrips(...trips);
  const gateway = app.adapters.permissionGateway;
  gateway.statuses = { ...createPermissionState('undetermined'), ...statuses };
  await app.services.permissions.refreshPermissions();
  await app.services.settings.updateSettings({ hasCompletedOnboarding: false });
  return { ...app, gateway, router: await renderApp(app, '/onboarding') };
}

async function pressInTurn(...labels: string[]) {
  for (const label of labels) await pressControl(label);
}

describe('Onboarding', () => {
  test('requests nothing before the user acts', async () => {
    const { gateway } = await openOnboarding();
    expect(screen.getByText('Records the road ahead')).toBeOnTheScreen();
    expect(gateway.requestedNames).toEqual([]);
  });

  test('requests only the permissions that the page explains, in order', async () => {
    const app = await openOnboarding();
    await pressControl('Continue');
    expect(app.gateway.requestedNames.splice(0)).toEqual(['camera', 'microphone', 'location']);
    await pressControl('Continue');
    expect(app.gateway.requestedNames).toEqual(['backgroundLocation', 'notifications', 'photos']);
  });

  test('marks a granted permission', async () => {
    await openOnboarding();
    await pressControl('Allow Camera');
    expect(screen.getByLabelText('Camera allowed')).toBeOnTheScreen();
  });

  test('says what a denied permission costs', async () => {
    const { gateway } = await openOnboarding();
    gateway.promptAnswer = 'blocked';
    await pressControl('Allow Location');
    expect(
      screen.getByText('Off or approximate: no directions, and no speed on your video'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Allow Location in phone settings')).toBeOnTheScreen();
  });

  test('does not request "Always" after location was denied', async () => {
    const app = await openOnboarding({ location: 'blocked' });
    await pressInTurn('Continue', 'Continue');
    expect(app.gateway.requestedNames).not.toContain('backgroundLocation');
  });

  test('says that an iPhone does not record in the background, also after a double tap', async () => {
    await openOnboarding();
    await doubleTap('Continue');
    expect(screen.getByText(/An iPhone can't record in the background/)).toBeOnTheScreen();
  });

  test('ends with the viewfinder and leads to the Map', async () => {
    const app = await openOnboarding();
    await pressInTurn('Continue', 'Not now');
    expect(screen.getByTestId('viewfinder')).toBeOnTheScreen();
    await pressControl('Get started');
    expect(app.router.getPathname()).toBe('/');
  });
});

describe('camera blocker', () => {
  test('lifts when the user returns from the system settings with the camera allowed', async () => {
    const { adapters, gateway } = await openOnboarding({ camera: 'blocked' });
    await pressControl('Continue');
    await pressControl('Open phone settings');
    expect(gateway.settingsOpenCount).toBe(1);
    gateway.statuses.camera = 'granted';
    await runAndRender(() => {
      adapters.device.setState({ isForeground: false });
      adapters.device.setState({ isForeground: true });
    });
    expect(screen.queryByText('Camera access is off')).toBeNull();
  });

  test('leads to existing clips', async () => {
    await openOnboarding({ camera: 'blocked' }, [{}]);
    await pressInTurn('Continue', 'View my clips');
    expect(screen.getByLabelText(/^Clip at 14:09/)).toBeOnTheScreen();
  });

  test('can be passed, with no viewfinder', async () => {
    const app = await openOnboarding({ camera: 'blocked' });
    await pressInTurn('Continue', 'Continue without camera', 'Continue');
    expect(app.router.getPathname()).toBe('/');
  });
});

describe('viewfinder', () => {
  test('switches to the front camera', async () => {
    await renderApp(await createAppWithTrips(), '/viewfinder');
    await pressControl('Front');
    expect(screen.getByTestId('viewfinder').props.camera).toBe('front');
  });

  test('is not mounted during a drive', async () => {
    const app = await createAppWithTrips();
    await startRecording(app);
    await renderApp(app, '/viewfinder');
    expect(screen.getByText('A drive is running')).toBeOnTheScreen();
    expect(screen.queryByTestId('viewfinder')).toBeNull();
  });

  test('unmounts when the car display starts a recording', async () => {
    const app = await createAppWithTrips();
    await renderApp(app, '/viewfinder');
    await runAndRender(() => startRecording(app));
    expect(screen.queryByTestId('viewfinder', { includeHiddenElements: true })).toBeNull();
  });
});
