import type { LatLon } from '../types/geo';
import { getDistanceM } from './geo';

const SAMPLE_COUNT = 60;

function samplePoints(line: LatLon[]): LatLon[] {
  const step = Math.ceil(line.length / SAMPLE_COUNT);
  return line.filter((_point, index) => index % step === 0);
}

/** The point of `line` furthest from its ends and from `otherLines`, where a label is unambiguous. */
export function findLabelPoint(line: LatLon[], otherLines: LatLon[][]): LatLon {
  const obstacles = [line[0], line[line.length - 1], ...otherLines.flatMap(samplePoints)];
  const candidates = samplePoints(line);
  const clearancesM = candidates.map((point) =>
    Math.min(...obstacles.map((obstacle) => getDistanceM(point, obstacle))),
  );
  return candidates[clearancesM.indexOf(Math.max(...clearancesM))];
}
