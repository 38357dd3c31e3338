import { createReadStream } from 'node:fs';
import { open, stat } from 'node:fs/promises';
import { pipeline, type TransformCallback } from 'node:stream';
import { type OSMOptions, OSMTransform } from 'osm-pbf-parser-node';

import type { OsmElement } from './osm';

/** Every PBF file names its first block within its first bytes. */
const SIGNATURE = 'OSMHeader';
const SIGNATURE_SEARCH_BYTES = 32;

/** The file's first block. The timestamp is in epoch seconds, and 0 when absent. */
type HeaderBatch = [{ type?: undefined; osmosis_replication_timestamp: number }];
type ElementBatch = (OsmElement & { info?: { timestamp?: number } })[];

/** The parser throws inside its stream callbacks, which would end the process. */
class ExtractParser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, next: TransformCallback): void {
    try {
      super._transform(chunk, encoding, next);
    } catch (cause) {
      next(new Error(`the extract is corrupt: ${(cause as Error).message}`, { cause }));
    }
  }

  override _flush(next: TransformCallback): void {
    try {
      super._flush(next);
    } catch (cause) {
      next(new Error('the extract is truncated: download it again', { cause }));
    }
  }
}

async function checkSignature(extractPath: string): Promise<void> {
  const stats = await stat(extractPath).catch(() => null);
  if (!stats?.isFile()) throw new Error('the extract does not exist or is not a file');
  const file = await open(extractPath);
  const { buffer } = await file.read(Buffer.alloc(SIGNATURE_SEARCH_BYTES));
  await file.close();
  if (!buffer.includes(SIGNATURE)) {
    throw new Error('the extract is not in OpenStreetMap PBF format (.osm.pbf)');
  }
}

async function* readBatches(
  extractPath: string,
  options?: OSMOptions,
): AsyncIterable<HeaderBatch | ElementBatch> {
  await checkSignature(extractPath);
  // pipeline destroys the parser with any error, so the iteration rejects with it.
  yield* pipeline(createReadStream(extractPath), new ExtractParser(options), () => {});
}

function isHeader(batch: HeaderBatch | ElementBatch): batch is HeaderBatch {
  return batch.length === 1 && batch[0].type === undefined;
}

export async function* readExtract(extractPath: string): AsyncIterable<OsmElement[]> {
  for await (const batch of readBatches(extractPath)) {
    if (!isHeader(batch)) yield batch;
  }
}

/** YYYY-MM-DD from the header, else from the newest edit. Null when the extract has neither. */
export async function readExtractDate(extractPath: string): Promise<string | null> {
  let newestMs = 0;
  for await (const batch of readBatches(extractPath, { withTags: false, withInfo: true })) {
    if (isHeader(batch)) {
      newestMs = batch[0].osmosis_replication_timestamp * 1000;
      if (newestMs > 0) break;
    } else {
      for (const { info } of batch) newestMs = Math.max(newestMs, info?.timestamp ?? 0);
    }
  }
  return newestMs > 0 ? new Date(newestMs).toISOString().slice(0, 10) : null;
}
