import { CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera } from '../types/settings';

/** In video mode, whose field of view is narrower than a photo's, and without the microphone. */
export function Viewfinder({ camera }: { camera: Camera }): ReactElement {
  return (
    <CameraView
      facing={camera === 'rear' ? 'back' : 'front'}
      mode="video"
      mute
      style={StyleSheet.absoluteFill}
    />
  );
}
