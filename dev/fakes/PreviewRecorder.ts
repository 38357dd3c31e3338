import { BlobSource, CanvasSink, Input, MP4 } from 'mediabunny';

import type { Clock } from '../../src/types/device';
import type { ClipOptions, ClipProbe } from '../../src/types/recorder';
import type { Camera } from '../../src/types/settings';
import { FakeRecorder } from '../../test/fakes/FakeRecorder';
import { drawOverlay } from '../scene/drawOverlay';
import { createSceneCanvas, type DrawScene, FRAME_INTERVAL_MS } from '../scene/sceneCanvas';
import type { PreviewFileStore } from './PreviewFileStore';
import { VideoWriter } from './VideoWriter';

const PARTIAL_SAVE_INTERVAL_MS = 4000;
const THUMBNAIL_WIDTH_PX = 384;

interface OpenVideo {
  options: ClipOptions;
  writer: VideoWriter;
  startMs: number;
  frameCount: number;
}

interface Dependencies {
  clock: Clock;
  files: PreviewFileStore;
  drawScene: DrawScene;
}

/**
 * The test recorder, with its events and phone-sized files, plus a small real video of the scene
 * behind each file. The video is 16:9 in either orientation.
 */
export class PreviewRecorder extends FakeRecorder {
  camera: Camera = 'rear';
  private readonly canvas = createSceneCanvas();
  private openVideo: OpenVideo | null = null;
  private pendingFrame: Promise<void> | null = null;
  private pendingFinish: Promise<unknown> = Promise.resolve();

  constructor(private readonly preview: Dependencies) {
    super(preview);
    setInterval(() => this.pendingFrame ?? this.captureFrame(), FRAME_INTERVAL_MS);
    setInterval(() => this.savePartialVideo(), PARTIAL_SAVE_INTERVAL_MS);
    this.subscribe((event) => {
      if (event.type === 'clipFinished' || event.type === 'recordingError') this.finishVideo();
    });
  }

  override async startClip(options: ClipOptions): Promise<{ startedAtMs: number }> {
    const result = await super.startClip(options);
    const writer = new VideoWriter(this.canvas);
    this.camera = options.camera;
    this.openVideo = { options, writer, startMs: this.clock.getMonotonicMs(), frameCount: 0 };
    return result;
  }

  override async stopRecording(): Promise<void> {
    await super.stopRecording();
    await this.pendingFinish;
  }

  override async probeClip(filePath: string, thumbnailPath: string): Promise<ClipProbe> {
    await this.pendingFinish;
    const content = this.preview.files.getContent(filePath);
    if (!content) throw new Error(`${filePath} has no video content`);
    const thumbnail = await createThumbnail(content);
    const probe = await super.probeClip(filePath, thumbnailPath);
    await this.preview.files.saveContent(thumbnailPath, thumbnail);
    return probe;
  }

  /** Adds one frame at the current time. Fast-forwarding calls this for each skipped second. */
  async captureFrame(): Promise<void> {
    await this.pendingFinish;
    while (this.pendingFrame) await this.pendingFrame;
    const video = this.openVideo;
    if (!video || this.isStalled) return;
    this.pendingFrame = this.encodeFrame(video);
    await this.pendingFrame.finally(() => (this.pendingFrame = null));
  }

  private encodeFrame(video: OpenVideo): Promise<void> {
    const context = this.canvas.getContext('2d', { willReadFrequently: true })!;
    this.preview.drawScene(context, video.options.camera);
    const overlayText = this.getOverlayText();
    if (video.options.isOverlayEnabled && overlayText) drawOverlay(context, overlayText);
    const offsetMs = video.frameCount === 0 ? 0 : this.clock.getMonotonicMs() - video.startMs;
    video.frameCount += 1;
    return video.writer.addFrame(offsetMs / 1000, FRAME_INTERVAL_MS / 1000);
  }

  /** Stores the part written so far, which is what a killed app leaves behind. */
  async savePartialVideo(): Promise<void> {
    if (!this.openVideo) return;
    const { options, writer } = this.openVideo;
    await this.preview.files.saveContent(options.filePath, writer.getContent());
  }

  private finishVideo(): void {
    const video = this.openVideo;
    if (!video) return;
    this.openVideo = null;
    const saved = Promise.all([this.pendingFrame, this.encodeFrame(video)])
      .then(() => video.writer.finishFile())
      .then((content) => this.preview.files.saveContent(video.options.filePath, content));
    this.pendingFinish = Promise.all([this.pendingFinish, saved]);
  }
}

async function createThumbnail(video: Blob): Promise<Blob> {
  const input = new Input({ source: new BlobSource(video), formats: [MP4] });
  const track = await input.getPrimaryVideoTrack();
  const frame = track && (await new CanvasSink(track, { width: THUMBNAIL_WIDTH_PX }).getCanvas(0));
  if (!frame) throw new Error('The video has no frame at 0 s');
  return (await fetch((frame.canvas as HTMLCanvasElement).toDataURL('image/jpeg', 0.85))).blob();
}
