import { CanvasSource, Mp4OutputFormat, Output, StreamTarget } from 'mediabunny';

const BITRATE_BPS = 1_500_000;

/** Encodes frames of a canvas as fragmented H.264, so that a partial file is playable. */
export class VideoWriter {
  private readonly chunks: BlobPart[] = [];
  private readonly source: CanvasSource;
  private readonly output: Output;
  private readonly started: Promise<void>;

  constructor(canvas: HTMLCanvasElement) {
    const stream = new WritableStream({ write: ({ data }) => void this.chunks.push(data) });
    this.output = new Output({
      format: new Mp4OutputFormat({ fastStart: 'fragmented' }),
      target: new StreamTarget(stream),
    });
    this.source = new CanvasSource(canvas, {
      codec: 'avc',
      bitrate: BITRATE_BPS,
      keyFrameInterval: 3,
    });
    this.output.addVideoTrack(this.source);
    this.started = this.output.start();
  }

  /** Captures the canvas at once, and resolves when the encoder can take another frame. */
  async addFrame(offsetS: number, durationS: number): Promise<void> {
    await this.started;
    await this.source.add(offsetS, durationS);
  }

  /** Everything written so far. */
  getContent(): Blob {
    return new Blob(this.chunks, { type: 'video/mp4' });
  }

  async finishFile(): Promise<Blob> {
    await this.started;
    await this.output.finalize();
    return this.getContent();
  }
}
