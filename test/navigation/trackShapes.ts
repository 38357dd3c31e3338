import type { LatLon } from '../../src/types/geo';

/** Meters east and north of the origin. */
export type Offset = [number, number];

const METERS_PER_DEGREE = 111_195;
const ORIGIN = { lat: 47, lon: 11 };

export function shiftPosition({ lat, lon }: LatLon, [eastM, northM]: Offset): LatLon {
  const lonScale = METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
  return { lat: lat + northM / METERS_PER_DEGREE, lon: lon + eastM / lonScale };
}

export function createLine(...offsets: Offset[]): LatLon[] {
  return offsets.map((offset) => shiftPosition(ORIGIN, offset));
}

/** Samples `getOffset` from 0 to 1. */
export function createCurve(edgeCount: number, getOffset: (fraction: number) => Offset): LatLon[] {
  return Array.from({ length: edgeCount + 1 }, (_, index) =>
    shiftPosition(ORIGIN, getOffset(index / edgeCount)),
  );
}

export const STRAIGHT = createLine([0, 0], [3000, 0]);

export const CORNER = createLine([0, 0], [1000, 0], [1000, 1500]);

export const LOOP = createLine([0, 0], [900, 0], [900, 700], [-300, 700], [-300, 0], [0, 0]);

const OUTBOUND = createLine([0, 0], [600, 0], [900, 300], [1500, 300]);
export const OUT_AND_BACK = [...OUTBOUND, ...OUTBOUND.slice(0, -1).reverse()];

export const FIGURE_EIGHT = createCurve(120, (fraction) => {
  const angle = 2 * Math.PI * fraction + Math.PI / 2;
  return [600 * Math.sin(angle), 300 * Math.sin(2 * angle)];
});

/** Six legs of 300 m, 30 m apart, joined by half circles. */
export const HAIRPINS = createLine(
  ...Array.from({ length: 6 }).flatMap((_, legIndex): Offset[] => {
    const isEastbound = legIndex % 2 === 0;
    const [startM, endM] = isEastbound ? [0, 300] : [300, 0];
    const northM = 30 * legIndex;
    const bend = [1, 2, 3, 4, 5].map((step): Offset => {
      const angle = (Math.PI * step) / 6;
      return [
        endM + (isEastbound ? 15 : -15) * Math.sin(angle),
        northM + 15 - 15 * Math.cos(angle),
      ];
    });
    return [[startM, northM], [endM, northM], ...(legIndex < 5 ? bend : [])];
  }),
);

export const THREE_LAPS = createCurve(180, (fraction) => [
  200 * Math.sin(6 * Math.PI * fraction),
  200 - 200 * Math.cos(6 * Math.PI * fraction),
]);
