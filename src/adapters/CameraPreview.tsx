import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DashRecorderPreview } from '../../modules/dash-recorder';

export function CameraPreview(): ReactElement {
  return <DashRecorderPreview style={StyleSheet.absoluteFill} />;
}
