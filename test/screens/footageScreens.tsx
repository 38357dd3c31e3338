import { createTestServices, type TestApp } from '../fakes/createTestServices';
import { seedFootage, type TripSeed } from '../fakes/seedFootage';

/** An ISO time in the test's time zone, on a day of the month that the fake clock starts in. */
export function getLocalTime(day: number, hour: number, minute = 0) {
  return new Date(2027, 0, day, hour, minute).toISOString();
}

/** A started app that holds `tripSeeds`, with its clock at 18:00 on 10 January. */
export async function createAppWithTrips(...tripSeeds: Partial<TripSeed>[]) {
  const app = await createTestServices();
  const { clock } = app.adapters;
  clock.shiftWallTime(Date.parse(getLocalTime(10, 18)) - clock.getWallTimeMs());
  const defaults = { startedAt: getLocalTime(10, 14, 9), clips: [{}] };
  const trips = seedFootage(
    app.adapters,
    tripSeeds.map((seed) => ({ ...defaults, ...seed })),
  );
  await app.services.recording.recoverFootage();
  return { ...app, trips, ...trips[0] };
}

export async function startRecording({ adapters, services }: TestApp) {
  await services.drive.startDrive({ target: null, shouldRecord: true });
  await adapters.clock.advanceTime(2000);
}
