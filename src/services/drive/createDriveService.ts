import { createStore } from 'zustand/vanilla';

import type { Adapters } from '../../types/adapters';
import type {
  DriveRefusal,
  DriveRequest,
  DriveService,
  DriveSession,
  RecordingOverrides,
} from '../../types/drive';
import type { TripLabel } from '../../types/recording';
import type { Services } from '../../types/services';
import { createDriveResources } from './createDriveResources';

type Dependencies = Pick<Adapters, 'device' | 'recorder' | 'reportError' | 'screenLock'> &
  Pick<Services, 'guidance' | 'location' | 'permissions' | 'recording' | 'routePreview'>;

export function createDriveService(dependencies: Dependencies): DriveService {
  const { device, guidance, permissions, recording, routePreview } = dependencies;
  const store = createStore<DriveSession>(() => ({ isActive: false, tripId: null, startCount: 0 }));
  const resources = createDriveResources(dependencies);
  let endCount = 0;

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
  async function requestLocationAccess(): Promise<boolean> {
    if (device.getState().isForeground) await permissions.requestPermission('location');
    return permissions.store.getState().location === 'granted';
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
    // An `endDrive` during either wait cancels the rest of the start.
    const initialEndCount = endCount;
    if (target && !(await requestLocationAccess())) return { reason: 'locationDenied' };
    if (endCount !== initialEndCount) return null;

    const label = getTripLabel(target);
    const refusal = shouldRecord ? await recording.startRecording({ ...overrides, label }) : null;
    if (refusal || endCount !== initialEndCount) return refusal;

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
      endCount += 1;
      guidance.stopGuidance();
      await recording.stopRecording();
    },
    setCarConnected: resources.setCarConnected,
  };
}
