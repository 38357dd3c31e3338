import { describe, expect, it, vi } from 'vitest';

import { createRecorder } from './recorder';

const nativeListeners = vi.hoisted(() => new Map());

vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.mock('../../modules/dash-recorder', () => ({
  DashRecorder: {
    addListener(name, listener) {
      nativeListeners.set(name, listener);
      return { remove: () => nativeListeners.delete(name) };
    },
  },
}));

describe('the recorder adapter', () => {
  it.each([
    { type: 'recordingProgress', clipId: 'a', frameCount: 30 },
    { type: 'clipFinished', clipId: 'a', sizeBytes: 9 },
    { type: 'recordingInterrupted', reason: 'background' },
    { type: 'cameraAvailable' },
    { type: 'recordingError', clipId: 'a', message: 'Disk error' },
    { type: 'notificationAction', action: 'lock' },
  ])('forwards $type with its type', ({ type, ...body }) => {
    const listener = vi.fn();
    createRecorder().subscribe(listener);
    nativeListeners.get(type)(body);
    expect(listener).toHaveBeenCalledExactlyOnceWith({ type, ...body });
  });

  it('removes every native listener on unsubscribing', () => {
    const unsubscribe = createRecorder().subscribe(vi.fn());
    unsubscribe();
    expect(nativeListeners.size).toBe(0);
  });
});
