import { type ReactElement, useSyncExternalStore } from 'react';

import type { MapViewProps } from '../../src/types/mapView';
import { getPalette, LABEL_FONT } from './baseMapStyle';
import type { PreviewMap } from './usePreviewMap';

type PreviewAttributionProps = PreviewMap & Pick<MapViewProps, 'isDark' | 'attributionOffset'>;

function getAttribution({ map, regions }: PreviewMap): string {
  const viewBounds = map.getBounds();
  const visibleRegions = regions.filter(({ bounds }) =>
    viewBounds.intersects([bounds.west, bounds.south, bounds.east, bounds.north]),
  );
  if (visibleRegions.length === 0) return 'No preview map here';
  return visibleRegions.every((region) => region.isSample)
    ? 'Sample region · fictional'
    : '© OpenStreetMap contributors';
}

export function PreviewAttribution(props: PreviewAttributionProps): ReactElement {
  const palette = getPalette(props.isDark);
  const attribution = useSyncExternalStore(
    (onChange) => props.map.on('moveend', onChange).unsubscribe,
    () => getAttribution(props),
  );
  return (
    <div
      style={{
        position: 'absolute',
        ...props.attributionOffset,
        zIndex: 2,
        padding: '1px 5px',
        borderRadius: 6,
        font: `9px/13px ${LABEL_FONT}`,
        color: palette.label,
        background: `${palette.land}CC`,
        pointerEvents: 'none',
      }}
    >
      {attribution}
    </div>
  );
}
