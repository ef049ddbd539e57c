import type { Path } from './files';

export interface Images {
  /**
   * Encodes a picture of any kind that the system reads as an upright JPEG, shrunk to `longEdge`
   * and never enlarged. The result may still carry the source's metadata. Leaves no file behind,
   * and rejects if the source is missing or no picture, whatever its name says.
   */
  toJpeg(source: Path, options: { longEdge: number; quality: number }): Promise<Uint8Array>;
  /** Drops every copy that image views have kept, in memory and on disk. */
  clearCaches(): Promise<void>;
}
