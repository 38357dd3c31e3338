import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createTestAdapters } from '../../fakes/createTestAdapters';
import { wireTestServices } from '../../fakes/createTestServices';
import { startSearchedDrive } from '../../fakes/driving';
import { createPermissionState } from '../../fakes/FakePermissionGateway';
import { connectCar, createCarFixture } from './connectCar';

async function launchFromCar() {
  const app = wireTestServices(await createTestAdapters());
  app.adapters.device.setState({ isForeground: false });
  return { ...app, car: connectCar(app) };
}

describe('a car that starts the app', () => {
  it('has no commands until the stored data is open', async () => {
    const { car, services } = await launchFromCar();
    expect(car.statusTexts).toEqual(['Checking your recordings']);
    expect(car.labels).not.toContain('Record');

    await services.startup.startApp();
    expect(car.labels).toContain('Record');
  });

  it('says when the stored data could not be opened', async () => {
    const { adapters, car, services } = await launchFromCar();
    adapters.database.run(sql`PRAGMA query_only = ON`);
    await services.startup.startApp();
    expect(car.template).toMatchObject({ kind: 'message', title: "Couldn't open your data" });
  });

  it('opens the stored data on Retry', async () => {
    const { adapters, car, services } = await launchFromCar();
    adapters.database.run(sql`PRAGMA query_only = ON`);
    await services.startup.startApp();
    adapters.database.run(sql`PRAGMA query_only = OFF`);
    await car.pressButtons('Retry');
    expect(car.labels).toContain('Record');
  });

  it('points to the phone before onboarding, without a prompt that nobody sees', async () => {
    const { adapters, car, services } = await launchFromCar();
    adapters.permissionGateway.statuses = createPermissionState('undetermined');
    await services.startup.startApp();
    await car.pressButtons('Record');
    expect(car.template?.title).toBe('Finish setting up on your phone');
    expect(adapters.permissionGateway.requestedNames).toEqual([]);
  });
});

describe('the connection', () => {
  it('keeps the recorder ready only while it lasts', async () => {
    const { adapters, car } = await createCarFixture();
    expect(adapters.recorder.isStandby).toBe(true);
    car.setConnected(false);
    expect(adapters.recorder.isStandby).toBe(false);
  });

  it('leaves recording and guidance running when it ends', async () => {
    const { adapters, app, car, services } = await createCarFixture();
    await startSearchedDrive(app);
    car.setConnected(false);
    await adapters.clock.advanceTime(2000);
    expect(services.recording.store.getState().status).toBe('recording');
    expect(services.guidance.store.getState().status).toBe('onRoute');
  });

  it('ignores an action that arrives after it has ended', async () => {
    const { app, car, services } = await createCarFixture();
    await startSearchedDrive(app);
    car.setConnected(false);
    await car.performAction({ type: 'endRoute' });
    expect(services.guidance.store.getState().status).toBe('onRoute');
  });

  it('shows the running drive when it returns', async () => {
    const { adapters, app, car } = await createCarFixture();
    await startSearchedDrive(app);
    await car.pressButtons('Where to?');
    car.setConnected(false);
    await adapters.clock.advanceTime(2000);

    car.setConnected(true);

    expect(car.state).toMatchObject({
      templates: [],
      map: { panel: { kind: 'navigation', destination: { name: 'Easton' } } },
      statuses: [{ text: 'REC 0:02 · Phone is recording' }],
    });
  });

  it('does not repeat a notice from before it', async () => {
    const { car } = await createCarFixture();
    await car.pressButtons('Record', 'Lock clip');
    car.setConnected(false);
    car.setConnected(true);
    expect(car.state.map.alert).toBeNull();
  });
});
