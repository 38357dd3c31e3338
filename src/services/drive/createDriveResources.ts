import type { Adapters } from '../../types/adapters';
import type { DriveService } from '../../types/drive';
import type { Services } from '../../types/services';

type Dependencies = Pick<Adapters, 'recorder' | 'reportError' | 'screenLock'> &
  Pick<Services, 'guidance' | 'location' | 'recording'>;

/** Holds the screen, background location and the recorder's standby while a drive needs them. */
export function createDriveResources({
  guidance,
  location,
  recorder,
  recording,
  reportError,
  screenLock,
}: Dependencies): Pick<DriveService, 'setCarConnected'> {
  let isCarConnected = false;
  let wasDriving = false;
  let wasOnStandby = false;

  function updateResources(): void {
    const hasOpenTrip = recording.store.getState().status !== 'idle';
    const guidanceStatus = guidance.store.getState().status;
    const isDriving = hasOpenTrip || (guidanceStatus !== 'idle' && guidanceStatus !== 'arrived');
    if (isDriving !== wasDriving) {
      wasDriving = isDriving;
      location.setBackgroundDemand('drive', isDriving);
      screenLock.setKeepAwake(isDriving).catch(reportError);
    }

    // Standby during a trip lets Android resume an interrupted recording from the background.
    const isOnStandby = hasOpenTrip || isCarConnected;
    if (isOnStandby !== wasOnStandby) {
      wasOnStandby = isOnStandby;
      recorder.setStandby(isOnStandby).catch(reportError);
    }
  }

  recording.store.subscribe(updateResources);
  guidance.store.subscribe(updateResources);

  return {
    setCarConnected(isConnected) {
      isCarConnected = isConnected;
      location.setBackgroundDemand('carDisplay', isConnected);
      updateResources();
    },
  };
}
