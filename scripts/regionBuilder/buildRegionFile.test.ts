import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { encodeExtract } from '../../test/fixtures/regions/encodeExtract';
import { buildLocalRegions } from './buildLocalRegions';
import { buildRegionFile, getRegionName } from './buildRegionFile';
import { loadRegionFile } from './loadRegion';

let directory: string;
let extractPath: string;
let outputPath: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'wayreel-regions-'));
  extractPath = path.join(directory, 'milltown.osm.pbf');
  outputPath = path.join(directory, 'milltown.region');
});

afterEach(() => rmSync(directory, { recursive: true }));

function buildExtract(content: Buffer | string) {
  writeFileSync(extractPath, content);
  return buildRegionFile(extractPath, outputPath, () => {});
}

describe('buildRegionFile', () => {
  it('stores the name and the data date of the extract', async () => {
    await buildExtract(encodeExtract());

    const { info } = await loadRegionFile(outputPath);
    expect(info).toMatchObject({ name: 'Milltown', dataDate: '2026-04-01' });
  });

  it('rejects a missing extract', async () => {
    await expect(buildRegionFile(extractPath, outputPath, () => {})).rejects.toThrow(
      'does not exist',
    );
  });

  it.each([
    ['an empty file', '', 'not in OpenStreetMap PBF format'],
    ['OSM XML', '<?xml version="1.0"?><osm></osm>', 'not in OpenStreetMap PBF format'],
    ['a truncated extract', encodeExtract().subarray(0, -10), 'truncated'],
    ['a corrupt extract', encodeExtract().fill(0xff, encodeExtract().length - 20), 'corrupt'],
    ['an extract without roads', encodeExtract('footway'), 'no drivable road'],
  ])('rejects %s and writes nothing', async (_description, content, expectedMessage) => {
    await expect(buildExtract(content)).rejects.toThrow(expectedMessage);

    expect(readdirSync(directory)).toEqual(['milltown.osm.pbf']);
  });

  it('keeps the previous output when a build fails', async () => {
    writeFileSync(outputPath, 'previous');

    await expect(buildExtract(encodeExtract('footway'))).rejects.toThrow();

    expect(readFileSync(outputPath, 'utf8')).toBe('previous');
  });
});

describe('getRegionName', () => {
  it.each([
    ['data/isle-of-man-latest.osm.pbf', 'Isle of Man'],
    ['delaware-260401.osm.pbf', 'Delaware'],
    ['andorra-latest.osm (1).pbf', 'Andorra'],
    ['Île de Ré.pbf', 'Île De Ré'],
  ])('names %s "%s"', (fileName, expectedName) => {
    expect(getRegionName(fileName)).toBe(expectedName);
  });
});

describe('buildLocalRegions', () => {
  async function buildOnce() {
    writeFileSync(extractPath, encodeExtract());
    return buildLocalRegions(() => {}, directory);
  }

  it('skips an up-to-date region', async () => {
    const regions = await buildOnce();
    const reportProgress = vi.fn();

    expect(await buildLocalRegions(reportProgress, directory)).toEqual(regions);
    expect(reportProgress).not.toHaveBeenCalled();
  });

  it('gives the region of a changed extract a new file name', async () => {
    const [previous] = await buildOnce();
    writeFileSync(extractPath, encodeExtract('primary'));

    const [current] = await buildLocalRegions(() => {}, directory);

    expect(current.regionPath).not.toBe(previous.regionPath);
  });

  it('deletes the region of a removed extract', async () => {
    await buildOnce();
    rmSync(extractPath);

    await buildLocalRegions(() => {}, directory);

    expect(readdirSync(path.join(directory, 'built'))).toEqual([]);
  });

  it('names the extract that fails', async () => {
    writeFileSync(extractPath, 'text');

    await expect(buildLocalRegions(() => {}, directory)).rejects.toThrow(/^milltown\.osm\.pbf: /);
  });
});
