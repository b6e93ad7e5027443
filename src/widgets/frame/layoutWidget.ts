// Divides a widget into its caption and its body.
import { clamp, type Rect, type Size } from '../../domain/geometry';

export const CARD_RADIUS = 12;
export const CAPTION_FONT_SIZE = 12;
export const MARKER_SIZE = 16;

const COMPACT_SIZE: Size = { w: 80, h: 60 };
const MIN_DETAIL_SCALE = 0.7;
const MIN_GROWTH = 1.25;
const MIN_STACKED_HEIGHT = 48;
const MIN_ROW_WIDTH = 144;

export interface WidgetLayout {
  /** Multiplies paddings, captions and markers. It is 1 around the default size, so that neighbors match. */
  detailScale: number;
  captionRect?: Rect;
  body: Rect;
}

export interface CardOptions {
  hasCaption: boolean;
  allowsRow: boolean;
  /** The caption's share of the width, if the component draws beside it. */
  captionFraction?: number;
}

export function calculateDetailScale({ w, h }: Size, defaultSize: Size): number {
  const growth = Math.min(w / defaultSize.w, h / defaultSize.h);
  if (growth >= MIN_GROWTH) return growth;
  const compactHeight = Math.min(COMPACT_SIZE.h, defaultSize.h);
  return clamp(Math.min(w / COMPACT_SIZE.w, h / compactHeight), MIN_DETAIL_SCALE, 1);
}

/** The caption is above the body. On a low card it is beside it, if allowsRow, or else left out. */
export function layoutCard(
  { w, h }: Size,
  detailScale: number,
  { hasCaption, allowsRow, captionFraction = 1 }: CardOptions,
): WidgetLayout {
  const paddingX = Math.min(12 * detailScale, w / 8);
  const paddingY = Math.min(8 * detailScale, h / 8);
  const content = { x: paddingX, y: paddingY, w: w - 2 * paddingX, h: h - 2 * paddingY };

  if (hasCaption && h >= MIN_STACKED_HEIGHT) {
    const captionHeight = 19 * detailScale;
    return {
      detailScale,
      captionRect: { ...content, w: content.w * captionFraction, h: captionHeight },
      body: { ...content, y: content.y + captionHeight, h: content.h - captionHeight },
    };
  }
  if (hasCaption && allowsRow && w >= MIN_ROW_WIDTH) {
    const halfWidth = content.w / 2;
    return {
      detailScale: 1,
      captionRect: { ...content, w: halfWidth - 4 },
      body: { ...content, x: content.x + halfWidth, w: halfWidth },
    };
  }
  return { detailScale, body: content };
}
