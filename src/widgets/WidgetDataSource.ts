// Everything that a widget shows besides its own props.
import type { Alarm } from '../domain/alarm';
import type { CancelTimer } from '../domain/clock';
import type { MessageKey } from '../domain/message';
import type { Tag } from '../domain/tag';
import type { TagValueSource, TrendSample } from '../runtime/tagValue';
import type { Widget } from './definitions';

export type Translate = (key: MessageKey, params?: { amount: number }) => string;

/** What Runtime knows about one widget. */
export interface WidgetStatus {
  isPressed?: boolean;
  /** A write of this control has not ended yet. */
  isPending?: boolean;
  /** The value under the finger while a slider is dragged. */
  dragValue?: number;
  /** The highest priority among the active alarms on the widget's tags. */
  alarmPriority?: Alarm['priority'];
  /** Runtime is view-only, so a control looks disabled. */
  isViewOnly?: boolean;
}

export interface LiveWidgetData extends TagValueSource {
  /** The same object in all the live data of one run. */
  readonly runKey: object;
  /** Oldest first. */
  getTrendSamples(tagId: string): readonly TrendSample[];
  /** The time at the right edge of a trend. */
  getWallMs(): number;
  /** Calls listener about once a second, so that trends scroll while no value changes. */
  subscribeToTime(listener: () => void): () => void;
  /** Compared field by field, so it may be a new object on each call. */
  getStatus(widgetId: string): WidgetStatus;
  subscribeToStatus(widgetId: string, listener: () => void): () => void;
  /** Calls listener once: when the tags of the open panel have been read, or after a timeout. */
  waitForValues(listener: () => void): CancelTimer;
  /** A screen reader's double tap, which reaches no touch handler. */
  activateWidget(widget: Widget): void;
}

/** A new source renders every widget again, and remounts none. */
export interface WidgetDataSource {
  getTag(tagId: string): Pick<Tag, 'name' | 'unit' | 'dataType'> | undefined;
  getPanelName(panelId: string): string | undefined;
  /** Resolves to null if this device does not have the image. */
  loadImageUri(imageHash: string): Promise<string | null>;
  translate: Translate;
  decimalSeparator: string;
  /** Absent in design mode and in thumbnails, where widgets show sample values. */
  live?: LiveWidgetData;
}
