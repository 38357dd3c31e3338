import type { TimedSample } from '../../utils/clipFigures';
import { MAX_FIX_AGE_MS } from '../../utils/overlay';
import { formatPath, type SvgPoint } from '../routes/svgGeometry';

export const CHART_HEIGHT = 52;
const CHART_TOP = 8;
const CHART_BOTTOM = CHART_HEIGHT - 7;
/** Keeps walking pace from filling the chart. */
const MIN_SCALE_MPS = 10;
const MAX_SAMPLE_INTERVAL_S = MAX_FIX_AGE_MS / 1000;

interface SpeedChart {
  linePath: string;
  areaPath: string;
  /** The point on the line at `offsetS`, or on the baseline where there is no speed. */
  getPoint: (offsetS: number) => SvgPoint;
}

interface SpeedSample {
  offsetS: number;
  speedMps: number;
}

function splitAtGaps(samples: SpeedSample[]): SpeedSample[][] {
  const runs: SpeedSample[][] = [];
  samples.forEach((sample, index) => {
    const isGap =
      index === 0 || sample.offsetS - samples[index - 1].offsetS > MAX_SAMPLE_INTERVAL_S;
    if (isGap) runs.push([]);
    runs[runs.length - 1].push(sample);
  });
  return runs;
}

export function createSpeedChart(
  samples: Pick<TimedSample, 'offsetS' | 'speedMps'>[],
  durationS: number,
  width: number,
): SpeedChart {
  const speeds = samples.filter((sample): sample is SpeedSample => sample.speedMps !== null);
  const scaleMps = speeds.reduce((max, { speedMps }) => Math.max(max, speedMps), MIN_SCALE_MPS);
  const toPoint = ({ offsetS, speedMps }: SpeedSample): SvgPoint => ({
    x: getFraction(offsetS, durationS) * width,
    y: CHART_BOTTOM - (speedMps / scaleMps) * (CHART_BOTTOM - CHART_TOP),
  });
  const runs = splitAtGaps(speeds).map((run) => run.map(toPoint));
  const closeRun = (run: SvgPoint[]): string =>
    `${formatPath(run)}V${CHART_HEIGHT}H${run[0].x.toFixed(1)}Z`;
  return {
    linePath: runs.map(formatPath).join(''),
    areaPath: runs.map(closeRun).join(''),
    getPoint(offsetS) {
      const sample = speeds.find((candidate) => Math.abs(candidate.offsetS - offsetS) <= 0.5);
      return toPoint({ offsetS, speedMps: sample?.speedMps ?? 0 });
    },
  };
}

/** The share of the clip before `offsetS`, from 0 to 1. */
export function getFraction(offsetS: number, durationS: number): number {
  return durationS > 0 ? Math.min(Math.max(offsetS / durationS, 0), 1) : 0;
}
