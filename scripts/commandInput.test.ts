import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';

import { loadRegionArgument, readJsonArgument } from './commandInput';

async function writeInCallerDirectory(fileName, text) {
  const callerDirectory = await mkdtemp(path.join(tmpdir(), 'wayreel-input-'));
  vi.stubEnv('INIT_CWD', callerDirectory);
  onTestFinished(async () => {
    vi.unstubAllEnvs();
    await rm(callerDirectory, { recursive: true });
  });
  await writeFile(path.join(callerDirectory, fileName), text);
}

describe('readJsonArgument', () => {
  it('reads a file with a byte order mark', async () => {
    await writeInCallerDirectory('input.json', '\ufeff7');

    expect(await readJsonArgument('input.json', z.number())).toBe(7);
  });

  it('names a file that is not JSON', async () => {
    await writeInCallerDirectory('input.json', '[{');

    await expect(readJsonArgument('input.json', z.number())).rejects.toThrow('input.json');
  });
});

describe('loadRegionArgument', () => {
  it('names a file that is not a region', async () => {
    await writeInCallerDirectory('notes.txt', 'Not a region. '.repeat(20));

    await expect(loadRegionArgument('notes.txt')).rejects.toThrow(
      'Cannot open region notes.txt: file is not a database',
    );
  });
});
