export const CLIPS_DIRECTORY = 'clips';
export const THUMBNAILS_DIRECTORY = 'thumbnails';

const VIDEO_EXTENSION = /\.(mov|mp4)$/i;
const START_TIME_PREFIX = /\/(\d{4}-\d\d-\d\d)T(\d\d)-(\d\d)-(\d\d)Z_/;

/** The name starts with the UTC time, so that a file that loses its row still has a date. */
export function createClipPath(clipId: string, startedAtMs: number, extension: string): string {
  const timestamp = new Date(startedAtMs).toISOString().slice(0, 19).replace(/:/g, '-');
  return `${CLIPS_DIRECTORY}/${timestamp}Z_${clipId}.${extension}`;
}

/** Null when `createClipPath` did not name the file. */
export function parseClipStartMs(filePath: string): number | null {
  const match = START_TIME_PREFIX.exec(filePath);
  if (!match) return null;
  const [, date, hours, minutes, seconds] = match;
  const startMs = Date.parse(`${date}T${hours}:${minutes}:${seconds}Z`);
  return Number.isNaN(startMs) ? null : startMs;
}

export function getThumbnailPath(clipId: string): string {
  return `${THUMBNAILS_DIRECTORY}/${clipId}.jpg`;
}

export function isVideoFile(filePath: string): boolean {
  return VIDEO_EXTENSION.test(filePath);
}
