import type { Colors } from '../../theme';
import type { LineLayer, MapExpression } from '../../types/mapView';
import type { LineProgress } from './lineProgress';

/** How far from a line a press still selects it. */
export const LINE_HIT_RADIUS_PX = 22;

function createWidth(overviewPx: number, streetPx: number): MapExpression {
  return ['interpolate', ['linear'], ['zoom'], 10, overviewPx, 17, streetPx];
}

export function createStaticLayers(colors: Colors): LineLayer[] {
  return [
    {
      id: 'alternative-line',
      sourceId: 'alternative',
      color: colors.alternativeLine,
      width: createWidth(4.5, 9),
    },
    {
      id: 'connector-line',
      sourceId: 'connector',
      color: colors.routeLine,
      width: createWidth(4, 7),
      dashArray: [0.1, 1.8],
    },
    {
      id: 'route-casing',
      sourceId: 'route',
      color: colors.primary,
      opacity: 0.4,
      width: createWidth(8.5, 17),
    },
  ];
}

/** A gradient applies to each feature separately, so only the current segment has one. */
export function createRouteLayers(
  colors: Colors,
  { segmentIndex, segmentFraction }: LineProgress,
): LineLayer[] {
  const travelledColor = colors.alternativeLine;
  const width = createWidth(4.5, 11);
  const featureIndex = ['get', 'segmentIndex'];
  return [
    {
      id: 'route-other-segments',
      sourceId: 'route',
      filter: ['!=', featureIndex, segmentIndex],
      color: ['case', ['<', featureIndex, segmentIndex], travelledColor, colors.routeLine],
      width,
    },
    {
      id: 'route-current-segment',
      sourceId: 'route',
      filter: ['==', featureIndex, segmentIndex],
      color: colors.routeLine,
      gradient: ['step', ['line-progress'], travelledColor, segmentFraction, colors.routeLine],
      width,
    },
  ];
}
