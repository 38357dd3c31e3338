import { describe, expect, it, vi } from 'vitest';

import { PERMISSION_NAMES } from '../types/permissions';
import { permissionGateway } from './permissions';

const calls = vi.hoisted(() => {
  const createCalls = () => ({ get: vi.fn(), request: vi.fn() });
  return {
    camera: createCalls(),
    microphone: createCalls(),
    location: createCalls(),
    backgroundLocation: createCalls(),
    notifications: createCalls(),
    photos: createCalls(),
  };
});

vi.mock('react-native', () => ({ Linking: {} }));
vi.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: calls.camera.get,
    requestCameraPermissionsAsync: calls.camera.request,
    getMicrophonePermissionsAsync: calls.microphone.get,
    requestMicrophonePermissionsAsync: calls.microphone.request,
  },
}));
vi.mock('expo-location', () => ({
  getForegroundPermissionsAsync: calls.location.get,
  requestForegroundPermissionsAsync: calls.location.request,
  getBackgroundPermissionsAsync: calls.backgroundLocation.get,
  requestBackgroundPermissionsAsync: calls.backgroundLocation.request,
}));
vi.mock('expo-notifications', () => ({
  getPermissionsAsync: calls.notifications.get,
  requestPermissionsAsync: calls.notifications.request,
}));
vi.mock('expo-media-library', () => ({
  getPermissionsAsync: calls.photos.get,
  requestPermissionsAsync: calls.photos.request,
}));

const RESPONSES = {
  granted: { status: 'granted', granted: true, canAskAgain: true },
  undetermined: { status: 'undetermined', granted: false, canAskAgain: true },
  denied: { status: 'denied', granted: false, canAskAgain: true },
  blocked: { status: 'denied', granted: false, canAskAgain: false },
};

describe('the permission gateway', () => {
  it.each(Object.entries(RESPONSES))('reports %s', async (expected, response) => {
    calls.camera.get.mockResolvedValueOnce(response);
    expect(await permissionGateway.getPermission('camera')).toBe(expected);
  });

  it.each(PERMISSION_NAMES)('reads and requests %s through its own calls', async (name) => {
    calls[name].get.mockResolvedValueOnce(RESPONSES.undetermined);
    calls[name].request.mockResolvedValueOnce(RESPONSES.denied);
    expect(await permissionGateway.getPermission(name)).toBe('undetermined');
    expect(await permissionGateway.requestPermission(name)).toBe('denied');
  });

  it.each([
    ['granted', { android: { accuracy: 'fine' } }],
    ['denied', { android: { accuracy: 'coarse' } }],
    ['granted', { ios: { accuracy: 'full' } }],
    ['blocked', { ios: { accuracy: 'reduced' } }],
  ])('reports location as %s with %j', async (expected, details) => {
    calls.location.get.mockResolvedValueOnce({ ...RESPONSES.granted, ...details });
    expect(await permissionGateway.getPermission('location')).toBe(expected);
  });

  it('requests add-only access to Photos', async () => {
    calls.photos.request.mockResolvedValueOnce(RESPONSES.granted);
    await permissionGateway.requestPermission('photos');
    expect(calls.photos.request).toHaveBeenLastCalledWith(true, []);
  });
});
