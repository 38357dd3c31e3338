import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';
import { listResolutions, selectDefaultFormat } from '../services/recording/clipFormat';
import { type Camera, CAMERAS, FRAME_RATES, type Resolution, RESOLUTIONS } from '../types/settings';

type FrameRate = (typeof FRAME_RATES)[number];

interface VideoFormat {
  camera: Camera;
  resolution: Resolution;
  fps: FrameRate;
  missingCameras: Camera[];
  unsupportedResolutions: Resolution[];
  unsupportedFrameRates: FrameRate[];
}

/** What the phone records with the current settings, and the options that it cannot record. */
export function useVideoFormat(): VideoFormat {
  const services = useServices();
  const settings = useStore(services.settings.store);
  const capabilities = useStore(services.recording.store, (state) => state.capabilities);
  const format = selectDefaultFormat(settings, capabilities);
  if (!format) {
    // The capabilities are unknown, so no option can be ruled out.
    const { defaultCamera: camera, resolution, fps } = settings;
    const noLimits = { missingCameras: [], unsupportedResolutions: [], unsupportedFrameRates: [] };
    return { camera, resolution, fps, ...noLimits };
  }

  const { camera, resolution, fpsChosen } = format;
  const resolutions = listResolutions(capabilities, camera);
  const frameRates = capabilities[camera]?.[resolution] ?? [];
  return {
    camera,
    resolution,
    fps: FRAME_RATES.find((fps) => fps === fpsChosen) ?? settings.fps,
    missingCameras: CAMERAS.filter((value) => listResolutions(capabilities, value).length === 0),
    unsupportedResolutions: RESOLUTIONS.filter((value) => !resolutions.includes(value)),
    unsupportedFrameRates: FRAME_RATES.filter((value) => !frameRates.includes(value)),
  };
}
