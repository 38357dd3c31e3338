import { describe, expect, it } from 'vitest';

import { strings } from '../../../src/i18n';
import { BYTES_PER_GB as GB } from '../../../src/utils/units';
import type { TestApp } from '../../fakes/createTestServices';
import { DESTINATION, startSearchedDrive } from '../../fakes/driving';
import { flushPromises } from '../../fakes/FakeClock';
import { seedFootage } from '../../fakes/seedFootage';
import { createCarFixture } from './connectCar';

const START_TRIP = { type: 'startSelectedAlternative', shouldRecord: true } as const;

const listTrips = ({ services }: TestApp) =>
  services.library.listTrips({ filter: 'all', tripLimit: 10 }).items;

async function createRecordingFixture() {
  const fixture = await createCarFixture();
  await fixture.car.pressButtons('Record');
  await fixture.adapters.clock.advanceTime(5000);
  return fixture;
}

async function fillWithLockedClips({ adapters, services }: TestApp) {
  seedFootage(adapters, [
    {
      startedAt: '2027-01-09T10:00:00.000Z',
      clips: Array(3).fill({ sizeBytes: 2 * GB, locked: true }),
    },
  ]);
  await services.recording.recoverFootage();
}

describe('recording from the car display', () => {
  it('records on the phone and saves a clip after Stop', async () => {
    const { app, car, services } = await createRecordingFixture();
    expect(services.recording.store.getState().status).toBe('recording');

    await car.pressButtons('Stop');

    expect(listTrips(app)).toMatchObject([
      { trip: { state: 'finished' }, clips: [{ state: 'saved', durationS: 5 }] },
    ]);
  });

  it('shows REC and "Phone is recording"', async () => {
    const { car } = await createRecordingFixture();
    expect(car.statusTexts).toEqual(['REC 0:05 · Phone is recording']);
  });

  it('shows REC in no other status', async () => {
    const { adapters, car, services } = await createCarFixture();
    const showsRecByStatus = new Set<string>();
    car.store.subscribe(() => {
      const { status } = services.recording.store.getState();
      showsRecByStatus.add(`${status} ${/REC|is recording/.test(car.statusTexts.join())}`);
    });

    await car.pressButtons('Record');
    adapters.recorder.interruptCapture('cameraInUse');
    await flushPromises();
    await car.pressButtons('Stop');

    expect([...showsRecByStatus].sort()).toEqual([
      'idle false',
      'interrupted false',
      'recording true',
      'starting false',
      'stopping false',
    ]);
  });

  it('makes one trip when both displays start at once', async () => {
    const { app, car, services } = await createCarFixture();
    await Promise.all([
      car.pressButtons('Record'),
      services.drive.startDrive({ target: null, shouldRecord: true }),
    ]);
    expect(listTrips(app)).toHaveLength(1);
  });

  it('locks the clip and confirms it', async () => {
    const { app, car } = await createRecordingFixture();
    await car.pressButtons('Lock clip');
    expect(listTrips(app)[0].clips[0].locked).toBe(true);
    expect(car.state.map.alert?.title).toBe('Clip locked');
  });

  it('continues when the car display fails', async () => {
    const { adapters, app, car } = await createCarFixture();
    const error = new Error('The car display failed');
    car.store.subscribe(() => {
      throw error;
    });

    await car.pressButtons('Record');
    await adapters.clock.advanceTime(185_000);

    expect(listTrips(app)[0].clips).toMatchObject([{ state: 'saved' }, { state: 'recording' }]);
    expect(adapters.outputs.errors).toContain(error);
  });

  it('keeps guidance running after Stop', async () => {
    const { app, car } = await createCarFixture();
    await startSearchedDrive(app);
    await car.pressButtons('Stop');
    expect(car.state.map.panel?.kind).toBe('navigation');
  });
});

describe('when recording cannot start', () => {
  it('says to open the app on the phone, and does not show REC', async () => {
    const { adapters, car } = await createCarFixture();
    adapters.recorder.isStartAllowed = false;
    await car.pressButtons('Record');
    expect(car.template).toMatchObject({ kind: 'message', title: 'Open Wayreel on your phone' });
    expect(car.statusTexts).toEqual(['Not recording']);
  });

  it('says what to do on the phone, for every reason', () => {
    for (const detail of Object.values(strings.car.refusalDetails)) {
      expect(detail).toContain('your phone');
    }
  });

  it('records on Retry once the phone allows it', async () => {
    const { adapters, car, services } = await createCarFixture();
    adapters.recorder.isStartAllowed = false;
    await car.pressButtons('Record');
    adapters.recorder.isStartAllowed = true;
    await car.pressButtons('Retry');
    expect(services.recording.store.getState().status).toBe('recording');
  });

  it('closes the message when recording starts on the phone', async () => {
    const { adapters, car, services } = await createCarFixture();
    adapters.recorder.isStartAllowed = false;
    await car.pressButtons('Record');
    adapters.recorder.isStartAllowed = true;
    await services.drive.startDrive({ target: null, shouldRecord: true });
    expect(car.state.templates).toEqual([]);
  });

  it('offers to navigate without recording', async () => {
    const { adapters, car, services } = await createCarFixture();
    adapters.recorder.isStartAllowed = false;
    await car.performAction({ type: 'choosePlace', place: DESTINATION });
    await car.performAction(START_TRIP);
    await car.pressButtons('Navigate only');
    expect(services.guidance.store.getState().target?.name).toBe('Easton');
    expect(services.recording.store.getState().status).toBe('idle');
  });

  it('offers one clip when locked clips fill the storage', async () => {
    const { app, car, services } = await createCarFixture();
    await fillWithLockedClips(app);
    await services.storage.setStorageLimit(5);
    await car.pressButtons('Record');
    expect(car.template?.title).toBe('Storage full: unlock or delete clips');

    await car.pressButtons('Record one clip');
    expect(services.recording.store.getState().status).toBe('recording');
  });
});

describe('warnings', () => {
  it('include a pending storage stop', async () => {
    const { adapters, app, car, services } = await createCarFixture();
    await fillWithLockedClips(app);
    await car.pressButtons('Record');
    await services.storage.setStorageLimit(5);
    await adapters.clock.advanceTime(2000);
    expect(car.state.map.alert).toMatchObject(strings.recording.storageStopPending);
    expect(car.statusTexts).toContain('Storage full');
  });

  it('include an interruption, with its cause', async () => {
    const { adapters, car } = await createRecordingFixture();
    adapters.recorder.interruptCapture('background');
    await flushPromises();
    expect(car.state.map.alert).toMatchObject(strings.recording.interruptions.background);
  });

  it('leave a status on the map once dismissed', async () => {
    const { adapters, car } = await createRecordingFixture();
    adapters.recorder.interruptCapture('background');
    await flushPromises();
    await car.performAction({ type: 'dismissAlert', id: car.state.map.alert!.id });
    expect(car.state.map.alert).toBeNull();
    expect(car.statusTexts).toEqual(['Recording interrupted']);
  });

  it('show again when their cause returns', async () => {
    const { adapters, car } = await createRecordingFixture();
    adapters.recorder.interruptCapture('background');
    await flushPromises();
    await car.performAction({ type: 'dismissAlert', id: car.state.map.alert!.id });
    adapters.recorder.restoreCamera();
    await adapters.clock.advanceTime(5000);

    adapters.recorder.interruptCapture('background');
    await flushPromises();

    expect(car.state.map.alert?.title).toBe('Recording interrupted');
  });

  it('wait until the map is uncovered', async () => {
    const { adapters, car } = await createRecordingFixture();
    await car.pressButtons('Where to?');
    adapters.recorder.interruptCapture('background');
    await flushPromises();
    expect(car.state.map.alert).toBeNull();

    await car.performAction({ type: 'goBack' });
    expect(car.state.map.alert?.title).toBe('Recording interrupted');
  });
});
