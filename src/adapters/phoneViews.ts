import type { PlatformViews } from '../types/views';
import { CameraPreview } from './CameraPreview';
import { MapView } from './mapbox';
import { Viewfinder } from './Viewfinder';

export const phoneViews: PlatformViews = { MapView, CameraPreview, Viewfinder };
