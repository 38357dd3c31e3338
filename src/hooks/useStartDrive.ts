import { useCallback, useMemo, useState } from 'react';

import { createRequiredContext } from '../contexts/createRequiredContext';
import { useServices } from '../contexts/ServicesContext';
import type { DriveRefusal, DriveRequest, RecordingOverrides } from '../types/drive';

export interface DriveStarter {
  /** Opens Drive, or a dialog that explains the refusal. */
  startDrive: (request: DriveRequest, overrides?: RecordingOverrides) => void;
  isStarting: boolean;
}

export interface RefusedStart {
  refusal: DriveRefusal;
  request: DriveRequest;
  overrides: RecordingOverrides;
}

interface StartDriveState {
  starter: DriveStarter;
  refusedStart: RefusedStart | null;
  dismissRefusal: () => void;
}

export const [StartDriveContext, useStartDrive] =
  createRequiredContext<DriveStarter>('StartDriveContext');

/** The state behind `StartDriveContext`. */
export function useStartDriveState(): StartDriveState {
  const { drive, haptics } = useServices();
  const [isStarting, setIsStarting] = useState(false);
  const [refusedStart, setRefusedStart] = useState<RefusedStart | null>(null);

  const startDrive = useCallback(
    async (request: DriveRequest, overrides: RecordingOverrides = {}) => {
      setRefusedStart(null);
      setIsStarting(true);
      const refusal = await drive.startDrive(request, overrides);
      setIsStarting(false);
      haptics.playFeedback(refusal ? 'warning' : 'success');
      if (refusal) setRefusedStart({ refusal, request, overrides });
    },
    [drive, haptics],
  );

  const starter = useMemo(() => ({ startDrive, isStarting }), [startDrive, isStarting]);
  return { starter, refusedStart, dismissRefusal: () => setRefusedStart(null) };
}
