export interface Size {
  width: number;
  height: number;
}

const LONGEST_SIDE_PX = 1600;
export const JPEG_QUALITY = 0.8;

/** Shrinks in proportion to fit the limit, and never enlarges. */
export function boundedSize({ width, height }: Size): Size {
  const scale = Math.min(1, LONGEST_SIDE_PX / Math.max(width, height));
  const scaled = (px: number) => Math.max(1, Math.round(px * scale));
  return { width: scaled(width), height: scaled(height) };
}
