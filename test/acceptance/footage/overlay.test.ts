import { describe, expect, it } from 'vitest';

import { launchApp, launchRecordingApp } from './FootageApp';

describe('the overlay', () => {
  it('shows on each frame the time, speed and position stored within 1 s of it', async () => {
    const app = await launchRecordingApp();
    const frames = [];
    for (let frameIndex = 0; frameIndex < 280; frameIndex += 1) {
      if (frameIndex % 4 === 0) app.emitFix({ speedMps: 10 + frameIndex / 20 });
      const { options, writtenUntilMs, durationS } = app.recorder.openClip;
      const offsetMs = durationS * 1000 + app.phone.clock.getMonotonicMs() - writtenUntilMs;
      frames.push({ clipId: options.clipId, offsetMs, text: app.recorder.getOverlayText() });
      await app.advanceSeconds(0.25);
    }
    await app.stopTrip();

    for (const { clipId, offsetMs, text } of frames) {
      const frameMs = Date.parse(app.library.getClip(clipId).startedAt) + offsetMs;
      const time = new Date(frameMs).toISOString().slice(11, 19);
      const expectedTexts = app.library
        .listTelemetry(clipId)
        .filter((sample) => Math.abs(Date.parse(sample.t) - frameMs) <= 1000)
        .map(({ speedMps, lat }) => {
          const speed = `${Math.round(speedMps * 3.6)} km/h`;
          return `2027-01-10 ${time} · ${speed} · N 0° · ${lat.toFixed(4)}, 11.5756`;
        });
      expect(expectedTexts).toContain(text);
    }
  });

  it('stores the fix from before the start, which the first frames show', async () => {
    const app = await launchApp();
    app.emitFix({ speedMps: 12 });

    await app.recording.startRecording();

    const { clipId } = app.recorder.openClip.options;
    expect(app.library.listTelemetry(clipId)).toMatchObject([{ speedMps: 12 }]);
  });

  it.each([300_000, -300_000])(
    "shows and stores fixes when the phone's clock is %i ms from GPS time",
    async (clockOffsetMs) => {
      const app = await launchRecordingApp();

      for (let fixIndex = 0; fixIndex < 3; fixIndex += 1) {
        await app.advanceSeconds(1);
        app.emitFix({ timestampMs: app.phone.clock.getWallTimeMs() - clockOffsetMs });
      }

      expect(app.state.overlay?.speed).toBe('54 km/h');
      expect(app.library.listTelemetry(app.state.liveClipId).pop()?.t).toBe(
        '2027-01-10T14:09:03.000Z',
      );
    },
  );

  it('stores a batch of fixes that spans a boundary in the clips that they belong to', async () => {
    const app = await launchRecordingApp();
    await app.advanceSeconds(70);

    for (const ageMs of [20_000, 15_000, 5000, 0]) {
      app.emitFix({ timestampMs: app.phone.clock.getWallTimeMs() - ageMs });
    }

    expect(app.listClipIds().map((id) => app.library.listTelemetry(id).length)).toEqual([2, 2]);
  });

  it('keeps the time running when GPS is lost', async () => {
    const app = await launchRecordingApp();
    app.emitFix();

    await app.advanceSeconds(20);

    expect(app.recorder.getOverlayText()).toBe('2027-01-10 14:09:20 · — · — · —');
    expect(app.state.overlay).toMatchObject({ time: '14:09:20', speed: '—' });
  });

  it('does not show an old fix as fresh after the clock is set back', async () => {
    const app = await launchRecordingApp();
    app.emitFix();

    app.phone.clock.shiftWallTime(-3_600_000);
    await app.advanceSeconds(4);

    expect(app.recorder.getOverlayText()).toBe('2027-01-10 13:09:04 · — · — · —');
  });

  it('starts a clip with the new UTC offset when the time zone changes', async () => {
    const app = await launchRecordingApp();

    app.phone.clock.utcOffsetMin = 120;
    await app.advanceSeconds(1);

    expect(app.listClipRows().map((clip) => clip.utcOffsetMin)).toEqual([0, 120]);
  });

  it('starts a clip at the new time when the clock changes, with no gap listed', async () => {
    const app = await launchRecordingApp();

    app.phone.clock.shiftWallTime(3_600_000);
    await app.advanceSeconds(5);

    expect(app.library.getTripDetail(app.state.tripId)).toMatchObject({
      clips: [{ startedAt: '2027-01-10T14:09:00.000Z' }, { startedAt: '2027-01-10T15:09:01.000Z' }],
      gaps: [],
    });
  });
});
