import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { describe, expect, it, onTestFinished } from 'vitest';

import { DRIVE_SCENARIOS } from '../test/navigation/driveScenarios';

const GAP_SCENARIO = DRIVE_SCENARIOS.find(({ name }) => name === 'a segment gap');

function createGpx(segments) {
  const points = segments.map((segment) =>
    segment.map(({ lat, lon }) => `<trkpt lat="${lat}" lon="${lon}"/>`).join(''),
  );
  return `<gpx><trk><trkseg>${points.join('</trkseg><trkseg>')}</trkseg></trk></gpx>`;
}

async function runReplay(fileText, fixes) {
  const inputDirectory = await mkdtemp(path.join(tmpdir(), 'wayreel-replay-'));
  onTestFinished(() => rm(inputDirectory, { recursive: true }));
  const filePaths = ['route.gpx', 'fixes.json'].map((name) => path.join(inputDirectory, name));
  await writeFile(filePaths[0], fileText);
  await writeFile(filePaths[1], JSON.stringify(fixes));
  const { stdout } = await promisify(execFile)('npm', [
    'run',
    '-s',
    'route:replay',
    '--',
    ...filePaths,
  ]);
  return JSON.parse(stdout);
}

describe('route:replay', () => {
  it('prints the state and progress for each fix', async () => {
    const fixes = GAP_SCENARIO.createFixes({ hasHeading: false });

    const rows = await runReplay(createGpx(GAP_SCENARIO.segments), fixes);

    expect(rows).toHaveLength(fixes.length);
    expect([rows[0], rows.at(-1)]).toEqual([
      { state: 'onRoute', progressM: 0 },
      { state: 'arrived', progressM: 2400 },
    ]);
  });

  it('accepts a fix that has only a time and a position', async () => {
    const [[start]] = GAP_SCENARIO.segments;

    const rows = await runReplay(createGpx(GAP_SCENARIO.segments), [{ timestampMs: 0, ...start }]);

    expect(rows).toEqual([{ state: 'onRoute', progressM: 0 }]);
  });

  it('names the field of an invalid fix', async () => {
    const replay = runReplay(createGpx(GAP_SCENARIO.segments), [{ timestampMs: 0, lat: '47' }]);

    await expect(replay).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('[0].lat'),
    });
  });
});
