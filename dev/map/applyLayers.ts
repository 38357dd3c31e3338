import type { ExpressionSpecification, LayerSpecification, Map as MapLibreMap } from 'maplibre-gl';

import type { LineLayer } from '../../src/types/mapView';

export function toLayerSpecification(layer: LineLayer): LayerSpecification {
  return {
    id: layer.id,
    type: 'line',
    source: layer.sourceId,
    ...(layer.filter && { filter: layer.filter as ExpressionSpecification }),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': layer.color as ExpressionSpecification,
      'line-width': layer.width as ExpressionSpecification,
      'line-opacity': layer.opacity ?? 1,
      ...(layer.gradient && { 'line-gradient': layer.gradient as ExpressionSpecification }),
      ...(layer.dashArray && { 'line-dasharray': layer.dashArray }),
    },
  };
}

/** Adds or updates each layer. MapLibre ignores a value equal to the current one. */
export function applyLayers(map: MapLibreMap, layers: LayerSpecification[]): void {
  for (const layer of layers) {
    if (!map.getLayer(layer.id)) {
      map.addLayer(layer);
      continue;
    }
    if ('filter' in layer) map.setFilter(layer.id, layer.filter);
    for (const [name, value] of Object.entries(layer.paint ?? {})) {
      map.setPaintProperty(layer.id, name, value);
    }
  }
}
