// FOOTAGE_SEQUENCE_COUNT and FOOTAGE_SEED select a longer or different run.
import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { BYTES_PER_MB } from '../../../src/utils/units';
import { flushPromises } from '../../fakes/FakeClock';
import { FootageApp, launchApp } from './FootageApp';
import { FootageModel } from './FootageModel';

const SEQUENCE_COUNT = Number(process.env.FOOTAGE_SEQUENCE_COUNT ?? 25);
const SEED = Number(process.env.FOOTAGE_SEED ?? 20270110);

interface SequenceState {
  app: FootageApp;
  model: FootageModel;
  finishShares: (() => void)[];
}

function pickItem<Item>(items: readonly Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}

function setClipLocked({ app, model }: SequenceState, choice: number, isLocked: boolean) {
  const clipId = pickItem(app.listClipIds(), choice);
  if (!clipId) return;
  model.expectLockState(clipId, isLocked);
  void app.library.setClipsLocked([clipId], isLocked);
}

/** Also waits for the second in which the replaced file closes. */
async function waitForClipStart({ app, model }: SequenceState) {
  if (app.recorder.startDelayMs === 0) return;
  for (let wasStarting = true; wasStarting || model.isClipStarting;) {
    wasStarting = model.isClipStarting;
    await app.advanceSeconds(1);
  }
}

/** No command waits for the services, so that the commands of one step overlap. */
const COMMANDS: Record<string, (sequence: SequenceState, choice: number) => unknown> = {
  start: ({ app }, choice) =>
    void app.recording.startRecording({ allowsSingleClip: choice % 2 === 0 }),
  stop: ({ app }) => void app.recording.stopRecording(),
  lock({ app, model }) {
    model.expectLockWindow();
    void app.recording.lockRecentFootage();
  },
  lockInLibrary: (sequence, choice) => setClipLocked(sequence, choice, true),
  unlock: (sequence, choice) => setClipLocked(sequence, choice, false),
  delete({ app, model }, choice) {
    const clipId = pickItem(app.listClipIds(), choice);
    if (!clipId) return;
    model.expectDeletion(clipId);
    void app.library.deleteClips([clipId]);
  },
  share({ app, model, finishShares }, choice) {
    const clip = pickItem(
      app.listClipRows().filter(({ state }) => state === 'saved'),
      choice % 3,
    );
    if (!clip) return;
    model.sharedIds.push(clip.id);
    app.fileExporter.shareFile = () => new Promise((resolve) => finishShares.push(resolve));
    void app.library.shareClip(clip.id);
  },
  async finishShare({ model, finishShares }) {
    await flushPromises();
    model.sharedIds.shift();
    finishShares.shift()?.();
    await flushPromises();
  },
  changeLimit: ({ app }, choice) => void app.storage.setStorageLimit(choice % 3 === 0 ? 10 : 5),
  switchCamera: ({ app }) => void app.recording.switchCamera(),
  changeThermalState: ({ app }, choice) =>
    app.device.setState({
      thermalState: pickItem(['nominal', 'fair', 'serious', 'critical'] as const, choice),
    }),
  changeClock: ({ app }, choice) => app.phone.clock.shiftWallTime((choice - 10) * 3_600_000),
  interrupt: ({ app }) => app.recorder.interruptCapture('cameraInUse'),
  restoreCamera: ({ app }) => app.recorder.restoreCamera(),
  failWrite: ({ app }) => app.recorder.failWrite(),
  toggleUnlinkFailure({ app: { phone } }) {
    phone.files.shouldFailDeletes = !phone.files.shouldFailDeletes;
  },
  async killAndRelaunch(sequence) {
    const { finishDelayMs, sizeFactor, startDelayMs } = sequence.app.recorder;
    sequence.app.process.kill();
    await flushPromises();
    sequence.finishShares.length = 0;
    sequence.app = new FootageApp(sequence.app.phone);
    Object.assign(sequence.app.recorder, { finishDelayMs, sizeFactor, startDelayMs });
    sequence.model.observeApp(sequence.app);
    await sequence.app.launch();
  },
};

/** Repeats make a running trip the usual state. */
const commandName = fc.constantFrom(
  ...Object.keys(COMMANDS),
  'start',
  'start',
  'start',
  'restoreCamera',
);
const step = fc.record({
  commands: fc.array(fc.tuple(commandName, fc.nat(20), fc.nat(12)), { maxLength: 3 }),
  // 60 s always crosses a clip boundary.
  durationS: fc.constantFrom(1, 1, 10, 25, 60),
});
/** Near the 5 GB limit in all, so that most sequences prune and many fill up with locked clips. */
const seededClip = fc.record({
  sizeBytes: fc.constantFrom(100, 400, 700, 1200).map((sizeMB) => sizeMB * BYTES_PER_MB),
  locked: fc.constantFrom(false, true, true),
});
const scenario = fc.record({
  seededClips: fc.array(seededClip, { minLength: 7, maxLength: 11 }),
  finishDelayMs: fc.constantFrom(0, 300),
  // 7 s is long enough to count as a stall.
  startDelayMs: fc.constantFrom(0, 0, 1000, 7000),
  sizeFactor: fc.constantFrom(0.8, 1, 1.5),
  steps: fc.array(step, { minLength: 5, maxLength: 25, size: 'max' }),
});

it(
  'keeps the storage and recording invariants through random sequences',
  async () => {
    const totals = { stepCount: 0, prunedCount: 0, storageStopCount: 0 };
    const property = fc.asyncProperty(
      scenario,
      async ({ seededClips, steps, ...recorderTraits }) => {
        const app = await launchApp({ resolution: '4K', fps: 60 });
        await app.seedTrips([
          { startedAt: '2027-01-01T08:00:00Z', clips: seededClips, getFix: null },
        ]);
        Object.assign(app.recorder, recorderTraits);
        const sequence: SequenceState = { app, model: new FootageModel(), finishShares: [] };
        sequence.model.observeApp(app);
        void app.recording.startRecording({ allowsSingleClip: true });

        for (const { commands, durationS } of steps) {
          for (const [name, choice, microtaskCount] of commands) {
            await COMMANDS[name](sequence, choice);
            for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
          }
          await sequence.app.advanceSeconds(durationS);
          await waitForClipStart(sequence);
          sequence.model.checkInvariants();
          if (sequence.app.state.lastStop?.reason === 'storageFull') totals.storageStopCount += 1;
        }
        totals.stepCount += steps.length;
        totals.prunedCount += sequence.model.prunedCount;
        app.phone.sqlite.close();
      },
    );

    await fc.assert(property, { numRuns: SEQUENCE_COUNT, seed: SEED });

    if (process.env.FOOTAGE_SEQUENCE_COUNT) console.log(totals);
    expect(totals.prunedCount).toBeGreaterThan(SEQUENCE_COUNT);
    expect(totals.storageStopCount).toBeGreaterThan(0);
  },
  120_000 + SEQUENCE_COUNT * 1000,
);
