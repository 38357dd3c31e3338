import { createStore } from 'zustand/vanilla';

import type { Adapters } from '../../types/adapters';
import type {
  DriveRefusal,
  DriveRequest,
  DriveService,
  DriveSession,
  RecordingOverrides,
} from '../../types/drive';
import type { PermissionName } from '../../types/permissions';
import type { TripLabel } from '../../types/recording';
import type { Services } from '../../types/services';
import { createDriveResources } from './createDriveResources';

type Dependencies = Pick<Adapters, 'device' | 'recorder' | 'reportError' | 'screenLock'> &
  Pick<Services, 'guidance' | 'location' | 'permissions' | 'recording' | 'routePreview'>;

export function createDriveService(dependencies: Dependencies): DriveService {
  const { device, guidance, permissions, recording, routePreview } = dependencies;
  const store = createStore<DriveSession>(() => ({ isActive: false, tripId: null, startCount: 0 }));
  const resources = createDriveResources(dependencies);

  function updateSession(): void {
    const session = store.getState();
    const { status, tripId: openTripId } = recording.store.getState();
    const isActive = status !== 'idle' || guidance.store.getState().status !== 'idle';
    const isNewDrive = isActive && !session.isActive;
    const tripId = openTripId ?? (isNewDrive ? null : session.tripId);
    if (isActive !== session.isActive || tripId !== session.tripId) {
      store.setState({ isActive, tripId });
    }
  }

  /** A prompt needs the phone's screen: asked from the car, it would never be answered. */
  async function hasPermission(name: PermissionName): Promise<boolean> {
    if (device.getState().isForeground) await permissions.requestPermission(name);
    return permissions.store.getState()[name] === 'granted';
  }

  function getTripLabel(target: DriveRequest['target']): TripLabel {
    if (target === null || target === 'resume') {
      const state = guidance.store.getState();
      const source = target === 'resume' ? state.resumeOffer : state.target;
      return { routeId: source?.routeId ?? null, destinationName: source?.name ?? null };
    }
    if (target.kind === 'track') {
      return { routeId: target.route.id, destinationName: target.route.name };
    }
    return { routeId: null, destinationName: target.destination.name };
  }

  async function startDrive(
    { target, shouldRecord }: DriveRequest,
    overrides?: RecordingOverrides,
  ): Promise<DriveRefusal | null> {
    if (target && !(await hasPermission('location'))) return { reason: 'locationDenied' };

    const label = getTripLabel(target);
    if (shouldRecord) {
      if (!(await hasPermission('camera'))) return { reason: 'cameraDenied' };
      const refusal = await recording.startRecording({ ...overrides, label });
      if (refusal) return refusal;
    }

    if (target === 'resume') guidance.resumeGuidance();
    else if (target) guidance.startGuidance(target);
    store.setState(({ startCount }) => ({ startCount: startCount + 1 }));
    if (target) {
      routePreview.closePreview();
      // A trip that was already open takes the name of the new target.
      await recording.setTripLabel(label);
    }
    return null;
  }

  recording.store.subscribe(updateSession);
  guidance.store.subscribe(updateSession);

  return {
    store,
    startDrive,
    async endDrive() {
      guidance.stopGuidance();
      await recording.stopRecording();
    },
    setCarConnected: resources.setCarConnected,
  };
}
