import { memo, useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import type { MapViewProps } from '../../src/types/mapView';
import type { PlatformViews } from '../../src/types/views';
import { PreviewMapView } from '../map/PreviewMapView';
import type { DrawScene } from '../scene/sceneCanvas';
import { SceneView } from '../scene/SceneView';
import type { Simulator } from '../simulator/Simulator';

/** Drawing the map for every skipped second would make fast-forwarding far slower. */
const PausableMapView = memo<MapViewProps & { isPaused: boolean }>(
  PreviewMapView,
  (_previous, next) => next.isPaused,
);

function createPreviewViews(simulator: Simulator, drawScene: DrawScene): PlatformViews {
  const drawRecorderPicture = (context: CanvasRenderingContext2D): void =>
    drawScene(context, simulator.adapters.recorder.camera);
  return {
    MapView: function MapView(props) {
      return <PausableMapView {...props} isPaused={useStore(simulator.isFastForwarding)} />;
    },
    CameraPreview: () => <SceneView draw={drawRecorderPicture} />,
    Viewfinder: function Viewfinder({ camera }) {
      return <SceneView draw={useCallback((context) => drawScene(context, camera), [camera])} />;
    },
  };
}

export function usePreviewViews(simulator: Simulator, drawScene: DrawScene): PlatformViews {
  const hasMapToken = useStore(simulator.store, (state) => state.hasMapToken);
  return useMemo(() => {
    const views = createPreviewViews(simulator, drawScene);
    return hasMapToken ? views : { ...views, MapView: null };
  }, [simulator, drawScene, hasMapToken]);
}
