import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const WIDTH = 390;
const HEIGHT = 400;
const HORIZON_Y = 232;

/** [x, base y, height], far to near. */
const TREES = [
  [152, 237, 17],
  [232, 237, 16],
  [134, 241, 26],
  [254, 241, 25],
  [106, 247, 37],
  [286, 247, 37],
  [68, 257, 54],
  [328, 258, 55],
  [18, 274, 80],
  [380, 276, 82],
];

function getTreePath([x, y, height]: number[]): string {
  const halfWidth = height * 0.24;
  const waistY = y - height * 0.42;
  return (
    `M${x} ${y - height}L${x + halfWidth * 0.72} ${waistY}H${x + halfWidth * 0.45}` +
    `L${x + halfWidth} ${y}H${x - halfWidth}L${x - halfWidth * 0.45} ${waistY}` +
    `H${x - halfWidth * 0.72}Z`
  );
}

/** A mountain road at dusk that covers its parent, cropped at the sides or the top and bottom. */
export function RoadScene(): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#1E2A5C" />
          <Stop offset="0.45" stopColor="#63639A" />
          <Stop offset="0.8" stopColor="#E2A287" />
          <Stop offset="1" stopColor="#FFD3A0" />
        </LinearGradient>
        <LinearGradient id="peaks" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#5F6A9F" />
          <Stop offset="1" stopColor="#9089AC" />
        </LinearGradient>
        <LinearGradient id="grass" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#4C7446" />
          <Stop offset="1" stopColor="#203C2C" />
        </LinearGradient>
      </Defs>
      <Rect width={WIDTH} height={HORIZON_Y} fill="url(#sky)" />
      <Path d="M0 150 58 104l52 52 38-22 56 68 60-78 36 30 48-44 42 38v86H0z" fill="url(#peaks)" />
      <Path
        d="m58 104 52 52-30-8-8-16zm206 20 36 30-22-4zm84-14 42 38-26-8z"
        fill="#F3C9B4"
        opacity={0.45}
      />
      <Path d="M0 190c60 2 130 22 186 43H0zm390-6c-70 6-140 30-190 49h190z" fill="#37585F" />
      <Rect y={HORIZON_Y} width={WIDTH} height={HEIGHT - HORIZON_Y} fill="url(#grass)" />
      <Path d="M186 232C172 266 70 312-40 350v50h470v-50C320 312 218 266 202 232z" fill="#2F3140" />
      <G fill="none" stroke="#E6E8F2" strokeWidth={2.2} opacity={0.9}>
        <Path d="M189 232C178 268 82 318-30 362" />
        <Path d="M199 232c13 36 109 86 221 130" />
      </G>
      <Path
        d="M193.4 234h1.2l.2 6h-1.6zm-.4 12h2l.3 11h-2.6zm-.6 21h3.2l.5 19h-4.2zm-.9 35h5l.8 32h-6.6zm-1.4 56h7.8l1 42h-9.8z"
        fill="#FFFFFF"
      />
      <Path d={TREES.map(getTreePath).join('')} fill="#1F4738" />
    </Svg>
  );
}
