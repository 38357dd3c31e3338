import { describe, expect, it, vi } from 'vitest';

import { FakeClock } from '../../../test/fakes/FakeClock';
import { DriveTimers } from './DriveTimers';

/** Time passes on `clock`, but no JS timer fires. */
function createTimersWithoutJsTimers() {
  const clock = new FakeClock();
  vi.spyOn(clock, 'startTimer').mockReturnValue(() => {});
  return { clock, timers: new DriveTimers(clock) };
}

describe('DriveTimers', () => {
  it('runs a due timer once from events when JS timers have stopped', async () => {
    const { clock, timers } = createTimersWithoutJsTimers();
    const callback = vi.fn();
    timers.startTimer(callback, 2000);
    await clock.advanceTime(2000);

    timers.runDueTimers();
    timers.runDueTimers();

    expect(callback).toHaveBeenCalledOnce();
  });

  it('gives queued events a second to cancel a watchdog after the JS thread stalled', async () => {
    const { clock, timers } = createTimersWithoutJsTimers();
    const callback = vi.fn();
    timers.startWatchdog(callback, 5000);
    await clock.advanceTime(20_000);
    timers.runDueTimers();
    expect(callback).not.toHaveBeenCalled();

    await clock.advanceTime(1000);
    timers.runDueTimers();

    expect(callback).toHaveBeenCalledOnce();
  });
});
