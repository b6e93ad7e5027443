// The lines of a review: what each connection reaches, and what each control writes.
import type { TFunction } from 'i18next';
import type { Connection } from '../../domain/connection';
import type { TagIndex } from '../../domain/documentQueries';
import { formatNumber } from '../../domain/formatNumber';
import type { ReviewTarget } from '../../services/acceptance/pendingReview';
import { getWidgetDefinition, type Widget } from '../../widgets/definitions';
import { getWidgetCaption, requiresConfirmation } from '../../widgets/widgetOperations';
import { describeConnection } from '../connections/describeConnection';

function listRouteDetails(connection: Connection, t: TFunction): string[] {
  switch (connection.protocol) {
    case 'S7': {
      const { rack, slot, remoteTsap } = connection.params;
      if (remoteTsap === undefined) return [t('projectFiles.review.rackAndSlot', { rack, slot })];
      return [`TSAP ${remoteTsap.toString(16).padStart(4, '0').replace(/^../, '$&.')}`];
    }
    case 'Logix':
      return [connection.params.cipPath || t('projectFiles.review.slot', connection.params)];
    case 'Pccc':
      return [connection.params.cipPath];
    case 'OpcUa': {
      const { securityMode, isPlaintextPasswordAllowed } = connection.params;
      const warning = isPlaintextPasswordAllowed ? t('projectFiles.review.plaintextPassword') : '';
      return [t(`projectFiles.review.securityModes.${securityMode}`), warning];
    }
    default:
      return [];
  }
}

export function describeHost(connection: Connection, t: TFunction): string {
  const parts = [describeConnection(connection, t), ...listRouteDetails(connection, t)];
  return parts.filter(Boolean).join(' · ');
}

function describeWrittenValue(control: Widget, t: TFunction, decimalSeparator: string): string {
  const describeValues = (values: number[]): string =>
    t('projectFiles.review.writes', {
      value: values.map((value) => formatNumber(value, undefined, decimalSeparator)).join(' / '),
    });
  switch (control.type) {
    case 'button': {
      const { buttonMode, setValue, onValue, offValue } = control.props;
      if (buttonMode === 'momentary') return t('widgets.options.momentary');
      return describeValues(buttonMode === 'set' ? [setValue] : [onValue, offValue]);
    }
    case 'switch':
      return describeValues([control.props.onValue, control.props.offValue]);
    case 'selector':
      return describeValues(control.props.states.map(({ value }) => value));
    case 'numericInput':
    case 'slider': {
      const noLimit = t('projectFiles.review.noLimit');
      const { min = noLimit, max = noLimit } = control.props;
      return min === max ? noLimit : t('projectFiles.review.range', { min, max });
    }
    default:
      return '';
  }
}

function describeControl(
  control: Widget,
  tagName: string,
  tagIndex: TagIndex,
  t: TFunction,
  decimalSeparator: string,
): string {
  const type = t(getWidgetDefinition(control.type).nameKey);
  const enableName = tagIndex.get(control.bindings.enable ?? '')?.tag.name;
  const parts = [
    t('projectFiles.review.control', { type, caption: getWidgetCaption(control, tagName) }),
    describeWrittenValue(control, t, decimalSeparator),
    enableName && t('projectFiles.review.enabledBy', { name: enableName }),
    requiresConfirmation(control) && t('projectFiles.review.asksFirst'),
  ];
  return parts.filter(Boolean).join(' · ');
}

/** One line for the tag, and one for each kind of control that writes it. */
export function describeTarget(
  target: ReviewTarget,
  tagIndex: TagIndex,
  t: TFunction,
  decimalSeparator: string,
): string[] {
  const { tag, connection, controls } = target;
  const formatTerm = (value: number): string => formatNumber(value, undefined, decimalSeparator);
  const parts = [
    connection.name,
    tag.address,
    tag.dataType,
    tag.byteOrder !== 'ABCD' && tag.byteOrder,
    tag.scaleMul !== 1 && `× ${formatTerm(tag.scaleMul)}`,
    tag.scaleOff !== 0 && `${tag.scaleOff < 0 ? '−' : '+'} ${formatTerm(Math.abs(tag.scaleOff))}`,
    tag.unit,
    tag.isInverted && t('projectFiles.review.inverted'),
  ];
  const controlLines = controls.map((control) =>
    describeControl(control, tag.name, tagIndex, t, decimalSeparator),
  );
  return [parts.filter(Boolean).join(' · '), ...new Set(controlLines)];
}
