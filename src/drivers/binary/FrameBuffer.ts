// Cuts a TCP byte stream into frames, however the reads happen to split it.
import { concatBytes } from './ByteWriter';

export interface FrameFormat {
  headerLength: number;
  /** Returns the size with the header. Throws a protocol error for a header that is not valid. */
  getFrameLength(header: Uint8Array): number;
}

export class FrameBuffer {
  private pendingBytes: Uint8Array = new Uint8Array(0);

  constructor(private readonly format: FrameFormat) {}

  append(bytes: Uint8Array): void {
    this.pendingBytes =
      this.pendingBytes.length === 0 ? bytes : concatBytes([this.pendingBytes, bytes]);
  }

  /** Removes and returns the next whole frame, or null if there is none yet. */
  takeFrame(): Uint8Array | null {
    const { headerLength } = this.format;
    if (this.pendingBytes.length < headerLength) return null;
    const frameLength = this.format.getFrameLength(this.pendingBytes.subarray(0, headerLength));
    if (this.pendingBytes.length < frameLength) return null;
    const frame = this.pendingBytes.subarray(0, frameLength);
    this.pendingBytes = this.pendingBytes.subarray(frameLength);
    return frame;
  }
}
