// Reduces a widget's tags to what it displays, so that an invisible change renders nothing.
import { roundHalfAwayFromZero } from '../../domain/formatNumber';
import { getWriteTagId, type BindingRole } from '../../domain/widgetBase';
import type { DisplayValue, TagValue } from '../../runtime/tagValue';
import { getWidgetDefinition, type Widget } from '../definitions';
import type { Threshold } from '../propSchemas';
import { SERIES_ROLES } from '../trend/definition';
import type { LiveWidgetData, WidgetStatus } from '../WidgetDataSource';
import { findActiveThreshold } from './thresholds';

type Quality = TagValue['quality'];

/** Flat, so that two readings compare field by field. */
export interface WidgetReading extends Omit<WidgetStatus, 'isViewOnly'> {
  /** Good also for a widget that needs no tag. */
  quality: Quality;
  /** Rounded to the widget's decimals. Null if Bad, or if the widget shows no single value. */
  value: DisplayValue | null;
  threshold?: Threshold;
  fault?: 'active' | 'unknown';
  isDisabled?: boolean;
  /** A trend marks each Bad series, so it renders when one of these changes. */
  seriesQualities?: string;
}

interface RoleReading {
  quality: Quality;
  value: DisplayValue | null;
  seriesQualities?: string;
}

const BAD_READING: RoleReading = { quality: 'Bad', value: null };
const EMPTY_READING: RoleReading = { quality: 'Good', value: null };

/** Undefined if role was never bound. A value of a kind that the role does not accept is Bad. */
function readRole(
  widget: Widget,
  role: BindingRole,
  live: LiveWidgetData | undefined,
  sampleValue: DisplayValue,
): RoleReading | undefined {
  const tagId = widget.bindings[role];
  if (tagId === undefined) return undefined;
  if (tagId === null) return BAD_READING;
  if (!live) return { quality: 'Good', value: sampleValue };
  const reading = live.getValue(tagId);
  const binding = getWidgetDefinition(widget.type).bindings.find((item) => item.role === role);
  return binding?.dataKinds.some((kind) => typeof reading.value === kind) ? reading : BAD_READING;
}

function readTrend(widget: Widget, live: LiveWidgetData | undefined): RoleReading {
  const qualities = SERIES_ROLES.flatMap((role) => readRole(widget, role, live, 0)?.quality ?? []);
  if (qualities.length === 0) return live ? BAD_READING : EMPTY_READING;
  if (qualities.every((quality) => quality === 'Bad')) return BAD_READING;
  const quality = qualities.includes('Uncertain') ? 'Uncertain' : 'Good';
  return { quality, value: null, seriesQualities: qualities.join() };
}

function readValue(
  widget: Widget,
  live: LiveWidgetData | undefined,
  sampleValue: DisplayValue,
): RoleReading {
  if (widget.type === 'trend') return readTrend(widget, live);
  const reading = readRole(widget, 'value', live, sampleValue);
  if (reading) return reading;

  const isRequired = getWidgetDefinition(widget.type).bindings.some((item) => item.isRequired);
  const isWriteOnlyButton =
    widget.type === 'button' &&
    widget.props.buttonMode !== 'toggle' &&
    getWriteTagId(widget.bindings) !== null;
  if (!isRequired || isWriteOnlyButton) return EMPTY_READING;
  return live ? BAD_READING : { quality: 'Good', value: sampleValue };
}

function getFault(reading: RoleReading | undefined): WidgetReading['fault'] {
  if (reading?.value) return 'active';
  return reading && reading.quality !== 'Good' ? 'unknown' : undefined;
}

/** Without live, every tag that exists reads as sampleValue. */
export function readWidget(
  widget: Widget,
  live: LiveWidgetData | undefined,
  sampleValue: DisplayValue,
): WidgetReading {
  const { props, bindings } = widget;
  const { quality, value, seriesQualities } = readValue(widget, live, sampleValue);
  const enable = readRole(widget, 'enable', live, true);
  const status = live?.getStatus(widget.id) ?? {};
  const isNumber = typeof value === 'number';
  return {
    quality,
    seriesQualities,
    value: isNumber && 'decimals' in props ? roundHalfAwayFromZero(value, props.decimals) : value,
    threshold:
      live && isNumber && 'thresholds' in props
        ? findActiveThreshold(value, props.thresholds)
        : undefined,
    fault: getFault(readRole(widget, 'fault', live, false)),
    isDisabled:
      'requiresConfirmation' in props &&
      (status.isViewOnly === true ||
        bindings.write === null ||
        (enable !== undefined && (enable.quality !== 'Good' || enable.value !== true))),
    isPressed: status.isPressed,
    isPending: status.isPending,
    dragValue: status.dragValue,
    alarmPriority: status.alarmPriority,
  };
}
