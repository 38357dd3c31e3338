import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

function countLineEnds(text: string): number {
  return text.match(/\r\n?|\n/g)?.length ?? 0;
}

/** Decodes a file as it is consumed, so that its whole text is never in memory. */
export class TextStream {
  /** Decoded and not yet consumed. */
  text = '';
  /** The line of the file on which `text` starts. */
  lineNumber = 1;
  private offset = 0;
  private readonly decoder: InstanceType<typeof TextDecoder>;

  constructor(
    private readonly bytes: Uint8Array,
    readonly chunkSize: number,
  ) {
    this.decoder = new TextDecoder(getEncoding(bytes, { defaultEncoding: 'UTF-8' }));
  }

  /**
   * Extends `text` by `minByteCount` bytes or more, and yields the fraction decoded after each
   * chunk. Returns false at the end of the file.
   */
  *readMore(minByteCount: number): Generator<number, boolean> {
    const { bytes, chunkSize } = this;
    if (this.offset >= bytes.length) return false;
    const endOffset = Math.min(bytes.length, this.offset + Math.max(1, minByteCount));
    while (this.offset < endOffset) {
      const chunk = bytes.subarray(this.offset, this.offset + chunkSize);
      this.offset += chunk.length;
      this.text += this.decoder.decode(chunk, { stream: this.offset < bytes.length });
      yield this.offset / bytes.length;
    }
    return true;
  }

  /** Removes and returns the first `length` characters of `text`. */
  consume(length: number): string {
    const consumedText = this.text.slice(0, length);
    this.text = this.text.slice(length);
    this.lineNumber += countLineEnds(consumedText);
    return consumedText;
  }
}
