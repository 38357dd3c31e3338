import { LineLayer } from '@rnmapbox/maps';
import { type ComponentProps, memo, type ReactElement } from 'react';

import type { LineLayer as LineLayerSpec } from '../../types/mapView';

type LineLayerProps = ComponentProps<typeof LineLayer>;

export const MapboxLineLayer = memo(function MapboxLineLayer({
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
