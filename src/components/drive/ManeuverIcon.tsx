import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import type { Maneuver } from '../../types/directions';
import { getManeuverShape, MANEUVER_SHAPE_SIZE } from '../../utils/maneuverShape';

const MIRROR_TRANSFORM = `translate(${MANEUVER_SHAPE_SIZE} 0) scale(-1 1)`;

export function ManeuverIcon({
  maneuver,
  size,
}: {
  maneuver: Maneuver;
  size: number;
}): ReactElement {
  const { colors } = useTheme();
  const { path, contextPath, isMirrored } = getManeuverShape(maneuver);
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${MANEUVER_SHAPE_SIZE} ${MANEUVER_SHAPE_SIZE}`}
      aria-hidden
    >
      <G
        transform={isMirrored ? MIRROR_TRANSFORM : undefined}
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {contextPath && <Path d={contextPath} opacity={0.35} />}
        <Path d={path} />
      </G>
    </Svg>
  );
}
