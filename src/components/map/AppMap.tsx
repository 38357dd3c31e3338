import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { useViews } from '../../contexts/ViewsContext';
import type { MapContent } from '../../types/map';
import type { ViewSize } from './cameraMove';
import { MapErrorBoundary } from './MapErrorBoundary';
import { MapScene } from './MapScene';
import { MapUnavailable } from './MapUnavailable';

/** Every map in the app. Fills its parent. */
export function AppMap(content: MapContent): ReactElement {
  const { MapView } = useViews();
  const [viewSize, setViewSize] = useState<ViewSize | null>(null);

  function updateViewSize({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    const isUnchanged = width === viewSize?.width && height === viewSize.height;
    // A screen that another one covers can report an empty layout.
    if (width > 0 && height > 0 && !isUnchanged) setViewSize({ width, height });
  }

  const fallback = <MapUnavailable viewSize={viewSize} inset={content.attributionInset} />;
  return (
    <View testID="app-map" style={[StyleSheet.absoluteFill, styles.map]} onLayout={updateViewSize}>
      <MapErrorBoundary fallback={fallback}>
        {MapView ? <MapScene MapView={MapView} viewSize={viewSize} {...content} /> : fallback}
      </MapErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
});
