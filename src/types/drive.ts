import type { GuidanceTarget } from './guidance';
import type { StartOptions, StartRefusal } from './recording';
import type { ReadableStore } from './store';

export interface DriveRequest {
  /** `resume` continues the guidance of a killed process; null leaves guidance as it is. */
  target: GuidanceTarget | 'resume' | null;
  shouldRecord: boolean;
}

export type DriveRefusal = StartRefusal | { reason: 'locationDenied' };

export interface DriveSession {
  /** Recording, guidance or both are running. */
  isActive: boolean;
  /** The last trip recorded on the current or just ended drive. */
  tripId: string | null;
  /** Increases with every successful `startDrive`, whichever display requested it. */
  startCount: number;
}

export type RecordingOverrides = Omit<StartOptions, 'label'>;

/** Joins recording and guidance. The phone and the car display both start and end drives here. */
export interface DriveService {
  store: ReadableStore<DriveSession>;
  /** Resolves null once the drive runs. After a refusal, nothing has been started. */
  startDrive(request: DriveRequest, overrides?: RecordingOverrides): Promise<DriveRefusal | null>;
  /** Stops guidance and recording. */
  endDrive(): Promise<void>;
  /** While a car is connected, location and the recorder stay ready in the background. */
  setCarConnected(isConnected: boolean): void;
}
