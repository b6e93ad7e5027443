// A tag's live value, scaled for display. It is never part of the project document.
import type { Message } from '../domain/message';

export type DisplayValue = boolean | number | string;

export type TagValue =
  /** maxTextLength: the capacity of a String, if the device defines it. */
  | { quality: 'Good'; value: DisplayValue; maxTextLength?: number }
  | { quality: 'Uncertain'; value: DisplayValue; reason: Message }
  | { quality: 'Bad'; value: null; reason: Message };

export interface TagValueSource {
  /** Returns the same object until the value, quality or reason changes. */
  getValue(tagId: string): TagValue;
  subscribe(tagId: string, listener: () => void): () => void;
}

/** t is wall time in milliseconds. A null v starts a gap. */
export interface TrendSample {
  t: number;
  v: number | null;
}
