import { LineLayer, ShapeSource } from '@rnmapbox/maps';
import { type ComponentProps, createContext, memo, type ReactElement, use } from 'react';

import type { LineLayer as LineLayerSpec, LineSource, MapViewProps } from '../../types/mapView';

type LineLayerProps = ComponentProps<typeof LineLayer>;

/**
 * A layer must be a child of its source, or iOS fails to remove the source. A source serializes
 * its shape on every render, so the layers reach it by context instead of by props.
 */
const LayersContext = createContext<LineLayerSpec[]>([]);

const MapboxLineLayer = memo(function MapboxLineLayer({
  layer,
}: {
  layer: LineLayerSpec;
}): ReactElement {
  const style = {
    lineCap: 'round',
    lineJoin: 'round',
    lineColor: layer.color,
    lineWidth: layer.width,
    lineOpacity: layer.opacity,
    lineGradient: layer.gradient,
    lineDasharray: layer.dashArray,
  };
  return (
    <LineLayer
      id={layer.id}
      sourceID={layer.sourceId}
      filter={layer.filter as LineLayerProps['filter']}
      style={style as LineLayerProps['style']}
    />
  );
});

function SourceLayers({ sourceId }: { sourceId: string }): ReactElement[] {
  return use(LayersContext)
    .filter((layer) => layer.sourceId === sourceId)
    .map((layer) => <MapboxLineLayer key={layer.id} layer={layer} />);
}

const MapboxLineSource = memo(function MapboxLineSource({
  source,
}: {
  source: LineSource;
}): ReactElement {
  return (
    <ShapeSource id={source.id} shape={source.shape} lineMetrics={source.hasLineMetrics}>
      <SourceLayers sourceId={source.id} />
    </ShapeSource>
  );
});

export function MapboxLines({
  sources,
  layers,
}: Pick<MapViewProps, 'sources' | 'layers'>): ReactElement {
  return (
    <LayersContext value={layers}>
      {sources.map((source) => (
        <MapboxLineSource key={source.id} source={source} />
      ))}
    </LayersContext>
  );
}
