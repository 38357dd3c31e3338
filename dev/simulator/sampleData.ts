import { getBytesPerSecond } from '../../src/services/storage/videoSizes';
import { BYTES_PER_GB } from '../../src/utils/units';
import { seedFootage } from '../../test/fakes/seedFootage';
import type { Simulator } from './Simulator';

const DAY_MS = 86_400_000;
const FILLER_CLIP_S = 180;

/** Oldest first. `hour` sets the light of the scene. */
const SAMPLE_TRIPS = [
  { daysAgo: 3, hour: 21.4, durationS: 95, brakesAtS: null },
  { daysAgo: 1, hour: 17.7, durationS: 160, brakesAtS: null },
  { daysAgo: 0, hour: null, durationS: 220, brakesAtS: 97 },
];

export async function importSampleRoutes({
  adapters,
  manifest,
  services,
}: Simulator): Promise<void> {
  for (const { url } of manifest.sampleRoutes) {
    await services.routeImport.importFile(await adapters.filePicker.openFile(url));
  }
}

/** Drives and records each trip through the real services, with the clock set back. */
export async function recordSampleTrips(simulator: Simulator): Promise<void> {
  const { adapters, car, services } = simulator;
  const { permissions, recording, search, settings } = services;
  const { clipLengthMin } = settings.store.getState();
  const nowMs = adapters.clock.getWallTimeMs();
  const startPosition = car.position;
  await permissions.requestPermission('camera');
  await permissions.requestPermission('location');
  await settings.updateSettings({ clipLengthMin: 1 });

  for (const { daysAgo, hour, durationS, brakesAtS } of SAMPLE_TRIPS) {
    const midnightMs = new Date(nowMs - daysAgo * DAY_MS).setHours(0, 0, 0, 0);
    adapters.clock.setWallTime(hour === null ? nowMs - 15 * 60_000 : midnightMs + hour * 3_600_000);
    await recording.startRecording({ allowsOversizedLimit: true });
    await simulator.fastForward(brakesAtS ?? 0);
    if (brakesAtS) car.brakeHard();
    await simulator.fastForward(durationS - (brakesAtS ?? 0));
    const nearby = await search.runSearch({ kind: 'category', query: 'food' }, car.position);
    const destinationName = nearby.status === 'found' ? (nearby.places[0]?.name ?? null) : null;
    if (daysAgo < 3) await recording.setTripLabel({ routeId: null, destinationName });
    await recording.stopRecording();
  }

  recording.dismissNotice();
  await settings.updateSettings({ clipLengthMin });
  adapters.clock.setWallTime(nowMs);
  simulator.moveCar(startPosition);
}

/** Records a few seconds, and copies that video and its thumbnail into a week-old trip. */
export async function fillStorage(
  simulator: Simulator,
  { isLocked, freeGB = 0.2 }: { isLocked: boolean; freeGB?: number },
): Promise<void> {
  const { adapters, services } = simulator;
  const { library, recording, storage } = services;
  const { files, recorder } = adapters;
  await services.permissions.requestPermission('camera');
  if (await recording.startRecording({ allowsOversizedLimit: true })) return;
  const sourceId = recording.store.getState().liveClipId!;
  await simulator.fastForward(5);
  await recording.stopRecording();
  const video = files.getContent(library.getClip(sourceId)!.fileUri)!;
  await library.deleteClips([sourceId]);

  const { limitBytes, usedBytes } = storage.store.getState();
  const missingBytes = limitBytes - usedBytes - freeGB * BYTES_PER_GB;
  const clipCount = Math.ceil(missingBytes / (getBytesPerSecond('4K', 30) * FILLER_CLIP_S));
  if (clipCount <= 0) return;
  const sizeBytes = Math.round(missingBytes / clipCount);
  const clip = { durationS: FILLER_CLIP_S, resolution: '4K', locked: isLocked, sizeBytes } as const;
  const startedAt = new Date(adapters.clock.getWallTimeMs() - 7 * DAY_MS).toISOString();
  const [{ clipIds }] = seedFootage(adapters, [
    { startedAt, clips: Array(clipCount).fill(clip), getFix: null },
  ]);

  for (const clipId of clipIds) {
    const { fileUri, thumbnailUri } = library.getClip(clipId)!;
    await files.saveContent(fileUri, video);
    await recorder.probeClip(fileUri, thumbnailUri!);
  }
  await recording.recoverFootage();
}
