import { useCallback, useEffect, useRef, useState } from 'react';

import type { CameraMove } from '../../types/mapView';
import { type CameraInput, getCameraMove } from './cameraMove';

const FOLLOW_RESUME_DELAY_MS = 6000;

interface MapCameraState {
  cameraMove: CameraMove | null;
  isFollowing: boolean;
  /** Suspends a follow camera until the resume delay passes. */
  pauseFollowing: () => void;
}

function isSameInput(first: CameraInput, second: CameraInput): boolean {
  return (
    first.camera === second.camera &&
    first.viewSize === second.viewSize &&
    first.position?.lat === second.position?.lat &&
    first.position?.lon === second.position?.lon &&
    first.position?.headingDeg === second.position?.headingDeg
  );
}

export function useMapCamera(
  { camera, position, viewSize }: CameraInput,
  isMotionReduced: boolean,
): MapCameraState {
  const [isPaused, setIsPaused] = useState(false);
  const resumeTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(resumeTimerRef.current), []);

  const pauseFollowing = useCallback(() => {
    if (camera.kind !== 'follow') return;
    setIsPaused(true);
    clearTimeout(resumeTimerRef.current);
    resumeTimerRef.current = setTimeout(() => setIsPaused(false), FOLLOW_RESUME_DELAY_MS);
  }, [camera.kind]);

  // A value that the camera does not depend on is left out, so its change cannot undo a pan.
  const isFollowing = camera.kind === 'follow' && !isPaused;
  const input = {
    camera,
    position: isFollowing ? position : null,
    viewSize: camera.kind === 'bounds' ? viewSize : null,
  };
  const [applied, setApplied] = useState(() => ({
    input,
    cameraMove: getCameraMove(input, null, isMotionReduced),
  }));
  if (!isSameInput(input, applied.input)) {
    setApplied({ input, cameraMove: getCameraMove(input, applied.cameraMove, isMotionReduced) });
  }

  return { cameraMove: applied.cameraMove, isFollowing, pauseFollowing };
}
