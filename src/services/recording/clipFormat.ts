import type { DeviceOrientation, RecorderCapabilities } from '../../types/recorder';
import {
  type Camera,
  CAMERAS,
  type Resolution,
  RESOLUTIONS,
  type Settings,
  type SpeedUnits,
} from '../../types/settings';
import { getBytesPerSecond } from '../storage/videoSizes';
import { limitFrameRate, type Throttle } from './thermalRules';

/** What is fixed for the length of a clip. */
export interface ClipFormat {
  camera: Camera;
  resolution: Resolution;
  /** The chosen frame rate as far as the camera supports it, before throttling. */
  fpsChosen: number;
  initialFps: number;
  throttle: Throttle;
  orientation: DeviceOrientation;
  isAudioEnabled: boolean;
  isOverlayEnabled: boolean;
  units: SpeedUnits;
  lengthS: number;
  bytesPerSecond: number;
}

interface FormatRequest extends Pick<
  ClipFormat,
  'camera' | 'throttle' | 'orientation' | 'isAudioEnabled'
> {
  settings: Settings;
  capabilities: RecorderCapabilities;
}

/** In ascending order. */
export function listResolutions(capabilities: RecorderCapabilities, camera: Camera): Resolution[] {
  return RESOLUTIONS.filter((resolution) => capabilities[camera]?.[resolution]?.length);
}

function selectResolution(
  supported: Resolution[],
  chosen: Resolution,
  throttle: Throttle,
): Resolution {
  const allowedCount = supported.filter(
    (resolution) => RESOLUTIONS.indexOf(resolution) <= RESOLUTIONS.indexOf(chosen),
  ).length;
  const stepCount = throttle === 'critical' ? 1 : 0;
  return supported[Math.max(0, allowedCount - 1 - stepCount)];
}

function selectFrameRate(supported: number[], chosen: number): number {
  const allowed = supported.filter((fps) => fps <= chosen);
  return allowed.length > 0 ? Math.max(...allowed) : Math.min(...supported);
}

/** The closest format to the settings that the camera and throttle allow. Null with no camera. */
export function selectClipFormat(request: FormatRequest): ClipFormat | null {
  const { settings, capabilities, throttle, orientation, isAudioEnabled } = request;
  const camera = [request.camera, ...CAMERAS].find(
    (candidate) => listResolutions(capabilities, candidate).length > 0,
  );
  if (!camera) return null;
  const resolutions = listResolutions(capabilities, camera);
  const resolution = selectResolution(resolutions, settings.resolution, throttle);
  const fpsChosen = selectFrameRate(capabilities[camera]?.[resolution] ?? [], settings.fps);
  return {
    camera,
    resolution,
    fpsChosen,
    initialFps: limitFrameRate(fpsChosen, throttle),
    throttle,
    orientation,
    isAudioEnabled,
    isOverlayEnabled: settings.overlayOn,
    units: settings.units,
    lengthS: settings.clipLengthMin * 60,
    // For the unthrottled rate, because that can return within the clip.
    bytesPerSecond: getBytesPerSecond(resolution, fpsChosen),
  };
}

/** What the default camera records at these settings while the phone is not throttled. */
export function selectDefaultFormat(
  settings: Settings,
  capabilities: RecorderCapabilities,
): ClipFormat | null {
  return selectClipFormat({
    settings,
    capabilities,
    camera: settings.defaultCamera,
    throttle: 'none',
    orientation: 'portrait',
    isAudioEnabled: false,
  });
}

export function getExpectedBytes(format: ClipFormat): number {
  return format.bytesPerSecond * format.lengthS;
}
