// What the component of a widget type receives. It draws only the body: WidgetFrame does the rest.
import type { ComponentType } from 'react';
import type { Role } from 'react-native';
import type { WidgetOf, WidgetType } from './definitions';
import type { Palette } from './drawing/palette';
import type { WidgetLayout } from './frame/layoutWidget';
import type { WidgetReading } from './reading/readWidget';
import type { WidgetDataSource } from './WidgetDataSource';

/**
 * card: a caption above the body, or beside it when low. wideCard: the body always has the full
 * width. chart: the component draws its own caption. none: the component draws everything.
 */
export type FrameKind = 'card' | 'wideCard' | 'chart' | 'button' | 'symbol' | 'none';

export interface WidgetContent extends WidgetLayout {
  reading: WidgetReading;
  /** The user's caption or text, else the name of the tag, the target panel or the widget type. */
  caption: string;
  valueText: string;
  unit: string;
  palette: Palette;
  /** The color directly behind the body. */
  background: string;
  source: WidgetDataSource;
}

export interface WidgetComponentProps<Type extends WidgetType> extends WidgetContent {
  widget: WidgetOf<Type>;
}

export interface ComponentEntry<Type extends WidgetType> {
  Component: ComponentType<WidgetComponentProps<Type>>;
  frame: FrameKind;
  role: Role;
  /** The caption's share of the width, if the component draws beside it. */
  captionFraction?: number;
}
