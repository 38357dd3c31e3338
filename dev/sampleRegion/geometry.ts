/** Meters east and north of the island's center. */
export interface Point {
  x: number;
  y: number;
}

/** The distance between consecutive points of a generated line. */
export const STEP_M = 22;

export interface Random {
  getNumber(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A Lehmer generator: the same `seed` always gives the same island. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  function getNumber(min: number, max: number): number {
    state = (state * 48_271) % modulus;
    return min + ((max - min) * state) / modulus;
  }
  return { getNumber, pickItem: (items) => items[Math.floor(getNumber(0, items.length))] };
}

/** Smooth noise between about -1 and 1, with a period of 2π. */
export function createNoise(random: Random, frequencies: number[]): (angle: number) => number {
  const waves = frequencies.map((frequency) => ({
    frequency,
    amplitude: 0.5 * (frequencies[0] / frequency) ** 0.85,
    phase: random.getNumber(0, 2 * Math.PI),
  }));
  return (angle) =>
    waves.reduce(
      (sum, wave) => sum + wave.amplitude * Math.sin(wave.frequency * angle + wave.phase),
      0,
    );
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** In radians, counterclockwise from east. */
export function getAngle(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function movePoint({ x, y }: Point, angle: number, distanceM: number): Point {
  return { x: x + Math.cos(angle) * distanceM, y: y + Math.sin(angle) * distanceM };
}

export function getLineAngle(line: Point[], index: number): number {
  return getAngle(line[Math.max(0, index - 1)], line[Math.min(line.length - 1, index + 1)]);
}

/** The point `offsetM` to the left of `line[index]`, or to the right if negative. */
export function getSidePoint(line: Point[], index: number, offsetM: number): Point {
  return movePoint(line[index], getLineAngle(line, index) + Math.PI / 2, offsetM);
}

export function findNearestIndex(line: Point[], target: Point): number {
  const distances = line.map((point) => getDistance(point, target));
  return distances.indexOf(Math.min(...distances));
}

export function createRing(pointCount: number, getPoint: (angle: number) => Point): Point[] {
  const points = Array.from({ length: pointCount }, (_, index) =>
    getPoint((2 * Math.PI * index) / pointCount),
  );
  return [...points, points[0]];
}

/** Keeps both end points and spaces the others about `STEP_M` apart. */
function resampleLine(line: Point[]): Point[] {
  const end = line[line.length - 1];
  const points = [line[0]];
  for (const next of line) {
    let last = points[points.length - 1];
    while (getDistance(last, next) >= STEP_M) {
      last = movePoint(last, getAngle(last, next), STEP_M);
      points.push(last);
    }
  }
  return [...points.slice(0, -1), end];
}

/** Rounds the corners of `controls` by Chaikin's algorithm. The end points stay. */
export function createCurve(controls: Point[]): Point[] {
  let line = controls;
  for (let iteration = 0; iteration < 5; iteration++) {
    const cutPoints = line.slice(1).flatMap((to, index) => {
      const from = line[index];
      return [0.25, 0.75].map((share) =>
        movePoint(from, getAngle(from, to), getDistance(from, to) * share),
      );
    });
    line = [line[0], ...cutPoints, line[line.length - 1]];
  }
  return resampleLine(line);
}

/** A curve along `controls` that bends up to `amplitudeM` sideways about every `intervalM`. */
export function createWindingCurve(
  random: Random,
  controls: Point[],
  amplitudeM: number,
  intervalM: number,
): Point[] {
  const line = createCurve(controls);
  const stride = Math.round(intervalM / STEP_M);
  const bends: Point[] = [];
  for (let index = stride; index < line.length - stride / 2; index += stride) {
    bends.push(getSidePoint(line, index, random.getNumber(-amplitudeM, amplitudeM)));
  }
  return createCurve([line[0], ...bends, line[line.length - 1]]);
}

export interface PointIndex {
  addPoints(points: Point[]): void;
  findNearestPoint(target: Point, radiusM: number): Point | undefined;
}

/** A grid index, which unlike Flatbush accepts points between queries. */
export function createPointIndex(): PointIndex {
  const cells = new Map<number, Point[]>();
  const toCell = (meters: number): number => Math.floor(meters / 100);
  const getKey = (column: number, row: number): number => column * 1000 + row;
  return {
    addPoints(points) {
      for (const point of points) {
        const key = getKey(toCell(point.x), toCell(point.y));
        cells.set(key, [...(cells.get(key) ?? []), point]);
      }
    },
    findNearestPoint(target, radiusM) {
      const candidates: Point[] = [];
      for (
        let column = toCell(target.x - radiusM);
        column <= toCell(target.x + radiusM);
        column++
      ) {
        for (let row = toCell(target.y - radiusM); row <= toCell(target.y + radiusM); row++) {
          candidates.push(...(cells.get(getKey(column, row)) ?? []));
        }
      }
      const nearest: Point | undefined = candidates[findNearestIndex(candidates, target)];
      return nearest && getDistance(nearest, target) <= radiusM ? nearest : undefined;
    },
  };
}
